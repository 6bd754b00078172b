import { RATE_LIMIT_MS } from '../../dev/fakes/fakeSyncStore';
import { recordLicenseAccess } from '../../src/store/thunks/licenses';
import { POLL_INTERVAL_MS } from '../../src/sync/createSyncSession';
import { EDIT_DELAY_MS } from '../../src/sync/startSyncEngine';
import {
  flushTasks,
  launchDevicePair,
  LICENSE_ID,
  runBeforeRequest,
} from './syncDevice';

async function launchWithPullSpy() {
  const devices = await launchDevicePair();
  const { syncStore } = devices.phone.services;
  const pullChanges = jest.spyOn(syncStore, 'pullChanges');
  return { ...devices, syncStore, pullChanges };
}

test('an edit is pushed after a short delay', async () => {
  const { phone } = await launchDevicePair();
  await phone.editLicense({ name: 'Edited' });

  await phone.advanceTime(EDIT_DELAY_MS);

  expect(await phone.listOutbox()).toEqual([]);
});

test('an edit is pushed when the app leaves the foreground', async () => {
  const { phone } = await launchDevicePair();
  await phone.editLicense({ name: 'Edited' });

  phone.services.appLifecycle.setState('background');
  await flushTasks();

  expect(await phone.listOutbox()).toEqual([]);
});

test('a poll that finds nothing keeps the status at synced', async () => {
  const { phone, pullChanges } = await launchWithPullSpy();
  const statuses = new Set();
  phone.store.subscribe(() => statuses.add(phone.getSummary().status));

  await phone.advanceTime(POLL_INTERVAL_MS);

  expect(pullChanges).toHaveBeenCalledTimes(1);
  expect([...statuses]).toEqual(['synced']);
});

test.each([
  ['stops on a phone', false, 0],
  ['continues on a Mac', true, 1],
])('polling in the background %s', async (_title, isMac, expectedCount) => {
  const { phone, pullChanges } = await launchWithPullSpy();
  phone.services.device.isMac = isMac;
  phone.services.appLifecycle.setState('background');
  await flushTasks();
  pullChanges.mockClear();

  await phone.advanceTime(POLL_INTERVAL_MS);

  expect(pullChanges).toHaveBeenCalledTimes(expectedCount);
});

test('a cycle waits for the running one', async () => {
  const { phone, pullChanges } = await launchWithPullSpy();
  runBeforeRequest(phone, 'pullChanges', () => new Promise(() => undefined));
  await phone.sync();

  await phone.sync();

  expect(pullChanges).not.toHaveBeenCalled();
});

test('the delay doubles after each slow request', async () => {
  const { phone, syncStore, pullChanges } = await launchWithPullSpy();
  [1, 2, 3].forEach(() => syncStore.failNext('slow'));
  await phone.sync();
  const requestSeconds = [];

  for (let second = 1; second <= 14; second++) {
    pullChanges.mockClear();
    await phone.advanceTime(1000);
    requestSeconds.push(...pullChanges.mock.calls.map(() => second));
  }

  expect(requestSeconds).toEqual([2, 6, 14]);
});

test('Sync now waits for the server’s retry delay', async () => {
  const { phone, syncStore, pullChanges } = await launchWithPullSpy();
  syncStore.failNext('rateLimited');
  await phone.sync();

  await phone.sync();
  await phone.advanceTime(RATE_LIMIT_MS - 1);
  expect(pullChanges).toHaveBeenCalledTimes(1);
  await phone.advanceTime(1);

  expect(phone.getSummary().status).toBe('synced');
});

test.each([
  ['offline', 'off'],
  ['refused', 'off'],
  ['slow', 'retrying'],
])('a push that fails as %s stays queued', async (failure, status) => {
  const { phone } = await launchDevicePair();
  await phone.editLicense({ name: 'Edited' });
  phone.services.syncStore.failNext(failure, 'pushChanges');

  await phone.sync();

  expect(phone.getSummary()).toMatchObject({ status, waitingChangeCount: 1 });
});

test('recent views do not count as waiting changes', async () => {
  const { phone } = await launchDevicePair();
  phone.services.connectivity.setConnected(false);

  await phone.dispatch(recordLicenseAccess(LICENSE_ID));
  await flushTasks();

  expect(phone.getSummary()).toMatchObject({
    status: 'offline',
    waitingChangeCount: 0,
  });
});

test('a full account still receives changes', async () => {
  const { cloud, phone, mac } = await launchDevicePair();
  await phone.dispatch(recordLicenseAccess(LICENSE_ID));
  await mac.editLicense({ name: 'Edited' });
  await mac.sync();
  cloud.setFull(true);

  await phone.sync();

  expect(phone.getSummary().status).toBe('full');
  expect(phone.getLicense().name).toBe('Edited');
});
