import { type Coordinates, MAX_PING_ACCURACY_METERS } from '@all-one/protocol';
import type { Sql } from '../cache/cache';
import { findValue } from '../cache/value-store';
import type { SessionContext } from '../session-context';
import { getCircleList } from './circle-store';
import type { LocationFix } from './location-devices';
import { addPing } from './ping-buffer';
import { getPingSchedule, isPingDue } from './ping-schedule';

/** Returns the `recordedAt` for a new ping, or null if none is due. */
async function findDueTimestamp(
  { serverClock, userId }: SessionContext,
  sql: Sql,
  position?: Coordinates,
): Promise<string | null> {
  const { circles, isOtherDeviceReporting } = await getCircleList(sql, userId);
  const activeCircles = circles.filter((circle) => circle.ownStatus === 'active');
  if (activeCircles.length === 0 || isOtherDeviceReporting) return null;

  const schedule = getPingSchedule(activeCircles, userId);
  // The estimate lags the server's clock, which is known to have passed `startTimeMs`.
  const nowMs = Math.max(serverClock.now(), schedule.startTimeMs);
  const isDue = isPingDue(schedule, await findValue(sql, 'lastPing'), nowMs, position);
  return isDue ? new Date(nowMs).toISOString() : null;
}

/** Adds `fix` to the buffer if a ping is due, and returns whether it did. */
export async function recordFix(context: SessionContext, fix: LocationFix): Promise<boolean> {
  const batteryPercent = await context.platform.battery.getPercent();
  // One transaction, so that a pause is ordered before or after both the check and the insert.
  return context.cache.runTransaction(async (sql) => {
    const recordedAt = await findDueTimestamp(context, sql, fix);
    if (recordedAt === null) return false;
    const accuracyMeters = Math.min(fix.accuracyMeters, MAX_PING_ACCURACY_METERS);
    await addPing(sql, { lat: fix.lat, lng: fix.lng, accuracyMeters, batteryPercent, recordedAt });
    return true;
  });
}

/** Asks the device for a fix if a ping is due: a stationary phone may deliver none by itself. */
export async function recordDuePing(context: SessionContext): Promise<void> {
  if ((await findDueTimestamp(context, context.cache.sql)) === null) return;
  const fix = await context.platform.backgroundLocation.findCurrentFix();
  if (fix) await recordFix(context, fix);
}
