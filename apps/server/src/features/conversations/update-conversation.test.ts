import { createDirectConversation, createGroup } from '@all-one/test-support/test-conversations';
import { uploadImage } from '@all-one/test-support/test-images';
import { startTestServer } from '@all-one/test-support/test-server';
import { createTestUser } from '@all-one/test-support/test-user';
import { afterAll, expect, it } from 'vitest';

const server = await startTestServer();
afterAll(() => server.stop());

it('announces a new title', async () => {
  const { owner, member, conversationId } = await createGroup(server);

  await owner.callApi('PATCH', `/v1/conversations/${conversationId}`, { title: 'Summit crew' });

  expect(await member.getConversation(conversationId)).toMatchObject({ title: 'Summit crew' });
  expect((await member.listMessages(conversationId)).at(-1).systemEvent).toEqual({
    type: 'title_changed',
    title: 'Summit crew',
  });
});

it.each([{ title: 'Mine' }, { photoId: null }])(
  'refuses %j from a member who is not the owner',
  async (changes) => {
    const { member, conversationId } = await createGroup(server);

    expect(
      await member.sendRequest('PATCH', `/v1/conversations/${conversationId}`, changes),
    ).toMatchObject({ status: 403 });
  },
);

it('announces a default TTL once, however often it is set', async () => {
  const { sender, recipient, conversationId } = await createDirectConversation(server);

  await recipient.callApi('PATCH', `/v1/conversations/${conversationId}`, {
    defaultTtlSeconds: 30,
  });
  await recipient.callApi('PATCH', `/v1/conversations/${conversationId}`, {
    defaultTtlSeconds: 30,
  });

  expect(await sender.listMessages(conversationId)).toMatchObject([
    { systemEvent: { type: 'ttl_changed', ttlSeconds: 30 }, expiresAt: null },
  ]);
});

it('serves a group photo to members only', async () => {
  const { owner, member, conversationId } = await createGroup(server);
  const outsider = await createTestUser(server);
  const { id } = await uploadImage(owner);

  await owner.callApi('PATCH', `/v1/conversations/${conversationId}`, { photoId: id });

  expect(await member.sendRequest('GET', `/v1/attachments/${id}`)).toMatchObject({ status: 200 });
  expect(await outsider.sendRequest('GET', `/v1/attachments/${id}`)).toMatchObject({ status: 404 });
});

it('clears the history for the caller only', async () => {
  const { sender, recipient, conversationId } = await createDirectConversation(server);
  const message = await sender.sendMessage(conversationId);

  await recipient.callApi('DELETE', `/v1/conversations/${conversationId}/messages`);

  expect(await recipient.listMessages(conversationId)).toEqual([]);
  expect(await sender.listMessages(conversationId)).toEqual([message]);
});
