import {
  attachFakeAmazon,
  createTestThread,
  TestThread,
  TIME_ANSWER_PATTERN,
} from '@all-one/test-support/test-assistant';
import { startTestServer } from '@all-one/test-support/test-server';
import { TestSocket } from '@all-one/test-support/test-socket';
import { createSendCommand, createTestUser } from '@all-one/test-support/test-user';
import { afterAll, describe, expect, it, onTestFinished } from 'vitest';
import { findLink } from './link-repository';
import { IDLE_TIMEOUT_MS } from './link-session';
import { QUEUE_TIMEOUT_MS } from './submit-request';

const TIME_REPLY = { body: expect.stringMatching(TIME_ANSWER_PATTERN) };
const COIN_REPLY = { body: 'Heads or tails?' };

const server = await startTestServer();
const amazon = await attachFakeAmazon(server);
afterAll(() => Promise.all([server.stop(), amazon.stop()]));

it('executes a retried request once', async () => {
  const thread = await createTestThread(server, amazon);
  const { id, body } = await thread.sendText();
  await thread.waitForResponses();

  await thread.user.sendMessage(thread.conversationId, { messageId: id, body });
  await thread.askQuestion('flip a coin');

  expect(thread.listResponses()).toMatchObject([TIME_REPLY, COIN_REPLY]);
});

it('skips a request that was deleted while it waited', async () => {
  const thread = await createTestThread(server, amazon);
  await thread.sendStalledRequest();
  const request = await thread.sendText('tell me a joke');
  await thread.sendText('flip a coin');

  await thread.user.changeMessage(request, { type: 'message.delete' });
  amazon.alexa.endStall();

  expect(await thread.waitForResponses(2)).toMatchObject([TIME_REPLY, COIN_REPLY]);
});

it('releases an idle link for other processes', async () => {
  const thread = await createTestThread(server, amazon);
  await thread.askQuestion();
  await thread.waitUntilIdle();

  server.advanceTime(IDLE_TIMEOUT_MS);

  await expect
    .poll(() => findLink(server.context.database, thread.user.id))
    .toMatchObject({ processId: null });
});

describe('requests through two server processes', () => {
  async function sendThroughBothProcesses() {
    const otherProcess = await server.startProcess();
    onTestFinished(() => otherProcess.stop());
    const thread = await createTestThread(server, amazon);
    const otherSocket = await TestSocket.connect(otherProcess.url, thread.user.accessToken);

    await thread.sendText();
    await otherSocket.executeCommand(
      createSendCommand(thread.conversationId, { body: 'flip a coin' }),
    );
    await thread.sendText('heads');
    await thread.waitForResponses(3);
    return thread;
  }

  it('are answered in order, as one dialog', async () => {
    const thread = await sendThroughBothProcesses();

    expect(thread.listResponses()).toMatchObject([
      TIME_REPLY,
      COIN_REPLY,
      { body: expect.stringMatching(/^(Heads|Tails)\./) },
    ]);
  });

  it('share one connection and one token refresh', async () => {
    const thread = await sendThroughBothProcesses();

    expect(thread.alexaDevice.connectionCount).toBe(1);
    expect(thread.listIssuedTokens()).toHaveLength(2);
  });
});

describe('a restart', () => {
  /** Restarts with one request in progress and one queued. Returns the resulting thread. */
  async function restartDuringRequests(downtimeMs: number) {
    const thread = await createTestThread(server, amazon);
    await thread.sendStalledRequest();
    await thread.sendText('flip a coin');

    const restart = server.restart(() => server.advanceTime(downtimeMs));
    await thread.user.socket.waitForCloseCode();
    amazon.alexa.endStall();
    await restart;
    return new TestThread(
      await createTestUser(server, thread.user.email),
      thread.conversationId,
      amazon,
    );
  }

  async function listStoredResponses({ user, conversationId }: TestThread) {
    const messages = await user.listMessages(conversationId);
    return messages.filter(({ senderId }) => senderId !== user.id);
  }

  it('loses neither the request in progress nor a queued one', async () => {
    const thread = await restartDuringRequests(0);

    await expect.poll(() => listStoredResponses(thread)).toMatchObject([TIME_REPLY, COIN_REPLY]);
  });

  it('fails a queued request instead of executing it late', async () => {
    const thread = await restartDuringRequests(QUEUE_TIMEOUT_MS);

    await expect
      .poll(() => listStoredResponses(thread))
      .toMatchObject([TIME_REPLY, { systemEvent: { reason: 'unavailable' } }]);
    expect(thread.countEvents('Recognize')).toBe(1);
  });
});
