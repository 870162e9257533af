import {
  type Circle,
  CIRCLE_PING_DISTANCE_METERS,
  CIRCLE_PING_INTERVAL_MS,
  type CirclePing,
  type Coordinates,
  getDistanceMeters,
  SECOND_MS,
} from '@all-one/protocol';

export const SOS_PING_INTERVAL_MS = 15 * SECOND_MS;

export interface PingSchedule {
  intervalMs: number;
  /** The latest join, resume or SOS, in the server's time. Each needs a ping from after it. */
  startTimeMs: number;
}

/** Lists when each SOS of the user started. A pause ends an SOS, even before the server knows. */
export function listSosTimestamps(circles: Circle[], userId: string): string[] {
  return circles
    .filter((circle) => circle.ownStatus === 'active')
    .flatMap(({ members }) => members.find((member) => member.id === userId)?.sosStartedAt ?? []);
}

export function getPingSchedule(activeCircles: Circle[], userId: string): PingSchedule {
  const sosTimestamps = listSosTimestamps(activeCircles, userId);
  const sharingTimestamps = activeCircles.flatMap((circle) => circle.sharingSince ?? []);
  return {
    intervalMs: sosTimestamps.length > 0 ? SOS_PING_INTERVAL_MS : CIRCLE_PING_INTERVAL_MS,
    startTimeMs: Math.max(0, ...[...sosTimestamps, ...sharingTimestamps].map(Date.parse)),
  };
}

/** Without a `position`, only the time counts. */
export function isPingDue(
  { intervalMs, startTimeMs }: PingSchedule,
  lastPing: CirclePing | null,
  nowMs: number,
  position?: Coordinates,
): boolean {
  if (!lastPing) return true;
  const lastPingTimeMs = Date.parse(lastPing.recordedAt);
  // The last ping is in the future if the phone's clock was changed while it was offline.
  if (lastPingTimeMs < startTimeMs || Math.abs(nowMs - lastPingTimeMs) >= intervalMs) return true;
  return (
    position !== undefined && getDistanceMeters(lastPing, position) >= CIRCLE_PING_DISTANCE_METERS
  );
}
