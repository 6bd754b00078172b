import type { CalendarDate } from '../../domain/calendarDate';
import type { TableRow } from '../importSource';
import { findColumnConvention } from './findColumnConvention';
import { parseBilling, parseUpdateMode } from './keywords';
import type { Column, FieldColumns } from './mapColumns';
import { DATE_ORDERS, parseDate, type DateReadings } from './parseDate';
import type { AskQuestion } from './questions';
import type { RowDraft } from './RowDraft';

/** Gives undefined for an unreadable cell, and null while the order is open. */
type ParseCell = (cell: string) => CalendarDate | null | undefined;

function createColumnParser(
  column: Column | undefined,
  rows: readonly TableRow[],
  askQuestion: AskQuestion,
): ParseCell {
  if (!column) {
    return () => null;
  }

  const readingsByCell = new Map<string, DateReadings>();
  for (const { cells } of rows) {
    const cell = cells[column.index];
    if (cell && !readingsByCell.has(cell)) {
      readingsByCell.set(cell, parseDate(cell));
    }
  }
  const decision = findColumnConvention(readingsByCell, DATE_ORDERS);
  const order =
    'convention' in decision
      ? decision.convention
      : askQuestion({
          id: `dateOrder:${column.index}`,
          kind: 'dateOrder',
          header: column.label,
          example: decision.example,
          choices: DATE_ORDERS,
          answer: null,
        });

  return cell => {
    const readings = readingsByCell.get(cell);
    if (!order && readings?.dayFirst !== readings?.monthFirst) {
      return null;
    }
    return readings?.[order ?? 'dayFirst'] ?? undefined;
  };
}

/** Returns a function that sets the three dates of a draft. */
export function createDateReader(
  rows: readonly TableRow[],
  columns: FieldColumns,
  askQuestion: AskQuestion,
): (draft: RowDraft) => void {
  const createParser = (column: Column | undefined) =>
    createColumnParser(column, rows, askQuestion);
  const parsePurchaseDate = createParser(columns.purchaseDate);
  const parseExpiryDate = createParser(columns.expiryDate);
  const parseUpdatesDate = createParser(columns.updatesUntil);

  // `Lifetime` and `Perpetual` say that there is no date.
  const parseExpiry: ParseCell = cell => {
    const date = parseExpiryDate(cell);
    return date === undefined && parseBilling(cell) === 'oneTime' ? null : date;
  };
  const parseUpdatesEnd = (cell: string) => {
    const date = parseUpdatesDate(cell);
    return date === undefined && parseUpdateMode(cell) === 'lifetime'
      ? 'lifetime'
      : date;
  };

  return draft => {
    const { license } = draft;
    const code = 'unreadableDate';
    const purchaseDate = draft.parseCell(
      columns.purchaseDate,
      parsePurchaseDate,
      code,
    );
    const expiryDate = draft.parseCell(columns.expiryDate, parseExpiry, code);
    const updatesEnd = draft.parseCell(
      columns.updatesUntil,
      parseUpdatesEnd,
      code,
    );

    license.purchaseDate = purchaseDate;
    if (purchaseDate && expiryDate && expiryDate < purchaseDate) {
      draft.keepCell(columns.expiryDate, 'expiryBeforePurchase');
    } else {
      license.expiryDate = expiryDate;
    }
    if (updatesEnd === 'lifetime') {
      license.updateMode = 'lifetime';
    } else if (updatesEnd) {
      license.updateMode = 'untilDate';
      license.updatesUntil = updatesEnd;
    }
  };
}
