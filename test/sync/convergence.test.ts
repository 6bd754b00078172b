import { range, sortBy } from 'es-toolkit';
import { listAssetIds } from '../../src/domain/license';
import { queryDatabase, readLibrary } from '../support/builders';
import { runSimulation } from './simulation';
import { readFile } from './syncDevice';

const SEED_COUNT = Number(process.env.SYNC_SEED_COUNT ?? 20);

function sortLibrary(library) {
  return Object.values(library).map(payloads => sortBy(payloads, ['id']));
}

async function readReplica({ services }) {
  const library = await readLibrary(services);
  return {
    library,
    records: await queryDatabase(
      services,
      'SELECT type, id, versionId, payload FROM records ORDER BY type, id',
    ),
    files: sortBy(library.license, ['id'])
      .flatMap(listAssetIds)
      .map(assetId => readFile(services, assetId)),
  };
}

test.each(range(1, SEED_COUNT + 1))(
  'three devices converge without a lost edit or a false conflict: seed %i',
  async seed => {
    const { devices, ledger, purgedIds } = await runSimulation(seed);

    const { library, records, files } = await readReplica(devices[0]);
    expect(ledger.violations).toEqual([]);
    expect(
      ledger.listLostVersionIds(records.map(record => record.versionId)),
    ).toEqual([]);
    for (const device of devices) {
      const { library: storeLibrary, sync } = device.getState();
      expect(await readReplica(device)).toMatchObject({ records, files });
      expect(sortLibrary(storeLibrary)).toEqual(sortLibrary(library));
      expect(sync.summary.status).toBe('synced');
      expect(
        await queryDatabase(device.services, 'SELECT * FROM outbox'),
      ).toEqual([]);
    }
    // Only Delete permanently can remove the last copy of a file. A file's
    // content is its asset id.
    const assetIds = library.license
      .filter(license => !purgedIds.has(license.id))
      .flatMap(listAssetIds);
    expect(files).toEqual(expect.arrayContaining(assetIds));
  },
);
