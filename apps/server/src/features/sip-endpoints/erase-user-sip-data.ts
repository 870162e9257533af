import type { Database } from '../../infrastructure/database/database';
import { eraseUserSipCalls } from '../calls/sip-calls';
import { listEndpointRows } from './endpoint-repository';
import { deleteEndpoint } from './endpoint-service';

/** Deletes the user's endpoints, with their attempts and permissions, and the user's SIP calls. */
export async function eraseUserSipData(
  database: Database,
  userId: string,
  now: Date,
): Promise<void> {
  for (const { id } of await listEndpointRows(database, userId)) {
    await deleteEndpoint(database, id, userId, now);
  }
  await eraseUserSipCalls(database, userId, now);
}
