import { sortBy, uniqBy } from 'es-toolkit/array';
import type { Entry } from '../../i18n/describeLicense';

export interface Comparison {
  id: string;
  label: string;
  isKey: boolean;
  /** The earlier version's value. */
  text?: string;
  /** Absent when the license is deleted, and so has no current version. */
  change?: 'none' | 'added' | 'removed' | 'text' | 'label' | 'file';
  current?: Entry;
}

function getChange(earlier?: Entry, current?: Entry): Comparison['change'] {
  if (!earlier || !current) {
    return earlier ? 'removed' : 'added';
  }
  if (earlier.text !== current.text) {
    return 'text';
  }
  if (earlier.assetId !== current.assetId) {
    return 'file';
  }
  return earlier.label === current.label ? 'none' : 'label';
}

/**
 * Returns the entries that differ, then the unchanged keys, which stay
 * copyable. Without `currentEntries` it returns every earlier entry.
 */
export function compareEntries(
  earlierEntries: readonly Entry[],
  currentEntries?: readonly Entry[],
): Comparison[] {
  const earlierById = new Map(earlierEntries.map(entry => [entry.id, entry]));
  const currentById = new Map(currentEntries?.map(entry => [entry.id, entry]));
  const comparisons = uniqBy(
    [...earlierEntries, ...(currentEntries ?? [])],
    entry => entry.id,
  ).map(({ id, label, isKey = false }): Comparison => {
    const earlier = earlierById.get(id);
    const current = currentById.get(id);
    const change = currentEntries && getChange(earlier, current);
    return { id, label, isKey, text: earlier?.text, change, current };
  });
  return sortBy(
    comparisons.filter(({ change, isKey }) => change !== 'none' || isKey),
    [({ change }) => Number(change === 'none')],
  );
}
