import {
  assistantAuthorizationSchema,
  assistantStatusSchema,
  authorizationParamsSchema,
} from '@all-one/protocol';
import { ALEXA_CALLBACK_PATH } from '../../infrastructure/alexa-settings';
import type { App } from '../../infrastructure/http/create-app';
import type { ServerContext } from '../../infrastructure/server-context';
import { getAssistantStatus } from './assistant-status';
import { CALLBACK_PAGE_HEADERS, renderCallbackPage } from './callback-page';
import { callbackQuerySchema, completeAuthorization } from './complete-authorization';
import { disconnectAssistant } from './link-service';
import { cancelAuthorization, startAuthorization } from './start-authorization';

export function registerAssistantRoutes(app: App, context: ServerContext): void {
  app.get('/v1/assistant', { schema: { response: { 200: assistantStatusSchema } } }, ({ caller }) =>
    getAssistantStatus(context, caller.userId),
  );

  app.post(
    '/v1/assistant/authorizations',
    { schema: { response: { 200: assistantAuthorizationSchema } } },
    ({ caller }) => startAuthorization(context, caller.userId),
  );

  app.delete(
    '/v1/assistant/authorizations/:authorizationId',
    { schema: { params: authorizationParamsSchema } },
    async ({ caller, params }, reply) => {
      await cancelAuthorization(context.database, caller.userId, params.authorizationId);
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
    {
      // A HEAD request would use up the state.
      exposeHeadRoute: false,
      schema: { querystring: callbackQuerySchema },
    },
    async ({ query }, reply) => {
      const result = await completeAuthorization(context, query);
      return reply
        .code(result === 'unknown_state' ? 400 : 200)
        .headers(CALLBACK_PAGE_HEADERS)
        .send(renderCallbackPage(result));
    },
  );
}
