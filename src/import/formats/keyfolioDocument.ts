import { omitBy } from 'es-toolkit/object';
import { z } from 'zod';
import { categorySchema, type Category } from '../../domain/category';
import { createValidator } from '../../domain/createValidator';
import { isValidLicense, type License } from '../../domain/license';
import { isWithinLicenseSize } from '../../domain/limits';
import { FORMAT_NAME, FORMAT_VERSION } from '../../export/libraryDocument';
import { forEachChunk, type Task } from '../../services/task';
import type { FailedRow, ImportedCategory, LicenseRow } from '../importData';
import { ImportError } from '../ImportError';

const versionSchema = z.object({
  format: z.literal(FORMAT_NAME),
  formatVersion: z.int().positive(),
});

/** What the document adds to each payload. The rest is kept as it is. */
const timesSchema = z.object({
  updatedAt: z.iso.datetime(),
  lastOpenedAt: z.iso.datetime().nullish(),
});
const hasValidTimestamps = createValidator(timesSchema);

const documentSchema = z.object({
  categories: z.array(
    timesSchema
      .loose()
      .refine(record => categorySchema.safeParse(record).success),
  ),
  licenses: z.array(z.unknown()),
});

export interface ParsedDocument {
  categories: ImportedCategory[];
  licenses: unknown[];
}

export function parseDocument(json: unknown): ParsedDocument {
  const version = versionSchema.safeParse(json).data?.formatVersion;
  if (version && version > FORMAT_VERSION) {
    throw new ImportError(
      'newerFormat',
      `formatVersion ${version} exceeds the supported ${FORMAT_VERSION}`,
    );
  }
  const { data } = documentSchema.safeParse(json);
  if (!version || !data) {
    throw new ImportError('notKeyfolio', 'json is not a Keyfolio document');
  }

  const categoriesById = new Map<string, ImportedCategory>();
  for (const { updatedAt, ...fields } of data.categories) {
    const payload = fields as Category;
    const { id, name } = payload;
    categoriesById.set(id, {
      id,
      name,
      payload,
      updatedAt: Date.parse(updatedAt),
    });
  }
  return { categories: [...categoriesById.values()], licenses: data.licenses };
}

/**
 * Returns the payload to validate, and the warnings that apply if it passes.
 * It may mutate `payload`.
 */
type AdaptPayload = (payload: Record<string, unknown>) => {
  license: unknown;
  listWarnings: (license: License) => LicenseRow['warnings'];
};

/** Fields under `__proto__` would pass validation, and then not be stored. */
function isPayloadKey(key: string): boolean {
  return key !== 'updatedAt' && key !== 'lastOpenedAt' && key !== '__proto__';
}

export async function readLicenseRecords(
  records: readonly unknown[],
  adaptPayload: AdaptPayload,
  task: Task,
): Promise<{ rows: LicenseRow[]; failedRows: FailedRow[] }> {
  const rows: LicenseRow[] = [];
  const failedRows: FailedRow[] = [];
  const licenseIds = new Set<string>();

  function readRecord(record: unknown): LicenseRow | FailedRow {
    const rowNumber = rows.length + failedRows.length + 1;
    if (!hasValidTimestamps(record)) {
      return { rowNumber, reason: 'invalidRecord' };
    }
    const payload = omitBy(record, (_value, key) => !isPayloadKey(key));
    const { license, listWarnings } = adaptPayload(payload);
    if (!isValidLicense(license) || licenseIds.has(license.id)) {
      return { rowNumber, reason: 'invalidRecord' };
    }
    if (!isWithinLicenseSize(JSON.stringify(license))) {
      return { rowNumber, reason: 'licenseTooLarge' };
    }
    licenseIds.add(license.id);
    return {
      rowNumber,
      license,
      warnings: listWarnings(license),
      updatedAt: Date.parse(record.updatedAt),
      lastOpenedAt: record.lastOpenedAt,
    };
  }

  await forEachChunk(records, task, chunk => {
    for (const record of chunk) {
      const row = readRecord(record);
      if ('license' in row) {
        rows.push(row);
      } else {
        failedRows.push(row);
      }
    }
  });
  return { rows, failedRows };
}
