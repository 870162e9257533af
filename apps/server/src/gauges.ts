import type { ServerContext } from './infrastructure/server-context';

export function registerGauges({ connections, metrics, pool }: ServerContext): void {
  async function countRows(source: string): Promise<number> {
    const { rows } = await pool.query<{ count: string }>(`SELECT count(*) FROM ${source}`);
    return Number(rows[0]?.count);
  }

  metrics.addGauge(
    'socket_connections',
    'Authenticated sockets of this process',
    () => connections.listConnections().length,
  );
  metrics.addGauge(
    'database_waiting_queries',
    'Queries of this process that wait for a PostgreSQL connection',
    () => pool.waitingCount,
  );
  metrics.addGauge('due_jobs', 'Background jobs that are due or running', () =>
    countRows('graphile_worker.jobs WHERE run_at <= now()'),
  );
  metrics.addGauge('failed_jobs', 'Background jobs whose last attempt failed', () =>
    countRows('graphile_worker.jobs WHERE last_error IS NOT NULL'),
  );
  metrics.addGauge('media_servers', 'Registered media servers', () => countRows('media_servers'));
}
