import { keyBy } from 'es-toolkit/array';
import { mapValues } from 'es-toolkit/object';
import { listAssetIds } from '../../src/domain/license';
import { queryDatabase, readLibrary } from '../support/builders';
import { readFile } from '../sync/syncDevice';

/** Makes two libraries comparable whatever the order of their records. */
export function indexLibrary(library) {
  return mapValues(library, payloads => keyBy(payloads, ({ id }) => id));
}

/** Reads the records, revisions, outbox and referenced files of a device. */
export async function readStoredState(services) {
  const library = await readLibrary(services);
  const revisionRows = await queryDatabase(
    services,
    'SELECT reason, payload FROM license_revisions ORDER BY licenseId, id',
  );
  const revisions = revisionRows.map(({ reason, payload }) => ({
    reason,
    license: JSON.parse(payload),
  }));
  const assetIds = [
    ...library.license,
    ...revisions.map(revision => revision.license),
  ].flatMap(listAssetIds);

  return {
    library: indexLibrary(library),
    revisions,
    outbox: await queryDatabase(
      services,
      'SELECT recordType, recordId, op FROM outbox ORDER BY 1, 2',
    ),
    files: Object.fromEntries(
      assetIds.map(id => [id, readFile(services, id) ?? null]),
    ),
  };
}
