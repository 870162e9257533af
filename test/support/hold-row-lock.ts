import type { TestServer } from './test-server';
import { waitUntil } from './wait-until';

/** Blocks the writers of the rows that `query` selects, so that a test can queue them in order. */
async function holdRowLock(server: TestServer, query: string, parameters: unknown[]) {
  const client = await server.context.pool.connect();
  await client.query('BEGIN');
  await client.query(`${query} FOR NO KEY UPDATE`, parameters);

  return {
    async waitForWaiters(waiterCount: number) {
      await waitUntil(async () => {
        const rows = await server.queryRows(
          `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event IN ('transactionid', 'tuple')`,
        );
        return rows.length >= waiterCount;
      });
    },
    async releaseLock() {
      await client.query('COMMIT');
      client.release();
    },
  };
}

export function holdConversationLock(server: TestServer, conversationId: string) {
  return holdRowLock(server, 'SELECT FROM conversations WHERE id = $1', [conversationId]);
}

export function holdMembershipLock(server: TestServer, conversationId: string, userId: string) {
  const query = 'SELECT FROM memberships WHERE conversation_id = $1 AND user_id = $2';
  return holdRowLock(server, query, [conversationId, userId]);
}
