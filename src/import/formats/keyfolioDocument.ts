import { z } from 'zod';
import { categorySchema, type Category } from '../../domain/category';
import { licenseSchema, type License } from '../../domain/license';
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
  updatedAt: z.iso.datetime().transform(Date.parse),
  lastOpenedAt: z.iso.datetime().nullish(),
});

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
    categoriesById.set(id, { id, name, payload, updatedAt });
  }
  return { categories: [...categoriesById.values()], licenses: data.licenses };
}

/** Returns the payload to validate, and the warnings that apply if it passes. */
type AdaptPayload = (payload: Record<string, unknown>) => {
  license: unknown;
  listWarnings: (license: License) => LicenseRow['warnings'];
};

function isLicense(value: unknown): value is License {
  return licenseSchema.safeParse(value).success;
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
    const { data: times } = timesSchema.safeParse(record);
    if (!times) {
      return { rowNumber, reason: 'invalidRecord' };
    }
    const { updatedAt, lastOpenedAt, ...payload } = record as Record<
      string,
      unknown
    >;
    const { license, listWarnings } = adaptPayload(payload);
    if (!isLicense(license) || licenseIds.has(license.id)) {
      return { rowNumber, reason: 'invalidRecord' };
    }
    if (!isWithinLicenseSize(JSON.stringify(license))) {
      return { rowNumber, reason: 'licenseTooLarge' };
    }
    licenseIds.add(license.id);
    const warnings = listWarnings(license);
    return { rowNumber, license, warnings, ...times };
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
