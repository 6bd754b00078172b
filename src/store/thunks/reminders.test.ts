/** @jest-environment ./test/support/timeZoneEnvironment.js */
import { range } from 'es-toolkit/math';
import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { createFakeClock } from '../../../dev/fakes/fakeClock';
import { buildLicense, queryDatabase } from '../../../test/support/builders';
import { launchStore } from '../../../test/support/launchStore';
import { reviewContent } from '../../../test/support/transfer';
import { addCalendarDays } from '../../domain/calendarDate';
import { recordsChanged } from '../slices/librarySlice';
import { settingsChanged } from '../slices/settingsSlice';
import { importLicenses } from './import';
import { deleteLicenses, updateLicenses } from './licenses';
import { LICENSE_CHANGE_DELAY_MS, startReminders } from './reminders';

const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;

const dueLicense = buildLicense({ name: 'Querybox', expiryDate: '2027-01-20' });
const laterLicense = buildLicense({ expiryDate: '2027-03-15' });

const getLocalTimeMs = dateTime => new Date(dateTime).getTime();
const flushPromises = () => new Promise(resolve => setImmediate(resolve));

/** Starts at 08:00 local time on 10 January 2027. */
async function launchReminders(licenses, fakeState = {}) {
  const clock = createFakeClock(getLocalTimeMs('2027-01-10T08:00'));
  const services = createFakeServices({ clock });
  const { appLifecycle, reminders } = services;
  Object.assign(reminders, fakeState);
  const { store } = await launchStore({ services, licenses });
  const stopReminders = store.dispatch(startReminders());
  await flushPromises();

  async function advanceTime(durationMs) {
    clock.advanceTime(durationMs);
    await flushPromises();
  }

  return {
    services,
    store,
    reminders,
    stopReminders,
    advanceTime,
    async dispatchAndWait(action) {
      await store.dispatch(action);
      await advanceTime(LICENSE_CHANGE_DELAY_MS);
    },
    async setLifecycleState(state) {
      appLifecycle.setState(state);
      await flushPromises();
    },
    async listFireTimes() {
      const pending = await reminders.listPendingReminders();
      return pending.map(notification => notification.fireAt);
    },
  };
}

const setExpiry = (license, expiryDate) =>
  updateLicenses([license.id], () => ({ expiryDate }));

const receiveLicense = payload =>
  recordsChanged({
    changes: [{ type: 'license', id: payload.id, payload }],
    origin: 'remote',
  });

describe('scheduling', () => {
  test('schedules at launch', async () => {
    const app = await launchReminders([laterLicense]);

    expect(await app.listFireTimes()).toEqual([
      getLocalTimeMs('2027-03-01T09:00'),
    ]);
  });

  test('moves a reminder when its date is edited', async () => {
    const app = await launchReminders([laterLicense]);

    await app.dispatchAndWait(setExpiry(laterLicense, '2027-04-15'));

    expect(await app.listFireTimes()).toEqual([
      getLocalTimeMs('2027-04-01T09:00'),
    ]);
  });

  test('moves a reminder when the lead time changes', async () => {
    const app = await launchReminders([laterLicense]);

    await app.dispatchAndWait(settingsChanged({ expiryLeadDays: 1 }));

    expect(await app.listFireTimes()).toEqual([
      getLocalTimeMs('2027-03-14T09:00'),
    ]);
  });

  test('schedules for a license that arrives by sync', async () => {
    const app = await launchReminders([]);

    await app.dispatchAndWait(receiveLicense(laterLicense));

    expect(app.reminders.notifications).toMatchObject([
      { licenseIds: [laterLicense.id] },
    ]);
  });

  test('rewrites the text when the locale changes', async () => {
    const app = await launchReminders([laterLicense]);

    app.services.device.getPreferredLocales = () => ['en-GB'];
    await app.setLifecycleState('foreground');

    expect(app.reminders.notifications[0].body).toContain('15 Mar 2027');
  });

  test('removes the reminders of a deleted license', async () => {
    const app = await launchReminders([laterLicense]);

    await app.dispatchAndWait(deleteLicenses([laterLicense.id]));

    expect(app.reminders.notifications).toEqual([]);
    expect(
      await queryDatabase(app.services, 'SELECT * FROM scheduled_reminders'),
    ).toEqual([]);
  });

  test('changes only the notifications that differ', async () => {
    const app = await launchReminders([dueLicense, laterLicense]);
    const [unaffected] = app.reminders.notifications;

    await app.dispatchAndWait(setExpiry(laterLicense, '2027-04-15'));

    expect(app.reminders.notifications[0]).toBe(unaffected);
  });

  test('does no planning during a save', async () => {
    const app = await launchReminders([laterLicense]);
    const listPending = jest.spyOn(app.reminders, 'listPendingReminders');

    await app.store.dispatch(setExpiry(laterLicense, '2027-04-15'));
    await flushPromises();

    expect(listPending).not.toHaveBeenCalled();
  });

  test('schedules at once when the user leaves right after a save', async () => {
    const app = await launchReminders([laterLicense]);

    await app.store.dispatch(setExpiry(laterLicense, '2027-04-15'));
    await app.setLifecycleState('background');

    expect(await app.listFireTimes()).toEqual([
      getLocalTimeMs('2027-04-01T09:00'),
    ]);
  });

  test('refills to 64 notifications on a new day', async () => {
    const licenses = range(70).map(dayCount =>
      buildLicense({ expiryDate: addCalendarDays('2027-01-24', dayCount) }),
    );
    const app = await launchReminders(licenses);

    await app.advanceTime(DAY_MS);

    const fireTimes = await app.listFireTimes();
    expect(fireTimes).toHaveLength(64);
    expect(fireTimes).toContain(getLocalTimeMs('2027-03-15T09:00'));
  });

  test('does nothing once stopped', async () => {
    const app = await launchReminders([]);

    app.stopReminders();
    await app.dispatchAndWait(receiveLicense(laterLicense));

    expect(app.reminders.notifications).toEqual([]);
  });
});

describe('a reminder that has fired', () => {
  test('is not scheduled again on later days', async () => {
    const app = await launchReminders([dueLicense]);

    await app.advanceTime(DAY_MS);
    await app.advanceTime(DAY_MS);

    expect(await app.listFireTimes()).toEqual([]);
  });

  test('stays in Notification Center', async () => {
    const app = await launchReminders([dueLicense]);

    await app.advanceTime(DAY_MS);

    expect(app.reminders.notifications).toHaveLength(1);
  });

  test('does not suppress the reminder for a new date', async () => {
    const app = await launchReminders([dueLicense]);
    await app.advanceTime(2 * HOUR_MS);

    await app.dispatchAndWait(setExpiry(dueLicense, '2027-01-21'));

    expect(await app.listFireTimes()).toEqual([
      getLocalTimeMs('2027-01-11T09:00'),
    ]);
  });

  test('is forgotten once its date has passed', async () => {
    const app = await launchReminders([dueLicense]);

    await app.advanceTime(11 * DAY_MS);

    expect(
      await queryDatabase(app.services, 'SELECT * FROM scheduled_reminders'),
    ).toEqual([]);
  });
});

describe('after a time zone change', () => {
  beforeEach(() => setTimeZone('Europe/Berlin'));

  test('a reminder fires at 09:00 in the new zone', async () => {
    const app = await launchReminders([laterLicense]);

    setTimeZone('Asia/Tokyo');
    await app.setLifecycleState('foreground');

    expect(await app.listFireTimes()).toEqual([
      Date.parse('2027-03-01T09:00+09:00'),
    ]);
  });

  test('a reminder that fired does not fire again further west', async () => {
    const app = await launchReminders([dueLicense]);
    await app.advanceTime(2 * HOUR_MS);

    setTimeZone('America/New_York');
    await app.setLifecycleState('foreground');

    expect(await app.listFireTimes()).toEqual([]);
  });

  test('a reminder that the system still holds is not lost', async () => {
    const app = await launchReminders([dueLicense]);
    const stillPending = [...app.reminders.notifications];
    await app.advanceTime(2 * HOUR_MS);
    jest
      .spyOn(app.reminders, 'listPendingReminders')
      .mockResolvedValueOnce(stillPending);

    setTimeZone('America/New_York');
    await app.setLifecycleState('foreground');

    expect(await app.listFireTimes()).toEqual([
      Date.parse('2027-01-10T09:00-05:00'),
    ]);
  });
});

describe('permission', () => {
  test.each([
    ['an empty library', []],
    ['a library without dates', [buildLicense()]],
    ['a library with past dates', [buildLicense({ expiryDate: '2026-01-01' })]],
  ])('is not requested for %s', async (_description, licenses) => {
    const app = await launchReminders(licenses);

    expect(app.reminders.promptCount).toBe(0);
  });

  test('is requested when the first date is saved', async () => {
    const license = buildLicense();
    const app = await launchReminders([license]);

    await app.dispatchAndWait(setExpiry(license, '2027-04-15'));

    expect(app.reminders.promptCount).toBe(1);
  });

  test('is requested when the first date is imported', async () => {
    const app = await launchReminders([]);
    const review = await reviewContent(
      app,
      'Name,Expiration\nAlpha,2027-04-15',
    );

    await app.dispatchAndWait(importLicenses(review, new Set()));

    expect(app.reminders.promptCount).toBe(1);
  });

  test('is requested when the first date arrives by sync', async () => {
    const app = await launchReminders([]);

    await app.dispatchAndWait(receiveLicense(laterLicense));

    expect(app.reminders.promptCount).toBe(1);
  });

  test('leaves nothing scheduled when denied', async () => {
    const app = await launchReminders([dueLicense], { promptResult: 'denied' });

    expect(app.reminders.notifications).toEqual([]);
  });

  test('brings the missed reminders when granted later', async () => {
    const app = await launchReminders([dueLicense], { promptResult: 'denied' });
    await app.advanceTime(2 * HOUR_MS);

    app.reminders.permissionStatus = 'granted';
    await app.setLifecycleState('foreground');

    expect(await app.listFireTimes()).toEqual([
      getLocalTimeMs('2027-01-11T09:00'),
    ]);
  });
});

describe('turning the lock on', () => {
  test('removes names from pending notifications', async () => {
    const app = await launchReminders([laterLicense]);

    await app.dispatchAndWait(settingsChanged({ lockEnabled: true }));

    expect(app.reminders.notifications).toMatchObject([
      { body: 'A license expires on Mar 15, 2027.' },
    ]);
  });

  test('removes delivered notifications', async () => {
    const app = await launchReminders([dueLicense]);
    await app.advanceTime(2 * HOUR_MS);

    await app.dispatchAndWait(settingsChanged({ lockEnabled: true }));

    expect(app.reminders.notifications).toEqual([]);
  });

  test('keeps the notifications that are delivered afterwards', async () => {
    const app = await launchReminders([dueLicense]);
    await app.dispatchAndWait(settingsChanged({ lockEnabled: true }));

    await app.advanceTime(DAY_MS);

    expect(app.reminders.notifications).toHaveLength(1);
  });

  test('removes names even when scheduling fails', async () => {
    const app = await launchReminders([dueLicense, laterLicense]);
    jest
      .spyOn(app.reminders, 'scheduleReminder')
      .mockRejectedValue(new Error());

    await app.dispatchAndWait(settingsChanged({ lockEnabled: true }));

    expect(app.reminders.notifications).toEqual([]);
  });
});

describe('a scheduling failure', () => {
  async function launchWithFailure() {
    const app = await launchReminders([]);
    jest
      .spyOn(app.reminders, 'scheduleReminder')
      .mockRejectedValueOnce(new RangeError('Querybox'));
    await app.dispatchAndWait(receiveLicense(dueLicense));
    return app;
  }

  test('is logged by its code only', async () => {
    const app = await launchWithFailure();

    expect(app.services.logger.entries).toEqual([
      { operation: 'scheduleReminders', errorCode: 'RangeError' },
    ]);
  });

  test('does not make the reminder count as fired', async () => {
    const app = await launchWithFailure();
    await app.advanceTime(2 * HOUR_MS);

    await app.setLifecycleState('foreground');

    expect(await app.listFireTimes()).toEqual([
      getLocalTimeMs('2027-01-11T09:00'),
    ]);
  });
});
