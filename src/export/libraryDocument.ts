import { listLiveRecords } from '../database/recordRepository';
import type { Category } from '../domain/category';
import type { FileReference } from '../domain/fileReference';
import type { License } from '../domain/license';
import type { LicenseAccess } from '../domain/records';
import type { Services } from '../services/Services';

export const FORMAT_NAME = 'keyfolio';
/** Raised only for a change that an earlier release would misread. */
export const FORMAT_VERSION = 1;
export const BACKUP_DOCUMENT_NAME = 'library.json';
export const BACKUP_FILE_DIRECTORY = 'files';

export function getBackupEntryName(assetId: string): string {
  return `${BACKUP_FILE_DIRECTORY}/${assetId}`;
}

type LicenseRecord = License & {
  updatedAt: string;
  lastOpenedAt: string | null;
};

/** The JSON of a backup. Payloads keep the fields of later releases. */
export interface LibraryDocument {
  format: typeof FORMAT_NAME;
  formatVersion: number;
  exportedAt: string;
  categories: (Category & { updatedAt: string })[];
  licenses: LicenseRecord[];
}

export async function loadLibraryDocument({
  clock,
  database,
}: Pick<Services, 'clock' | 'database'>): Promise<LibraryDocument> {
  const records = await database.runTransaction(listLiveRecords);
  const parseRecords = (type: string) =>
    records
      .filter(record => record.type === type)
      .map(({ payload, updatedAt }) =>
        Object.assign(JSON.parse(payload ?? '{}'), {
          updatedAt: new Date(updatedAt).toISOString(),
        }),
      );
  const openTimes = new Map(
    parseRecords('licenseAccess').map((access: LicenseAccess) => [
      access.id,
      access.lastOpenedAt,
    ]),
  );

  return {
    format: FORMAT_NAME,
    formatVersion: FORMAT_VERSION,
    exportedAt: new Date(clock.getTimeMs()).toISOString(),
    categories: parseRecords('category').sort(
      (left, right) => left.sortIndex - right.sortIndex,
    ),
    licenses: parseRecords('license').map(license =>
      Object.assign(license, {
        lastOpenedAt: openTimes.get(license.id) ?? null,
      }),
    ),
  };
}

function toTitle(file: FileReference | null) {
  return file && { title: file.title };
}

/** Returns the JSON export, which lists each file by its title only. */
export function buildJson(document: LibraryDocument): string {
  const licenses = document.licenses.map(({ iconAssetId, ...license }) => ({
    ...license,
    keys: license.keys.map(key => ({ ...key, file: toTitle(key.file) })),
    customFields: license.customFields.map(field => ({
      ...field,
      file: toTitle(field.file),
    })),
    attachments: license.attachments.map(toTitle),
  }));
  return JSON.stringify({ ...document, licenses }, null, 2);
}
