import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@all-one/protocol';

interface TimeUnit {
  durationMs: number;
  name: string;
  abbreviation?: string;
}

const SECOND: TimeUnit = { durationMs: SECOND_MS, name: 'second', abbreviation: 's' };
const LARGER_UNITS: TimeUnit[] = [
  { durationMs: DAY_MS, name: 'day' },
  { durationMs: HOUR_MS, name: 'hour', abbreviation: 'h' },
  { durationMs: MINUTE_MS, name: 'minute', abbreviation: 'min' },
];

/** Returns the largest unit that fits in `seconds`, and how many whole times it fits. */
function splitDuration(seconds: number): { count: number; unit: TimeUnit } {
  const durationMs = seconds * SECOND_MS;
  const unit = LARGER_UNITS.find((candidate) => candidate.durationMs <= durationMs) ?? SECOND;
  return { count: Math.floor(durationMs / unit.durationMs), unit };
}

/** Returns "Off", "30 seconds" or "1 hour". */
export function formatTtl(ttlSeconds: number | null): string {
  if (ttlSeconds === null) return 'Off';
  const { count, unit } = splitDuration(ttlSeconds);
  return `${count} ${unit.name}${count === 1 ? '' : 's'}`;
}

/** Returns "Off", "30 s", "1 h" or "7 days". */
export function formatShortTtl(ttlSeconds: number | null): string {
  if (ttlSeconds === null) return formatTtl(null);
  const { count, unit } = splitDuration(ttlSeconds);
  return unit.abbreviation ? `${count} ${unit.abbreviation}` : formatTtl(ttlSeconds);
}
