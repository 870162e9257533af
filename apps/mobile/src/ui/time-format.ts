import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameYear } from 'date-fns/isSameYear';

const DAYS_PER_WEEK = 7;

type DayFormats = Record<'withinWeek' | 'withinYear' | 'otherYear', Intl.DateTimeFormatOptions>;

const TIME_FORMAT: Intl.DateTimeFormatOptions = { hour: 'numeric', minute: '2-digit' };

const LONG_DAY_FORMATS: DayFormats = {
  withinWeek: { weekday: 'long' },
  withinYear: { day: 'numeric', month: 'long' },
  otherYear: { day: 'numeric', month: 'long', year: 'numeric' },
};

const SHORT_DAY_FORMATS: DayFormats = {
  withinWeek: { weekday: 'short' },
  withinYear: { day: 'numeric', month: 'short' },
  otherYear: { day: 'numeric', month: 'numeric', year: '2-digit' },
};

const formatterCache = new Map<Intl.DateTimeFormatOptions, Intl.DateTimeFormat>();

/** A formatter keeps the time zone and locale of its creation, which the user can change. */
export function clearFormatterCache(): void {
  formatterCache.clear();
}

function formatTimestamp(timestamp: string, format: Intl.DateTimeFormatOptions): string {
  const formatter = formatterCache.get(format) ?? new Intl.DateTimeFormat(undefined, format);
  formatterCache.set(format, formatter);
  return formatter.format(new Date(timestamp));
}

export function formatTime(timestamp: string): string {
  return formatTimestamp(timestamp, TIME_FORMAT);
}

/** Returns "Today", "Yesterday", a weekday within the last week, or else a date. */
export function formatDay(timestamp: string, nowMs: number, formats = LONG_DAY_FORMATS): string {
  const ageDays = differenceInCalendarDays(nowMs, timestamp);
  if (ageDays === 0) return 'Today';
  if (ageDays === 1) return 'Yesterday';
  if (ageDays > 1 && ageDays < DAYS_PER_WEEK) return formatTimestamp(timestamp, formats.withinWeek);
  const format = isSameYear(timestamp, nowMs) ? formats.withinYear : formats.otherYear;
  return formatTimestamp(timestamp, format);
}

/** Returns "9:41", "Yesterday", "Tue", "3 May" or "03/05/25", for a row of a list. */
export function formatActivityTime(timestamp: string, nowMs: number): string {
  const isBeforeToday = differenceInCalendarDays(nowMs, timestamp) > 0;
  return isBeforeToday ? formatDay(timestamp, nowMs, SHORT_DAY_FORMATS) : formatTime(timestamp);
}

export function formatDayAndTime(timestamp: string, nowMs: number): string {
  return `${formatDay(timestamp, nowMs)}, ${formatTime(timestamp)}`;
}
