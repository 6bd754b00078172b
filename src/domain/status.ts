import { addCalendarDays, type CalendarDate } from './calendarDate';
import type { License } from './license';
import { isAutoRenewing } from './renewal';

export type DeadlineState = 'active' | 'expiring' | 'expired';

/** The horizon of the dashboard's counts, independent of the lead times. */
export const OUTLOOK_DAYS = 30;

/** The last dates that still count as expiring, computed once per day. */
export interface StatusThresholds {
  today: CalendarDate;
  expiry: CalendarDate;
  updates: CalendarDate;
}

export function buildStatusThresholds(
  today: CalendarDate,
  expiryLeadDays: number,
  updateLeadDays: number,
): StatusThresholds {
  return {
    today,
    expiry: addCalendarDays(today, expiryLeadDays),
    updates: addCalendarDays(today, updateLeadDays),
  };
}

function getDeadlineState(
  deadline: CalendarDate | null,
  today: CalendarDate,
  threshold: CalendarDate,
): DeadlineState {
  if (deadline === null || deadline > threshold) {
    return 'active';
  }
  return deadline < today ? 'expired' : 'expiring';
}

export function getExpiryState(
  license: License,
  { today, expiry }: StatusThresholds,
): DeadlineState {
  return isAutoRenewing(license)
    ? 'active'
    : getDeadlineState(license.expiryDate, today, expiry);
}

export function getUpdatesDeadline(license: License): CalendarDate | null {
  return license.updateMode === 'untilDate' ? license.updatesUntil : null;
}

export function getUpdatesState(
  license: License,
  { today, updates }: StatusThresholds,
): DeadlineState {
  return getDeadlineState(getUpdatesDeadline(license), today, updates);
}
