import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdir } from 'node:fs/promises';
import {
  deriveMediaKeys,
  type Logger,
  startPeriodicTask,
  StartupError,
  verifyToken,
} from '@all-one/node-service';
import { MAX_JSON_BYTES, MEDIA_SERVER_HEARTBEAT_INTERVAL_MS } from '@all-one/protocol';
import { WebSocketServer } from 'ws';
import type { Config } from './config';
import { RecordingSpool } from './push-to-talk/recording-spool';
import { RoomRegistry } from './rooms/room-registry';
import { type SignallingDependencies, SignallingSession } from './rooms/signalling-session';
import { ControlSocket } from './server-link/control-socket';
import { ServerApi } from './server-link/server-api';

export interface MediaServerOptions {
  config: Config;
  logger: Logger;
  /** The time against which tokens expire. */
  getTime: () => Date;
}

export interface RunningMediaServer {
  /** Disconnects all clients, which then reconnect to another media server. */
  stop(): Promise<void>;
}

async function startSignallingServer(
  dependencies: SignallingDependencies,
): Promise<WebSocketServer> {
  const { HOST, MEDIA_PORT } = dependencies.config;
  const server = new WebSocketServer({ host: HOST, port: MEDIA_PORT, maxPayload: MAX_JSON_BYTES });
  server.on('connection', (socket) => new SignallingSession(socket, dependencies).start());
  await once(server, 'listening').catch((error: Error) => {
    throw new StartupError(
      `Cannot listen on ${HOST}:${MEDIA_PORT} (${error.message}). Set HOST or MEDIA_PORT.`,
    );
  });
  return server;
}

/** Starts one media server. It registers with the server at its first heartbeat, and retries. */
export async function startMediaServer({
  config,
  logger,
  getTime,
}: MediaServerOptions): Promise<RunningMediaServer> {
  const keys = deriveMediaKeys(config.MEDIA_SECRET);
  const claims = { mediaServerId: randomUUID(), url: config.MEDIA_PUBLIC_URL };
  const serverApi = new ServerApi(config.SERVER_URL, claims, keys.mediaServerToken, getTime);
  await mkdir(config.SPOOL_DIRECTORY, { recursive: true, mode: 0o700 });
  const spool = new RecordingSpool(config.SPOOL_DIRECTORY, serverApi, logger);
  const rooms = new RoomRegistry({ serverApi, spool, logger });
  const controlSocket = new ControlSocket(serverApi, {
    onAccessChange: (userIds) => rooms.reportRooms((room) => room.hasAnyUser(userIds)),
    onConnect: () => rooms.reportRooms(() => true),
  });
  const signallingServer = await startSignallingServer({
    config,
    logger,
    rooms,
    verifyRoomToken: (token) => verifyToken(token, keys.roomToken, getTime()),
  });
  logger.info(
    { port: config.MEDIA_PORT, udpPort: config.MEDIA_UDP_PORT },
    'Media server listening',
  );

  async function contactServer(): Promise<void> {
    await serverApi.sendHeartbeat();
    await controlSocket.ensureConnected();
    rooms.reportRooms((room) => room.hasFailedReport);
  }
  const logUnreachable = (error: unknown): void =>
    logger.warn({ err: error }, 'Server unreachable');
  await contactServer().catch(logUnreachable);
  const stopTasks = [
    startPeriodicTask(logger, 'contactServer', MEDIA_SERVER_HEARTBEAT_INTERVAL_MS, contactServer),
    startPeriodicTask(
      logger,
      'uploadRecordings',
      MEDIA_SERVER_HEARTBEAT_INTERVAL_MS,
      spool.uploadRecordings,
    ),
  ];

  return {
    async stop() {
      signallingServer.close();
      for (const socket of signallingServer.clients) socket.terminate();
      await once(signallingServer, 'close');
      for (const stopTask of stopTasks) await stopTask();
      controlSocket.close();
      await serverApi.unregister().catch(logUnreachable);
    },
  };
}
