import { verifyToken } from '@all-one/node-service';
import {
  endSipSessionRequestSchema,
  roomAccessSchema,
  sipAuthenticationRequestSchema,
  sipAuthenticationResponseSchema,
  sipDialRequestSchema,
  sipDialResponseSchema,
  sipRejectionReportSchema,
  sipSessionParamsSchema,
  sipSessionStatusSchema,
  sipStatusQuerySchema,
} from '@all-one/protocol';
import { getBearerToken } from '../../infrastructure/http/bearer-token';
import type { App } from '../../infrastructure/http/create-app';
import type { ServerContext } from '../../infrastructure/server-context';
import { authenticateEndpoint } from './authenticate-endpoint';
import { dialNumber } from './dialling/dial-number';
import { recordRejection } from './dialling/record-rejection';
import { endSessionById } from './sessions/end-session';
import { renewRoomAccess } from './sessions/session-room-access';
import type { SipStatusPolls } from './sessions/status-polls';
import { getSipSettings } from './sip-settings';

/** Every route of `app` then requires a SIP gateway's token. */
export function registerSipGatewayRoutes(
  app: App,
  context: ServerContext,
  statusPolls: SipStatusPolls,
): void {
  app.addHook('onRequest', async (request) => {
    const key = getSipSettings(context).gatewayTokenKey;
    await verifyToken(getBearerToken(request), key, context.clock.now());
  });
  app.addHook('preClose', (done) => {
    statusPolls.answerAllPolls();
    done();
  });

  app.post(
    '/internal/sip/authentications',
    {
      schema: {
        body: sipAuthenticationRequestSchema,
        response: { 200: sipAuthenticationResponseSchema },
      },
    },
    async ({ body }) => ({ endpoint: await authenticateEndpoint(context, body) }),
  );

  app.post(
    '/internal/sip/rejections',
    { schema: { body: sipRejectionReportSchema } },
    async ({ body }, reply) => {
      await recordRejection(context, body, body.reason);
      return reply.code(204).send();
    },
  );

  app.post(
    '/internal/sip/sessions',
    { schema: { body: sipDialRequestSchema, response: { 200: sipDialResponseSchema } } },
    ({ body }) => dialNumber(context, body),
  );

  app.get(
    '/internal/sip/sessions/:sessionId',
    {
      logLevel: 'warn',
      schema: {
        params: sipSessionParamsSchema,
        querystring: sipStatusQuerySchema,
        response: { 200: sipSessionStatusSchema },
      },
    },
    ({ params, query }) => statusPolls.waitForStatus(params.sessionId, query.knownState),
  );

  app.post(
    '/internal/sip/sessions/:sessionId/room',
    { schema: { params: sipSessionParamsSchema, response: { 200: roomAccessSchema } } },
    ({ params }) => renewRoomAccess(context, params.sessionId),
  );

  app.post(
    '/internal/sip/sessions/:sessionId/end',
    { schema: { params: sipSessionParamsSchema, body: endSipSessionRequestSchema } },
    async ({ params, body }, reply) => {
      await endSessionById(context, params.sessionId, body.failure);
      return reply.code(204).send();
    },
  );
}
