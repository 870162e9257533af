import { startPeriodicTask, type StopTask } from '@all-one/node-service';
import { HEARTBEAT_INTERVAL_MS } from '@all-one/protocol';
import { buildDevicePush } from './build-device-push';
import { deleteAccountContent } from './features/account-deletion/account-deletion-service';
import { deleteAttachmentFiles } from './features/attachments/attachment-files';
import { deleteUnusedUpload } from './features/attachments/attachment-service';
import { deleteExpiredSignInCodes } from './features/auth/sign-in-code-repository';
import { CALL_DEADLINE_INTERVAL_MS, enforceCallDeadlines } from './features/calls/call-deadlines';
import {
  deleteExpiredLocations,
  LOCATION_EXPIRY_INTERVAL_MS,
} from './features/circles/delete-locations';
import { deleteExpiredMessages, EXPIRY_INTERVAL_MS } from './features/messages/message-expiry';
import { purgeHistory } from './features/messages/purge-messages';
import { deleteStaleNearbyPings, NEARBY_PURGE_INTERVAL_MS } from './features/nearby/nearby-pings';
import { sendDevicePushes } from './features/push/send-device-pushes';
import {
  deleteOrphanedSpeakers,
  ORPHANED_SPEAKER_INTERVAL_MS,
} from './features/push-to-talk/active-speakers';
import { deleteTimedOutMediaServers } from './features/rooms/media-server-repository';
import { deleteExpiredSipAttempts } from './features/sip-endpoints/attempt-repository';
import { enforceSipSessionDeadlines } from './features/sip-endpoints/sessions/session-deadlines';
import { startJobRunner } from './infrastructure/job-runner';
import type { JobHandlers } from './infrastructure/jobs';
import type { ServerContext } from './infrastructure/server-context';

function createJobHandlers(context: ServerContext): JobHandlers {
  const { clock, database, storage } = context;
  return {
    deleteAttachmentFiles: ({ attachmentIds }) => deleteAttachmentFiles(storage, attachmentIds),
    deleteUnusedUpload: ({ attachmentId }) => deleteUnusedUpload(database, attachmentId),
    deleteAccountContent: ({ userId }) => deleteAccountContent(context, userId),
    purgeHistory: (history) =>
      database.transaction().execute((transaction) => purgeHistory(transaction, history)),
    deleteExpiredSignInCodes: () => deleteExpiredSignInCodes(database, clock.now()),
    deleteExpiredSipAttempts: () => deleteExpiredSipAttempts(database, clock.now()),
    sendDevicePushes: (queuedPushes) => sendDevicePushes(context, queuedPushes, buildDevicePush),
  };
}

/** These are timers, not jobs, because the job runner's schedule has a resolution of one minute. */
function startPeriodicTasks(context: ServerContext): StopTask[] {
  const { clock, database, logger } = context;
  return [
    startPeriodicTask(logger, 'deleteExpiredMessages', EXPIRY_INTERVAL_MS, () =>
      deleteExpiredMessages(context),
    ),
    startPeriodicTask(logger, 'enforceCallDeadlines', CALL_DEADLINE_INTERVAL_MS, async () => {
      await deleteTimedOutMediaServers(database);
      await enforceCallDeadlines(context);
      await enforceSipSessionDeadlines(context);
    }),
    startPeriodicTask(logger, 'deleteExpiredLocations', LOCATION_EXPIRY_INTERVAL_MS, () =>
      deleteExpiredLocations(context),
    ),
    startPeriodicTask(logger, 'deleteOrphanedSpeakers', ORPHANED_SPEAKER_INTERVAL_MS, () =>
      deleteOrphanedSpeakers(database),
    ),
    startPeriodicTask(logger, 'deleteStaleNearbyPings', NEARBY_PURGE_INTERVAL_MS, () =>
      deleteStaleNearbyPings(database, clock.now()),
    ),
  ];
}

/** Starts the job runner and the timers. Every server process runs all of them. */
export async function startBackgroundWork(
  context: ServerContext,
  databaseUrl: string,
): Promise<StopTask> {
  const stopJobRunner = await startJobRunner(
    databaseUrl,
    context.logger,
    createJobHandlers(context),
  );
  const stopTasks = startPeriodicTasks(context);
  const heartbeatTimer = setInterval(() => {
    for (const connection of context.connections.listConnections()) connection.sendHeartbeat();
  }, HEARTBEAT_INTERVAL_MS);

  return async () => {
    clearInterval(heartbeatTimer);
    for (const stopTask of stopTasks) await stopTask();
    await stopJobRunner();
  };
}
