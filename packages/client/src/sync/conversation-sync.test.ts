import { locateOnDevice } from '@all-one/test-support/locate-content';
import { createGroup } from '@all-one/test-support/test-conversations';
import { createDevicePair, createTestDevice } from '@all-one/test-support/test-device';
import { sendImage } from '@all-one/test-support/test-images';
import { startTestServer } from '@all-one/test-support/test-server';
import { waitUntil } from '@all-one/test-support/wait-until';
import { afterAll, expect, it, vi } from 'vitest';

const server = await startTestServer();
afterAll(() => server.stop());

async function createMemberDevice() {
  const { owner, member, conversationId } = await createGroup(server);
  const { body, attachment } = await sendImage(owner, conversationId, { body: 'Members only' });
  // The device signs in after these events, so that it has no request in flight when a test starts.
  await member.waitForPendingEvents();
  const device = await createTestDevice(server, member.email);
  await device.session.files.getAttachmentUri(attachment.id, 'full');
  return {
    owner,
    device,
    conversationId,
    removeMember: () =>
      owner.callApi('DELETE', `/v1/conversations/${conversationId}/members/${member.id}`),
    locateContent: () => locateOnDevice(device, [body, attachment.id]),
  };
}

it("purges a group's messages and images when the user is removed", async () => {
  const { removeMember, locateContent } = await createMemberDevice();
  expect(await locateContent()).toEqual(['database file', 'downloads', 'messages']);

  await removeMember();

  await expect.poll(locateContent).toEqual([]);
});

it('purges a group that the user was removed from while offline', async () => {
  const { device, conversationId, removeMember } = await createMemberDevice();
  device.goOffline();
  await removeMember();

  await device.goOnline();

  expect(await device.session.conversations.findConversation(conversationId)).toBeNull();
});

it('purges the earlier history of a user who was removed and added again while offline', async () => {
  const { owner, device, conversationId, removeMember, locateContent } = await createMemberDevice();
  device.goOffline();
  await removeMember();
  await owner.callApi('POST', `/v1/conversations/${conversationId}/members`, {
    memberIds: [device.userId],
  });

  await device.goOnline();

  await expect.poll(locateContent).toEqual([]);
});

it('purges a history that another device clears', async () => {
  const { device, conversationId, locateContent } = await createMemberDevice();
  const otherDevice = await createTestDevice(server, device.email);

  await otherDevice.session.conversations.clearHistory(conversationId);

  await expect.poll(locateContent).toEqual([]);
});

it('ignores a message whose event arrives after its history was cleared', async () => {
  const { owner, device, conversationId } = await createMemberDevice();
  const delayedEvent = new Promise((resolve) => {
    device.network.routeFrame = (frame, deliverFrame) =>
      JSON.parse(frame).type === 'message.changed' ? resolve(deliverFrame) : deliverFrame();
  });
  await owner.sendMessage(conversationId);
  const deliverEvent = await delayedEvent;
  await device.session.conversations.clearHistory(conversationId);

  deliverEvent();
  await new Promise((resolve) => device.session.events.on('conversationChanged', resolve));

  expect(device.listCachedMessages()).toEqual([]);
});

it('caches a changed title', async () => {
  const { owner, device, conversationId } = await createMemberDevice();

  await owner.callApi('PATCH', `/v1/conversations/${conversationId}`, { title: 'Summit crew' });

  await expect
    .poll(() => device.session.conversations.findConversation(conversationId))
    .toMatchObject({ title: 'Summit crew' });
});

it('reverts muting when its request fails', async () => {
  const { device, conversationId } = await createMemberDevice();
  device.goOffline();

  await expect(
    device.session.conversations.updateMembership(conversationId, { isMuted: true }),
  ).rejects.toMatchObject({ name: 'NetworkError' });

  expect(await device.session.conversations.findConversation(conversationId)).toMatchObject({
    isMuted: false,
  });
});

it('reverts both muting and pinning when their overlapping requests fail', async () => {
  const { device, conversationId } = await createMemberDevice();
  const { conversations } = device.session;
  let failRequests;
  const response = new Promise((_resolve, reject) => (failRequests = reject));
  const fetchResponse = vi.spyOn(device.network, 'fetch').mockReturnValue(response);
  const muting = conversations.updateMembership(conversationId, { isMuted: true });
  await waitUntil(() => fetchResponse.mock.calls.length === 1);
  const pinning = conversations.updateMembership(conversationId, { isPinned: true });
  await waitUntil(() => fetchResponse.mock.calls.length === 2);

  failRequests(new TypeError('The connection was reset'));
  await Promise.allSettled([muting, pinning]);

  expect(await conversations.findConversation(conversationId)).toMatchObject({
    isMuted: false,
    isPinned: false,
  });
});

it('shows the sender a read sequence that was reached offline', async () => {
  const { sender, recipient, conversationId } = await createDevicePair(server);
  const timeline = await sender.openTimeline(conversationId);
  const { id, sequence } = await sender.sendMessage({ conversationId, body: 'Hello' });
  await recipient.waitForMessage(id);
  recipient.goOffline();
  await recipient.session.readState.markRead(conversationId, sequence);

  await recipient.restart();
  await recipient.goOnline();

  await expect.poll(() => timeline.getState().messages).toMatchObject([{ status: 'read' }]);
});

it('reports no conversation as changed after a reconnect without changes', async () => {
  const { device } = await createMemberDevice();
  const handleChange = vi.fn();
  device.session.events.on('conversationChanged', handleChange);
  device.goOffline();

  await device.goOnline();

  expect(handleChange).not.toHaveBeenCalled();
});

it('reverts muting after a restart if its request was never sent', async () => {
  const { device, conversationId } = await createMemberDevice();
  const fetchResponse = vi.spyOn(device.network, 'fetch').mockReturnValueOnce(new Promise(vi.fn()));
  void device.session.conversations.updateMembership(conversationId, { isMuted: true });
  await expect.poll(() => fetchResponse).toHaveBeenCalled();

  await device.restart();
  await device.waitUntilOnline();

  expect(await device.session.conversations.findConversation(conversationId)).toMatchObject({
    isMuted: false,
  });
});
