import { mapValues } from 'es-toolkit/object';
import { createFakeCloud } from '../../dev/fakes/fakeCloud';
import { deleteLicenses } from '../../src/store/thunks/licenses';
import { buildLicense } from '../support/builders';
import { addFile, launchDevice, syncInOrder } from '../sync/syncDevice';
import {
  createFailureInjector,
  createRepeatableServices,
  FAILURE_MODES,
} from './failureInjection';
import { indexLibrary, readStoredState } from './libraryState';

const SHARED_IDS = ['remoteEdit', 'localEdit', 'conflict', 'deleted'];

/** Adds or replaces a license. The content of its file is the asset id. */
async function writeLicense(device, id, name) {
  const attachments = [await addFile(device.services, `${id}-${name}`)];
  await device.addLicenses([buildLicense({ id, name, attachments })]);
}

async function writeSharedLicenses(device) {
  for (const id of SHARED_IDS) {
    await writeLicense(device, id, 'original');
  }
  await device.sync();
}

async function writeConcurrentChanges({ cloud, phone, mac }) {
  await writeSharedLicenses(mac);
  phone.services.syncStore.signIn(phone.services.fileStore, cloud);
  await phone.sync();
  phone.shiftClock(1000);
  await writeLicense(phone, 'localEdit', 'phone');
  await writeLicense(phone, 'conflict', 'phone');
  mac.shiftClock(2000);
  await writeLicense(mac, 'remoteEdit', 'mac');
  await writeLicense(mac, 'conflict', 'mac');
  await mac.dispatch(deleteLicenses(['deleted']));
  await mac.sync();
}

/** Each leaves work for the phone's next cycle. */
const SCENARIOS = [
  {
    title: 'a first sync of several pages',
    pageSize: 2,
    async prepare({ cloud, phone, mac }) {
      await writeSharedLicenses(mac);
      await writeLicense(phone, 'local', 'phone');
      phone.services.syncStore.signIn(phone.services.fileStore, cloud);
    },
  },
  {
    title: 'a merge of edits, a conflict and a deletion',
    prepare: writeConcurrentChanges,
  },
  {
    title: 'a reset after the change token expired',
    async prepare(devices) {
      await writeConcurrentChanges(devices);
      devices.cloud.expireTokens();
    },
  },
];

async function runScenario({ prepare, pageSize }, failure) {
  const cloud = createFakeCloud({ pageSize });
  const injector = createFailureInjector(createRepeatableServices('phone'));
  const phone = await launchDevice(null, injector.services);
  const mac = await launchDevice(cloud, createRepeatableServices('mac'));
  await prepare({ cloud, phone, mac });
  const before = await readStoredState(phone.services);

  const { operations } = await injector.runAction(phone.sync, failure);

  const after = await readStoredState(phone.services);
  const displayedLibrary = indexLibrary(phone.store.getState().library);
  const transfers = mapValues(after.files, (_, id) => phone.getTransfer(id));
  const retryingPhone =
    failure?.mode === 'crash' ? await phone.restart() : phone;
  await syncInOrder(retryingPhone, mac);
  const retried = {
    status: retryingPhone.getSummary().status,
    phone: await readStoredState(phone.services),
    mac: await readStoredState(mac.services),
  };
  return { before, after, displayedLibrary, transfers, retried, operations };
}

describe.each(SCENARIOS)('$title', scenario => {
  let reference;

  beforeAll(async () => {
    reference = await runScenario(scenario, null);
  });

  test('converges in one cycle when nothing fails', () => {
    const { before, after, retried } = reference;

    expect(after.library).not.toEqual(before.library);
    expect(after.library).toEqual(retried.mac.library);
    expect(after.outbox).toEqual([]);
    expect(Object.values(after.files)).toEqual(Object.keys(after.files));
  });

  describe.each(FAILURE_MODES)('after any %s', mode => {
    const runs = [];

    beforeAll(async () => {
      for (const [index, operation] of reference.operations.entries()) {
        const run = await runScenario(scenario, { index, mode });
        runs.push({ ...run, label: `${index}: ${operation}` });
      }
    });

    test('holds each license as before or as after', () => {
      const versions = [reference.before, reference.after].map(
        state => state.library.license,
      );
      const ids = versions.flatMap(Object.keys);

      for (const { label, after } of runs) {
        for (const id of ids) {
          expect(
            versions.map(licenses => [label, licenses[id]]),
          ).toContainEqual([label, after.library.license[id]]);
        }
      }
    });

    test('shows what the database holds', () => {
      for (const { label, after, displayedLibrary } of runs) {
        expect([label, displayedLibrary]).toEqual([label, after.library]);
      }
    });

    test('holds each file whole, or shows that it has not arrived', () => {
      for (const { label, after, transfers } of runs) {
        const damagedIds = Object.entries(after.files)
          .filter(([id, text]) => (text ? text !== id : !transfers[id]))
          .map(([id]) => id);

        expect([label, damagedIds]).toEqual([label, []]);
      }
    });

    test('reaches the same state on both devices in the next cycle', () => {
      for (const { label, retried } of runs) {
        expect([label, retried]).toEqual([label, reference.retried]);
      }
    });
  });
});
