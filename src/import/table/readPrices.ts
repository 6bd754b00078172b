import { memoize } from 'es-toolkit/function';
import { normalizePrice, CURRENCIES, type Currency } from '../../domain/money';
import type { TableRow } from '../importSource';
import { findColumnConvention } from './findColumnConvention';
import { isPlaceholder } from './keywords';
import type { Column, FieldColumns } from './mapColumns';
import {
  DECIMAL_SEPARATORS,
  parseCurrency,
  parsePrice,
  type PriceReadings,
} from './parsePrice';
import type { AskQuestion } from './questions';
import type { RowDraft } from './RowDraft';

/** Yen have no fraction, so of two readings of `6,000` the integer is right. */
function dropYenFraction(readings: PriceReadings): PriceReadings {
  const { point, comma, currencies } = readings;
  const isYen = currencies.length === 1 && currencies[0] === 'JPY';
  if (!isYen || point === null || comma === null || point === comma) {
    return readings;
  }
  return point.includes('.')
    ? { ...readings, point: null }
    : { ...readings, comma: null };
}

function intersectCurrencies(
  left: readonly Currency[],
  right: readonly Currency[],
): readonly Currency[] {
  if (left === CURRENCIES || right === CURRENCIES) {
    return left === CURRENCIES ? right : left;
  }
  return left.filter(currency => right.includes(currency));
}

function readPriceColumn(
  rows: readonly TableRow[],
  column: Column | undefined,
  askQuestion: AskQuestion,
) {
  const header = column?.label ?? '';
  const readingsByCell = new Map<string, PriceReadings>();
  for (const { cells } of rows) {
    const cell = column && cells[column.index];
    if (cell && !readingsByCell.has(cell) && !isPlaceholder(cell)) {
      readingsByCell.set(cell, dropYenFraction(parsePrice(cell)));
    }
  }

  const decision = findColumnConvention(readingsByCell, DECIMAL_SEPARATORS);
  const separator =
    'convention' in decision
      ? decision.convention
      : askQuestion({
          id: `decimalSeparator:${column?.index}`,
          kind: 'decimalSeparator',
          header,
          example: decision.example,
          choices: DECIMAL_SEPARATORS,
          answer: null,
        });

  // As in `Price (EUR)`. A suffix such as `(net)` names no currency.
  const suffix = /[([]([^)\]]*)[)\]]$/.exec(header)?.[1] ?? '';
  const suffixCurrencies = parseCurrency(suffix);
  const bareCurrencies =
    suffixCurrencies.length > 0 || /^[A-Z]{3}$/.test(suffix)
      ? suffixCurrencies
      : CURRENCIES;
  return { readingsByCell, separator, bareCurrencies };
}

/** Returns a function that sets the price and the currency of a draft. */
export function createPriceReader(
  rows: readonly TableRow[],
  columns: FieldColumns,
  askQuestion: AskQuestion,
  defaultCurrency: Currency,
): (draft: RowDraft) => void {
  const { readingsByCell, separator, bareCurrencies } = readPriceColumn(
    rows,
    columns.price,
    askQuestion,
  );
  const parseCurrencyCell = memoize((cell: string) =>
    isPlaceholder(cell) ? CURRENCIES : parseCurrency(cell),
  );

  function chooseCurrency(choices: readonly Currency[], example: string) {
    return choices.length === 1
      ? choices[0]
      : askQuestion({
          id: `currency:${choices === CURRENCIES ? 'any' : choices.join()}`,
          kind: 'currency',
          example,
          choices,
          answer: choices.includes(defaultCurrency) ? defaultCurrency : null,
        });
  }

  return draft => {
    const { license } = draft;
    const cell = draft.getCell(columns.price) ?? '';
    const readings = readingsByCell.get(cell);
    const rowCurrencies = parseCurrencyCell(
      draft.getCell(columns.currency) ?? '',
    );
    const namedCurrencies = intersectCurrencies(
      readings?.currencies ?? CURRENCIES,
      rowCurrencies,
    );
    const currencies =
      namedCurrencies === CURRENCIES ? bareCurrencies : namedCurrencies;
    const amount = readings?.[separator ?? 'point'];

    if (currencies.length === 0) {
      if (readings) {
        draft.keepCell(columns.price, 'unsupportedCurrency');
      }
      draft.keepCell(columns.currency, 'unsupportedCurrency');
      return;
    }
    if (rowCurrencies.length === 1) {
      license.currency = rowCurrencies[0] ?? null;
    }
    if (!readings || (!separator && readings.point !== readings.comma)) {
      return;
    }
    if (!amount) {
      draft.keepCell(columns.price, 'unreadablePrice');
      return;
    }

    const currency = chooseCurrency(currencies, cell);
    const price = currency && normalizePrice(amount, currency);
    if (price) {
      license.price = price;
      license.currency = currency;
    } else if (currency) {
      draft.keepCell(columns.price, 'unreadablePrice');
    }
  };
}
