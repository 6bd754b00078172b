import { inspect } from 'node:util';
import { screen } from '@testing-library/react-native';
import { createFakeCloud } from '../../dev/fakes/fakeCloud';
import { createExternalFile } from '../../dev/fakes/fakeFileServices';
import { createAppStore } from '../../src/store/store';
import { startEnvironmentUpdates } from '../../src/store/thunks/environment';
import { launchApp, startBackgroundTasks } from '../../src/store/thunks/launch';
import { buildKey, buildLicense, seedLibrary } from '../support/builders';
import { dropFiles, fillField, openEditor } from '../support/editorActions';
import {
  PASSWORD,
  renderLockedApp,
  submitPassword,
} from '../support/lockFixtures';
import { renderApp } from '../support/renderApp';
import { openDestination, pressButton } from '../support/screenActions';
import { pickImportFile } from '../support/transfer';
import { addFile, flushTasks, launchDevice } from '../sync/syncDevice';
import {
  createFailureInjector,
  createRepeatableServices,
} from './failureInjection';

const NAME = 'Confidential Editor';
const KEY = 'SECRET-KEY-1234';
const SECRETS = [NAME, KEY, PASSWORD];
const CSV = `Name,Key,Password\n${SECRETS.join()}`;
const LICENSE = buildLicense({ name: NAME, keys: [buildKey(KEY)] });

let consoleSpies;

beforeEach(() => {
  consoleSpies = ['debug', 'error', 'info', 'log', 'warn'].map(method =>
    jest.spyOn(console, method),
  );
});

afterEach(() => consoleSpies.forEach(spy => spy.mockRestore()));

function listLoggedSecrets(entries) {
  const consoleCalls = consoleSpies.map(spy => spy.mock.calls);
  const text = inspect([entries, consoleCalls], {
    depth: null,
    maxArrayLength: null,
  });
  return SECRETS.filter(secret => text.includes(secret));
}

function failWithSecrets(service, method) {
  const cause = new Error(SECRETS.join());
  service[method] = () => Promise.reject(new Error(SECRETS.join(), { cause }));
}

/** Each provokes a failure, and resolves to the app. The key is the log's. */
const FAILING_FLOWS = {
  async saveLicense() {
    const app = await openEditor(LICENSE);
    await fillField('Vendor', 'Edited');
    failWithSecrets(app.services.database, 'runTransaction');
    await pressButton(app.user, 'Save');
    return app;
  },

  async stageFile() {
    const app = await openEditor(LICENSE);
    const file = await createExternalFile(app.services.fileStore, NAME, KEY);
    failWithSecrets(app.services.fileStore, 'copyFile');
    await dropFiles('attachments-drop-target', file);
    return app;
  },

  async readImportSource() {
    const app = await renderApp();
    await pickImportFile(app, 'Keyfolio', `{"name": ${NAME}, "key": ${KEY}}`);
    return app;
  },

  async importLicenses() {
    const app = await renderApp();
    await pickImportFile(app, 'Other CSV', CSV);
    await screen.findByText('Import 1 license');
    failWithSecrets(app.services.database, 'runTransaction');
    await pressButton(app.user, 'Import 1 license');
    return app;
  },

  async exportLibrary() {
    const app = await renderApp({ licenses: [LICENSE] });
    failWithSecrets(app.services.fileStore, 'writeText');
    await openDestination(app.user, 'Import & export');
    await pressButton(app.user, /^JSON,/);
    await pressButton(app.user, 'Export');
    return app;
  },

  async deriveHash() {
    const app = await renderLockedApp();
    const { passwordHasher } = app.services;
    app.services.passwordHasher = { ...passwordHasher };
    failWithSecrets(app.services.passwordHasher, 'deriveHash');
    await submitPassword(app.user, PASSWORD);
    return app;
  },

  async readIncomingRecord() {
    const cloud = createFakeCloud();
    const body = JSON.stringify({ formatVersion: 2, payload: LICENSE });
    cloud.createZone();
    cloud.saveRecords([{ name: 'license_later', body, changeTag: null }]);
    return launchDevice(cloud);
  },

  async pushRecord() {
    const cloud = createFakeCloud();
    const device = await launchDevice(cloud);
    cloud.setFull(true);
    await device.addLicenses([LICENSE]);
    await device.sync();
    return device;
  },
};

test.each(Object.entries(FAILING_FLOWS))(
  'logs a failure of %s without a name, key or password',
  async (operation, runFlow) => {
    const { services } = await runFlow();

    const { entries } = services.logger;
    expect(entries.map(entry => entry.operation)).toContain(operation);
    expect(listLoggedSecrets(entries)).toEqual([]);
  },
);

/** Launches, cleans up, schedules reminders and syncs a license with a file. */
async function runBackgroundWork(failure) {
  const services = createRepeatableServices('device');
  await seedLibrary(services, {});
  const attachments = [await addFile(services, 'file')];
  await seedLibrary(services, { licenses: [{ ...LICENSE, attachments }] });
  await addFile(services, 'unused');
  services.syncStore.signIn(services.fileStore);
  const injector = createFailureInjector(services, SECRETS.join());
  const store = createAppStore(injector.services);

  const { operations } = await injector.runAction(async () => {
    store.dispatch(startEnvironmentUpdates());
    await store.dispatch(launchApp());
    store.dispatch(startBackgroundTasks());
    await flushTasks();
  }, failure);
  return { operations, entries: services.logger.entries };
}

test('logs no name, key or password when any background operation fails', async () => {
  const { operations } = await runBackgroundWork(null);
  const entries = [];

  for (const index of operations.keys()) {
    const run = await runBackgroundWork({ index, mode: 'error' });
    entries.push(...run.entries);
  }

  expect(entries.length).toBeGreaterThanOrEqual(operations.length);
  expect(listLoggedSecrets(entries)).toEqual([]);
});
