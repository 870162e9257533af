import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameYear } from 'date-fns/isSameYear';

const DAYS_PER_WEEK = 7;

const TIME_FORMAT = new Intl.DateTimeFormat(undefined, { hour: 'numeric', minute: '2-digit' });
const WEEKDAY_FORMAT = new Intl.DateTimeFormat(undefined, { weekday: 'long' });
const DAY_FORMAT = new Intl.DateTimeFormat(undefined, { day: 'numeric', month: 'long' });
const DATE_FORMAT = new Intl.DateTimeFormat(undefined, {
  day: 'numeric',
  month: 'long',
  year: 'numeric',
});

export function formatTime(timestamp: string): string {
  return TIME_FORMAT.format(new Date(timestamp));
}

/** Returns "Today", "Yesterday", a weekday within the last week, or else a date. */
export function formatDay(timestamp: string, nowMs: number): string {
  const date = new Date(timestamp);
  const dayCount = differenceInCalendarDays(nowMs, date);
  if (dayCount === 0) return 'Today';
  if (dayCount === 1) return 'Yesterday';
  if (dayCount > 1 && dayCount < DAYS_PER_WEEK) return WEEKDAY_FORMAT.format(date);
  return (isSameYear(date, nowMs) ? DAY_FORMAT : DATE_FORMAT).format(date);
}

export function formatDayAndTime(timestamp: string, nowMs: number): string {
  return `${formatDay(timestamp, nowMs)}, ${formatTime(timestamp)}`;
}
