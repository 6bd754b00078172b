import { launchStore } from '../../test/support/launchStore';
import {
  buildZip,
  importContent,
  readContent,
  reviewContent,
} from '../../test/support/transfer';
import {
  MAX_BACKUP_JSON_BYTES,
  MAX_COLUMN_COUNT,
  MAX_ROW_COUNT,
  MAX_TEXT_BYTES,
} from '../domain/transferLimits';
import { readImportSource } from './readImportSource';

async function readFileWithInfo(formatId, info) {
  const { services } = await launchStore();
  services.fileStore.getFileInfo = async () => info;
  services.fileStore.readBytes = () =>
    Promise.reject(new Error('The file was read'));
  return readImportSource(
    formatId,
    { path: '/external/a', fileName: 'a.csv' },
    services,
  );
}

/** Returns a device whose archives list `entries`, and cannot be extracted. */
async function launchWithEntries(entries) {
  const device = await launchStore();
  device.services.zipArchive.listEntries = async () => entries;
  device.services.zipArchive.extractEntries = () =>
    Promise.reject(new Error('An entry was extracted'));
  return device;
}

test.each(['bundlehunt', 'keykeeper', 'csv', 'keyfolio'])(
  'refuses a %s file over the text limit without reading it',
  async formatId => {
    await expect(
      readFileWithInfo(formatId, {
        sizeBytes: MAX_TEXT_BYTES + 1,
        isDirectory: false,
      }),
    ).rejects.toMatchObject({
      code: 'fileTooLarge',
      details: { limit: MAX_TEXT_BYTES },
    });
  },
);

test('refuses a directory', async () => {
  await expect(
    readFileWithInfo('csv', { sizeBytes: 0, isDirectory: true }),
  ).rejects.toMatchObject({
    code: 'isDirectory',
  });
});

test('accepts exactly the row limit', async () => {
  const { rows } = await readContent(`Name\n${'A\n'.repeat(MAX_ROW_COUNT)}`);

  expect(rows.length).toBe(MAX_ROW_COUNT);
});

test('refuses one row over the limit', async () => {
  await expect(
    readContent(`Name\n${'A\n'.repeat(MAX_ROW_COUNT + 1)}`),
  ).rejects.toMatchObject({
    code: 'tooManyRows',
  });
});

test('refuses JSON with more licenses than the row limit', async () => {
  const json = JSON.stringify({
    format: 'keyfolio',
    formatVersion: 1,
    categories: [],
    licenses: Array(MAX_ROW_COUNT + 1).fill(null),
  });

  await expect(
    readContent(json, { formatId: 'keyfolio' }),
  ).rejects.toMatchObject({ code: 'tooManyRows' });
});

test('refuses one column over the limit', async () => {
  await expect(
    readContent(`Name${',x'.repeat(MAX_COLUMN_COUNT)}\nA`),
  ).rejects.toMatchObject({
    code: 'tooManyColumns',
  });
});

test.each([
  ['1pux', 'export.data', MAX_TEXT_BYTES],
  ['keyfolio', 'library.json', MAX_BACKUP_JSON_BYTES],
])(
  'refuses a %s archive whose %s is listed as too large',
  async (formatId, name, limit) => {
    const device = await launchWithEntries([{ name, sizeBytes: limit + 1 }]);

    await expect(
      reviewContent(device, '', { formatId, fileName: 'a.zip' }),
    ).rejects.toMatchObject({
      code: 'fileTooLarge',
    });
  },
);

test('refuses an archive that lists one name twice', async () => {
  const entry = { name: 'export.data', sizeBytes: 1 };
  const device = await launchWithEntries([entry, entry]);

  await expect(
    reviewContent(device, '', { formatId: '1pux' }),
  ).rejects.toMatchObject({
    code: 'invalidArchive',
  });
});

test('refuses an archive whose files add up to more than the limit', async () => {
  const device = await launchStore();
  const { zipArchive } = device.services;
  const documentIds = Array.from({ length: 401 }, (_, index) => `doc${index}`);
  const items = documentIds.map(documentId => ({
    categoryUuid: '100',
    overview: { title: documentId },
    details: { documentAttributes: { documentId, fileName: 'a.pdf' } },
  }));
  const { listEntries } = zipArchive;
  zipArchive.listEntries = async path => [
    ...(await listEntries(path)),
    ...documentIds.map(id => ({
      name: `files/${id}__a.pdf`,
      sizeBytes: 50_000_000,
    })),
  ];
  const archive = buildZip({
    'export.data': JSON.stringify({ accounts: [{ vaults: [{ items }] }] }),
  });

  await expect(
    importContent(device, archive, { formatId: '1pux' }),
  ).rejects.toMatchObject({
    code: 'archiveTooLarge',
  });
});
