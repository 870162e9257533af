import { createDirectConversation } from '@all-one/test-support/test-conversations';
import { registerPushToken, startServerWithApns } from '@all-one/test-support/test-push';
import { startTestServer } from '@all-one/test-support/test-server';
import { createTestUser } from '@all-one/test-support/test-user';
import { expect, it, onTestFinished } from 'vitest';

const { server, listApnsPushes } = await startServerWithApns();

it('moves a token to the account that registered it last', async () => {
  const first = await createDirectConversation(server);
  const second = await createDirectConversation(server);
  const pushToken = await registerPushToken(first.recipient);
  await registerPushToken(second.recipient, pushToken);

  await first.sender.sendMessage(first.conversationId);
  await second.sender.sendMessage(second.conversationId);

  expect(await listApnsPushes(pushToken)).toMatchObject([
    { payload: { body: { id: second.conversationId } } },
  ]);
});

it("replaces a device's earlier token", async () => {
  const { sender, recipient, conversationId } = await createDirectConversation(server);
  const earlierToken = await registerPushToken(recipient);
  await registerPushToken(recipient);

  await sender.sendMessage(conversationId);

  expect(await listApnsPushes(earlierToken)).toEqual([]);
});

it('sends nothing to a device that has signed out', async () => {
  const { sender, recipient, conversationId } = await createDirectConversation(server);
  const pushToken = await registerPushToken(recipient);
  await recipient.callApi('POST', '/v1/auth/revocations', { refreshToken: recipient.refreshToken });

  await sender.sendMessage(conversationId);

  expect(await listApnsPushes(pushToken)).toEqual([]);
});

it('refuses a token that is not hexadecimal', async () => {
  const user = await createTestUser(server);

  const response = await user.sendRequest('PUT', '/v1/push/token', {
    pushToken: `${'a'.repeat(64)}/other`,
    isSandbox: false,
  });

  expect(response.body.code).toBe('invalid_request');
});

it('reports that APNs is configured', async () => {
  const user = await createTestUser(server);

  expect(await user.callApi('GET', '/v1/push/status')).toEqual({ isApnsConfigured: true });
});

it('reports that a server without a key has no APNs', async () => {
  const serverWithoutKey = await startTestServer();
  onTestFinished(() => serverWithoutKey.stop());
  const user = await createTestUser(serverWithoutKey);

  expect(await user.callApi('GET', '/v1/push/status')).toEqual({ isApnsConfigured: false });
});
