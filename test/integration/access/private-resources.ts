import { createDirectConversation, createGroup } from '@all-one/test-support/test-conversations';
import { sendImage } from '@all-one/test-support/test-images';
import type { TestServer } from '@all-one/test-support/test-server';

export type PrivateResources = Awaited<ReturnType<typeof createPrivateResources>>;

/**
 * Creates one of each resource, and an `outsider` who has access to none of them. A route's path
 * parameter, such as `:conversationId`, takes the value of the same name.
 */
export async function createPrivateResources(server: TestServer) {
  const { owner, member, conversationId } = await createGroup(server);
  const message = await sendImage(owner, conversationId);
  const { devices } = await owner.callApi('GET', '/v1/devices');
  const { sender: outsider, conversationId: outsiderConversationId } =
    await createDirectConversation(server);
  return {
    owner,
    outsider,
    outsiderConversationId,
    conversationId,
    userId: member.id,
    messageId: message.id,
    attachmentId: message.attachment.id,
    deviceId: devices[0].id,
  };
}
