import {
  circleLocationsSchema,
  circleParamsSchema,
  circlePauseRequestSchema,
  geofenceParamsSchema,
  geofenceRequestSchema,
  locationReportSchema,
} from '@all-one/protocol';
import type { App } from '../../infrastructure/http/create-app';
import type { ServerContext } from '../../infrastructure/server-context';
import { deleteGeofence, saveGeofence } from './geofence-service';
import { listCircleLocations } from './list-locations';
import { replaceReporter } from './location-reporter';
import { reportLocation } from './report-location';
import { endSos, setSharingPaused, startSos } from './sharing-service';

export function registerLocationRoutes(app: App, context: ServerContext): void {
  const { database } = context;
  const circleRouteOptions = { schema: { params: circleParamsSchema } };

  app.post(
    '/v1/location/reports',
    { schema: { body: locationReportSchema } },
    async ({ caller, body }, reply) => {
      await reportLocation(context, caller, body);
      return reply.code(204).send();
    },
  );

  app.put('/v1/location/reporter', async ({ caller }, reply) => {
    await replaceReporter(database, caller);
    return reply.code(204).send();
  });

  app.get(
    '/v1/circles/:circleId/locations',
    { schema: { params: circleParamsSchema, response: { 200: circleLocationsSchema } } },
    ({ caller, params }) => listCircleLocations(context, { ...params, userId: caller.userId }),
  );

  app.put(
    '/v1/circles/:circleId/pause',
    { schema: { params: circleParamsSchema, body: circlePauseRequestSchema } },
    async ({ caller, params, body }, reply) => {
      await setSharingPaused(context, caller, params.circleId, body.isPaused);
      return reply.code(204).send();
    },
  );

  app.put('/v1/circles/:circleId/sos', circleRouteOptions, async ({ caller, params }, reply) => {
    await startSos(context, caller, params.circleId);
    return reply.code(204).send();
  });

  app.delete('/v1/circles/:circleId/sos', circleRouteOptions, async ({ caller, params }, reply) => {
    await endSos(context, { ...params, userId: caller.userId });
    return reply.code(204).send();
  });

  app.put(
    '/v1/circles/:circleId/geofences/:geofenceId',
    { schema: { params: geofenceParamsSchema, body: geofenceRequestSchema } },
    async ({ caller: { userId }, params: { circleId, geofenceId }, body }, reply) => {
      await saveGeofence(database, { circleId, userId }, { ...body, id: geofenceId });
      return reply.code(204).send();
    },
  );

  app.delete(
    '/v1/circles/:circleId/geofences/:geofenceId',
    { schema: { params: geofenceParamsSchema } },
    async ({ caller: { userId }, params: { circleId, geofenceId } }, reply) => {
      await deleteGeofence(database, { circleId, userId }, geofenceId);
      return reply.code(204).send();
    },
  );
}
