import fc from 'fast-check';
import { COLUMN_FIELDS } from '../../domain/columnTargets';
import { licenseSchema } from '../../domain/license';
import { CURRENCIES } from '../../domain/money';
import { readTable } from './readTable';

const FIELDS = COLUMN_FIELDS.filter(field => field !== 'itemType');

const text = fc.string({ unit: 'binary' });
const digits = fc.nat(9999).map(String);
const date = fc.oneof(
  fc.tuple(digits, fc.nat(13), fc.nat(32)).map(parts => parts.join('-')),
  fc.tuple(fc.nat(32), fc.nat(13), digits).map(parts => parts.join('/')),
  fc
    .tuple(fc.nat(32), fc.constant('Feb'), digits)
    .map(parts => parts.join(' ')),
  fc.constantFrom('Lifetime', 'N/A', '9999999999'),
);
const billing = fc.constantFrom(
  'One-time',
  'Subscription',
  'Monthly',
  'Yearly',
);
const typicalCells = {
  name: fc.constantFrom('Alpha', 'N'.repeat(201)),
  key1: fc.constantFrom('K1', 'K'.repeat(2001)),
  purchaseDate: date,
  expiryDate: date,
  updatesUntil: date,
  price: fc.stringMatching(/^[$¥€]?\d{0,14}([., ]\d{1,4}){0,2}( kr| JPY)?$/),
  currency: fc.constantFrom(...CURRENCIES, 'CAD', 'kr'),
  licenseType: billing,
  billingPeriod: billing,
  autoRenews: fc.constantFrom('yes', 'no'),
  updateMode: fc.constantFrom('lifetime', 'untilDate', 'none'),
  websiteUrl: fc.oneof(fc.webUrl(), fc.domain()),
  customFields: fc
    .record({
      label: text,
      type: fc.constantFrom('text', 'number', 'date', 'url', 'attachment'),
      value: fc.option(text),
    })
    .map(field => JSON.stringify([field])),
};

const cells = fc.tuple(
  ...[...FIELDS, 'customField'].map(field =>
    fc.oneof(
      { arbitrary: typicalCells[field] ?? text, weight: 4 },
      { arbitrary: text.map(cell => cell.trim()), weight: 1 },
      { arbitrary: fc.constant(''), weight: 1 },
    ),
  ),
);
const answers = fc.record(
  Object.fromEntries(
    FIELDS.flatMap((_field, index) => [
      [`dateOrder:${index}`, fc.constantFrom('dayFirst', 'monthFirst', '')],
      [`decimalSeparator:${index}`, fc.constantFrom('point', 'comma', '')],
    ]),
  ),
);

test('builds only licenses that pass the schema, from any cells', async () => {
  const property = fc.asyncProperty(
    fc.array(cells, { minLength: 1 }),
    answers,
    fc.constantFrom(...CURRENCIES),
    async (cellRows, chosenAnswers, defaultCurrency) => {
      const targets = [...FIELDS, 'customField'];
      const rows = cellRows.map((row, index) => ({
        rowNumber: index + 2,
        cells: row,
      }));

      const data = await readTable(
        { kind: 'table', table: { headers: [...FIELDS, ''], rows }, targets },
        { targets, answers: chosenAnswers, hasHeaderRow: true },
        {
          defaultCurrency,
          createdAt: '2027-01-10T08:00:00.000Z',
          createUuid: () => crypto.randomUUID(),
          getColumnLabel: columnNumber => `Column ${columnNumber}`,
        },
        {},
      );

      expect(
        data.rows.flatMap(
          row => licenseSchema.safeParse(row.license).error?.issues ?? [],
        ),
      ).toEqual([]);
    },
  );

  await fc.assert(property, { seed: 4, numRuns: 300 });
});
