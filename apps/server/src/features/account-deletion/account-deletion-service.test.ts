import { UNAUTHORIZED_CLOSE_CODE } from '@all-one/protocol';
import { locateOnServer } from '@all-one/test-support/locate-content';
import {
  createDirectConversation,
  createGroup,
  insertHistory,
} from '@all-one/test-support/test-conversations';
import { startTestServer } from '@all-one/test-support/test-server';
import { createTestUser, createTestUsers } from '@all-one/test-support/test-user';
import { afterAll, expect, it } from 'vitest';
import { ERASE_BATCH_SIZE } from '../messages/erase-user-messages';
import { PURGE_BATCH_SIZE } from '../messages/purge-messages';

const server = await startTestServer();
afterAll(() => server.stop());

it("refuses the access token of the user's other device at once", async () => {
  const user = await createTestUser(server);
  const otherDevice = await createTestUser(server, user.email);

  await user.callApi('DELETE', '/v1/me');

  expect(await otherDevice.sendRequest('GET', '/v1/me')).toMatchObject({ status: 401 });
});

it("closes the socket of the user's other device", async () => {
  const user = await createTestUser(server);
  const otherDevice = await createTestUser(server, user.email);

  await user.callApi('DELETE', '/v1/me');

  expect(await otherDevice.socket.waitForCloseCode()).toBe(UNAUTHORIZED_CLOSE_CODE);
});

it('passes a group to its longest-standing member', async () => {
  const { owner, member, conversationId } = await createGroup(server);

  await owner.callApi('DELETE', '/v1/me');
  await server.runDueJobs();

  expect(await member.getConversation(conversationId)).toMatchObject({
    members: [{ id: member.id, role: 'owner' }, { role: 'member' }],
  });
});

it("removes the user's reactions", async () => {
  const { sender, recipient, conversationId } = await createDirectConversation(server);
  const message = await sender.sendMessage(conversationId);
  await sender.changeMessage(message, { type: 'message.react', emoji: '🎉' });
  await recipient.changeMessage(message, { type: 'message.react', emoji: '👍' });

  await recipient.callApi('DELETE', '/v1/me');
  await server.runDueJobs();

  expect(await sender.listMessages(conversationId)).toMatchObject([
    { reactions: [{ userId: sender.id, emoji: '🎉' }] },
  ]);
});

it('deletes messages in a group that the user has left', async () => {
  const { member, conversationId } = await createGroup(server);
  const { body } = await member.sendMessage(conversationId, { body: 'Before leaving' });
  await member.callApi('DELETE', `/v1/conversations/${conversationId}/members/${member.id}`);
  expect(await locateOnServer(server, [body])).toEqual(['public.messages']);

  await member.callApi('DELETE', '/v1/me');
  await server.runDueJobs();

  expect(await locateOnServer(server, [body])).toEqual([]);
});

it('erases the email address, also from an unused sign-in code', async () => {
  const user = await createTestUser(server);
  await server.issueSignInCode(user.email);

  await user.callApi('DELETE', '/v1/me');

  expect(await locateOnServer(server, [user.email])).toEqual([]);
});

it('keeps the phone number reserved', async () => {
  const user = await createTestUser(server);

  await user.callApi('DELETE', '/v1/me');

  expect(await locateOnServer(server, [user.phoneNumber])).toEqual([
    'public.phone_numbers',
    'public.users',
  ]);
});

it('finds no user by the phone number', async () => {
  const [user, otherUser] = await createTestUsers(server, 2);

  await user.callApi('DELETE', '/v1/me');

  expect(
    await otherUser.sendRequest('POST', '/v1/contacts', { phoneNumber: user.phoneNumber }),
  ).toMatchObject({ status: 404 });
});

it('gives the same address a new, empty account', async () => {
  const { sender } = await createDirectConversation(server);
  await sender.callApi('DELETE', '/v1/me');

  const newUser = await createTestUser(server, sender.email);

  expect(newUser.phoneNumber).not.toBe(sender.phoneNumber);
  expect(await newUser.callApi('GET', '/v1/conversations')).toMatchObject({ conversations: [] });
});

it('gives each message of a long history a tombstone with a new revision of its own', async () => {
  const { sender, conversationId } = await createDirectConversation(server);
  const messageCount = 2 * ERASE_BATCH_SIZE + 1;
  await insertHistory(sender, conversationId, messageCount);

  await sender.callApi('DELETE', '/v1/me');
  await server.runDueJobs();

  const revisions = await server.queryRows(
    'SELECT DISTINCT revision FROM messages WHERE conversation_id = $1 AND revision > $2 AND body IS NULL',
    [conversationId, messageCount],
  );
  expect(revisions).toHaveLength(messageCount);
});

it("deletes a group's long history with its last member", async () => {
  const { owner, member, otherMember, conversationId } = await createGroup(server);
  await insertHistory(member, conversationId, PURGE_BATCH_SIZE + 1);
  await owner.callApi('DELETE', `/v1/conversations/${conversationId}/members/${member.id}`);
  await owner.callApi('DELETE', `/v1/conversations/${conversationId}/members/${otherMember.id}`);

  await owner.callApi('DELETE', '/v1/me');
  await server.runDueJobs();

  expect(
    await server.queryRows('SELECT id FROM messages WHERE conversation_id = $1', [conversationId]),
  ).toEqual([]);
});
