import {
  type Circle,
  CIRCLE_EVENT_HISTORY_LENGTH,
  type CircleNotification,
  type CirclePushData,
  createCircleNotification,
  getCircleEventCollapseKey,
  isSosPush,
} from '@all-one/protocol';
import type { Sql } from '../cache/cache';
import { findValue, saveValue } from '../cache/value-store';
import { getCircleList } from '../circles/circle-store';

export interface CircleAlert extends CircleNotification {
  timeMs: number;
}

function listNewestAlerts(circle: Circle): CircleAlert[] {
  const collapseKeys = circle.events.map((event) => getCircleEventCollapseKey(circle.id, event));
  return circle.events
    .filter(
      (event, index) => collapseKeys.indexOf(getCircleEventCollapseKey(circle.id, event)) === index,
    )
    .filter((event) => event.isNotified)
    .map((event) => ({
      ...createCircleNotification(circle, event),
      timeMs: Date.parse(event.createdAt),
    }));
}

/** Omits events that a later one replaced, and dismissed ones. An SOS cannot be dismissed. */
export async function listCircleAlerts(sql: Sql, userId: string): Promise<CircleAlert[]> {
  const { circles } = await getCircleList(sql, userId);
  const dismissedIds = (await findValue(sql, 'dismissedCircleEventIds')) ?? [];
  return circles
    .flatMap(listNewestAlerts)
    .filter(({ data }) => isSosPush(data) || !dismissedIds.includes(data.eventId));
}

/** An event that the cache lacks is not obsolete, because a push can be ahead of the cache. */
export async function isCircleAlertObsolete(
  sql: Sql,
  userId: string,
  { id, eventId, eventType }: CirclePushData,
): Promise<boolean> {
  const circle = (await getCircleList(sql, userId)).circles.find((item) => item.id === id);
  if (!circle) return false;
  if (eventType === 'invited') return circle.ownStatus !== 'invited';
  const isCached = circle.events.some((event) => event.id === eventId);
  return isCached && !listNewestAlerts(circle).some(({ data }) => data.eventId === eventId);
}

export async function dismissCircleAlert(sql: Sql, { eventId }: CirclePushData): Promise<void> {
  const dismissedIds = (await findValue(sql, 'dismissedCircleEventIds')) ?? [];
  await saveValue(
    sql,
    'dismissedCircleEventIds',
    [eventId, ...dismissedIds].slice(0, CIRCLE_EVENT_HISTORY_LENGTH),
  );
}
