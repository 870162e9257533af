import { createTestThread, TIME_ANSWER_PATTERN } from '@all-one/test-support/test-assistant';
import { createDirectConversation } from '@all-one/test-support/test-conversations';
import { afterAll, expect, it, onTestFinished } from 'vitest';
import { startFakeAmazon } from '../../dev/fakes/amazon/fake-amazon';
import { findFreePort } from '../../dev/find-free-port';
import { startProductionServerForFile } from './support/production-server';
import { runConcurrently } from './support/run-concurrently';
import { TcpProxy } from './support/tcp-proxy';

/** More than the server has database connections. */
const STALLED_REQUEST_COUNT = 25;

const port = await findFreePort();
const amazon = await startFakeAmazon(`http://127.0.0.1:${port}`);
afterAll(() => amazon.stop());
const { ALEXA_GATEWAY_URL, ALEXA_TOKEN_URL } = amazon.environment;
const gatewayProxy = await TcpProxy.start(ALEXA_GATEWAY_URL, afterAll);
const tokenProxy = await TcpProxy.start(ALEXA_TOKEN_URL, afterAll);
const server = await startProductionServerForFile({
  ...amazon.environment,
  PORT: port,
  ALEXA_GATEWAY_URL: gatewayProxy.redirectUrl(ALEXA_GATEWAY_URL),
  ALEXA_TOKEN_URL: tokenProxy.redirectUrl(ALEXA_TOKEN_URL),
});
// The first request also starts the speech threads and the fake's recognizer, which takes seconds.
await (await createTestThread(server, amazon)).askQuestion();

it.each([
  ['cutConnections', 'Alexa', gatewayProxy],
  ['stallConnections', 'Alexa', gatewayProxy],
  ['cutConnections', 'Login with Amazon', tokenProxy],
  ['stallConnections', 'Login with Amazon', tokenProxy],
])('after %s to %s, reports the outage and answers once it ends', async (fault, _name, proxy) => {
  const thread = await createTestThread(server, amazon);
  onTestFinished(() => proxy.restoreConnections());

  proxy[fault]();
  const notice = await thread.askQuestion();
  proxy.restoreConnections();
  const reply = await thread.askQuestion();

  expect(notice.systemEvent).toMatchObject({ type: 'assistant_failed', reason: 'unavailable' });
  expect(reply.body).toMatch(TIME_ANSWER_PATTERN);
});

it('answers after an outage that ended an idle connection to Alexa', async () => {
  const thread = await createTestThread(server, amazon);
  await thread.askQuestion();
  await thread.waitUntilIdle();

  gatewayProxy.cutConnections();
  gatewayProxy.restoreConnections();

  expect((await thread.askQuestion()).body).toMatch(TIME_ANSWER_PATTERN);
});

it('delivers messages while requests wait for Alexa', async () => {
  const { sender, conversationId } = await createDirectConversation(server);
  const threads = await runConcurrently(STALLED_REQUEST_COUNT, () =>
    createTestThread(server, amazon),
  );
  gatewayProxy.stallConnections();
  onTestFinished(() => gatewayProxy.restoreConnections());
  await Promise.all(threads.map((thread) => thread.sendText()));

  const message = await sender.sendMessage(conversationId);

  expect(message.body).toBe('Hello');
  expect(threads.flatMap((thread) => thread.listResponses())).toEqual([]);
});
