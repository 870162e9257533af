import type { TestServer } from './test-server';
import { waitUntil } from './wait-until';

/** Blocks every writer of a conversation, so that a test can queue writers in a chosen order. */
export async function holdConversationLock(server: TestServer, conversationId: string) {
  const client = await server.context.pool.connect();
  await client.query('BEGIN');
  await client.query('SELECT FROM conversations WHERE id = $1 FOR NO KEY UPDATE', [conversationId]);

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
