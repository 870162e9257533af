import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameYear } from 'date-fns/isSameYear';

const DAYS_PER_WEEK = 7;

type DayFormats = Record<'withinWeek' | 'withinYear' | 'otherYear', Intl.DateTimeFormat>;

const TIME_FORMAT = createFormat({ hour: 'numeric', minute: '2-digit' });

const LONG_DAY_FORMATS: DayFormats = {
  withinWeek: createFormat({ weekday: 'long' }),
  withinYear: createFormat({ day: 'numeric', month: 'long' }),
  otherYear: createFormat({ day: 'numeric', month: 'long', year: 'numeric' }),
};

const SHORT_DAY_FORMATS: DayFormats = {
  withinWeek: createFormat({ weekday: 'short' }),
  withinYear: createFormat({ day: 'numeric', month: 'short' }),
  otherYear: createFormat({ day: 'numeric', month: 'numeric', year: '2-digit' }),
};

/** The format follows the device's locale. */
function createFormat(options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat {
  return new Intl.DateTimeFormat(undefined, options);
}

export function formatTime(timestamp: string): string {
  return TIME_FORMAT.format(new Date(timestamp));
}

/** Returns "Today", "Yesterday", a weekday within the last week, or else a date. */
export function formatDay(timestamp: string, nowMs: number, formats = LONG_DAY_FORMATS): string {
  const date = new Date(timestamp);
  const ageDays = differenceInCalendarDays(nowMs, date);
  if (ageDays === 0) return 'Today';
  if (ageDays === 1) return 'Yesterday';
  if (ageDays > 1 && ageDays < DAYS_PER_WEEK) return formats.withinWeek.format(date);
  return (isSameYear(date, nowMs) ? formats.withinYear : formats.otherYear).format(date);
}

/** Returns "9:41", "Yesterday", "Tue", "3 May" or "03/05/25", for a row of a list. */
export function formatActivityTime(timestamp: string, nowMs: number): string {
  const isBeforeToday = differenceInCalendarDays(nowMs, timestamp) > 0;
  return isBeforeToday ? formatDay(timestamp, nowMs, SHORT_DAY_FORMATS) : formatTime(timestamp);
}

export function formatDayAndTime(timestamp: string, nowMs: number): string {
  return `${formatDay(timestamp, nowMs)}, ${formatTime(timestamp)}`;
}
