import { markConflictsReviewed } from '../../src/database/historyRepository';
import {
  selectCategories,
  selectRecentLicenses,
} from '../../src/store/selectors/library';
import { createCategory } from '../../src/store/thunks/categories';
import {
  purgeDeletedLicenses,
  restoreDeletedLicenses,
} from '../../src/store/thunks/history';
import {
  deleteLicenses,
  recordLicenseAccess,
  saveLicense,
} from '../../src/store/thunks/licenses';
import { launchDevicePair, LICENSE_ID, syncInOrder } from './syncDevice';

async function purgeLicense(device) {
  await device.dispatch(deleteLicenses([LICENSE_ID]));
  await device.dispatch(purgeDeletedLicenses([LICENSE_ID]));
}

describe('an edit on one device', () => {
  test('replaces the other device’s version without a conflict', async () => {
    const { phone, mac } = await launchDevicePair();
    await phone.editLicense({ name: 'Edited' });

    await syncInOrder(phone, mac);

    expect(mac.getLicense().name).toBe('Edited');
    expect(await mac.listRevisions()).toEqual([
      { reason: 'sync', name: 'Original' },
    ]);
  });

  test('wins although that device’s clock is a day behind', async () => {
    const { phone, mac } = await launchDevicePair();
    mac.shiftClock(-86_400_000);
    await mac.editLicense({ name: 'Edited' });

    await syncInOrder(mac, phone);

    expect(phone.getLicense().name).toBe('Edited');
  });

  test('is no conflict after 100 offline edits', async () => {
    const { phone, mac } = await launchDevicePair();
    for (let index = 1; index <= 100; index++) {
      await phone.editLicense({ name: `Edit ${index}` });
    }

    await syncInOrder(phone, mac);

    expect(mac.getLicense().name).toBe('Edit 100');
    expect(await mac.listConflictNames()).toEqual([]);
  });

  test('is no conflict with opening the license on the other', async () => {
    const { phone, mac } = await launchDevicePair();
    await phone.editLicense({ name: 'Edited' });
    mac.shiftClock(5000);
    await mac.dispatch(recordLicenseAccess(LICENSE_ID));

    await syncInOrder(phone, mac, phone);

    expect(selectRecentLicenses(phone.store.getState())).toMatchObject([
      { name: 'Edited' },
    ]);
  });

  test('syncs a category', async () => {
    const { phone, mac } = await launchDevicePair();
    await phone.dispatch(
      createCategory({ name: 'Audio', colorHex: '#10B981' }),
    );

    await syncInOrder(phone, mac);

    expect(selectCategories(mac.store.getState())).toMatchObject([
      { name: 'Audio' },
    ]);
  });
});

describe('concurrent edits', () => {
  async function editConcurrently(macClockShiftMs) {
    const devices = await launchDevicePair();
    devices.mac.shiftClock(macClockShiftMs);
    await devices.phone.editLicense({ name: 'Phone' });
    await devices.mac.editLicense({ name: 'Mac' });
    await syncInOrder(devices.phone, devices.mac, devices.phone);
    return devices;
  }

  test('keep a later server version, and report the local one', async () => {
    const { mac } = await editConcurrently(-500);

    expect(mac.getLicense().name).toBe('Phone');
    expect(await mac.listConflictNames()).toEqual(['Mac']);
    expect(await mac.listOutbox()).toEqual([]);
  });

  test('keep a later local version, and report the server’s once', async () => {
    const { phone, mac } = await editConcurrently(500);

    expect(phone.getLicense().name).toBe('Mac');
    expect(await mac.listConflictNames()).toEqual(['Phone']);
    expect(await phone.listConflictNames()).toEqual([]);
  });

  test('keep the server’s version on a tie', async () => {
    const { mac } = await editConcurrently(0);

    expect(mac.getLicense().name).toBe('Phone');
  });

  test('are no conflict when their content is equal', async () => {
    const { phone, mac } = await launchDevicePair();
    await phone.editLicense({ name: 'Same' });
    await mac.editLicense({ name: 'Same' });

    await syncInOrder(phone, mac);

    expect(await mac.listConflictNames()).toEqual([]);
  });
});

describe('a deletion', () => {
  test('can be restored on the other device', async () => {
    const { phone, mac } = await launchDevicePair();
    await phone.dispatch(deleteLicenses([LICENSE_ID]));
    await syncInOrder(phone, mac);
    expect(mac.getLicense()).toBeUndefined();

    await mac.dispatch(restoreDeletedLicenses([LICENSE_ID]));
    await syncInOrder(mac, phone);

    expect(phone.getLicense().name).toBe('Original');
  });

  test('reports the earlier edit that it replaces', async () => {
    const { phone, mac } = await launchDevicePair();
    await mac.editLicense({ name: 'Mac' });
    phone.shiftClock(500);
    await phone.dispatch(deleteLicenses([LICENSE_ID]));

    await syncInOrder(phone, mac);

    expect(mac.getLicense()).toBeUndefined();
    expect(await mac.listConflictNames()).toEqual(['Mac']);
  });

  test('loses to a later edit without a conflict', async () => {
    const { phone, mac } = await launchDevicePair();
    await phone.dispatch(deleteLicenses([LICENSE_ID]));
    mac.shiftClock(500);
    await mac.editLicense({ name: 'Mac' });

    await syncInOrder(phone, mac, phone);

    expect(phone.getLicense().name).toBe('Mac');
    expect(await mac.listConflictNames()).toEqual([]);
  });

  test('is undone by saving an editor that was open', async () => {
    const { phone, mac } = await launchDevicePair();
    const baseline = mac.getLicense();
    await phone.dispatch(deleteLicenses([LICENSE_ID]));
    await syncInOrder(phone, mac);

    await mac.dispatch(
      saveLicense({ baseline, edited: { ...baseline, name: 'Typed' } }),
    );
    await syncInOrder(mac, phone);

    expect(phone.getLicense().name).toBe('Typed');
  });
});

describe('a permanent deletion', () => {
  async function purgeAgainstEdit() {
    const devices = await launchDevicePair();
    await devices.mac.editLicense({ name: 'Mac' });
    devices.phone.shiftClock(500);
    await purgeLicense(devices.phone);
    await syncInOrder(devices.phone, devices.mac);
    return devices;
  }

  test('drops the revisions on the other device', async () => {
    const { phone, mac } = await launchDevicePair();
    await mac.editLicense({ name: 'Edited' });
    await syncInOrder(mac, phone);
    await purgeLicense(phone);

    await syncInOrder(phone, mac);

    expect(await mac.listRevisions()).toEqual([]);
  });

  test('keeps a concurrent edit as the only revision', async () => {
    const { mac } = await purgeAgainstEdit();

    expect(await mac.listRevisions()).toEqual([
      { reason: 'conflict', name: 'Mac' },
    ]);
  });

  test('can be repeated to drop that edit', async () => {
    const { mac } = await purgeAgainstEdit();

    await mac.dispatch(purgeDeletedLicenses([LICENSE_ID]));

    expect(await mac.listRevisions()).toEqual([]);
  });

  test.each([
    ['keeps an unreviewed conflict', false, ['Mac']],
    ['drops a reviewed conflict', true, []],
  ])('%s from before', async (_title, isReviewed, expectedNames) => {
    const { phone, mac } = await launchDevicePair();
    await mac.editLicense({ name: 'Mac' });
    await phone.editLicense({ name: 'Phone' });
    await syncInOrder(phone, mac);
    await mac.services.database.runTransaction(transaction =>
      markConflictsReviewed(transaction, isReviewed ? [1, 2] : [], Date.now()),
    );
    await purgeLicense(phone);

    await syncInOrder(phone, mac);

    expect(await mac.listConflictNames()).toEqual(expectedNames);
  });

  test('reaches a device that deleted the license later', async () => {
    const { phone, mac } = await launchDevicePair();
    await purgeLicense(phone);
    mac.shiftClock(500);
    await mac.dispatch(deleteLicenses([LICENSE_ID]));

    await syncInOrder(mac, phone, mac);

    expect(await mac.listRevisions()).toEqual([]);
  });
});
