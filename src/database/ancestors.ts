import type { RecordType } from '../domain/records';

/**
 * At most 39 KB of ids. A device that is further behind than this reports its
 * old version as a conflict, which is needless and loses nothing.
 */
const MAX_ANCESTOR_COUNT = 1000;

/** Only licenses report conflicts, so other records need no ancestors. */
export function limitAncestors(
  type: RecordType,
  versionIds: readonly string[],
): string[] {
  return type === 'license' ? versionIds.slice(0, MAX_ANCESTOR_COUNT) : [];
}
