import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';

/** `YYYY-MM-DD`, without a time zone. String order is chronological order. */
export type CalendarDate = string;

/** Returns the local calendar date of `instant`. */
export function toCalendarDate(instant: Date | number): CalendarDate {
  return lightFormat(instant, 'yyyy-MM-dd');
}

/** Returns the start of `date` in the local time zone. */
export function toLocalDate(date: CalendarDate): Date {
  return new Date(`${date}T00:00:00`);
}

export function addCalendarDays(
  date: CalendarDate,
  dayCount: number,
): CalendarDate {
  return toCalendarDate(addDays(toLocalDate(date), dayCount));
}

/** The result is negative when `endDate` precedes `startDate`. */
export function countDaysBetween(
  startDate: CalendarDate,
  endDate: CalendarDate,
): number {
  return differenceInCalendarDays(toLocalDate(endDate), toLocalDate(startDate));
}
