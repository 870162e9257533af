import { randomUUID } from 'node:crypto';
import { mkdir } from 'node:fs/promises';
import {
  deriveMediaKeys,
  type Logger,
  startPeriodicTask,
  verifyToken,
  type WallClock,
} from '@all-one/node-service';
import { MEDIA_SERVER_HEARTBEAT_INTERVAL_MS, SECOND_MS } from '@all-one/protocol';
import type { Config } from './config';
import { OverloadDetector } from './overload-detector';
import { RecordingSpool } from './push-to-talk/recording-spool';
import { RecordingUploader } from './push-to-talk/recording-uploader';
import { RoomRegistry } from './rooms/room-registry';
import { startSignallingServer } from './rooms/signalling-server';
import { ControlSocket } from './server-link/control-socket';
import { ServerApi } from './server-link/server-api';
import { bindUdpPort } from './webrtc/bind-udp-port';

const UPLOAD_INTERVAL_MS = SECOND_MS;

export interface MediaServerOptions {
  config: Config;
  logger: Logger;
  clock: WallClock;
}

export interface RunningMediaServer {
  /** Disconnects all clients, which then reconnect to another media server. */
  stop(): Promise<void>;
}

/** Starts one media server. It registers with the server at its first heartbeat, and retries. */
export async function startMediaServer({
  config,
  logger,
  clock,
}: MediaServerOptions): Promise<RunningMediaServer> {
  const keys = deriveMediaKeys(config.MEDIA_SECRET);
  const claims = { mediaServerId: randomUUID(), url: config.MEDIA_PUBLIC_URL };
  const serverApi = new ServerApi(config.SERVER_URL, claims, keys.mediaServerToken, clock);
  await mkdir(config.SPOOL_DIRECTORY, { recursive: true, mode: 0o700 });
  const uploader = new RecordingUploader(serverApi, logger);
  const spool = new RecordingSpool(config.SPOOL_DIRECTORY, uploader, logger);
  const rooms = new RoomRegistry({ serverApi, spool, logger });
  const controlSocket = new ControlSocket(serverApi, {
    onAccessChange: (userIds) => rooms.reportRooms((room) => room.hasAnyUser(userIds)),
    onConnect: () => rooms.reportRooms(() => true),
  });

  const releaseUdpPort = bindUdpPort(config);
  const overloadDetector = new OverloadDetector();
  const stopSignalling = await startSignallingServer({
    config,
    logger,
    rooms,
    overloadDetector,
    verifyRoomToken: (token) => verifyToken(token, keys.roomToken, clock.now()),
  });

  let registrationId: string | undefined;
  async function contactServer(): Promise<void> {
    const previousId = registrationId;
    registrationId = await serverApi.sendHeartbeat();
    rooms.reportRooms((room) => room.hasFailedReport || registrationId !== previousId);
    await controlSocket.ensureConnected();
  }
  function logServerFailure(error: unknown): void {
    logger.warn({ err: error }, 'Request to SERVER_URL failed');
  }
  await contactServer().catch(logServerFailure);
  const stopHeartbeats = startPeriodicTask(
    logger,
    'contactServer',
    MEDIA_SERVER_HEARTBEAT_INTERVAL_MS,
    contactServer,
  );
  const stopUploads = startPeriodicTask(
    logger,
    'uploadRecordings',
    UPLOAD_INTERVAL_MS,
    spool.uploadRecordings,
  );
  logger.info(
    { port: config.MEDIA_PORT, udpPort: config.MEDIA_UDP_PORT },
    'Media server listening',
  );

  return {
    async stop() {
      await stopHeartbeats();
      await stopSignalling();
      overloadDetector.stop();
      releaseUdpPort();
      controlSocket.close();
      await serverApi.unregister().catch(logServerFailure);
      await stopUploads();
      await spool.waitUntilIdle();
    },
  };
}
