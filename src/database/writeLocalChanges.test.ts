import { createFakeServices } from '../../dev/fakes/createFakeServices';
import {
  buildLicense,
  queryDatabase,
  readLibrary,
  seedLibrary,
} from '../../test/support/builders';
import { writeLocalChanges, writeNewLicenses } from './writeLocalChanges';

const license = buildLicense();
let services;

beforeEach(async () => {
  services = createFakeServices();
  await seedLibrary(services, { licenses: [license] });
});

function writeLicense(payload, options = {}) {
  return services.database.runTransaction(transaction =>
    writeLocalChanges(
      transaction,
      [{ type: 'license', id: license.id, payload, ...options }],
      services,
    ),
  );
}

async function readRecord() {
  const [record] = await queryDatabase(services, 'SELECT * FROM records');
  return record;
}

const readRevisions = () =>
  queryDatabase(services, 'SELECT reason, payload FROM license_revisions');

test('an edit stores the replaced version as a revision', async () => {
  await writeLicense({ ...license, name: 'Renamed' });

  expect(await readRevisions()).toEqual([
    { reason: 'edit', payload: JSON.stringify(license) },
  ]);
});

test('a delete leaves a tombstone without a payload', async () => {
  await writeLicense(null);

  expect(await readRecord()).toMatchObject({ deleted: 1, payload: null });
});

test('a record has one outbox entry, for its latest change', async () => {
  await writeLicense(null);

  expect(
    await queryDatabase(services, 'SELECT recordId, op FROM outbox'),
  ).toEqual([{ recordId: license.id, op: 'delete' }]);
});

test('updatedAt increases although the clock moved back', async () => {
  const { updatedAt } = await readRecord();
  services.clock.setTime(updatedAt - 60_000);

  await writeLicense({ ...license, name: 'Renamed' });

  expect((await readRecord()).updatedAt).toBe(updatedAt + 1);
});

test('writing the same payload changes nothing', async () => {
  const record = await readRecord();

  await writeLicense({ ...license });

  expect(await readRecord()).toEqual(record);
});

test('a permanent delete drops the revisions', async () => {
  await writeLicense(null);

  await writeLicense(null, { purged: true });

  expect(await readRevisions()).toEqual([]);
});

test('a license over 500,000 bytes is refused', async () => {
  await expect(
    writeLicense({ ...license, notes: 'я'.repeat(250_000) }),
  ).rejects.toMatchObject({ code: 'licenseTooLarge' });
});

test('text with SQL syntax and control characters is stored exactly', async () => {
  const notes = "'); DROP TABLE records; --\u0000\ud800";

  await writeLicense({ ...license, notes });

  expect((await readLibrary(services)).license[0].notes).toBe(notes);
});

describe('writeNewLicenses', () => {
  async function writeToEmptyLibrary(writeChanges, changes) {
    const target = createFakeServices({ createUuid: () => 'version-1' });
    await seedLibrary(target, {});
    await target.database.runTransaction(transaction =>
      writeChanges(transaction, changes, target),
    );
    return {
      records: await queryDatabase(target, 'SELECT * FROM records'),
      outbox: await queryDatabase(target, 'SELECT * FROM outbox'),
      assets: await queryDatabase(target, 'SELECT * FROM assets'),
    };
  }

  test('stores the same rows as writeLocalChanges, across statements', async () => {
    const changes = Array.from({ length: 501 }, (_, index) => {
      const payload = buildLicense({ iconAssetId: `icon-${index}` });
      return { type: 'license', id: payload.id, payload };
    });

    const tables = await writeToEmptyLibrary(writeNewLicenses, changes);

    expect(tables).toEqual(
      await writeToEmptyLibrary(writeLocalChanges, changes),
    );
  });

  test('rejects an id that is already stored', async () => {
    const change = { type: 'license', id: license.id, payload: license };

    await expect(
      services.database.runTransaction(transaction =>
        writeNewLicenses(transaction, [change], services),
      ),
    ).rejects.toThrow('UNIQUE constraint failed');
  });
});
