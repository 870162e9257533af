import {
  addMembersRequestSchema,
  conversationListSchema,
  conversationParamsSchema,
  conversationSchema,
  conversationSnapshotSchema,
  createConversationRequestSchema,
  memberParamsSchema,
  syncConversationsRequestSchema,
  updateConversationRequestSchema,
} from '@all-one/protocol';
import type { App } from '../../infrastructure/http/create-app';
import type { ServerContext } from '../../infrastructure/server-context';
import { addMembers } from './add-members';
import { getConversation, listConversations } from './conversation-repository';
import { createConversation } from './create-conversation';
import { removeMember } from './remove-member';
import { syncConversations } from './sync-conversations';
import { getSyncEpoch } from './sync-epoch';
import { clearHistory, updateConversation } from './update-conversation';

export function registerConversationRoutes(app: App, context: ServerContext): void {
  const { database } = context;

  app.get(
    '/v1/conversations',
    { schema: { response: { 200: conversationListSchema } } },
    async ({ caller }) => ({
      syncEpoch: await getSyncEpoch(database),
      conversations: await listConversations(database, caller.userId),
    }),
  );

  app.post(
    '/v1/conversations/syncs',
    {
      schema: {
        body: syncConversationsRequestSchema,
        response: { 200: conversationSnapshotSchema },
      },
    },
    ({ caller, body }) => syncConversations(database, caller.userId, body.cachedHashes),
  );

  app.post(
    '/v1/conversations',
    { schema: { body: createConversationRequestSchema, response: { 200: conversationSchema } } },
    async ({ caller, body }) => {
      const conversationId = await createConversation(context, caller.userId, body);
      return getConversation(database, conversationId, caller.userId);
    },
  );

  app.get(
    '/v1/conversations/:conversationId',
    { schema: { params: conversationParamsSchema, response: { 200: conversationSchema } } },
    ({ caller, params }) => getConversation(database, params.conversationId, caller.userId),
  );

  app.patch(
    '/v1/conversations/:conversationId',
    { schema: { params: conversationParamsSchema, body: updateConversationRequestSchema } },
    async ({ caller, params, body }, reply) => {
      await updateConversation(context, params.conversationId, caller.userId, body);
      return reply.code(204).send();
    },
  );

  app.delete(
    '/v1/conversations/:conversationId/messages',
    { schema: { params: conversationParamsSchema } },
    async ({ caller, params }, reply) => {
      await clearHistory(context, params.conversationId, caller.userId);
      return reply.code(204).send();
    },
  );

  app.post(
    '/v1/conversations/:conversationId/members',
    { schema: { params: conversationParamsSchema, body: addMembersRequestSchema } },
    async ({ caller, params, body }, reply) => {
      await addMembers(context, params.conversationId, caller.userId, body.memberIds);
      return reply.code(204).send();
    },
  );

  app.delete(
    '/v1/conversations/:conversationId/members/:userId',
    { schema: { params: memberParamsSchema } },
    async ({ caller, params }, reply) => {
      await removeMember(context, params.conversationId, caller.userId, params.userId);
      return reply.code(204).send();
    },
  );
}
