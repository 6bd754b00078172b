import {
  buildZip,
  readContent,
  readFixture,
} from '../../../test/support/transfer';

const CLEAN = 'Name,Key,Notes\nAlpha,A1,first\nBeta,B1,second\n';

function listValues({ licenses }) {
  return licenses.map(({ name, keys, notes, customFields }) => [
    name,
    keys[0]?.keyValue,
    notes,
    ...customFields,
  ]);
}

test.each([
  ['semicolons', CLEAN.replaceAll(',', ';')],
  ['tabs', CLEAN.replaceAll(',', '\t')],
  ['a byte order mark', `\uFEFF${CLEAN}`],
  ['CRLF line ends', CLEAN.replaceAll('\n', '\r\n')],
  ['CR line ends', CLEAN.replaceAll('\n', '\r')],
  ['mixed line ends', CLEAN.replace('\n', '\r\n')],
  ['empty rows', CLEAN.replaceAll('\n', '\n\n,,\n')],
  ['a title above the header', `Software\nBought, all of it\n\n${CLEAN}`],
  ['a separator hint', `sep=;\n${CLEAN.replaceAll(',', ';')}`],
  ['upper-case headers', CLEAN.replace('Name,Key', 'NAME,KEY')],
  ['padded cells', CLEAN.replaceAll(',', ' , ')],
  ['trailing delimiters', CLEAN.replaceAll('\n', ',\n')],
  ['an empty first column', CLEAN.replace(/^(?=.)/gm, ',')],
  ['German headers', CLEAN.replace('Key,Notes', 'Lizenzschlüssel,Notizen')],
])('reads a file with %s as it reads the clean one', async (_name, text) => {
  expect(listValues(await readContent(text))).toEqual([
    ['Alpha', 'A1', 'first'],
    ['Beta', 'B1', 'second'],
  ]);
});

test.each([
  ['000123', '000123'],
  ['  "A, B" ', 'A, B'],
  [' "A, B"', 'A, B'],
  ['"A, B" ', 'A, B'],
  ['"A, ""B"", C"', 'A, "B", C'],
  ['"A""""B"', 'A""B'],
  ['C:\\new', 'C:\\new'],
  ['"line 1\r\nline 2"', 'line 1\nline 2'],
  ["'quoted", "'quoted"],
  ['1E5', '1E5'],
])('reads the key cell %j as %j', async (cell, expected) => {
  const { licenses } = await readContent(`Name,Key\nAlpha,${cell}`);

  expect(licenses[0].keys[0].keyValue).toBe(expected);
});

test('reads a padded quoted cell at the start of a row', async () => {
  const { licenses } = await readContent('Name,Key\n "Alpha, Inc.",A1');

  expect(licenses[0].name).toBe('Alpha, Inc.');
});

test('numbers rows as a spreadsheet does', async () => {
  const { rows } = await readContent('Title\n\nName,Key\nA,"1\n2"\n\nB,3');

  expect(rows.map(row => row.rowNumber)).toEqual([4, 6]);
});

test('reads quoted cells across the chunks of a long file', async () => {
  const notes = `a "quoted" line\n${'x'.repeat(997)}`;
  const cell = `"${notes.replaceAll('"', '""')}"`;
  const lines = Array.from(
    { length: 3000 },
    (_, index) => `App ${index},${cell}`,
  );

  const { licenses } = await readContent(['Name,Notes', ...lines].join('\n'));

  expect(licenses.map(license => license.notes)).toEqual(
    Array(3000).fill(notes),
  );
});

test('maps each column of the KeyKeeper fixture', async () => {
  const { licenses } = await readContent(readFixture('keykeeper'), {
    formatId: 'keykeeper',
  });

  expect(licenses[0]).toMatchObject({
    name: 'Diskwise',
    version: '4.2',
    keys: [{ keyValue: 'DW-1180-AAB2' }, { keyValue: 'DW-1180-AAB3' }],
    licenseeName: 'Ada Example',
    purchaseDate: '2025-11-25',
    price: '1299.50',
    currency: 'EUR',
    updateMode: 'untilDate',
    updatesUntil: '2026-11-25',
    notes: 'Two seats, one laptop',
    customFields: [],
  });
});

test.each([
  ['emptyFile', ' \n,,\n'],
  ['notUtf8', Buffer.from('Name\nGröße', 'latin1')],
  ['notUtf8', Buffer.from('\uFEFFName\nAlpha', 'utf16le')],
  ['notUtf8', Buffer.from('Name\nAlpha', 'utf16le')],
  ['notTable', buildZip({ 'xl/workbook.xml': '<workbook/>' })],
  ['nameColumnMissing', 'Full Name,Key\nAda,A1'],
])('refuses a file with %s', async (code, content) => {
  await expect(readContent(content)).rejects.toMatchObject({ code });
});

test('names the row of a quote that is never closed', async () => {
  await expect(readContent('Name,Key\nA,1\nB,"2\nC,3')).rejects.toMatchObject({
    code: 'malformedQuotes',
    details: { rowNumber: 3 },
  });
});
