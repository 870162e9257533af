import { addMilliseconds } from '@all-one/node-service';
import { MAX_SIP_ATTEMPTS, SIP_ATTEMPT_TTL_MS, type SipAttempt } from '@all-one/protocol';
import { sql } from 'kysely';
import type { Database, Transaction } from '../../infrastructure/database/database';
import { buildAddressCondition } from './endpoint-repository';

interface NewAttempt extends Pick<SipAttempt, 'sourceAddress' | 'dialledNumber' | 'outcome'> {
  endpointId: string;
}

/** Stores the attempt or counts its repeat, and keeps only the newest. Requires the endpoint's lock. */
export async function recordAttempt(
  transaction: Transaction,
  { endpointId, sourceAddress, dialledNumber, outcome }: NewAttempt,
  now: Date,
): Promise<void> {
  await transaction
    .insertInto('sipAttempts')
    .values({ endpointId, sourceAddress, dialledNumber, outcome, lastOccurredAt: now })
    .onConflict((conflict) =>
      conflict.columns(['endpointId', 'sourceAddress', 'dialledNumber', 'outcome']).doUpdateSet({
        lastOccurredAt: now,
        requestCount: sql`sip_attempts.request_count + 1`,
        occurrenceOrder: sql`DEFAULT`,
      }),
    )
    .execute();
  await sql`
    DELETE FROM sip_attempts WHERE id IN (
      SELECT id FROM sip_attempts WHERE endpoint_id = ${endpointId}
      -- Unknown sources are dropped first, so that they cannot evict the endpoint's own attempts.
      ORDER BY outcome = 'unknown_source', occurrence_order DESC OFFSET ${MAX_SIP_ATTEMPTS}
    )
  `.execute(transaction);
}

/** Returns the newest attempt first. */
export async function listAttempts(database: Database, endpointId: string): Promise<SipAttempt[]> {
  const rows = await database
    .selectFrom('sipAttempts')
    .innerJoin('sipEndpoints', 'sipEndpoints.id', 'endpointId')
    .select(['sipAttempts.id', 'sourceAddress', 'dialledNumber', 'outcome'])
    .select(['requestCount', 'lastOccurredAt'])
    .select(buildAddressCondition(sql.ref('sourceAddress')).as('isAddressAllowed'))
    .where('endpointId', '=', endpointId)
    .orderBy('occurrenceOrder', 'desc')
    .execute();
  return rows.map((row) => ({ ...row, lastOccurredAt: row.lastOccurredAt.toISOString() }));
}

export async function deleteExpiredSipAttempts(database: Database, now: Date): Promise<void> {
  await database
    .deleteFrom('sipAttempts')
    .where('lastOccurredAt', '<=', addMilliseconds(now, -SIP_ATTEMPT_TTL_MS))
    .execute();
}
