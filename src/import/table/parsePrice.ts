import { memoize } from 'es-toolkit/function';
import { CURRENCIES, PRICE_PATTERN, type Currency } from '../../domain/money';
import { toHalfWidth } from './keywords';

export const DECIMAL_SEPARATORS = ['point', 'comma'] as const;

export type DecimalSeparator = (typeof DECIMAL_SEPARATORS)[number];

/** The amount under each separator, or null where that one gives no amount. */
export interface PriceReadings extends Record<DecimalSeparator, string | null> {
  /** The currencies that the symbols allow: all if none, none if unsupported. */
  currencies: readonly Currency[];
}

const SYMBOLS: Record<Currency, string[]> = {
  EUR: ['€', 'euro', 'euros'],
  USD: ['$', 'us$'],
  GBP: ['£'],
  CHF: ['fr', 'sfr'],
  SEK: ['kr'],
  DKK: ['kr'],
  NOK: ['kr'],
  JPY: ['¥', 'jp¥', '円'],
  CNY: ['¥', 'cn¥', '元', 'rmb'],
  TRY: ['₺', 'tl'],
  RUB: ['₽', 'руб', 'р'],
};

/** Most cells, such as `$49.00` and `49,00 EUR`. They need no further parsing. */
const PLAIN_PRICE =
  /^([$€£¥]?)([1-9]\d{0,11})(?:([.,])(\d\d))?\s?([A-Z]{3}|€|)$/;
const PRICE_PARTS = /^(\D*?)([.,]?\d(?:[\d.,'’\s]*\d)?)(?:[.,:][-–]+)?(\D*)$/;
const AMOUNT_PATTERNS = {
  point: /^(\d*|[1-9]\d{0,2}(?:[,'’\s]\d{3})+)(?:\.(\d+))?$/,
  comma: /^(\d*|[1-9]\d{0,2}(?:[.'’\s]\d{3})+)(?:,(\d+))?$/,
};

/** Returns the currencies that every code and symbol in `text` allows. */
export function parseCurrency(text: string): readonly Currency[] {
  const markers = toHalfWidth(text)
    .toLowerCase()
    .match(/[a-z]*[$¥]|[^\s.()$¥]+/g);
  if (!markers) {
    return CURRENCIES;
  }
  return CURRENCIES.filter(currency =>
    markers.every(
      marker =>
        marker === currency.toLowerCase() || SYMBOLS[currency].includes(marker),
    ),
  );
}

/** Prices differ from row to row, but their symbols rarely do. */
const parseAffixes = memoize(parseCurrency);

function parseAmount(text: string, separator: DecimalSeparator): string | null {
  const match = AMOUNT_PATTERNS[separator].exec(text);
  if (!match) {
    return null;
  }
  const integer = match[1]?.replace(/\D|^0+/g, '') || '0';
  const amount = match[2] ? `${integer}.${match[2]}` : integer;
  return PRICE_PATTERN.test(amount) ? amount : null;
}

export function parsePrice(cell: string): PriceReadings {
  const plainMatch = PLAIN_PRICE.exec(cell);
  if (plainMatch) {
    const [, symbol, integer = '', separator, fraction, code] = plainMatch;
    const amount = fraction ? `${integer}.${fraction}` : integer;
    return {
      point: separator === ',' ? null : amount,
      comma: separator === '.' ? null : amount,
      currencies: parseAffixes(`${symbol} ${code}`),
    };
  }
  const match = PRICE_PARTS.exec(
    /^(free|gratis)$/i.test(cell) ? '0' : toHalfWidth(cell),
  );
  const [, prefix = '', digits = '', suffix = ''] = match ?? [];
  const isNegative = /[-−(]/.test(prefix) || suffix.includes('-');
  if (!match || isNegative) {
    return { point: null, comma: null, currencies: CURRENCIES };
  }
  return {
    point: parseAmount(digits, 'point'),
    comma: parseAmount(digits, 'comma'),
    currencies: parseAffixes(`${prefix} ${suffix}`),
  };
}
