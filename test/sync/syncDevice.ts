import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { createFakeCloud } from '../../dev/fakes/fakeCloud';
import { insertLocalAssets } from '../../src/database/assetRepository';
import { getAssetPath, getRelativeAssetPath } from '../../src/files/assetPaths';
import { selectLicense } from '../../src/store/selectors/library';
import { selectAssetTransfer } from '../../src/store/selectors/sync';
import { syncRequested } from '../../src/store/slices/syncSlice';
import { commitLocalChanges } from '../../src/store/thunks/commitLocalChanges';
import { updateLicenses } from '../../src/store/thunks/licenses';
import { startSync } from '../../src/store/thunks/sync';
import { buildLicense, queryDatabase } from '../support/builders';
import { launchStore } from '../support/launchStore';

export const LICENSE_ID = 'license-1';

/** The fakes use no timers, so this lets every runnable step finish. */
export function flushTasks() {
  return new Promise(resolve => setImmediate(resolve));
}

/** Copies a file into the library, as an editor does. Returns its reference. */
export async function addFile(services, assetId, content = assetId) {
  const bytes = new TextEncoder().encode(content);
  await services.fileStore.writeBytes(
    getAssetPath(services.fileStore, assetId),
    bytes,
  );
  await services.database.runTransaction(transaction =>
    insertLocalAssets(transaction, [
      { id: assetId, localPath: getRelativeAssetPath(assetId) },
    ]),
  );
  return buildFileReference(assetId);
}

export function buildFileReference(assetId) {
  return {
    assetId,
    title: 'License file',
    fileName: 'license.key',
    mimeType: 'text/plain',
    sizeBytes: 1,
  };
}

export function readFile({ fileStore }, assetId) {
  const bytes = fileStore.files.get(getAssetPath(fileStore, assetId));
  return bytes && new TextDecoder().decode(bytes);
}

/** Runs the store with sync. Cycles start only on `sync` or `advanceTime`. */
export async function launchDevice(cloud, services = createFakeServices()) {
  if (cloud) {
    services.syncStore.signIn(services.fileStore, cloud);
  }
  const { store } = await launchStore({ services });
  const stopSync = store.dispatch(startSync());
  await flushTasks();

  return {
    services,
    store,
    dispatch: store.dispatch,
    async sync() {
      store.dispatch(syncRequested());
      await flushTasks();
    },
    async advanceTime(durationMs) {
      services.clock.advanceTime(durationMs);
      await flushTasks();
    },
    /** Moves the wall clock only, so that no cycle starts. */
    shiftClock(durationMs) {
      services.clock.setTime(services.clock.getTimeMs() + durationMs);
    },
    restart() {
      stopSync();
      return launchDevice(null, services);
    },
    addLicenses: licenses =>
      store.dispatch(
        commitLocalChanges(() =>
          licenses.map(payload => ({
            type: 'license',
            id: payload.id,
            payload,
          })),
        ),
      ),
    editLicense: fields =>
      store.dispatch(updateLicenses([LICENSE_ID], () => fields)),
    getLicense: (id = LICENSE_ID) => selectLicense(store.getState(), id),
    getSummary: () => store.getState().sync.summary,
    getTransfer: assetId => selectAssetTransfer(store.getState(), assetId),
    listOutbox: () => queryDatabase(services, 'SELECT recordId FROM outbox'),
    listRevisions: () =>
      queryDatabase(
        services,
        `SELECT reason, payload ->> 'name' AS name FROM license_revisions
         ORDER BY id`,
      ),
    async listConflictNames() {
      const revisions = await this.listRevisions();
      return revisions
        .filter(revision => revision.reason === 'conflict')
        .map(revision => revision.name);
    },
  };
}

export async function syncInOrder(...devices) {
  for (const device of devices) {
    await device.sync();
  }
}

/** Returns two synced devices that hold one license, named "Original". */
export async function launchDevicePair(cloudOptions) {
  const cloud = createFakeCloud(cloudOptions);
  const phone = await launchDevice(cloud);
  await phone.addLicenses([buildLicense({ id: LICENSE_ID, name: 'Original' })]);
  await phone.sync();
  const mac = await launchDevice(cloud);
  // Without this, each first edit would get the same updatedAt.
  [phone, mac].forEach(device => device.shiftClock(1000));
  return { cloud, phone, mac };
}

/** Runs `action` once, just before the device's next call of `method`. */
export function runBeforeRequest(device, method, action) {
  const { syncStore } = device.services;
  const sendRequest = syncStore[method];
  syncStore[method] = async (...parameters) => {
    syncStore[method] = sendRequest;
    await action();
    return sendRequest(...parameters);
  };
}
