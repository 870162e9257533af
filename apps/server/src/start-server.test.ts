import { holdConversationLock } from '@all-one/test-support/hold-row-lock';
import { sendRequest } from '@all-one/test-support/send-request';
import { createDirectConversation } from '@all-one/test-support/test-conversations';
import { startTestServer } from '@all-one/test-support/test-server';
import { afterAll, expect, it } from 'vitest';

const server = await startTestServer();
afterAll(() => server.stop());

it('keeps messages and the sync epoch across a restart', async () => {
  const { sender, conversationId } = await createDirectConversation(server);
  const message = await sender.sendMessage(conversationId);
  const { syncEpoch } = await sender.callApi('GET', '/v1/conversations');

  await server.restart();

  expect(await sender.listMessages(conversationId)).toEqual([message]);
  expect(await sender.callApi('GET', '/v1/conversations')).toMatchObject({ syncEpoch });
});

it('finishes a request in progress, and then stops although its connection is kept alive', async () => {
  const { sender, conversationId } = await createDirectConversation(server);
  const { url, stop } = await server.startProcess();
  const lock = await holdConversationLock(server, conversationId);
  const response = sendRequest(url, 'DELETE', `/v1/conversations/${conversationId}/messages`, {
    accessToken: sender.accessToken,
  });
  await lock.waitForWaiters(1);

  await Promise.all([stop(), lock.releaseLock()]);

  expect(await response).toMatchObject({ status: 204 });
});
