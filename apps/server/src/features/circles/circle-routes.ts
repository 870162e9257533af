import {
  circleListSchema,
  circleMuteRequestSchema,
  circleParamsSchema,
  circleRequestSchema,
} from '@all-one/protocol';
import type { App } from '../../infrastructure/http/create-app';
import type { ServerContext } from '../../infrastructure/server-context';
import { createCircle, deleteCircle, renameCircle, setCircleMuted } from './circle-service';
import { listCircles } from './list-circles';
import { registerLocationRoutes } from './location-routes';
import { registerMemberRoutes } from './member-routes';

export function registerCircleRoutes(app: App, context: ServerContext): void {
  const { database } = context;
  registerMemberRoutes(app, context);
  registerLocationRoutes(app, context);

  app.get('/v1/circles', { schema: { response: { 200: circleListSchema } } }, ({ caller }) =>
    listCircles(context, caller),
  );

  app.post(
    '/v1/circles',
    { schema: { body: circleRequestSchema, response: { 200: circleParamsSchema } } },
    ({ caller, body }) => createCircle(context, caller, body.name),
  );

  app.patch(
    '/v1/circles/:circleId',
    { schema: { params: circleParamsSchema, body: circleRequestSchema } },
    async ({ caller, params, body }, reply) => {
      await renameCircle(database, { ...params, userId: caller.userId }, body.name);
      return reply.code(204).send();
    },
  );

  app.delete(
    '/v1/circles/:circleId',
    { schema: { params: circleParamsSchema } },
    async ({ caller, params }, reply) => {
      await deleteCircle(database, { ...params, userId: caller.userId });
      return reply.code(204).send();
    },
  );

  app.put(
    '/v1/circles/:circleId/mute',
    { schema: { params: circleParamsSchema, body: circleMuteRequestSchema } },
    async ({ caller, params, body }, reply) => {
      await setCircleMuted(database, { ...params, userId: caller.userId }, body.isMuted);
      return reply.code(204).send();
    },
  );
}
