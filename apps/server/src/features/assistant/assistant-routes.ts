import {
  assistantAuthorizationSchema,
  assistantStatusSchema,
  authorizationParamsSchema,
  completeAuthorizationRequestSchema,
} from '@all-one/protocol';
import { ALEXA_CALLBACK_PATH } from '../../infrastructure/alexa-settings';
import type { App } from '../../infrastructure/http/create-app';
import type { ServerContext } from '../../infrastructure/server-context';
import { getAssistantStatus } from './assistant-status';
import { endAuthorization } from './authorization-repository';
import { sendCallbackPage } from './callback-page';
import { completeAuthorization } from './complete-authorization';
import { callbackQuerySchema, handleCallback } from './handle-callback';
import { disconnectAssistant } from './link-service';
import { startAuthorization } from './start-authorization';

export function registerAssistantRoutes(app: App, context: ServerContext): void {
  app.get('/v1/assistant', { schema: { response: { 200: assistantStatusSchema } } }, ({ caller }) =>
    getAssistantStatus(context, caller.userId),
  );

  app.post(
    '/v1/assistant/authorizations',
    { schema: { response: { 200: assistantAuthorizationSchema } } },
    ({ caller }) => startAuthorization(context, caller.userId),
  );

  app.post(
    '/v1/assistant/authorizations/:authorizationId/complete',
    { schema: { params: authorizationParamsSchema, body: completeAuthorizationRequestSchema } },
    async ({ caller, params, body }, reply) => {
      await completeAuthorization(context, caller.userId, { ...params, ...body });
      return reply.code(204).send();
    },
  );

  app.delete(
    '/v1/assistant/authorizations/:authorizationId',
    { schema: { params: authorizationParamsSchema } },
    async ({ caller, params }, reply) => {
      const key = { id: params.authorizationId, userId: caller.userId };
      await endAuthorization(context.database, key, 'cancelled');
      return reply.code(204).send();
    },
  );

  app.delete('/v1/assistant/link', async ({ caller }, reply) => {
    await disconnectAssistant(context.database, caller.userId);
    return reply.code(204).send();
  });
}

export function registerAssistantCallbackRoute(app: App, context: ServerContext): void {
  app.get(
    ALEXA_CALLBACK_PATH,
    { schema: { querystring: callbackQuerySchema } },
    async ({ query }, reply) => sendCallbackPage(reply, await handleCallback(context, query)),
  );
}
