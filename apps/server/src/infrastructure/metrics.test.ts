import { sendRequest } from '@all-one/test-support/send-request';
import { createDirectConversation } from '@all-one/test-support/test-conversations';
import { startTestServer } from '@all-one/test-support/test-server';
import { afterAll, expect, it } from 'vitest';
import { findFreePort } from '../../../../dev/find-free-port';

const metricsPort = await findFreePort();
const server = await startTestServer({ config: { METRICS_PORT: metricsPort } });
afterAll(() => server.stop());

const { sender, conversationId } = await createDirectConversation(server);

async function scrapeMetrics() {
  const response = await fetch(`http://127.0.0.1:${metricsPort}/metrics`);
  return response.text();
}

it('counts the open sockets', async () => {
  expect(await scrapeMetrics()).toContain('all_one_socket_connections 2\n');
});

it('counts a command by its type and result', async () => {
  await sender.sendMessage(conversationId);

  expect(await scrapeMetrics()).toContain('_count{type="message.send",result="ok"} 1\n');
});

it("labels a request with its route's pattern, and not with its ids", async () => {
  await sender.getConversation(conversationId);

  const metrics = await scrapeMetrics();

  expect(metrics).toContain('route="/v1/conversations/:conversationId",status="200"');
  expect(metrics).not.toContain(conversationId);
});

it('has a value for every gauge', async () => {
  expect(await scrapeMetrics()).not.toMatch(/^all_one_.* NaN$/im);
});

it('serves no metrics on the public port', async () => {
  expect(await sendRequest(server.url, 'GET', '/metrics')).toMatchObject({ status: 404 });
});
