import { isEqual } from 'es-toolkit/predicate';
import {
  getScheduledReminderKey,
  listScheduledReminders,
  replaceScheduledReminders,
  type ScheduledReminder,
} from '../database/reminderRepository';
import { toCalendarDate } from '../domain/calendarDate';
import type { DeadlineKind } from '../domain/deadline';
import type { License } from '../domain/license';
import { planReminders, type ReminderGroup } from '../domain/reminderPlan';
import type { ReminderNotification } from '../services/Reminders';
import type { Services } from '../services/Services';
import {
  buildNotification,
  getNotificationId,
  type NotificationOptions,
} from './buildNotification';

export interface ReminderInput extends NotificationOptions {
  /** Notifications list licenses with the same date in this order. */
  licenses: readonly License[];
  leadDays: Record<DeadlineKind, number>;
}

/** Returns the fired reminders that could otherwise be planned again. */
function filterFiredReminders(
  stored: readonly ScheduledReminder[],
  pending: readonly ReminderNotification[],
  licenses: readonly License[],
  nowMs: number,
): ScheduledReminder[] {
  const today = toCalendarDate(nowMs);
  const licenseIds = new Set(licenses.map(license => license.id));
  // The system fires at 09:00 in the current time zone, so after a move west
  // a notification is still pending although its stored `fireAt` has passed.
  const pendingIds = new Set(pending.map(notification => notification.id));
  return stored.filter(
    ({ licenseId, date, fireAt, notificationId }) =>
      fireAt <= nowMs &&
      !pendingIds.has(notificationId) &&
      date >= today &&
      licenseIds.has(licenseId),
  );
}

function toScheduledReminders(group: ReminderGroup): ScheduledReminder[] {
  const notificationId = getNotificationId(group);
  return group.deadlines.map(({ license, kind, date }) => ({
    licenseId: license.id,
    kind,
    date,
    fireAt: group.fireAt,
    notificationId,
  }));
}

/**
 * Makes the pending notifications match the plan, and changes only those that
 * differ. Without permission nothing stays scheduled, so that a reminder which
 * the user never saw does not count as fired. Resolves to whether the library
 * has a date to remind of.
 */
export async function updateReminders(
  { clock, database, reminders }: Services,
  input: ReminderInput,
  isPermitted: boolean,
): Promise<boolean> {
  const stored = await database.runTransaction(listScheduledReminders);
  const nowMs = clock.getTimeMs();
  const pending = await reminders.listPendingReminders();
  const fired = filterFiredReminders(stored, pending, input.licenses, nowMs);
  const firedKeys = new Set(fired.map(getScheduledReminderKey));
  const plan = planReminders({ ...input, firedKeys, nowMs });
  const groups = isPermitted ? plan : [];
  const expected = groups.map(group => buildNotification(group, input));

  const unchanged = expected.filter(notification =>
    pending.some(other => isEqual(notification, other)),
  );
  const activeIds = new Set(unchanged.map(notification => notification.id));
  // Cancelling first frees slots, and removes names even if scheduling fails.
  for (const { id } of pending.filter(({ id }) => !activeIds.has(id))) {
    await reminders.cancelReminder(id);
  }
  try {
    for (const notification of expected.filter(
      ({ id }) => !activeIds.has(id),
    )) {
      await reminders.scheduleReminder(notification);
      activeIds.add(notification.id);
    }
  } finally {
    // A row for a notification that failed would later read as fired.
    const scheduled = groups
      .filter(group => activeIds.has(getNotificationId(group)))
      .flatMap(toScheduledReminders);
    await database.runTransaction(transaction =>
      replaceScheduledReminders(transaction, stored, fired.concat(scheduled)),
    );
  }
  return plan.length > 0;
}
