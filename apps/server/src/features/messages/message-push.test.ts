import { MAX_MESSAGE_LENGTH, SECOND_MS } from '@all-one/protocol';
import { createDirectConversation } from '@all-one/test-support/test-conversations';
import { registerPushToken, startServerWithApns } from '@all-one/test-support/test-push';
import { createTestUser } from '@all-one/test-support/test-user';
import { expect, it } from 'vitest';

const { server, listApnsPushes, runDuringApnsOutage, waitForPushJobs } =
  await startServerWithApns();

async function createConversationWithToken() {
  const conversation = await createDirectConversation(server);
  return { ...conversation, pushToken: await registerPushToken(conversation.recipient) };
}

function markRead(user, { conversationId, sequence }) {
  return user.executeCommand({ type: 'conversation.read', conversationId, sequence });
}

it('sends an alert with the text, a sound, the unread count and the conversation', async () => {
  const { sender, conversationId, pushToken } = await createConversationWithToken();
  await sender.callApi('PATCH', '/v1/me', { displayName: 'Maya' });

  const { sequence } = await sender.sendMessage(conversationId, { body: 'Lunch?' });

  expect(await listApnsPushes(pushToken)).toMatchObject([
    {
      payload: {
        aps: { alert: { title: 'Maya', body: 'Lunch?' }, sound: 'default', badge: 1 },
        body: { type: 'message', id: conversationId, sequence },
      },
    },
  ]);
});

it('fits the longest message into the payload limit', async () => {
  const { sender, conversationId, pushToken } = await createConversationWithToken();

  await sender.sendMessage(conversationId, { body: '\u0001'.repeat(MAX_MESSAGE_LENGTH) });

  expect(await listApnsPushes(pushToken)).toHaveLength(1);
});

it('lets APNs store a push only until its message expires', async () => {
  const { sender, conversationId, pushToken } = await createConversationWithToken();

  const { expiresAt } = await sender.sendMessage(conversationId, { ttlSeconds: 30 });

  const [{ headers }] = await listApnsPushes(pushToken);
  expect(Number(headers['apns-expiration'])).toBe(Math.floor(Date.parse(expiresAt) / SECOND_MS));
});

it.each([
  [{ type: 'message.delete' }, 'Message deleted'],
  [{ type: 'message.edit', body: 'Dinner?' }, 'Dinner?'],
])('after %j, silently replaces the alert with "%s"', async (command, expectedBody) => {
  const { sender, conversationId, pushToken } = await createConversationWithToken();
  const message = await sender.sendMessage(conversationId);
  await waitForPushJobs();

  await sender.changeMessage(message, command);

  const [original, replacement] = await listApnsPushes(pushToken);
  expect(replacement).toMatchObject({
    headers: { 'apns-collapse-id': original.headers['apns-collapse-id'] },
    payload: { aps: { alert: { body: expectedBody }, 'interruption-level': 'passive' } },
  });
});

it('sends a background push when the user reads on another device', async () => {
  const { sender, recipient, conversationId, pushToken } = await createConversationWithToken();
  const message = await sender.sendMessage(conversationId);
  await waitForPushJobs();

  await markRead(await createTestUser(server, recipient.email), message);

  const pushes = await listApnsPushes(pushToken);
  expect(pushes.at(-1).payload).toEqual({ aps: { 'content-available': 1 } });
});

it('sends no late push for a message that has been read', async () => {
  const { sender, recipient, conversationId, pushToken } = await createConversationWithToken();

  await runDuringApnsOutage(async () =>
    markRead(recipient, await sender.sendMessage(conversationId)),
  );

  expect(await listApnsPushes(pushToken)).toEqual([]);
});

it('sends no late push for a message that has expired', async () => {
  const { sender, conversationId, pushToken } = await createConversationWithToken();

  await runDuringApnsOutage(async () => {
    await sender.sendMessage(conversationId, { ttlSeconds: 30 });
    server.advanceTime(30 * SECOND_MS);
  });

  expect(await listApnsPushes(pushToken)).toEqual([]);
});

it('sends only the silent replacement for a message that was deleted before its push', async () => {
  const { sender, conversationId, pushToken } = await createConversationWithToken();

  await runDuringApnsOutage(async () =>
    sender.changeMessage(await sender.sendMessage(conversationId), { type: 'message.delete' }),
  );

  expect(await listApnsPushes(pushToken)).toMatchObject([
    { payload: { aps: { alert: { body: 'Message deleted' }, 'interruption-level': 'passive' } } },
  ]);
});
