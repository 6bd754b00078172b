import { licenseSchema } from '../../src/domain/license';
import { advanceExpiry } from '../../src/domain/renewal';
import { replaceExpiry } from '../../src/store/thunks/licenses';
import { startReminders } from '../../src/store/thunks/reminders';
import {
  buildLicense,
  buildSubscription,
  readLibrary,
} from '../support/builders';
import { launchStore } from '../support/launchStore';
import { flushTasks } from '../sync/syncDevice';

/** Spreadsheets and databases use this date to mean "never". */
const LAST_DATE = '9999-12-31';

// Other devices skip an invalid license, and a restore leaves it out.
async function listValidationIssues(services) {
  const { license } = await readLibrary(services);
  return license.flatMap(
    payload => licenseSchema.safeParse(payload).error?.issues ?? [],
  );
}

test('stores no expiry before the purchase when a renewal is undone', async () => {
  const renewed = buildSubscription({
    purchaseDate: '2027-01-10',
    expiryDate: '2027-02-10',
  });
  const { services, store } = await launchStore({ licenses: [renewed] });
  const previous = { expiryDate: '2026-12-01', renewalAnchorDay: null };

  await Promise.allSettled([
    store.dispatch(replaceExpiry(renewed.id, renewed, previous)),
  ]);

  expect(await listValidationIssues(services)).toEqual([]);
});

test('stores no invalid date when a subscription is renewed past the last date', async () => {
  const license = buildSubscription({ expiryDate: LAST_DATE });
  const { services, store } = await launchStore({ licenses: [license] });

  await Promise.allSettled([
    store.dispatch(
      replaceExpiry(license.id, license, advanceExpiry(license, 1)),
    ),
  ]);

  expect(await listValidationIssues(services)).toEqual([]);
});

test('reminds of other licenses although one auto-renews on the last date', async () => {
  const { services, store } = await launchStore({
    licenses: [
      buildSubscription({ expiryDate: LAST_DATE, autoRenews: true }),
      buildLicense({ id: 'expiring', expiryDate: '2027-03-01' }),
    ],
  });

  store.dispatch(startReminders());
  await flushTasks();

  expect(services.reminders.notifications[0]?.licenseIds).toEqual(['expiring']);
});
