import { sql } from 'kysely';
import type { ServerContext } from '../../../infrastructure/server-context';
import { runWithEndpointLock } from '../endpoint-repository';
import { endStaleSessions } from './end-session';
import { getSessionDeadline, selectStaleSessions } from './session-repository';

/** Ends the sessions whose gateway has timed out, whose call has ended or that have lost access. */
export async function enforceSipSessionDeadlines({
  clock,
  database,
}: ServerContext): Promise<void> {
  // A media server that has stopped reports no leaves, so its sessions get their deadline here.
  await sql`
    UPDATE sip_sessions SET deadline_at = ${getSessionDeadline(clock.now())}
    WHERE deadline_at IS NULL AND NOT EXISTS (SELECT FROM rooms WHERE rooms.id = room_id)
  `.execute(database);

  const sessions = await selectStaleSessions(database, clock.now()).execute();
  for (const endpointId of new Set(sessions.map((session) => session.endpointId))) {
    await runWithEndpointLock(database, endpointId, (transaction) =>
      endStaleSessions(transaction, endpointId, clock.now()),
    );
  }
}
