import {
  buildKey,
  buildLicense,
  readLibrary,
} from '../../../test/support/builders';
import { launchStore } from '../../../test/support/launchStore';
import { purgeDeletedLicenses } from './history';
import { deleteLicenses, saveLicense, updateLicenses } from './licenses';

test('saving a license that was edited and deleted meanwhile keeps both edits', async () => {
  const baseline = buildLicense();
  const { services, store } = await launchStore({ licenses: [baseline] });
  await store.dispatch(
    updateLicenses([baseline.id], () => ({ vendor: 'Elsewhere' })),
  );
  await store.dispatch(deleteLicenses([baseline.id]));

  await store.dispatch(
    saveLicense({ baseline, edited: { ...baseline, notes: 'Here' } }),
  );

  expect((await readLibrary(services)).license).toMatchObject([
    { vendor: 'Elsewhere', notes: 'Here' },
  ]);
});

test('a permanently deleted key leaves no trace in the database file', async () => {
  const license = buildLicense({
    keys: [buildKey('SECRET-KEY-0001')],
    notes: 'x'.repeat(9000),
  });
  const { services, store } = await launchStore({ licenses: [license] });

  await store.dispatch(deleteLicenses([license.id]));
  await store.dispatch(purgeDeletedLicenses([license.id]));

  const bytes = Buffer.from(await services.database.exportBytes());
  expect(bytes.includes('SECRET-KEY-0001')).toBe(false);
});
