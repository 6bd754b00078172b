import {
  COLUMN_FIELDS,
  KEY_FIELDS,
  type ColumnField,
  type ColumnTarget,
} from '../../domain/columnTargets';
import { foldText } from '../../domain/foldText';
import type { Table } from '../importSource';
import type { HeaderSpellings } from './headerSpellings';
import { normalizeKeyword, parseBilling, parseItemType } from './keywords';

interface HeaderMatch {
  field: ColumnField;
  /** Of two columns for one field, the lower rank wins. */
  rank: number;
}

export type MatchHeader = (header: string) => HeaderMatch | undefined;

/** Spares the header search from normalizing long cells of data. */
const MAX_HEADER_LENGTH = 100;
const SUFFIX_RANK_PENALTY = 1000;

const SECRET_HEADER_PATTERN =
  /passw(or[dt])|passcode|passphrase|kennwort|one.?time.?code|credit.?card|card.?(number|no|holder)|security.?code|(^|[^a-z])(pwd?|t?otp|otpauth|2fa|pin|cvv|cvc|ccnum|card|iban)([^a-z]|$)/;

export function isSecretHeader(header: string): boolean {
  return SECRET_HEADER_PATTERN.test(foldText(header));
}

export function createHeaderMatcher(
  ...spellingTables: HeaderSpellings[]
): MatchHeader {
  const matches = new Map<string, HeaderMatch>();
  for (const field of COLUMN_FIELDS) {
    const spellings = spellingTables.flatMap(
      table => table[field]?.split(',') ?? [],
    );
    // `Name` is often a person's, so the table ranks it below `Product Name`.
    [field, ...spellings].forEach((spelling, rank) =>
      matches.set(normalizeKeyword(spelling), { field, rank }),
    );
  }

  return header => {
    if (header.length > MAX_HEADER_LENGTH) {
      return undefined;
    }
    const exactMatch = matches.get(normalizeKeyword(header));
    // A suffix in brackets is a unit or a hint, as in `Price (EUR)`.
    const match = matches.get(normalizeKeyword(header.split(/[([]/)[0] ?? ''));
    return (
      exactMatch ??
      (match && { ...match, rank: match.rank + SUFFIX_RANK_PENALTY })
    );
  };
}

/** `Type` is a license type, a password manager's item type, or neither. */
function classifyTypeColumn(table: Table, columnIndex: number) {
  const values = [
    ...new Set(table.rows.map(row => row.cells[columnIndex] ?? '')),
  ];
  const itemTypes = values.map(parseItemType);
  const isPasswordManagerExport = table.headers.some(isSecretHeader)
    ? itemTypes.some(Boolean)
    : itemTypes.includes('license') && itemTypes.includes('secret');
  if (isPasswordManagerExport) {
    return 'itemType';
  }
  return values.some(parseBilling) ? 'licenseType' : undefined;
}

function listCandidates(table: Table, matchHeader: MatchHeader) {
  return table.headers.flatMap((header, columnIndex) => {
    const match = matchHeader(header);
    const field = /^(item)?type$/.test(normalizeKeyword(header))
      ? classifyTypeColumn(table, columnIndex)
      : match?.field;
    return match && field ? { columnIndex, field, rank: match.rank } : [];
  });
}

/** Of several columns for one field, an empty one loses to any other. */
function chooseColumn(table: Table, rankedIndexes: readonly number[]) {
  const hasValues = (index: number) => table.rows.some(row => row.cells[index]);
  const [firstIndex] = rankedIndexes;
  return rankedIndexes.length > 1
    ? (rankedIndexes.find(hasValues) ?? firstIndex)
    : firstIndex;
}

export function suggestTargets(
  table: Table,
  matchHeader: MatchHeader,
): ColumnTarget[] {
  const targets = table.headers.map<ColumnTarget>(header =>
    isSecretHeader(header) ? 'ignored' : 'customField',
  );
  const candidates = listCandidates(table, matchHeader).filter(
    ({ columnIndex }) => targets[columnIndex] !== 'ignored',
  );

  for (const field of COLUMN_FIELDS) {
    const rankedIndexes = candidates
      .filter(candidate => candidate.field === field)
      .sort(
        (left, right) =>
          left.rank - right.rank || left.columnIndex - right.columnIndex,
      )
      .map(candidate => candidate.columnIndex);
    const columnIndex = chooseColumn(table, rankedIndexes);
    if (columnIndex !== undefined) {
      targets[columnIndex] = field;
    }
  }

  // Further key columns, such as `Serial` beside `Key`, take the free keys.
  for (const { columnIndex, field } of candidates) {
    if (field === 'key1' && targets[columnIndex] === 'customField') {
      targets[columnIndex] =
        KEY_FIELDS.find(key => !targets.includes(key)) ?? 'customField';
    }
  }
  return targets;
}
