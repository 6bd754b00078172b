import type { CalendarDate } from '../domain/calendarDate';
import type { DeadlineKind } from '../domain/deadline';
import { getReminderKey } from '../domain/reminderPlan';
import type { Transaction } from '../services/Database';
import { IN_JSON_ARRAY, insertRows } from './batchStatements';

export interface ScheduledReminder {
  licenseId: string;
  kind: DeadlineKind;
  /** The deadline that the reminder is for. */
  date: CalendarDate;
  fireAt: number;
  notificationId: string;
}

export function getScheduledReminderKey(reminder: ScheduledReminder): string {
  return getReminderKey(reminder.licenseId, reminder.kind, reminder.date);
}

export function listScheduledReminders(
  transaction: Transaction,
): Promise<ScheduledReminder[]> {
  return transaction.execute<ScheduledReminder>(
    'SELECT licenseId, kind, date, fireAt, notificationId FROM scheduled_reminders',
  );
}

/** Turns the `stored` rows into `expected`, and writes only the differences. */
export async function replaceScheduledReminders(
  transaction: Transaction,
  stored: readonly ScheduledReminder[],
  expected: readonly ScheduledReminder[],
): Promise<void> {
  const obsoleteByKey = new Map(
    stored.map(reminder => [getScheduledReminderKey(reminder), reminder]),
  );
  const changedRows = [];
  for (const reminder of expected) {
    const { licenseId, kind, date, fireAt, notificationId } = reminder;
    const key = getScheduledReminderKey(reminder);
    if (obsoleteByKey.get(key)?.fireAt !== fireAt) {
      changedRows.push([licenseId, kind, date, fireAt, notificationId]);
    }
    obsoleteByKey.delete(key);
  }

  if (obsoleteByKey.size > 0) {
    // The concatenation mirrors getReminderKey.
    await transaction.execute(
      `DELETE FROM scheduled_reminders
       WHERE licenseId || ' ' || kind || ' ' || date ${IN_JSON_ARRAY}`,
      [JSON.stringify([...obsoleteByKey.keys()])],
    );
  }
  await insertRows(
    transaction,
    'INSERT OR REPLACE INTO scheduled_reminders (licenseId, kind, date, fireAt, notificationId)',
    changedRows,
  );
}
