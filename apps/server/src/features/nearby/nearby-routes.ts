import { nearbySearchResponseSchema, nearbySearchSchema } from '@all-one/protocol';
import type { App } from '../../infrastructure/http/create-app';
import type { ServerContext } from '../../infrastructure/server-context';
import { searchNearbyUsers } from './search-nearby-users';

export function registerNearbyRoutes(app: App, context: ServerContext): void {
  app.post(
    '/v1/nearby/searches',
    { schema: { body: nearbySearchSchema, response: { 200: nearbySearchResponseSchema } } },
    async ({ caller, body }) => ({ users: await searchNearbyUsers(context, caller.userId, body) }),
  );
}
