import { addMilliseconds } from '@all-one/node-service';
import { SIP_SESSION_TIMEOUT_MS } from '@all-one/protocol';
import { type SelectQueryBuilder, sql } from 'kysely';
import type { Database } from '../../../infrastructure/database/database';
import type { Tables } from '../../../infrastructure/database/tables';
import {
  buildAddressCondition,
  type EndpointRow,
  IS_ENDPOINT_ENABLED,
} from '../endpoint-repository';

export type SessionRow = Tables['sipSessions'] & Pick<EndpointRow, 'ownerId' | 'label'>;
type SessionQuery = SelectQueryBuilder<Tables, 'sipSessions' | 'sipEndpoints', SessionRow>;

/** The access check for sessions, as a condition for `selectSessions`. */
export const IS_SESSION_ALLOWED = sql<boolean>`(
  ${IS_ENDPOINT_ENABLED} AND ${buildAddressCondition(sql.ref('sourceAddress'))} AND (
    EXISTS (SELECT FROM calls WHERE calls.id = room_id AND ended_at IS NULL)
    OR EXISTS (
      SELECT FROM group_sip_permissions AS permission
      WHERE conversation_id = room_id AND permission.endpoint_id = sip_endpoints.id
    )
  )
)`;

export function getSessionDeadline(now: Date): Date {
  return addMilliseconds(now, SIP_SESSION_TIMEOUT_MS);
}

export function selectSessions(database: Database): SessionQuery {
  return database
    .selectFrom('sipSessions')
    .innerJoin('sipEndpoints', 'sipEndpoints.id', 'endpointId')
    .selectAll('sipSessions')
    .select(['ownerId', 'label']);
}

/** Selects the sessions that are past their deadline or no longer allowed. */
export function selectStaleSessions(database: Database, now: Date): SessionQuery {
  return selectSessions(database).where(
    sql<boolean>`(deadline_at <= ${now} OR NOT ${IS_SESSION_ALLOWED})`,
  );
}

export function findSession(
  database: Database,
  sessionId: string,
): Promise<SessionRow | undefined> {
  return selectSessions(database).where('sipSessions.id', '=', sessionId).executeTakeFirst();
}
