import type { CalendarDate } from '../../domain/calendarDate';
import { foldText } from '../../domain/foldText';
import { toHalfWidth } from './keywords';

export const DATE_ORDERS = ['dayFirst', 'monthFirst'] as const;

export type DateOrder = (typeof DATE_ORDERS)[number];

/** The date under each order, or null where that order gives no date. */
export type DateReadings = Record<DateOrder, CalendarDate | null>;

/** Most cells. Every month has these days, so they need no further check. */
const PLAIN_ISO_DATE = /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|1\d|2[0-8])$/;
const YEAR_FIRST = /^(\d{4})[-/.年] ?(\d\d?)[-/.月] ?(\d\d?)[.日]?$/;
const COMPACT = /^((?:19|20)\d\d)(\d\d)(\d\d)$/;
const YEAR_LAST = /^(\d\d?)[-/. ] ?(\d\d?)[-/. ] ?(\d{4}|\d\d)\.?$/;
const UNIX_SECONDS = /^\d{9,10}$/;
/** What a spreadsheet writes for a date in a cell that is formatted as a number. */
const SERIAL_DAYS = /^[2-6]\d{4}(\.\d+)?$/;
const UNIX_EPOCH_SERIAL_DAYS = 25_569;
const TIME_SUFFIX = /(T|,? +(at )?)\d\d?:\d\d.*$/i;
const FILLER_WORD = /^(st|nd|rd|th|of|de|г|(mon|tue|wed|thu|fri|sat|sun).*)$/;

/** The start of each month's folded name, in the app's languages. */
const MONTH_PATTERNS = [
  /^(jan|ene|gen|oca|янв)/,
  /^(feb|fev|sub|фев)/,
  /^(mar|maa|mrt|mrz|мар)/,
  /^(apr|avr|abr|nis|апр)/,
  /^(may|mai|mag|mei|maj|ма[ия])/,
  /^(jun|juin|giu|haz|июн)/,
  /^(jul|juil|lug|tem|июл)/,
  /^(aug|aou|ago|agu|авг)/,
  /^(sep|set|eyl|сен)/,
  /^(oct|okt|ott|out|eki|окт)/,
  /^(nov|kas|ноя)/,
  /^(dec|dez|dic|des|ara|дек)/,
];

const DAYS_PER_MONTH = [31, 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];

/** As in POSIX, a two-digit year is from 1969 to 2068. */
function expandYear(year: string): string {
  if (year.length === 4) {
    return year;
  }
  return (Number(year) < 69 ? '20' : '19') + year;
}

function buildDate(yearText = '', month = '', day = ''): CalendarDate | null {
  const year = expandYear(yearText);
  const yearNumber = Number(year);
  const isLeapYear =
    yearNumber % 4 === 0 && (yearNumber % 100 !== 0 || yearNumber % 400 === 0);
  const lastDay =
    Number(month) === 2 && isLeapYear
      ? 29
      : (DAYS_PER_MONTH[Number(month) - 1] ?? 0);
  return year.length === 4 && Number(day) >= 1 && Number(day) <= lastDay
    ? `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`
    : null;
}

/** Reads `3 Apr 2026`, `April 3rd, 2026`, `03-Apr-26` and `2026 Apr 3`. */
function parseDateWithMonthName(text: string): CalendarDate | null {
  const words = (foldText(text).match(/[a-zа-я]+/g) ?? []).filter(
    word => !FILLER_WORD.test(word),
  );
  const numbers: string[] = text.match(/\d+/g) ?? [];
  const [word = ''] = words;
  const month = MONTH_PATTERNS.findIndex(pattern => pattern.test(word)) + 1;
  const [day, year] = numbers[0]?.length === 4 ? numbers.reverse() : numbers;
  return words.length === 1 && numbers.length === 2 && (day?.length ?? 0) <= 2
    ? buildDate(year, String(month), day)
    : null;
}

function toUtcDate(unixSeconds: number): CalendarDate {
  return new Date(unixSeconds * 1000).toISOString().slice(0, 10);
}

function parseUnambiguousDate(text: string): CalendarDate | null {
  const match = YEAR_FIRST.exec(text) ?? COMPACT.exec(text);
  if (match) {
    return buildDate(match[1], match[2], match[3]);
  }
  if (SERIAL_DAYS.test(text)) {
    return toUtcDate((Number(text) - UNIX_EPOCH_SERIAL_DAYS) * 86_400);
  }
  return UNIX_SECONDS.test(text)
    ? toUtcDate(Number(text))
    : parseDateWithMonthName(text);
}

/** A time of day is dropped, and the date stays as it is written. */
export function parseDate(cell: string): DateReadings {
  if (PLAIN_ISO_DATE.test(cell)) {
    return { dayFirst: cell, monthFirst: cell };
  }
  const text = toHalfWidth(cell).replace(TIME_SUFFIX, '');
  const match = YEAR_LAST.exec(text);
  if (match) {
    return {
      dayFirst: buildDate(match[3], match[2], match[1]),
      monthFirst: buildDate(match[3], match[1], match[2]),
    };
  }
  const date = parseUnambiguousDate(text);
  return { dayFirst: date, monthFirst: date };
}
