/** @jest-environment ./test/support/timeZoneEnvironment.js */
import { range } from 'es-toolkit/math';
import { buildLicense, buildSubscription } from '../../test/support/builders';
import { addCalendarDays } from './calendarDate';
import { getReminderKey, planReminders } from './reminderPlan';

const getLocalTimeMs = dateTime => new Date(dateTime).getTime();

function buildPlan(licenses, { now = '2027-01-10T08:00', ...input } = {}) {
  return planReminders({
    licenses,
    leadDays: { expiry: 14, updates: 14 },
    firedKeys: new Set(),
    nowMs: getLocalTimeMs(now),
    ...input,
  });
}

const listFireDates = plan => plan.map(group => group.fireDate);

function buildDailyLicenses(licenseCount) {
  return range(licenseCount).map(dayCount =>
    buildLicense({ expiryDate: addCalendarDays('2027-03-15', dayCount) }),
  );
}

test('reminds of an expiry at 09:00, the lead time before it', () => {
  const [group] = buildPlan([buildLicense({ expiryDate: '2027-03-15' })]);

  expect(group.fireAt).toBe(getLocalTimeMs('2027-03-01T09:00'));
});

test('uses the separate lead time for the end of updates', () => {
  const license = buildLicense({
    expiryDate: '2027-03-15',
    updateMode: 'untilDate',
    updatesUntil: '2027-03-15',
  });

  const plan = buildPlan([license], { leadDays: { expiry: 14, updates: 1 } });

  expect(plan).toMatchObject([
    { fireDate: '2027-03-01', deadlines: [{ kind: 'expiry' }] },
    { fireDate: '2027-03-14', deadlines: [{ kind: 'updates' }] },
  ]);
});

test('ignores the updates date of a license with lifetime updates', () => {
  const license = buildLicense({
    updateMode: 'lifetime',
    updatesUntil: '2027-03-15',
  });

  expect(buildPlan([license])).toEqual([]);
});

test.each([
  ['2027-01-20', '08:59', ['2027-01-10']],
  ['2027-01-20', '09:00', ['2027-01-11']],
  ['2027-01-10', '08:59', ['2027-01-10']],
  ['2027-01-10', '09:00', []],
  ['2027-01-09', '08:59', []],
])(
  'plans an expiry on %s, at %s on 10 January, for %j',
  (expiryDate, time, expected) => {
    const plan = buildPlan([buildLicense({ expiryDate })], {
      now: `2027-01-10T${time}`,
    });

    expect(listFireDates(plan)).toEqual(expected);
  },
);

test('leaves out a reminder that has fired', () => {
  const license = buildLicense({ expiryDate: '2027-01-20' });
  const key = getReminderKey(license.id, 'expiry', '2027-01-20');

  expect(buildPlan([license], { firedKeys: new Set([key]) })).toEqual([]);
});

test('groups the reminders of one day, soonest deadline first', () => {
  const plan = buildPlan([
    buildLicense({ expiryDate: '2027-01-20' }),
    buildLicense({ updateMode: 'untilDate', updatesUntil: '2027-01-12' }),
  ]);

  expect(plan).toMatchObject([
    { deadlines: [{ date: '2027-01-12' }, { date: '2027-01-20' }] },
  ]);
});

test('keeps the soonest 64 of more future dates', () => {
  const fireDates = listFireDates(buildPlan(buildDailyLicenses(100).reverse()));

  expect(fireDates).toEqual(
    range(64).map(dayCount => addCalendarDays('2027-03-01', dayCount)),
  );
});

test.each([
  [64, false],
  [65, true],
])(
  'with %i dates, isLastBeforeLimit of the last group is %s',
  (licenseCount, expected) => {
    const plan = buildPlan(buildDailyLicenses(licenseCount));

    expect(plan.at(-1).isLastBeforeLimit).toBe(expected);
  },
);

test('plans a year of renewals for a monthly auto-renewing subscription', () => {
  const subscription = buildSubscription({
    expiryDate: '2025-01-31',
    autoRenews: true,
  });

  const dates = buildPlan([subscription]).map(group => group.deadlines[0].date);

  expect(dates).toHaveLength(12);
  expect(dates.slice(0, 3)).toEqual(['2027-01-31', '2027-02-28', '2027-03-31']);
});

test('plans only the stored expiry of a subscription renewed by hand', () => {
  const plan = buildPlan([buildSubscription({ expiryDate: '2027-01-31' })]);

  expect(listFireDates(plan)).toEqual(['2027-01-17']);
});

test.each([
  ['Europe/Berlin', '2027-04-05', '2027-03-22T09:00+01:00'],
  ['Europe/Berlin', '2027-04-11', '2027-03-28T09:00+02:00'],
  ['America/New_York', '2027-11-10', '2027-10-27T09:00-04:00'],
  ['America/New_York', '2027-11-21', '2027-11-07T09:00-05:00'],
  ['America/Santiago', '2027-09-19', '2027-09-05T09:00-03:00'],
])(
  'fires at 09:00 around daylight saving in %s for %s',
  (timeZone, expiryDate, expected) => {
    setTimeZone(timeZone);

    const [group] = buildPlan([buildLicense({ expiryDate })]);

    expect(group.fireAt).toBe(Date.parse(expected));
  },
);
