import {
  buildKey,
  buildLicense,
  queryDatabase,
  readLibrary,
} from '../../../test/support/builders';
import { launchStore } from '../../../test/support/launchStore';
import { insertConflict } from '../../../test/support/revisionFixtures';
import { recordsChanged } from '../slices/librarySlice';
import {
  loadDeletedLicenses,
  loadRevisions,
  purgeDeletedLicenses,
  restoreDeletedLicenses,
  restoreRevision,
  reviewConflicts,
  startHistoryUpdates,
} from './history';
import { deleteLicenses, updateLicenses } from './licenses';

const DAY_MS = 86_400_000;
const file = {
  assetId: crypto.randomUUID(),
  title: 'Invoice',
  fileName: 'invoice.pdf',
  mimeType: 'application/pdf',
  sizeBytes: 10,
};
const license = buildLicense({
  keys: [buildKey('ABCD-1234', { file })],
  customFields: [
    { id: 'seats', label: 'Seats', type: 'number', value: '5', file: null },
  ],
  attachments: [file],
});

async function launchWithLicense() {
  const { services, store } = await launchStore({ licenses: [license] });
  return {
    services,
    store,
    dispatch: store.dispatch,
    renameLicense: name =>
      store.dispatch(updateLicenses([license.id], () => ({ name }))),
    listRevisions: () => store.dispatch(loadRevisions(license.id)),
    skipDays: dayCount =>
      services.clock.setTime(services.clock.getTimeMs() + dayCount * DAY_MS),
  };
}

async function launchWithDeletedLicense() {
  const app = await launchWithLicense();
  await app.dispatch(deleteLicenses([license.id]));
  return app;
}

async function readNames(services) {
  return (await readLibrary(services)).license.map(({ name }) => name);
}

describe('revisions', () => {
  test('are listed newest first', async () => {
    const { listRevisions, renameLicense } = await launchWithLicense();
    await renameLicense('Second');
    await renameLicense('Third');

    const revisions = await listRevisions();

    expect(revisions.map(revision => revision.license.name)).toEqual([
      'Second',
      'Photo Editor',
    ]);
  });

  test('a restore makes the earlier version current', async () => {
    const { dispatch, listRevisions, renameLicense, services } =
      await launchWithLicense();
    await renameLicense('Second');
    const [revision] = await listRevisions();

    await dispatch(restoreRevision(revision.id));

    expect((await readLibrary(services)).license).toEqual([license]);
  });

  test('a restore keeps the version that it replaces', async () => {
    const { dispatch, listRevisions, renameLicense } =
      await launchWithLicense();
    await renameLicense('Second');
    const [revision] = await listRevisions();

    await dispatch(restoreRevision(revision.id));

    expect((await listRevisions())[0].license.name).toBe('Second');
  });

  test('a restore of a revision that is gone rejects', async () => {
    const { dispatch } = await launchWithLicense();

    await expect(dispatch(restoreRevision(99))).rejects.toMatchObject({
      code: 'revisionNotFound',
    });
  });
});

describe('conflicts', () => {
  test('appear in the store when a sync stored only a revision', async () => {
    const { dispatch, services, store } = await launchWithLicense();
    dispatch(startHistoryUpdates());
    await insertConflict(services, { ...license, name: 'Loser' });

    dispatch(recordsChanged({ changes: [], origin: 'remote' }));
    await new Promise(setImmediate);

    expect(store.getState().history.unreviewedConflicts).toMatchObject([
      { licenseId: license.id, name: 'Loser' },
    ]);
  });

  test('are retained without limit until they are reviewed', async () => {
    const { listRevisions, services, skipDays } = await launchWithLicense();
    await insertConflict(services, license);

    skipDays(400);

    expect(await listRevisions()).toHaveLength(1);
  });

  test.each([
    [29, 1],
    [30, 0],
  ])(
    '%i days after their review, %i remain',
    async (dayCount, expectedCount) => {
      const { dispatch, listRevisions, services, skipDays } =
        await launchWithLicense();
      await insertConflict(services, license);
      skipDays(100);
      const [revision] = await listRevisions();

      await dispatch(reviewConflicts([revision.id]));
      skipDays(dayCount);

      expect(await listRevisions()).toHaveLength(expectedCount);
    },
  );
});

describe('deleted licenses', () => {
  test.each([
    [29, 1],
    [30, 0],
  ])('after %i days, %i are listed', async (dayCount, expectedCount) => {
    const { dispatch, skipDays } = await launchWithDeletedLicense();

    skipDays(dayCount);

    expect(await dispatch(loadDeletedLicenses())).toHaveLength(expectedCount);
  });

  test('are restored with their keys, fields and files', async () => {
    const { dispatch, services } = await launchWithDeletedLicense();

    await dispatch(restoreDeletedLicenses([license.id]));

    expect((await readLibrary(services)).license).toEqual([license]);
  });

  test('are restored in their last version', async () => {
    const { dispatch, renameLicense, services } = await launchWithLicense();
    await renameLicense('Second');
    await dispatch(deleteLicenses([license.id]));

    await dispatch(restoreDeletedLicenses([license.id]));

    expect(await readNames(services)).toEqual(['Second']);
  });

  test('are restored with a later edit that lost to the deletion', async () => {
    const { dispatch, services } = await launchWithDeletedLicense();
    await insertConflict(
      services,
      { ...license, name: 'Edited' },
      services.clock.getTimeMs() + 1,
    );

    await dispatch(restoreDeletedLicenses([license.id]));

    expect(await readNames(services)).toEqual(['Edited']);
  });

  test('a late Undo does not overwrite a license that is live again', async () => {
    const { dispatch, renameLicense, services } =
      await launchWithDeletedLicense();
    await dispatch(restoreDeletedLicenses([license.id]));
    await renameLicense('Second');

    await dispatch(restoreDeletedLicenses([license.id]));

    expect(await readNames(services)).toEqual(['Second']);
  });

  test('10,000 are restored with one store update', async () => {
    const licenses = Array.from({ length: 10_000 }, () => buildLicense());
    const ids = licenses.map(({ id }) => id);
    const { store } = await launchStore({ licenses });
    await store.dispatch(deleteLicenses(ids));
    const licenseCounts = [];
    store.subscribe(() =>
      licenseCounts.push(store.getState().library.license.length),
    );

    await store.dispatch(restoreDeletedLicenses(ids));

    expect(licenseCounts).toEqual([10_000]);
  });

  test('a purge removes every revision', async () => {
    const { dispatch, listRevisions } = await launchWithDeletedLicense();

    await dispatch(purgeDeletedLicenses([license.id]));

    expect(await listRevisions()).toEqual([]);
  });

  test('a purge queues a purged tombstone for the other devices', async () => {
    const { dispatch, services } = await launchWithDeletedLicense();
    await queryDatabase(services, 'DELETE FROM outbox');

    await dispatch(purgeDeletedLicenses([license.id]));

    const rows = await queryDatabase(
      services,
      'SELECT op, purged FROM outbox JOIN records ON records.id = recordId',
    );
    expect(rows).toEqual([{ op: 'delete', purged: 1 }]);
  });

  test('a purge spares a license that was restored in the meantime', async () => {
    const { dispatch, services } = await launchWithDeletedLicense();
    await dispatch(restoreDeletedLicenses([license.id]));

    await dispatch(purgeDeletedLicenses([license.id]));

    expect(await readNames(services)).toEqual(['Photo Editor']);
  });
});
