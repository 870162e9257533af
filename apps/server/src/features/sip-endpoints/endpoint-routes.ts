import {
  createSipEndpointRequestSchema,
  sipEndpointDetailSchema,
  sipEndpointListSchema,
  sipEndpointParamsSchema,
  sipEndpointWithPasswordSchema,
  updateSipEndpointRequestSchema,
} from '@all-one/protocol';
import type { App } from '../../infrastructure/http/create-app';
import type { ServerContext } from '../../infrastructure/server-context';
import { generateCredentials } from './credentials';
import { convertEndpointRow, listEndpointRows } from './endpoint-repository';
import {
  createEndpoint,
  deleteEndpoint,
  getEndpointDetail,
  resetPassword,
  updateEndpoint,
} from './endpoint-service';
import { findSipDomain } from './sip-settings';

export function registerSipEndpointRoutes(app: App, context: ServerContext): void {
  const { clock, database } = context;

  app.get(
    '/v1/sip-endpoints',
    { schema: { response: { 200: sipEndpointListSchema } } },
    async ({ caller }) => ({
      sipDomain: findSipDomain(context),
      endpoints: (await listEndpointRows(database, caller.userId)).map(convertEndpointRow),
    }),
  );

  app.post(
    '/v1/sip-endpoints',
    {
      schema: {
        body: createSipEndpointRequestSchema,
        response: { 200: sipEndpointWithPasswordSchema },
      },
    },
    ({ caller, body }) => createEndpoint(context, caller.userId, body, generateCredentials()),
  );

  app.get(
    '/v1/sip-endpoints/:endpointId',
    { schema: { params: sipEndpointParamsSchema, response: { 200: sipEndpointDetailSchema } } },
    ({ caller, params }) => getEndpointDetail(context, params.endpointId, caller.userId),
  );

  app.patch(
    '/v1/sip-endpoints/:endpointId',
    {
      schema: {
        params: sipEndpointParamsSchema,
        body: updateSipEndpointRequestSchema,
        response: { 200: sipEndpointDetailSchema },
      },
    },
    async ({ caller, params, body }) => {
      await updateEndpoint(context, params.endpointId, caller.userId, body);
      return getEndpointDetail(context, params.endpointId, caller.userId);
    },
  );

  app.post(
    '/v1/sip-endpoints/:endpointId/password',
    {
      schema: { params: sipEndpointParamsSchema, response: { 200: sipEndpointWithPasswordSchema } },
    },
    ({ caller, params }) => resetPassword(context, params.endpointId, caller.userId),
  );

  app.delete(
    '/v1/sip-endpoints/:endpointId',
    { schema: { params: sipEndpointParamsSchema } },
    async ({ caller, params }, reply) => {
      await deleteEndpoint(database, params.endpointId, caller.userId, clock.now());
      return reply.code(204).send();
    },
  );
}
