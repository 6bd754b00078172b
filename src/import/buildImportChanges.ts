import type { RecordKey } from '../database/recordRepository';
import type { LicenseChange, LocalChange } from '../database/writeLocalChanges';
import type { LibrarySnapshot } from './classifyRows';
import {
  keepsLicenseIds,
  type ImportData,
  type LicenseRow,
} from './importData';
import { resolveCategories } from './resolveCategories';

export function buildImportChanges(
  data: ImportData,
  importedRows: readonly LicenseRow[],
  { categories, findRecord }: LibrarySnapshot,
) {
  const { existingCategories, newCategories } = resolveCategories(
    data.categories,
    importedRows,
    categories,
  );
  const keepsIds = keepsLicenseIds(data);

  /**
   * A restored record keeps its time, so that it cannot beat a later edit in
   * the cloud. A revived one gets the current time, to beat its tombstone.
   */
  function getUpdatedAt(key: RecordKey, updatedAt: number | undefined) {
    return findRecord(key)?.payload === null ? undefined : updatedAt;
  }

  const categoryChanges = newCategories.map<LocalChange>(
    ({ payload, updatedAt }) => ({
      type: 'category',
      id: payload.id,
      payload,
      updatedAt: getUpdatedAt({ type: 'category', id: payload.id }, updatedAt),
    }),
  );

  const licenseChanges = importedRows.map<LicenseChange>(
    ({ license, updatedAt }) => {
      const { id } = license;
      const category = existingCategories.get(license.categoryId ?? '');
      return {
        type: 'license',
        id,
        payload: category ? { ...license, categoryId: category.id } : license,
        updatedAt: keepsIds
          ? getUpdatedAt({ type: 'license', id }, updatedAt)
          : undefined,
      };
    },
  );

  const accessChanges: LocalChange[] = [];
  for (const { license, lastOpenedAt } of importedRows) {
    const { id } = license;
    if (lastOpenedAt && !findRecord({ type: 'licenseAccess', id })?.payload) {
      accessChanges.push({
        type: 'licenseAccess',
        id,
        payload: { id, lastOpenedAt },
        updatedAt: Date.parse(lastOpenedAt),
      });
    }
  }
  return { categoryChanges, licenseChanges, accessChanges };
}
