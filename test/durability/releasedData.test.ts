import { readdirSync, readFileSync } from 'node:fs';
import { sortBy } from 'es-toolkit/array';
import { omit } from 'es-toolkit/object';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { createFakeCloud } from '../../dev/fakes/fakeCloud';
import { createSqlJsDatabase } from '../../dev/fakes/sqlJsDatabase';
import { verifyPassword } from '../../src/store/thunks/authentication';
import { restoreDeletedLicenses } from '../../src/store/thunks/history';
import { queryDatabase } from '../support/builders';
import { launchStore } from '../support/launchStore';
import { importContent } from '../support/transfer';
import { launchDevice } from '../sync/syncDevice';
import { indexLibrary, readStoredState } from './libraryState';
import {
  CATEGORIES,
  COMPLETE_LICENSE,
  DELETED_LICENSE,
  FILE_CONTENTS,
  LIBRARY,
  MINIMAL_LICENSE,
  REVISION_FILE_CONTENTS,
  YEARLY_LICENSE,
} from './releasedLibrary';

const RELEASE_DIRECTORY = 'test/fixtures/releases/1.0.0';
const ASSET_FILE_NAMES = readdirSync(`${RELEASE_DIRECTORY}/assets`);

function readBytes(path) {
  return new Uint8Array(readFileSync(`${RELEASE_DIRECTORY}/${path}`));
}

function readJson(path) {
  return JSON.parse(readFileSync(`${RELEASE_DIRECTORY}/${path}`, 'utf8'));
}

async function createReleasedDevice() {
  const database = createSqlJsDatabase({ bytes: readBytes('library.sqlite') });
  const services = createFakeServices({ database });
  for (const fileName of ASSET_FILE_NAMES) {
    const path = `assets/${fileName}`;
    await services.fileStore.writeBytes(`/library/${path}`, readBytes(path));
  }
  return services;
}

function createReleasedCloud() {
  const cloud = createFakeCloud({ accountId: 'account-1' });
  cloud.createZone();
  cloud.saveRecords(
    readJson('cloud-records.json').map(item => ({ ...item, changeTag: null })),
  );
  for (const fileName of ASSET_FILE_NAMES) {
    const assetId = fileName.replace('.asset', '');
    cloud.saveAsset(assetId, readBytes(`assets/${fileName}`));
  }
  return cloud;
}

async function importReleasedFile(fileName) {
  const device = await launchStore();
  await importContent(device, readBytes(fileName), {
    formatId: 'keyfolio',
    fileName,
  });
  return device;
}

/** Returns `license` as a format without ids and files carries it. */
function removeIdsAndFiles(license) {
  const toEntry = entry => ({ ...entry, id: expect.any(String), file: null });
  return {
    ...license,
    id: expect.any(String),
    iconAssetId: null,
    keys: license.keys.map(toEntry),
    customFields: license.customFields.map(toEntry),
    attachments: [],
  };
}

describe('the database', () => {
  test('opens with every record, revision, queued change and file', async () => {
    const services = await createReleasedDevice();

    const { store } = await launchStore({ services });

    expect(indexLibrary(store.getState().library)).toEqual(
      indexLibrary(LIBRARY),
    );
    expect(await readStoredState(services)).toEqual({
      library: indexLibrary(LIBRARY),
      revisions: [
        { reason: 'edit', license: { ...COMPLETE_LICENSE, version: '4.9' } },
        { reason: 'delete', license: DELETED_LICENSE },
        {
          reason: 'sync',
          license: { ...MINIMAL_LICENSE, name: 'Minimal draft' },
        },
        {
          reason: 'edit',
          license: { ...YEARLY_LICENSE, name: 'Yearly draft' },
        },
        {
          reason: 'conflict',
          license: { ...YEARLY_LICENSE, name: 'Yearly on the phone' },
        },
      ],
      outbox: [
        { recordType: 'licenseAccess', recordId: 'complete', op: 'upsert' },
      ],
      files: { ...FILE_CONTENTS, ...REVISION_FILE_CONTENTS },
    });
  });

  test('restores its deleted license, and not its purged one', async () => {
    const services = await createReleasedDevice();
    const { store } = await launchStore({ services });

    await store.dispatch(restoreDeletedLicenses(['deleted', 'purged']));

    expect(indexLibrary(store.getState().library)).toEqual(
      indexLibrary({
        ...LIBRARY,
        license: [...LIBRARY.license, DELETED_LICENSE],
      }),
    );
  });

  test('resumes sync with its account, and changes no license', async () => {
    const services = await createReleasedDevice();

    const device = await launchDevice(createReleasedCloud(), services);

    const { library, outbox } = await readStoredState(services);
    expect(device.getSummary().status).toBe('synced');
    expect(await device.listConflictNames()).toEqual(['Yearly on the phone']);
    expect(library).toEqual(indexLibrary(LIBRARY));
    expect(outbox).toEqual([]);
  });
});

describe('the cloud records', () => {
  test('give a new device every record and file', async () => {
    const { services } = await launchDevice(createReleasedCloud());

    expect(await readStoredState(services)).toEqual({
      library: indexLibrary(LIBRARY),
      revisions: [],
      outbox: [],
      files: FILE_CONTENTS,
    });
  });

  test('give a new device every tombstone', async () => {
    const { services } = await launchDevice(createReleasedCloud());

    expect(
      await queryDatabase(
        services,
        'SELECT type, id, purged FROM records WHERE deleted ORDER BY id',
      ),
    ).toEqual([
      { type: 'license', id: 'deleted', purged: 0 },
      { type: 'license', id: 'purged', purged: 1 },
      { type: 'category', id: 'removed', purged: 0 },
    ]);
  });
});

describe('the backup', () => {
  test('restores every record and file', async () => {
    const { services } = await importReleasedFile('backup.zip');

    const { library, files } = await readStoredState(services);
    expect(library).toEqual(indexLibrary(LIBRARY));
    expect(files).toEqual(FILE_CONTENTS);
  });

  test('restores the time of each edit', async () => {
    const { services } = await importReleasedFile('backup.zip');

    expect(
      await queryDatabase(
        services,
        `SELECT id, updatedAt FROM records WHERE type = 'license' ORDER BY id`,
      ),
    ).toEqual([
      { id: 'complete', updatedAt: Date.parse('2027-01-10T08:01Z') },
      { id: 'minimal', updatedAt: Date.parse('2027-01-10T08:03Z') },
      { id: 'yearly', updatedAt: Date.parse('2027-01-10T08:03Z') },
    ]);
  });
});

describe('the exports', () => {
  test('JSON imports every field but the ids and files', async () => {
    const { store } = await importReleasedFile('export.json');

    const { library } = store.getState();
    expect(sortBy(library.license, ['name'])).toEqual(
      LIBRARY.license.map(removeIdsAndFiles),
    );
    expect(library.category).toEqual(CATEGORIES);
    expect(library.licenseAccess).toEqual([
      { id: expect.any(String), lastOpenedAt: '2027-01-10T08:05:00.000Z' },
    ]);
  });

  test('CSV imports every field that it carries', async () => {
    const { store } = await importReleasedFile('export.csv');

    const { license, category } = store.getState().library;
    const omitUncarriedFields = item =>
      omit(item, ['categoryId', 'createdAt', 'renewalAnchorDay']);
    expect(sortBy(license, ['name']).map(omitUncarriedFields)).toEqual(
      LIBRARY.license.map(removeIdsAndFiles).map(omitUncarriedFields),
    );
    expect(category.map(({ name }) => name)).toEqual(['Design', '开发工具']);
  });
});

describe('the device storage', () => {
  async function launchWithDeviceStorage() {
    const services = createFakeServices();
    const { settings, keychain } = readJson('device-storage.json');
    for (const [key, value] of Object.entries(settings)) {
      await services.settingsStorage.setItem(key, value);
    }
    await services.secureStorage.setItem('passwordHash', keychain.passwordHash);
    return launchStore({ services });
  }

  test('loads every setting', async () => {
    const { store } = await launchWithDeviceStorage();

    expect(store.getState().settings).toMatchObject({
      lockEnabled: true,
      biometricEnabled: true,
      autoLockMinutes: 15,
      expiryLeadDays: 30,
      updateLeadDays: 7,
      defaultCurrency: 'CHF',
      viewMode: 'compact',
      sortOrder: 'expiry',
      appearance: 'dark',
      language: 'de',
      iconOfferAnswered: true,
    });
  });

  test('accepts the password', async () => {
    const { store } = await launchWithDeviceStorage();

    expect(await store.dispatch(verifyPassword('open sesame'))).toBe('correct');
  });
});
