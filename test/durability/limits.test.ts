import { range } from 'es-toolkit/math';
import { createExternalFile } from '../../dev/fakes/fakeFileServices';
import { stageFile, stageIconFile } from '../../src/files/stageFile';
import { getI18n } from '../../src/i18n/getI18n';
import { describeImportFailure } from '../../src/import/describeImportFailure';
import { buildLicense, readLibrary } from '../support/builders';
import { launchStore } from '../support/launchStore';
import {
  buildZip,
  exportBytes,
  importContent,
  listStoredPaths,
  readContent,
} from '../support/transfer';
import { buildFileReference } from '../sync/syncDevice';

const BACKUP_OPTIONS = { formatId: 'keyfolio', fileName: 'backup.zip' };

function buildBackup(licenses, assetIds = []) {
  const updatedAt = '2027-01-01T00:00:00.000Z';
  return buildZip({
    'library.json': JSON.stringify({
      format: 'keyfolio',
      formatVersion: 1,
      categories: [],
      licenses: licenses.map(license => ({ ...license, updatedAt })),
    }),
    ...Object.fromEntries(assetIds.map(id => [`files/${id}`, 'content'])),
  });
}

function buildBackupWithFiles(assetIds) {
  const attachments = assetIds.map(buildFileReference);
  return buildBackup([buildLicense({ attachments })], assetIds);
}

/** Lists `sizeBytes` for each entry under `prefix`, and records extractions. */
async function launchWithListedSize(prefix, sizeBytes) {
  const device = await launchStore();
  const { zipArchive } = device.services;
  const { extractEntries, listEntries } = zipArchive;
  const extractedNames = [];
  zipArchive.listEntries = async path =>
    (await listEntries(path)).map(entry =>
      entry.name.startsWith(prefix) ? { ...entry, sizeBytes } : entry,
    );
  zipArchive.extractEntries = (path, names, directory) => {
    extractedNames.push(...names);
    return extractEntries(path, names, directory);
  };
  return { ...device, extractedNames };
}

/** Resolves to the message that the user sees when `work` rejects. */
function getRefusalMessage(work) {
  return work.then(
    () => null,
    error => describeImportFailure(error, getI18n('en-US').t).message,
  );
}

describe('a backup', () => {
  test('whose files are listed at over 20 GB names the limit, and extracts none', async () => {
    const device = await launchWithListedSize('files/', 50_000_000);
    const backup = buildBackupWithFiles(range(401).map(String));

    const message = await getRefusalMessage(
      importContent(device, backup, BACKUP_OPTIONS),
    );

    expect(message).toContain('more than 20 GB');
    expect(device.extractedNames).toEqual(['library.json']);
  });

  test('whose JSON is listed at over 200 MB names the limit, and extracts nothing', async () => {
    const device = await launchWithListedSize('library.json', 200_000_001);

    const message = await getRefusalMessage(
      importContent(device, buildBackup([]), BACKUP_OPTIONS),
    );

    expect(message).toContain('more than 200 MB');
    expect(device.extractedNames).toEqual([]);
  });

  test('with a file listed at over 50 MB warns, and does not extract it', async () => {
    const device = await launchWithListedSize('files/', 50_000_001);
    const backup = buildBackupWithFiles(['large']);

    const { rows } = await importContent(device, backup, BACKUP_OPTIONS);

    expect(rows[0].row.warnings).toEqual([
      { code: 'fileTooLarge', label: 'License file' },
    ]);
    expect(device.extractedNames).toEqual(['library.json']);
  });

  test('whose JSON is larger than listed is refused before the JSON is read', async () => {
    const device = await launchWithListedSize('library.json', 1);
    const readBytes = jest.spyOn(device.services.fileStore, 'readBytes');

    const message = await getRefusalMessage(
      importContent(device, buildBackup([]), BACKUP_OPTIONS),
    );

    expect(message).toContain('damaged');
    expect(readBytes).not.toHaveBeenCalledWith(
      expect.stringContaining('library.json'),
    );
  });

  test('whose files are larger than listed stops at the first 20, and leaves nothing', async () => {
    const device = await launchWithListedSize('files/', 1);
    const backup = buildBackupWithFiles(range(100).map(String));

    const message = await getRefusalMessage(
      importContent(device, backup, BACKUP_OPTIONS),
    );

    expect(message).toContain('damaged');
    expect(device.extractedNames).toHaveLength(1 + 20);
    expect(listStoredPaths(device.services, '/temporary')).toEqual([]);
    expect((await readLibrary(device.services)).license).toEqual([]);
  });

  test.each([
    ['over 500 KB', { notes: 'é'.repeat(250_000) }, 'licenseTooLarge'],
    [
      'with a name of 201 characters',
      { name: 'x'.repeat(201) },
      'invalidRecord',
    ],
  ])(
    'reports a license %s, and keeps the others',
    async (_title, fields, reason) => {
      const backup = buildBackup([
        buildLicense(fields),
        buildLicense({ name: 'Kept' }),
      ]);

      const { failedRows, licenses } = await readContent(
        backup,
        BACKUP_OPTIONS,
      );

      expect(failedRows).toEqual([{ rowNumber: 1, reason }]);
      expect(licenses.map(({ name }) => name)).toEqual(['Kept']);
    },
  );

  test('whose JSON would exceed 200 MB is not written', async () => {
    const device = await launchStore({ licenses: [buildLicense()] });
    device.services.fileStore.getFileInfo = async () => ({
      sizeBytes: 200_000_001,
      isDirectory: false,
    });

    await expect(exportBytes(device, 'backup')).rejects.toMatchObject({
      code: 'backupTooLarge',
    });
  });
});

test('refuses a 1PUX archive of over 100,000 items, and names the limit', async () => {
  const items = Array(100_001).fill({ categoryUuid: '100' });
  const archive = buildZip({
    'export.data': JSON.stringify({ accounts: [{ vaults: [{ items }] }] }),
  });

  const message = await getRefusalMessage(
    readContent(archive, { formatId: '1pux' }),
  );

  expect(message).toContain('more than 100,000 rows');
});

test.each([
  ['an attachment', stageFile],
  ['an icon', stageIconFile],
])(
  'refuses %s of over 50 MB and unreported size without reading it',
  async (_title, stage) => {
    const { services } = await launchStore();
    const file = await createExternalFile(services.fileStore, 'a.png', '');
    const readFile = () => Promise.reject(new Error('The file was read'));
    Object.assign(services.fileStore, {
      getFileInfo: async () => ({ sizeBytes: 50_000_001, isDirectory: false }),
      copyFile: readFile,
      readBytes: readFile,
    });

    await expect(stage(services, file)).rejects.toMatchObject({
      code: 'fileTooLarge',
    });
  },
);
