import type { App } from '../../infrastructure/http/create-app';
import type { ServerContext } from '../../infrastructure/server-context';
import { deleteAccount } from './account-deletion-service';

export function registerAccountDeletionRoutes(app: App, { database }: ServerContext): void {
  app.delete('/v1/me', async ({ caller }, reply) => {
    await deleteAccount(database, caller.userId);
    return reply.code(204).send();
  });
}
