import {
  listAssetIds,
  listLicenseFiles,
  type License,
} from '../../domain/license';
import { MAX_FILE_BYTES } from '../../domain/limits';
import { MAX_BACKUP_JSON_BYTES } from '../../domain/transferLimits';
import {
  BACKUP_DOCUMENT_NAME,
  getBackupEntryName,
} from '../../export/libraryDocument';
import { openArchive, readJsonEntry, type ArchiveEntry } from '../archive';
import type { RowWarning } from '../importData';
import { ImportError } from '../ImportError';
import type { ReadSource } from '../importSource';
import { parseDocument, readLicenseRecords } from './keyfolioDocument';

export const readBackup: ReadSource = async (file, services, task) => {
  const archive = await openArchive(services, file.path);
  // A backup that was unpacked and compressed again has a directory on top.
  const documentEntry = [...archive.entriesByName.values()].find(
    ({ name }) => name.replace(/^[^/]+\//, '') === BACKUP_DOCUMENT_NAME,
  );
  if (!documentEntry) {
    throw new ImportError(
      'notKeyfolio',
      `The archive has no ${BACKUP_DOCUMENT_NAME}`,
    );
  }
  const prefix = documentEntry.name.slice(0, -BACKUP_DOCUMENT_NAME.length);
  const { categories, licenses } = parseDocument(
    await readJsonEntry(
      services,
      archive,
      documentEntry,
      MAX_BACKUP_JSON_BYTES,
    ),
  );

  // A reference without a file stays, since sync may still deliver the file.
  const entriesByAssetId = new Map<string, ArchiveEntry>();
  function collectFiles(license: License): RowWarning[] {
    const warnings: RowWarning[] = [];
    for (const assetId of listAssetIds(license)) {
      const entry = archive.entriesByName.get(
        prefix + getBackupEntryName(assetId),
      );
      if (entry && entry.sizeBytes <= MAX_FILE_BYTES) {
        entriesByAssetId.set(assetId, entry);
        continue;
      }
      const label = listLicenseFiles(license).find(
        reference => reference.assetId === assetId,
      )?.title;
      const code = entry ? 'fileTooLarge' : 'fileNotIncluded';
      warnings.push(
        label ? { code, label } : { code: 'iconNotIncluded', label: '' },
      );
    }
    return warnings;
  }

  const rows = await readLicenseRecords(
    licenses,
    license => ({ license, listWarnings: collectFiles }),
    task,
  );
  return {
    kind: 'records',
    data: {
      kind: 'backup',
      ...rows,
      categories,
      questions: [],
      files: { archive, entriesByAssetId },
    },
  };
};
