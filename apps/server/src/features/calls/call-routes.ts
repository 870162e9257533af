import {
  callInvitationRequestSchema,
  callListSchema,
  callParamsSchema,
  callSchema,
  conversationParamsSchema,
  joinCallResponseSchema,
  leaveCallRequestSchema,
} from '@all-one/protocol';
import type { App } from '../../infrastructure/http/create-app';
import type { ServerContext } from '../../infrastructure/server-context';
import { getCallForMember, listCalls } from './call-access';
import { inviteToCall } from './invite-to-call';
import { joinCall, startOrJoinCall } from './join-call';
import { leaveCall } from './leave-call';

export function registerCallRoutes(app: App, context: ServerContext): void {
  app.post(
    '/v1/conversations/:conversationId/calls',
    { schema: { params: conversationParamsSchema, response: { 200: joinCallResponseSchema } } },
    ({ caller, params }) => startOrJoinCall(context, caller, params.conversationId),
  );

  app.get('/v1/calls', { schema: { response: { 200: callListSchema } } }, async ({ caller }) => ({
    calls: await listCalls(context.database, caller),
  }));

  app.get(
    '/v1/calls/:callId',
    { schema: { params: callParamsSchema, response: { 200: callSchema } } },
    ({ caller, params }) => getCallForMember(context.database, caller, params.callId),
  );

  app.post(
    '/v1/calls/:callId/join',
    { schema: { params: callParamsSchema, response: { 200: joinCallResponseSchema } } },
    ({ caller, params }) => joinCall(context, caller, params.callId),
  );

  app.post(
    '/v1/calls/:callId/leave',
    { schema: { params: callParamsSchema, body: leaveCallRequestSchema } },
    async ({ caller, params, body }, reply) => {
      await leaveCall(context, caller, params.callId, body.hasFailed);
      return reply.code(204).send();
    },
  );

  app.post(
    '/v1/calls/:callId/invitations',
    { schema: { params: callParamsSchema, body: callInvitationRequestSchema } },
    async ({ caller, params, body }, reply) => {
      await inviteToCall(context, caller, params.callId, body.userId);
      return reply.code(204).send();
    },
  );
}
