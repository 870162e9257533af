const SECONDS_PER_MINUTE = 60;
const SECONDS_PER_HOUR = 3600;

function splitDuration(totalSeconds: number): Record<'hours' | 'minutes' | 'seconds', number> {
  return {
    hours: Math.floor(totalSeconds / SECONDS_PER_HOUR),
    minutes: Math.floor((totalSeconds % SECONDS_PER_HOUR) / SECONDS_PER_MINUTE),
    seconds: totalSeconds % SECONDS_PER_MINUTE,
  };
}

function padNumber(value: number): string {
  return String(value).padStart(2, '0');
}

/** Returns "0:07", "12:07" or "1:02:07". */
export function formatDuration(totalSeconds: number): string {
  const { hours, minutes, seconds } = splitDuration(totalSeconds);
  if (hours > 0) return `${hours}:${padNumber(minutes)}:${padNumber(seconds)}`;
  return `${minutes}:${padNumber(seconds)}`;
}

/** Returns "7 s", "12 min" or "1 h 2 min", which cannot be mistaken for a time of day. */
export function formatRoundedDuration(totalSeconds: number): string {
  const { hours, minutes, seconds } = splitDuration(totalSeconds);
  if (hours > 0) return `${hours} h ${minutes} min`;
  return minutes > 0 ? `${minutes} min` : `${seconds} s`;
}
