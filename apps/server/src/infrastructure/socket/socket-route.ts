import { FRAME_SIZE_LIMIT_OPTIONS } from '@all-one/node-service';
import { SECOND_MS } from '@all-one/protocol';
import websocket from '@fastify/websocket';
import type { App } from '../http/create-app';
import type { ServerContext } from '../server-context';
import { type SocketHandlers, SocketSession } from './socket-session';

/** How long a client has to answer a close frame. It bounds the wait at shutdown. */
const CLOSE_TIMEOUT_MS = 2 * SECOND_MS;

export async function registerSocketRoute(
  app: App,
  context: ServerContext,
  handlers: SocketHandlers,
): Promise<void> {
  // The type hides `WebSocket`: the plugin has ws's CommonJS types, which refuse the ES module's class.
  const sizeOptions: { maxPayload: number } = FRAME_SIZE_LIMIT_OPTIONS;
  const options = { ...sizeOptions, closeTimeout: CLOSE_TIMEOUT_MS };
  await app.register(websocket, {
    options,
    // ws is already closing the socket with the matching code, such as 1009 for a large frame.
    errorHandler: (error) => context.logger.info({ err: error }, 'Socket protocol error'),
  });

  app.get('/v1/socket', { websocket: true }, (webSocket, request) => {
    new SocketSession(context, handlers, webSocket, request.socket).start();
  });
}
