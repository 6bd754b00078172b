import { insertRevisions } from '../../src/database/revisionRepository';

/** Stores `license` as a version that lost a conflict, as a sync does. */
export function insertConflict(
  services,
  license,
  updatedAt = services.clock.getTimeMs(),
) {
  const revision = {
    licenseId: license.id,
    versionId: crypto.randomUUID(),
    updatedAt,
    payload: JSON.stringify(license),
    reason: 'conflict',
  };
  return services.database.runTransaction(transaction =>
    insertRevisions(transaction, [revision], services.clock.getTimeMs()),
  );
}
