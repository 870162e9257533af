import { once } from 'node:events';
import { createServer } from 'node:http';
import { FRAME_SIZE_LIMIT_OPTIONS, StartupError } from '@all-one/node-service';
import { type WebSocket, WebSocketServer } from 'ws';
import { type SignallingDependencies, SignallingSession } from './signalling-session';

function terminateSocket(socket: WebSocket): Promise<void> {
  return new Promise((resolve) => socket.once('close', () => resolve()).terminate());
}

/** Accepts clients on any path. Returns a function that ends all sessions and stops listening. */
export async function startSignallingServer(
  dependencies: SignallingDependencies,
): Promise<() => Promise<void>> {
  const { HOST, MEDIA_PORT } = dependencies.config;
  const httpServer = createServer((request, response) => {
    response.writeHead(request.url === '/health' ? 200 : 404).end();
  });
  await once(httpServer.listen(MEDIA_PORT, HOST), 'listening').catch((error: Error) => {
    throw new StartupError(
      `Cannot listen on ${HOST}:${MEDIA_PORT} (${error.message}). Set HOST or MEDIA_PORT.`,
    );
  });
  const socketServer = new WebSocketServer({ server: httpServer, ...FRAME_SIZE_LIMIT_OPTIONS });
  socketServer.on('connection', (socket) => new SignallingSession(socket, dependencies).start());

  return async () => {
    socketServer.close();
    httpServer.close();
    httpServer.closeAllConnections();
    await Promise.all([...socketServer.clients].map(terminateSocket));
  };
}
