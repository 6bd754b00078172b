import { readFileSync } from 'node:fs';
import { strToU8, zipSync } from 'fflate';
import { createExternalFile } from '../../dev/fakes/fakeFileServices';
import { getAssetPath } from '../../src/files/assetPaths';
import { getI18n } from '../../src/i18n/getI18n';
import { readImportSource } from '../../src/import/readImportSource';
import {
  getInitialSettings,
  reviewImport,
} from '../../src/import/reviewImport';
import { exportLibrary } from '../../src/store/thunks/export';
import { importLicenses } from '../../src/store/thunks/import';
import { launchStore } from './launchStore';
import { openDestination, pressButton } from './screenActions';

export function readFixture(name) {
  return readFileSync(`test/fixtures/import/synthetic-${name}.csv`, 'utf8');
}

export function buildZip(contentsByName) {
  return zipSync(
    Object.fromEntries(
      Object.entries(contentsByName).map(([name, content]) => [
        name,
        typeof content === 'string' ? strToU8(content) : content,
      ]),
    ),
  );
}

export async function reviewContent(
  { services },
  content,
  {
    formatId = 'csv',
    fileName = 'file',
    defaultCurrency = 'USD',
    ...settings
  } = {},
) {
  const file = await createExternalFile(services.fileStore, fileName, content);
  const source = await readImportSource(formatId, file, services);
  const options = {
    settings: { ...getInitialSettings(source), ...settings },
    defaultCurrency,
    t: getI18n('en-US').t,
  };
  return reviewImport(source, options, services);
}

/** Reviews `content` against an empty library. */
export async function readContent(content, options = {}) {
  const { data, rows } = await reviewContent(
    await launchStore(),
    content,
    options,
  );
  return {
    ...data,
    licenses: data.rows.map(row => row.license),
    warnings: data.rows.flatMap(row => row.warnings),
    statuses: rows.map(row => row.status),
  };
}

export async function importContent(device, content, options = {}) {
  const review = await reviewContent(device, content, options);
  return device.store.dispatch(importLicenses(review, new Set()));
}

export async function exportBytes({ services, store }, format) {
  await store.dispatch(
    exportLibrary(format, { confirmMissingFiles: async () => true }),
  );
  return services.fileShare.sentFiles.at(-1).bytes;
}

/** Puts a file in the library directory, and returns its reference. */
export async function storeTestFile(
  { fileStore },
  title,
  bytes = strToU8(title),
) {
  const assetId = crypto.randomUUID();
  await fileStore.writeBytes(getAssetPath(fileStore, assetId), bytes);
  return {
    assetId,
    title,
    fileName: title,
    mimeType: 'application/pdf',
    sizeBytes: bytes.length,
  };
}

export function listStoredPaths({ fileStore }, directory) {
  return [...fileStore.files.keys()].filter(path => path.startsWith(directory));
}

/** Opens Import & export in a rendered app, and picks `content` as a file. */
export async function pickImportFile({ services, user }, formatName, content) {
  services.filePicker.queueSelection(
    await createExternalFile(services.fileStore, 'licenses.csv', content),
  );
  await openDestination(user, 'Import & export');
  await pressButton(user, new RegExp(`^${formatName},`));
}
