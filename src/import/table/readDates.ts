import type { CalendarDate } from '../../domain/calendarDate';
import type { TableRow } from '../importSource';
import { findColumnConvention } from './findColumnConvention';
import { parseBilling, parseUpdateMode } from './keywords';
import { DATE_ORDERS, parseDate, type DateReadings } from './parseDate';
import type { AskQuestion } from './questions';
import type { RowDraft, TableLayout } from './RowDraft';

type DateField = 'purchaseDate' | 'expiryDate' | 'updatesUntil';

/** Gives undefined for an unreadable cell, and null while the order is open. */
type ParseCell = (cell: string) => CalendarDate | null | undefined;

function createColumnParser(
  field: DateField,
  rows: readonly TableRow[],
  { columnIndexes, labels }: TableLayout,
  askQuestion: AskQuestion,
): ParseCell {
  const columnIndex = columnIndexes[field];
  if (columnIndex === undefined) {
    return () => null;
  }

  const readingsByCell = new Map<string, DateReadings>();
  rows.forEach(({ cells }) => {
    const cell = cells[columnIndex];
    if (cell && !readingsByCell.has(cell)) {
      readingsByCell.set(cell, parseDate(cell));
    }
  });
  const decision = findColumnConvention(readingsByCell, DATE_ORDERS);
  const order =
    'convention' in decision
      ? decision.convention
      : askQuestion({
          id: `dateOrder:${columnIndex}`,
          kind: 'dateOrder',
          header: labels[columnIndex],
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
  layout: TableLayout,
  askQuestion: AskQuestion,
): (draft: RowDraft) => void {
  const createParser = (field: DateField) =>
    createColumnParser(field, rows, layout, askQuestion);
  const parsePurchaseDate = createParser('purchaseDate');
  const parseExpiryDate = createParser('expiryDate');
  const parseUpdatesDate = createParser('updatesUntil');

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
      'purchaseDate',
      parsePurchaseDate,
      code,
    );
    const expiryDate = draft.parseCell('expiryDate', parseExpiry, code);
    const updatesEnd = draft.parseCell('updatesUntil', parseUpdatesEnd, code);

    license.purchaseDate = purchaseDate;
    if (purchaseDate && expiryDate && expiryDate < purchaseDate) {
      draft.keepCell('expiryDate', 'expiryBeforePurchase');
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
