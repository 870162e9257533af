import { type RawBuilder, sql } from 'kysely';
import type { Caller } from '../../infrastructure/caller';
import type { Database } from '../../infrastructure/database/database';
import type { QueuedPush } from '../../infrastructure/jobs';

/**
 * Builds a statement that adds one `sendDevicePushes` job, or none if no device has a token.
 * `targets` selects rows of a `subjectId` and the ids of the users to notify. Without
 * `excludedDeviceId`, the statement adds no parameter.
 */
export function buildQueueStatement(
  reason: QueuedPush['reason'],
  targets: RawBuilder<unknown>,
  excludedDeviceId?: string,
): RawBuilder<unknown> {
  // A lower number runs first: a backlog of pushes delays no ring, SOS or other job, at 0.
  const priority = reason === 'callRinging' || reason === 'sosStarted' ? -1 : 1;
  return sql`
    SELECT graphile_worker.add_job('sendDevicePushes', json_agg(json_build_object(
      'reason', ${sql.lit(reason)}, 'subjectId', subject_id, 'deviceId', device_id
    )), priority := ${sql.lit(priority)})
    FROM (${targets}) AS targets (subject_id, user_ids)
    JOIN device_tokens ON user_id = ANY (user_ids)
    WHERE device_id IS DISTINCT FROM ${excludedDeviceId ?? sql.lit(null)}
    HAVING count(*) > 0`;
}

/** Inside a transaction, the pushes are sent only if the transaction commits. */
export async function queueDevicePushes(
  database: Database,
  { reason, subjectId }: Omit<QueuedPush, 'deviceId'>,
  userIds: string[],
  excludedDeviceId?: string,
): Promise<void> {
  const targets = sql`SELECT ${subjectId}::uuid, ${userIds}::uuid[]`;
  await buildQueueStatement(reason, targets, excludedDeviceId).execute(database);
}

/** Wakes the reader's other phones, so that they clear the conversation's notifications. */
export function queueReadPushes(
  database: Database,
  { userId, deviceId }: Caller,
  conversationId: string,
): Promise<void> {
  const push = { reason: 'conversationRead', subjectId: conversationId } as const;
  return queueDevicePushes(database, push, [userId], deviceId);
}
