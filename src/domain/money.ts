import Decimal from 'decimal.js';

export const CURRENCIES = [
  'EUR',
  'USD',
  'GBP',
  'CHF',
  'SEK',
  'DKK',
  'NOK',
  'JPY',
  'CNY',
  'TRY',
  'RUB',
] as const;

export type Currency = (typeof CURRENCIES)[number];

/** Twelve integer digits keep an amount exact when Intl formats it as a double. */
export const PRICE_PATTERN = /^\d{1,12}(\.\d+)?$/;

export function isCurrency(code: string): code is Currency {
  return (CURRENCIES as readonly string[]).includes(code);
}

export function getFractionDigitCount(currency: Currency): number {
  return currency === 'JPY' ? 0 : 2;
}

export function hasValidPrecision(price: string, currency: Currency): boolean {
  const fraction = price.split('.')[1] ?? '';
  return !/[1-9]/.test(fraction.slice(getFractionDigitCount(currency)));
}

/** Returns the stored form, such as `5.50`. `price` must have valid precision. */
export function normalizePrice(price: string, currency: Currency): string {
  return new Decimal(price).toFixed(getFractionDigitCount(currency));
}
