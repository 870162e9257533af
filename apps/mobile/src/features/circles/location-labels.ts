import { HOUR_MS, METERS_PER_KM, MINUTE_MS } from '@all-one/protocol';

const KM_FORMAT = new Intl.NumberFormat(undefined, { maximumSignificantDigits: 2 });

export function formatAge(ageMs: number): string {
  if (ageMs < MINUTE_MS) return 'Just now';
  if (ageMs < HOUR_MS) return `${Math.floor(ageMs / MINUTE_MS)} min ago`;
  return `${Math.floor(ageMs / HOUR_MS)} h ago`;
}

export function formatMeters(distanceMeters: number): string {
  const roundedMeters = Math.max(10, Math.round(distanceMeters / 10) * 10);
  if (roundedMeters < METERS_PER_KM) return `${roundedMeters} m`;
  return `${KM_FORMAT.format(roundedMeters / METERS_PER_KM)} km`;
}
