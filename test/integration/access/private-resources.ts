import { randomUUID } from 'node:crypto';
import { recordMediaServerHeartbeat } from '@all-one/server/features/rooms/media-server-repository';
import { createDirectConversation, createGroup } from '@all-one/test-support/test-conversations';
import { sendImage } from '@all-one/test-support/test-images';
import type { TestServer } from '@all-one/test-support/test-server';
import { createSipEndpoint } from '@all-one/test-support/test-sip';

export type PrivateResources = Awaited<ReturnType<typeof createPrivateResources>>;

/**
 * Creates one of each resource, and an `outsider` who has access to none of them. A route's path
 * parameter, such as `:conversationId`, takes the value of the same name.
 */
export async function createPrivateResources(server: TestServer) {
  const { owner, member, conversationId } = await createGroup(server);
  const message = await sendImage(owner, conversationId);
  const { devices } = await owner.callApi('GET', '/v1/devices');
  const mediaServer = { mediaServerId: randomUUID(), url: 'ws://127.0.0.1' };
  await recordMediaServerHeartbeat(server.context.database, mediaServer);
  const { callId } = await owner.callApi('POST', `/v1/conversations/${conversationId}/calls`);
  const { circleId } = await owner.callApi('POST', '/v1/circles', { name: 'Family' });
  const { sender: outsider, conversationId: outsiderConversationId } =
    await createDirectConversation(server);
  return {
    owner,
    outsider,
    outsiderConversationId,
    conversationId,
    callId,
    endpointId: (await createSipEndpoint(owner)).id,
    authorizationId: randomUUID(),
    circleId,
    geofenceId: randomUUID(),
    userId: member.id,
    phoneNumber: member.phoneNumber,
    messageId: message.id,
    attachmentId: message.attachment.id,
    deviceId: devices[0].id,
  };
}
