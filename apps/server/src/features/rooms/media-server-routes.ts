import { verifyToken } from '@all-one/node-service';
import {
  type MediaServerClaims,
  mediaServerRegistrationSchema,
  roomGrantListSchema,
  roomReportSchema,
} from '@all-one/protocol';
import { getBearerToken } from '../../infrastructure/http/bearer-token';
import type { App } from '../../infrastructure/http/create-app';
import type { ServerContext } from '../../infrastructure/server-context';
import type { ControlSockets } from './control-sockets';
import { deleteMediaServer, recordMediaServerHeartbeat } from './media-server-repository';
import { getMediaSettings } from './room-access';
import { handleRoomReport, type RoomReportHandlers } from './room-reports';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on every route that requires a media server's token. */
    mediaServer: MediaServerClaims;
  }
}

/** Sets `request.mediaServer` on every route of `app`, or refuses the request. */
export function requireMediaServerToken(app: App, context: ServerContext): void {
  app.decorateRequest('mediaServer');
  app.addHook('onRequest', async (request) => {
    const key = getMediaSettings(context).keys.mediaServerToken;
    request.mediaServer = await verifyToken(getBearerToken(request), key, context.clock.now());
  });
}

export function registerMediaServerRoutes(
  app: App,
  context: ServerContext,
  controlSockets: ControlSockets,
  reportHandlers: RoomReportHandlers,
): void {
  app.put(
    '/internal/media-server',
    { logLevel: 'warn', schema: { response: { 200: mediaServerRegistrationSchema } } },
    ({ mediaServer }) => recordMediaServerHeartbeat(context.database, mediaServer),
  );

  app.delete('/internal/media-server', async ({ mediaServer }, reply) => {
    await deleteMediaServer(context.database, mediaServer.mediaServerId);
    return reply.code(204).send();
  });

  app.get('/internal/control-socket', { websocket: true }, (socket) =>
    controlSockets.addSocket(socket),
  );

  app.post(
    '/internal/room-reports',
    {
      logLevel: 'warn',
      schema: { body: roomReportSchema, response: { 200: roomGrantListSchema } },
    },
    async ({ mediaServer, body }) => ({
      grants: await handleRoomReport(context, reportHandlers, mediaServer.mediaServerId, body),
    }),
  );
}
