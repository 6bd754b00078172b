import type { RecordKey } from '../database/recordRepository';
import type { LocalChange } from '../database/writeLocalChanges';
import type { LibrarySnapshot } from './classifyRows';
import type { ImportData, LicenseRow } from './importData';
import { resolveCategories } from './resolveCategories';

export function buildImportChanges(
  data: ImportData,
  importedRows: readonly LicenseRow[],
  { categories, findRecord }: LibrarySnapshot,
): LocalChange[] {
  const { existingCategories, newCategories } = resolveCategories(
    data.categories,
    importedRows,
    categories,
  );

  /**
   * A restored record keeps its time, so that it cannot beat a later edit in
   * the cloud. A revived one gets the current time, to beat its tombstone.
   */
  function getUpdatedAt(key: RecordKey, updatedAt: number | undefined) {
    const keepsId = data.kind === 'backup' || key.type === 'category';
    const isRestored = keepsId && findRecord(key)?.payload !== null;
    return isRestored ? updatedAt : undefined;
  }

  const changes = newCategories.map<LocalChange>(({ payload, updatedAt }) => ({
    type: 'category',
    id: payload.id,
    payload,
    updatedAt: getUpdatedAt({ type: 'category', id: payload.id }, updatedAt),
  }));

  importedRows.forEach(({ license, updatedAt, lastOpenedAt }) => {
    const { id } = license;
    const category = existingCategories.get(license.categoryId ?? '');
    changes.push({
      type: 'license',
      id,
      payload: category ? { ...license, categoryId: category.id } : license,
      updatedAt: getUpdatedAt({ type: 'license', id }, updatedAt),
    });
    if (lastOpenedAt && !findRecord({ type: 'licenseAccess', id })?.payload) {
      changes.push({
        type: 'licenseAccess',
        id,
        payload: { id, lastOpenedAt },
        updatedAt: Date.parse(lastOpenedAt),
      });
    }
  });
  return changes;
}
