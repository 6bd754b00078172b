import { union } from 'es-toolkit/array';
import {
  addCalendarDays,
  toCalendarDate,
  type CalendarDate,
} from './calendarDate';
import {
  compareDeadlines,
  createDeadlineLister,
  groupLicensesByDate,
  type Deadline,
  type DeadlineKind,
} from './deadline';
import type { License } from './license';

/** iOS drops further pending notifications without an error. */
const MAX_PENDING_NOTIFICATION_COUNT = 64;

/** The reminders that share one notification. */
export interface ReminderGroup {
  fireDate: CalendarDate;
  /** 09:00 local time on `fireDate`, in epoch milliseconds. */
  fireAt: number;
  /** In date order, and never empty. */
  deadlines: Deadline[];
  /** True for the last group when later ones exceed the system's limit. */
  isLastBeforeLimit: boolean;
}

interface ReminderPlanInput {
  licenses: readonly License[];
  leadDays: Record<DeadlineKind, number>;
  /** The `getReminderKey` values of the reminders that have fired. */
  firedKeys: ReadonlySet<string>;
  nowMs: number;
}

export function getReminderKey(
  licenseId: string,
  kind: DeadlineKind,
  date: CalendarDate,
): string {
  return `${licenseId} ${kind} ${date}`;
}

/** Parsed as local time, so the result is 09:00 under any UTC offset. */
function getFireTimeMs(date: CalendarDate): number {
  return new Date(`${date}T09:00:00`).getTime();
}

function getFirstFireDate(nowMs: number): CalendarDate {
  const today = toCalendarDate(nowMs);
  return getFireTimeMs(today) > nowMs ? today : addCalendarDays(today, 1);
}

/** Stops once the limit is exceeded, since no later date can be scheduled. */
function groupByFireDate(
  kind: DeadlineKind,
  { licenses, leadDays, firedKeys, nowMs }: ReminderPlanInput,
): Map<CalendarDate, Deadline[]> {
  const firstFireDate = getFirstFireDate(nowMs);
  const listDates = createDeadlineLister(kind, firstFireDate);
  const deadlinesByFireDate = new Map<CalendarDate, Deadline[]>();

  for (const group of groupLicensesByDate(licenses, listDates)) {
    if (deadlinesByFireDate.size > MAX_PENDING_NOTIFICATION_COUNT) {
      break;
    }
    const { date } = group;
    const leadDate = addCalendarDays(date, -leadDays[kind]);
    const fireDate = leadDate > firstFireDate ? leadDate : firstFireDate;
    const deadlines = deadlinesByFireDate.get(fireDate) ?? [];
    for (const license of group.licenses) {
      if (!firedKeys.has(getReminderKey(license.id, kind, date))) {
        deadlines.push({ license, kind, date });
      }
    }
    if (deadlines.length > 0) {
      deadlinesByFireDate.set(fireDate, deadlines);
    }
  }
  return deadlinesByFireDate;
}

/**
 * Plans one reminder per license, kind and date, at the first future 09:00
 * from (date - lead days) through the date. Returns the soonest groups that
 * the system can hold, in the order in which they fire.
 */
export function planReminders(input: ReminderPlanInput): ReminderGroup[] {
  const expiryGroups = groupByFireDate('expiry', input);
  const updatesGroups = groupByFireDate('updates', input);
  const fireDates = union(
    [...expiryGroups.keys()],
    [...updatesGroups.keys()],
  ).sort();
  const exceedsLimit = fireDates.length > MAX_PENDING_NOTIFICATION_COUNT;

  return fireDates
    .slice(0, MAX_PENDING_NOTIFICATION_COUNT)
    .map((fireDate, index) => ({
      fireDate,
      fireAt: getFireTimeMs(fireDate),
      deadlines: [
        ...(expiryGroups.get(fireDate) ?? []),
        ...(updatesGroups.get(fireDate) ?? []),
      ].sort(compareDeadlines),
      isLastBeforeLimit:
        exceedsLimit && index === MAX_PENDING_NOTIFICATION_COUNT - 1,
    }));
}
