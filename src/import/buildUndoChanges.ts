import { findPayloads, findRecords } from '../database/recordRepository';
import type { LocalChange } from '../database/writeLocalChanges';
import type { Transaction } from '../services/Database';
import type { ImportResult } from './commitImport';

export interface UndoChanges {
  changes: LocalChange[];
  /** Licenses that stay, because they were edited after the import. */
  keptLicenseCount: number;
}

/** Reverts only the records that still have the content that was imported. */
export async function buildUndoChanges(
  transaction: Transaction,
  { changes: importChanges, previousLibrary }: ImportResult,
): Promise<UndoChanges> {
  const findRecord = await findRecords(transaction, importChanges);
  const isUnchanged = (change: LocalChange) =>
    findRecord(change)?.payload === JSON.stringify(change.payload);
  // An added license gains an ancestor when sync merges the cloud's own version.
  const isMerged = (change: LocalChange) =>
    !previousLibrary.findRecord(change) &&
    Boolean(findRecord(change)?.ancestorVersionIds.length);
  // An unsent record keeps the backup's time, so that the cloud's version wins.
  const buildTombstone = (change: LocalChange): LocalChange => ({
    type: change.type,
    id: change.id,
    payload: null,
    updatedAt: findRecord(change)?.changeTag ? undefined : change.updatedAt,
  });
  const previousLicenses = new Map(
    previousLibrary.licenses.map(license => [license.id, license]),
  );
  const remainingLicenses = new Map(
    (await findPayloads(transaction, 'license')).map(item => [item.id, item]),
  );

  const changes: LocalChange[] = [];
  let keptLicenseCount = 0;
  for (const change of importChanges.filter(({ type }) => type === 'license')) {
    const { id } = change;
    const payload = previousLicenses.get(id) ?? null;
    if (!isUnchanged(change) || isMerged(change)) {
      keptLicenseCount += Number(remainingLicenses.has(id));
    } else if (payload) {
      changes.push({ type: 'license', id, payload });
      remainingLicenses.set(id, payload);
    } else {
      changes.push(buildTombstone(change));
      remainingLicenses.delete(id);
    }
  }

  const usedCategoryIds = new Set(
    [...remainingLicenses.values()].map(license => license.categoryId),
  );
  for (const change of importChanges) {
    const { type, id } = change;
    if (
      type === 'category' &&
      isUnchanged(change) &&
      !usedCategoryIds.has(id)
    ) {
      changes.push(buildTombstone(change));
    }
  }
  return { changes, keptLicenseCount };
}
