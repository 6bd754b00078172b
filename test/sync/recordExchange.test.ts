import { range } from 'es-toolkit/math';
import { insertSkippedRecords } from '../../src/database/skippedRecordRepository';
import { buildLicense, queryDatabase } from '../support/builders';
import {
  flushTasks,
  launchDevicePair,
  LICENSE_ID,
  runBeforeRequest,
  syncInOrder,
} from './syncDevice';

const RECORD_NAME = `license_${LICENSE_ID}`;

const buildLicenses = (count, fields) =>
  range(count).map(() => buildLicense(fields));
const countLicenses = device => device.store.getState().library.license.length;

/** Writes the license's cloud record as another release of the app would. */
function rewriteCloudRecord(cloud, getBody) {
  const record = cloud.records.get(RECORD_NAME);
  const body = getBody(JSON.parse(record.body));
  cloud.saveRecords([
    { ...record, body: typeof body === 'string' ? body : JSON.stringify(body) },
  ]);
}

const buildNextBody = (body, fields) => ({
  ...body,
  versionId: 'next',
  updatedAt: body.updatedAt + 1,
  ancestorVersionIds: [body.versionId],
  payload: { ...body.payload, ...fields },
});

describe('a push', () => {
  test('keeps an edit queued that is made while it runs', async () => {
    const { phone, mac } = await launchDevicePair();
    await phone.editLicense({ name: 'First' });
    runBeforeRequest(phone, 'pushChanges', () =>
      phone.editLicense({ name: 'Second' }),
    );

    await syncInOrder(phone, mac);

    expect(mac.getLicense().name).toBe('Second');
  });

  test('does not overwrite a version saved since the pull', async () => {
    const { phone, mac } = await launchDevicePair();
    await phone.editLicense({ name: 'Phone' });
    mac.shiftClock(500);
    await mac.editLicense({ name: 'Mac' });
    runBeforeRequest(phone, 'pushChanges', mac.sync);

    await phone.sync();
    await flushTasks();

    expect(phone.getLicense().name).toBe('Mac');
    expect(await phone.listConflictNames()).toEqual(['Phone']);
  });

  test('causes no conflict when its acknowledgment is lost', async () => {
    const { phone, mac } = await launchDevicePair();
    await phone.editLicense({ name: 'First' });
    phone.services.syncStore.failNext('lostAcknowledgment');
    await phone.sync();
    await phone.editLicense({ name: 'Second' });

    await syncInOrder(phone, mac);

    expect(mac.getLicense().name).toBe('Second');
    expect(await phone.listConflictNames()).toEqual([]);
  });

  test('keeps only the failed record queued', async () => {
    const { phone } = await launchDevicePair();
    const licenses = buildLicenses(3);
    await phone.addLicenses(licenses);
    phone.services.syncStore.failNext('partialFailure');

    await phone.sync();

    expect(await phone.listOutbox()).toEqual([{ recordId: licenses[0].id }]);
  });

  test('splits a batch that exceeds the request size', async () => {
    const { phone, mac } = await launchDevicePair();
    await phone.addLicenses(buildLicenses(6, { notes: '"'.repeat(240_000) }));

    await syncInOrder(phone, mac);

    expect(countLicenses(mac)).toBe(7);
  });
});

describe('a pull', () => {
  test('continues after the last page that arrived', async () => {
    const { phone, mac } = await launchDevicePair({ pageSize: 2 });
    await phone.addLicenses(buildLicenses(5));
    await phone.sync();
    const { syncStore } = mac.services;
    runBeforeRequest(mac, 'pullChanges', () =>
      runBeforeRequest(mac, 'pullChanges', () => syncStore.failNext('slow')),
    );
    await mac.sync();
    expect(countLicenses(mac)).toBe(3);
    const pullChanges = jest.spyOn(syncStore, 'pullChanges');

    await mac.sync();

    expect(countLicenses(mac)).toBe(6);
    expect(pullChanges).toHaveBeenCalledTimes(2);
  });

  test('updates the list after the first page, then every 2,000 records', async () => {
    const { phone, mac } = await launchDevicePair({ pageSize: 200 });
    await phone.addLicenses(buildLicenses(2500));
    await phone.sync();
    const listSizes = new Set();
    mac.store.subscribe(() => listSizes.add(countLicenses(mac)));

    await mac.sync();

    expect([...listSizes]).toEqual([1, 201, 2201, 2501]);
  });

  test('keeps payload fields that this release does not know', async () => {
    const { cloud, phone, mac } = await launchDevicePair();
    rewriteCloudRecord(cloud, body => buildNextBody(body, { seatCount: 5 }));
    await phone.sync();
    await phone.editLicense({ name: 'Edited' });

    await syncInOrder(phone, mac);

    expect(mac.getLicense()).toMatchObject({ name: 'Edited', seatCount: 5 });
  });
});

describe('an unreadable record', () => {
  const toLaterFormat = body => ({
    ...buildNextBody(body, { name: 'Later' }),
    formatVersion: 2,
  });

  test.each([
    ['is not JSON', () => '{"formatVersion":'],
    ['has an invalid payload', body => buildNextBody(body, { name: '' })],
    ['has the id of another record', body => buildNextBody(body, { id: 'x' })],
    ['has a later format', toLaterFormat],
  ])('is logged and skipped when it %s', async (_title, getBody) => {
    const { cloud, phone, mac } = await launchDevicePair();
    await phone.addLicenses(buildLicenses(1));
    await phone.sync();
    rewriteCloudRecord(cloud, getBody);

    await mac.sync();

    expect(mac.getLicense().name).toBe('Original');
    expect(countLicenses(mac)).toBe(2);
    expect(mac.services.logger.entries).toMatchObject([
      { errorCode: 'unreadableRecord', recordId: RECORD_NAME },
    ]);
  });

  test('stays stored, and is no ancestor of a later edit over it', async () => {
    const { cloud, phone } = await launchDevicePair();
    rewriteCloudRecord(cloud, toLaterFormat);
    const { body } = cloud.records.get(RECORD_NAME);
    await phone.editLicense({ name: 'Edited' });

    await syncInOrder(phone, phone);

    const cloudBody = JSON.parse(cloud.records.get(RECORD_NAME).body);
    expect(cloudBody.payload.name).toBe('Edited');
    expect(cloudBody.ancestorVersionIds).not.toContain('next');
    expect(
      await queryDatabase(phone.services, 'SELECT body FROM skipped_records'),
    ).toEqual([{ body }]);
  });

  test('is not replaced by an earlier version after a reset', async () => {
    const { cloud, phone } = await launchDevicePair();
    rewriteCloudRecord(cloud, toLaterFormat);
    const expected = cloud.records.get(RECORD_NAME);
    cloud.expireTokens();

    await phone.sync();

    expect(cloud.records.get(RECORD_NAME)).toEqual(expected);
  });

  test('is offered back by a release that can read it', async () => {
    const { cloud, phone } = await launchDevicePair();
    const body = buildNextBody(
      JSON.parse(cloud.records.get(RECORD_NAME).body),
      {
        name: 'Skipped',
      },
    );
    await phone.editLicense({ name: 'Edited' });
    await phone.sync();
    await phone.services.database.runTransaction(transaction =>
      insertSkippedRecords(transaction, [
        { name: RECORD_NAME, body: JSON.stringify(body) },
      ]),
    );

    const updatedPhone = await phone.restart();

    expect(await updatedPhone.listConflictNames()).toEqual(['Skipped']);
    expect(await updatedPhone.listOutbox()).toEqual([]);
  });
});
