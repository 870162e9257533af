import {
  activeSpeakerListSchema,
  ApiError,
  conversationParamsSchema,
  roomAccessSchema,
} from '@all-one/protocol';
import { z } from 'zod';
import type { App } from '../../infrastructure/http/create-app';
import type { ServerContext } from '../../infrastructure/server-context';
import { assertNotAssistantConversation, getMembership } from '../memberships/membership-access';
import type { MessageWriter } from '../messages/message-writer';
import { createRoomAccess, getDeviceIdentity } from '../rooms/room-access';
import { listActiveSpeakers } from './active-speakers';
import { storeRecording } from './store-recording';

/** Above the largest file that a media server's packet limits allow. */
const MAX_RECORDING_BYTES = 4 * 1024 * 1024;

export function registerPushToTalkRoutes(app: App, context: ServerContext): void {
  const { database } = context;

  app.post(
    '/v1/conversations/:conversationId/room',
    { schema: { params: conversationParamsSchema, response: { 200: roomAccessSchema } } },
    async ({ caller, params: { conversationId } }) => {
      assertNotAssistantConversation(await getMembership(database, conversationId, caller.userId));
      const room = { id: conversationId, mode: 'push-to-talk', conversationId } as const;
      return createRoomAccess(context, database, room, getDeviceIdentity(caller));
    },
  );

  app.get(
    '/v1/speakers',
    { schema: { response: { 200: activeSpeakerListSchema } } },
    async ({ caller }) => ({ speakers: await listActiveSpeakers(database, caller.userId) }),
  );
}

export function registerRecordingRoute(
  app: App,
  context: ServerContext,
  messageWriter: MessageWriter,
): void {
  app.post(
    '/internal/recordings',
    { bodyLimit: MAX_RECORDING_BYTES, schema: { body: z.string() } },
    async ({ body, log }, reply) => {
      await storeRecording(context, messageWriter, body).catch((error: unknown) => {
        if (!(error instanceof ApiError)) throw error;
        // An error status would make the media server repeat an upload that can never succeed.
        log.warn({ err: error }, 'Recording refused');
      });
      return reply.code(204).send();
    },
  );
}
