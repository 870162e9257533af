import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameYear } from 'date-fns/isSameYear';
import { formatTime } from '../../../ui/time-format';

const DAYS_PER_WEEK = 7;

const WEEKDAY_FORMAT = new Intl.DateTimeFormat(undefined, { weekday: 'short' });
const MONTH_AND_DAY_FORMAT = new Intl.DateTimeFormat(undefined, { month: 'short', day: 'numeric' });
const DATE_FORMAT = new Intl.DateTimeFormat(undefined, {
  year: '2-digit',
  month: 'numeric',
  day: 'numeric',
});

/** Returns "9:41", "Yesterday", "Tue", "3 May" or "03/05/25", in the device's locale. */
export function formatActivityTime(timestamp: string, startOfTodayMs: number): string {
  const date = new Date(timestamp);
  const ageDays = differenceInCalendarDays(startOfTodayMs, date);
  if (ageDays <= 0) return formatTime(timestamp);
  if (ageDays === 1) return 'Yesterday';
  if (ageDays < DAYS_PER_WEEK) return WEEKDAY_FORMAT.format(date);
  return (isSameYear(date, startOfTodayMs) ? MONTH_AND_DAY_FORMAT : DATE_FORMAT).format(date);
}
