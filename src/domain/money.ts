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

/** Returns the stored form, such as `5.50`, or null if `currency` has fewer fraction digits. */
export function normalizePrice(
  amount: string,
  currency: Currency,
): string | null {
  const digitCount = getFractionDigitCount(currency);
  const pointIndex = amount.indexOf('.');
  if (pointIndex === -1) {
    return digitCount === 0 ? amount : `${amount}.${'0'.repeat(digitCount)}`;
  }
  if (amount.length - pointIndex - 1 === digitCount) {
    return amount;
  }
  if (!hasValidPrecision(amount, currency)) {
    return null;
  }
  const length = digitCount === 0 ? pointIndex : pointIndex + 1 + digitCount;
  return amount.slice(0, length).padEnd(length, '0');
}
