import type { Generated } from 'kysely';

export interface InfrastructureTables {
  rateLimits: { key: string; points: number; expire: number | null };
  serverProcesses: { id: string; heartbeatAt: Generated<Date> };
}
