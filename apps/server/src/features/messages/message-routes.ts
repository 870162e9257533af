import {
  conversationParamsSchema,
  messagePageQuerySchema,
  messagePageSchema,
  messageParamsSchema,
  messageSchema,
} from '@all-one/protocol';
import type { App } from '../../infrastructure/http/create-app';
import type { ServerContext } from '../../infrastructure/server-context';
import { getMembership } from '../memberships/membership-access';
import { getMessageForMember, getMessagePage } from './message-access';

export function registerMessageRoutes(app: App, { clock, database }: ServerContext): void {
  app.get(
    '/v1/conversations/:conversationId/messages',
    {
      schema: {
        params: conversationParamsSchema,
        querystring: messagePageQuerySchema,
        response: { 200: messagePageSchema },
      },
    },
    async ({ caller, params, query }) => {
      const membership = await getMembership(database, params.conversationId, caller.userId);
      return getMessagePage(database, membership, query, clock.now());
    },
  );

  app.get(
    '/v1/conversations/:conversationId/messages/:messageId',
    { schema: { params: messageParamsSchema, response: { 200: messageSchema } } },
    async ({ caller, params }) => {
      const membership = await getMembership(database, params.conversationId, caller.userId);
      return getMessageForMember(database, membership, params.messageId, clock.now());
    },
  );
}
