import { holdConversationLock } from '@all-one/test-support/hold-row-lock';
import { locateOnServer } from '@all-one/test-support/locate-content';
import { createDirectConversation, createGroup } from '@all-one/test-support/test-conversations';
import { sendImage } from '@all-one/test-support/test-images';
import { startTestServer } from '@all-one/test-support/test-server';
import { createSendCommand } from '@all-one/test-support/test-user';
import { afterAll, expect, it } from 'vitest';

const server = await startTestServer();
afterAll(() => server.stop());

function removeMember(caller, conversationId: string, userId: string) {
  return caller.sendRequest('DELETE', `/v1/conversations/${conversationId}/members/${userId}`);
}

it.each([
  ['messages', ({ conversationId }) => `/v1/conversations/${conversationId}/messages`],
  ['own image', ({ attachment }) => `/v1/attachments/${attachment.id}`],
])("ends a removed member's access to their %s", async (_name, getPath) => {
  const { owner, member, conversationId } = await createGroup(server);
  const message = await sendImage(member, conversationId);

  await removeMember(owner, conversationId, member.id);

  expect(await member.sendRequest('GET', getPath(message))).toMatchObject({ status: 404 });
});

it('delivers no later message to a removed member', async () => {
  const { owner, member, conversationId } = await createGroup(server);
  await removeMember(owner, conversationId, member.id);

  const message = await owner.sendMessage(conversationId);

  expect(JSON.stringify(await member.listEvents('message.changed'))).not.toContain(message.id);
});

it('refuses a send that waits for the lock behind the removal of its sender', async () => {
  const { owner, member, conversationId } = await createGroup(server);
  const lock = await holdConversationLock(server, conversationId);
  const removal = removeMember(owner, conversationId, member.id);
  await lock.waitForWaiters(1);
  const send = member.socket.executeCommand(createSendCommand(conversationId));
  await lock.waitForWaiters(2);

  await lock.releaseLock();

  expect(await removal).toMatchObject({ status: 204 });
  expect(await send).toMatchObject({ type: 'error', code: 'not_found' });
});

it('announces a removal to the remaining members', async () => {
  const { owner, member, otherMember, conversationId } = await createGroup(server);

  await removeMember(owner, conversationId, member.id);

  const messages = await otherMember.listMessages(conversationId);
  expect(messages.at(-1).systemEvent).toEqual({ type: 'member_removed', userId: member.id });
});

it('lets only the owner remove another member', async () => {
  const { member, otherMember, conversationId } = await createGroup(server);

  expect(await removeMember(member, conversationId, otherMember.id)).toMatchObject({ status: 403 });
});

it('lets any member leave', async () => {
  const { owner, member, conversationId } = await createGroup(server);

  await removeMember(member, conversationId, member.id);

  expect(await owner.getConversation(conversationId)).toMatchObject({
    formerMembers: [{ id: member.id }],
  });
});

it('refuses to leave a direct conversation', async () => {
  const { sender, conversationId } = await createDirectConversation(server);

  expect(await removeMember(sender, conversationId, sender.id)).toMatchObject({ status: 403 });
});

it('passes ownership to the longest-standing member', async () => {
  const { owner, member, conversationId } = await createGroup(server);

  await removeMember(owner, conversationId, owner.id);

  expect(await member.getConversation(conversationId)).toMatchObject({
    members: [{ id: member.id, role: 'owner' }, { role: 'member' }],
  });
});

it('deletes a group with its images when the last member leaves', async () => {
  const { owner, member, otherMember, conversationId } = await createGroup(server);
  const { attachment } = await sendImage(owner, conversationId);

  await Promise.all(
    [owner, member, otherMember].map((user) => removeMember(user, conversationId, user.id)),
  );

  await expect
    .poll(() => locateOnServer(server, [conversationId, `${attachment.id}-`]))
    .toEqual([]);
});
