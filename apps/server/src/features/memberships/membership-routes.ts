import { conversationParamsSchema, updateMembershipRequestSchema } from '@all-one/protocol';
import type { App } from '../../infrastructure/http/create-app';
import type { ServerContext } from '../../infrastructure/server-context';
import { updateMembership } from './membership-service';

export function registerMembershipRoutes(app: App, { database }: ServerContext): void {
  app.patch(
    '/v1/conversations/:conversationId/membership',
    { schema: { params: conversationParamsSchema, body: updateMembershipRequestSchema } },
    async ({ caller, params, body }, reply) => {
      await updateMembership(database, params.conversationId, caller.userId, body);
      return reply.code(204).send();
    },
  );
}
