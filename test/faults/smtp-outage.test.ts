import { sendRequest } from '@all-one/test-support/send-request';
import { createDirectConversation } from '@all-one/test-support/test-conversations';
import type { TestServer } from '@all-one/test-support/test-server';
import { describe, expect, it } from 'vitest';
import { startProductionServer } from './support/production-server';

const EMAIL = 'alex@example.com';

function requestCode(server: TestServer) {
  return sendRequest(server.url, 'POST', '/v1/auth/codes', { body: { email: EMAIL } });
}

describe.each(['cutConnections', 'stallConnections'])('after %s to SMTP', (fault) => {
  it('answers a code request with the reason', async () => {
    const server = await startProductionServer();
    server.smtpProxy[fault]();

    const response = await requestCode(server);

    expect(response).toMatchObject({ status: 503, body: { code: 'mail_unavailable' } });
  });
});

it('delivers messages while code requests wait for SMTP', async () => {
  const server = await startProductionServer();
  const { sender, conversationId } = await createDirectConversation(server);
  server.smtpProxy.stallConnections();
  const codeResponses = Promise.all(Array.from({ length: 30 }, () => requestCode(server)));

  const firstResult = await Promise.race([codeResponses, sender.sendMessage(conversationId)]);

  expect(firstResult).toMatchObject({ body: 'Hello' });
  await codeResponses;
});

it("sends a code after an outage that outlasted the user's hourly attempts", async () => {
  const server = await startProductionServer({ RATE_LIMIT_MULTIPLIER: 1 });
  server.smtpProxy.cutConnections();
  await Promise.all(Array.from({ length: 5 }, () => requestCode(server)));

  server.smtpProxy.restoreConnections();
  await requestCode(server);

  expect(server.smtp.getLatestCode(EMAIL)).toMatch(/^\d{6}$/);
});
