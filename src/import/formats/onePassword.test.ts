import { launchStore } from '../../../test/support/launchStore';
import {
  buildZip,
  importContent,
  readContent,
} from '../../../test/support/transfer';
import { MAX_FILE_BYTES } from '../../domain/limits';
import { getAssetPath } from '../../files/assetPaths';

const options = { formatId: '1pux' };

function buildItem(fields, overrides = {}) {
  return {
    categoryUuid: '100',
    overview: { title: 'Diskwise', tags: ['Utilities'] },
    details: { notesPlain: 'Two seats', sections: [{ fields }] },
    ...overrides,
  };
}

function buildField(id, value, title = id) {
  return { id, title, value };
}

function buildArchive(items, files = {}) {
  const data = { accounts: [{ vaults: [{ items }] }] };
  return buildZip({ 'export.data': JSON.stringify(data), ...files });
}

const itemWithInvoice = buildItem([
  buildField('file', { file: { documentId: 'doc1', fileName: 'invoice.pdf' } }),
]);

test('reads the fields of a software license', async () => {
  const item = buildItem([
    buildField('reg_code', { string: '0042-DW' }),
    buildField('reg_email', { email: { email_address: 'ada@example.com' } }),
    buildField('order_date', { date: Date.UTC(2026, 3, 3, 23, 59) / 1000 }),
    buildField('retail_price', { string: '$99' }, 'retail price'),
    buildField('order_total', { string: '$49.50' }),
  ]);

  const { licenses } = await readContent(buildArchive([item]), options);

  expect(licenses).toMatchObject([
    {
      name: 'Diskwise',
      notes: 'Two seats',
      keys: [{ keyValue: '0042-DW' }],
      licenseeEmail: 'ada@example.com',
      purchaseDate: '2026-04-03',
      price: '49.50',
      customFields: [{ label: 'retail price', value: '$99' }],
    },
  ]);
});

test('reads the plain email of an older export', async () => {
  const item = buildItem([
    buildField('reg_email', { email: 'ada@example.com' }),
  ]);

  const { licenses } = await readContent(buildArchive([item]), options);

  expect(licenses[0].licenseeEmail).toBe('ada@example.com');
});

test('reads an item that lacks a field of an earlier item', async () => {
  const archive = buildArchive([
    buildItem([buildField('product_version', { string: '2.1' })]),
    buildItem([buildField('reg_code', { string: '0042-DW' })]),
  ]);

  const { licenses } = await readContent(archive, options);

  expect(licenses).toMatchObject([
    { version: '2.1', keys: [] },
    { version: null, keys: [{ keyValue: '0042-DW' }] },
  ]);
});

test('keeps two fields with the same title', async () => {
  const item = buildItem([
    buildField('a', { string: '1' }, 'seat'),
    buildField('b', { string: '2' }, 'seat'),
  ]);

  const { licenses } = await readContent(buildArchive([item]), options);

  expect(licenses[0].customFields).toMatchObject([
    { value: '1' },
    { value: '2' },
  ]);
});

test('leaves out the password and one-time code of a license', async () => {
  const item = buildItem([
    buildField('a', { concealed: 'hunter2' }, 'Password'),
    buildField('b', { totp: 'otpauth://totp/x' }, 'code'),
  ]);

  const { licenses } = await readContent(buildArchive([item]), options);

  expect(licenses[0].customFields).toEqual([]);
});

test('counts a login as skipped', async () => {
  const login = buildItem([], { categoryUuid: '001' });

  const { failedRows } = await readContent(
    buildArchive([buildItem([]), login]),
    options,
  );

  expect(failedRows).toEqual([{ rowNumber: 2, reason: 'notLicense' }]);
});

test('copies an attachment into the library', async () => {
  const device = await launchStore();
  const { fileStore } = device.services;
  const bytes = Uint8Array.of(1, 2, 3);

  await importContent(
    device,
    buildArchive([itemWithInvoice], { 'files/doc1__invoice.pdf': bytes }),
    options,
  );

  const [{ assetId }] = device.store.getState().library.license[0].attachments;
  expect(await fileStore.readBytes(getAssetPath(fileStore, assetId))).toEqual(
    bytes,
  );
});

test.each([
  ['is missing', 'fileNotIncluded', () => ({})],
  [
    'leads outside the archive',
    'fileNotIncluded',
    () => ({ 'files/doc1__/../../../x': 'x' }),
  ],
  [
    'is over the size limit',
    'fileTooLarge',
    () => ({
      'files/doc1__invoice.pdf': [
        new Uint8Array(MAX_FILE_BYTES + 1),
        { level: 0 },
      ],
    }),
  ],
])(
  'reports and leaves out an attachment that %s',
  async (_name, code, buildFiles) => {
    const data = await readContent(
      buildArchive([itemWithInvoice], buildFiles()),
      options,
    );

    expect(data).toMatchObject({
      licenses: [{ attachments: [] }],
      warnings: [{ code, label: 'invoice.pdf' }],
    });
  },
);

test.each([
  ['invalidArchive', 'Name,Key'],
  ['notOnePassword', buildZip({ 'other.txt': 'x' })],
  ['invalidJson', buildZip({ 'export.data': '{"accounts":' })],
])('refuses a file with %s', async (code, content) => {
  await expect(readContent(content, options)).rejects.toMatchObject({ code });
});

test('refuses a CSV file, and offers its table for mapping', async () => {
  await expect(
    readContent('Title\nDiskwise', { ...options, fileName: 'export.csv' }),
  ).rejects.toMatchObject({
    code: 'notOnePassword',
    details: { source: { table: { headers: ['Title'] } } },
  });
});
