import createLimit, { type Limit } from 'p-limit';
import type { QueuedPush } from '../../infrastructure/jobs';
import type { DevicePush } from '../../infrastructure/push-provider';
import type { ServerContext } from '../../infrastructure/server-context';
import { deleteDeviceToken, findDeviceToken } from './device-token-repository';

/** Leaves most of the connection pool to requests. Sends are not limited: HTTP/2 multiplexes them. */
const MAX_CONCURRENT_QUERIES = 2;

/** Builds a push from the current state. Returns null if the push is obsolete. */
export type BuildPush = (
  context: ServerContext,
  queuedPush: QueuedPush,
  userId: string,
) => Promise<DevicePush | null>;

async function sendDevicePush(
  context: ServerContext,
  queuedPush: QueuedPush,
  buildPush: BuildPush,
  runQuery: Limit,
): Promise<void> {
  const { database, pushProvider } = context;
  if (!pushProvider) return;
  const token = await runQuery(() => findDeviceToken(database, queuedPush.deviceId));
  const push = token && (await runQuery(() => buildPush(context, queuedPush, token.userId)));
  if (!push) return;

  const result = await pushProvider.sendPush(token, push);
  if (result === 'invalid_token') await runQuery(() => deleteDeviceToken(database, token));
}

/** Returns one promise per push, so that the job runner retries only those that fail. */
export function sendDevicePushes(
  context: ServerContext,
  queuedPushes: QueuedPush[],
  buildPush: BuildPush,
): Promise<void>[] {
  const runQuery = createLimit(MAX_CONCURRENT_QUERIES);
  return queuedPushes.map((queuedPush) => sendDevicePush(context, queuedPush, buildPush, runQuery));
}
