import { readFile, stat } from 'node:fs/promises';
import { basename } from 'node:path';
import { migrateDatabase } from '../../src/database/migrations';
import { listLicenseFiles, type License } from '../../src/domain/license';
import { getI18n } from '../../src/i18n/getI18n';
import { describeImportFailure } from '../../src/import/describeImportFailure';
import { ImportError } from '../../src/import/ImportError';
import {
  findFormatId,
  FORMAT_IDS,
  readImportSource,
  type FormatId,
} from '../../src/import/readImportSource';
import {
  getInitialSettings,
  reviewImport,
  type Review,
} from '../../src/import/reviewImport';
import { createFakeServices } from '../fakes/createFakeServices';

const { t } = getI18n('en-US');

function describeLicense(license: License, categoryName: string | undefined) {
  const {
    id,
    categoryId,
    iconAssetId,
    createdAt,
    renewalAnchorDay,
    ...fields
  } = license;
  return {
    ...fields,
    categoryName: categoryName ?? null,
    keys: license.keys.map(key => key.keyValue),
    customFields: license.customFields.map(({ label, value }) => ({
      label,
      value,
    })),
    attachments: listLicenseFiles(license).map(file => file.title),
  };
}

function describeReview({ data, rows }: Review) {
  const categoryNames = new Map(
    data.categories.map(({ id, name }) => [id, name]),
  );
  const duplicates = rows
    .filter(({ status }) => status !== 'new')
    .map(({ row: { rowNumber } }) => ({ rowNumber, reason: 'duplicate' }));
  return {
    licenses: rows
      .filter(({ status }) => status === 'new')
      .map(({ row: { license } }) =>
        describeLicense(license, categoryNames.get(license.categoryId ?? '')),
      ),
    skippedRows: [...data.failedRows, ...duplicates].sort(
      (left, right) => left.rowNumber - right.rowNumber,
    ),
    warnings: data.rows.flatMap(({ rowNumber, warnings }) =>
      warnings.map(warning => ({ rowNumber, ...warning })),
    ),
    ambiguities: data.questions
      .filter(question => question.answer === null)
      .map(({ id, answer, ...question }) => question),
  };
}

/** Reviews the file at `sourcePath` against an empty library. */
async function reviewFile(formatId: FormatId, sourcePath: string) {
  const services = createFakeServices();
  const { database, fileStore } = services;
  const file = { path: '/external/file', fileName: basename(sourcePath) };
  await migrateDatabase(database);

  // The importer sees the real size, and so refuses before anything is read.
  const stats = await stat(sourcePath);
  const { getFileInfo, readBytes } = fileStore;
  fileStore.getFileInfo = async path =>
    path === file.path
      ? { sizeBytes: stats.size, isDirectory: stats.isDirectory() }
      : getFileInfo(path);
  fileStore.readBytes = path =>
    path === file.path ? readFile(sourcePath) : readBytes(path);

  const source = await readImportSource(formatId, file, services);
  const settings = getInitialSettings(source);
  return reviewImport(
    source,
    { settings, defaultCurrency: 'USD', t },
    services,
  );
}

async function main([format, sourcePath]: string[]) {
  const formatId = findFormatId(format);
  if (!formatId || !sourcePath) {
    console.error(
      `Usage: npm run -s preview-import -- <${FORMAT_IDS.join('|')}> <file>`,
    );
    process.exitCode = 2;
    return;
  }
  try {
    const review = await reviewFile(formatId, sourcePath);
    console.log(JSON.stringify(describeReview(review), null, 2));
  } catch (error) {
    const { title, message } = describeImportFailure(error, t);
    console.error(
      error instanceof ImportError ? `${title}. ${message}` : String(error),
    );
    process.exitCode = 1;
  }
}

void main(process.argv.slice(2));
