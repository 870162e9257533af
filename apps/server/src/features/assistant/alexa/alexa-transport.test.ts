import { HOUR_MS } from '@all-one/protocol';
import {
  attachFakeAmazon,
  createTestThread,
  getAssistantStatus,
  TIME_ANSWER_PATTERN,
} from '@all-one/test-support/test-assistant';
import { startTestServer } from '@all-one/test-support/test-server';
import { afterAll, expect, it, onTestFinished } from 'vitest';
import { encodeSpeak } from '../../../../../../dev/fakes/amazon/encode-directives';
import {
  type AlexaFault,
  FakeAlexaServer,
} from '../../../../../../dev/fakes/amazon/fake-alexa-server';
import { findLink } from '../link-repository';
import { IDLE_TIMEOUT_MS, REQUEST_TIMEOUT_MS } from '../link-session';
import { createLinkedDevice } from '../linked-device';
import { SYNCHRONIZE_STATE_EVENT } from './alexa-events';
import { AlexaTransport } from './alexa-transport';

const REQUEST_EVENT_NAMES = ['Recognize', 'SpeechStarted', 'SpeechFinished'];

const server = await startTestServer();
const amazon = await attachFakeAmazon(server);
afterAll(() => Promise.all([server.stop(), amazon.stop()]));

async function createConnectedThread() {
  const thread = await createTestThread(server, amazon);
  await thread.askQuestion();
  await thread.waitUntilIdle();
  return thread;
}

it('registers a new device before its first request', async () => {
  const thread = await createConnectedThread();

  expect(thread.listEventNames()).toEqual([
    'VerifyGateway',
    'AddOrUpdateReport',
    'SynchronizeState',
    ...REQUEST_EVENT_NAMES,
  ]);
});

it('reuses the connection for the next request', async () => {
  const thread = await createConnectedThread();

  await thread.askQuestion();

  expect(thread.alexaDevice.connectionCount).toBe(1);
});

it('closes an idle connection, and only synchronizes state on the next one', async () => {
  const thread = await createConnectedThread();
  const eventCount = thread.listEventNames().length;

  server.advanceTime(IDLE_TIMEOUT_MS);
  await expect.poll(() => thread.alexaDevice.isConnected()).toBe(false);
  await thread.askQuestion();

  await expect
    .poll(() => thread.listEventNames().slice(eventCount))
    .toEqual(['SynchronizeState', ...REQUEST_EVENT_NAMES]);
});

it('reconnects after GOAWAY', async () => {
  const thread = await createConnectedThread();
  await thread.alexaDevice.sendGoAway();

  const reply = await thread.askQuestion();

  expect(reply.body).toMatch(TIME_ANSWER_PATTERN);
  expect(thread.alexaDevice.connectionCount).toBe(2);
});

it('finishes the request that is in progress at GOAWAY', async () => {
  const thread = await createTestThread(server, amazon);
  await thread.sendStalledRequest();

  await thread.alexaDevice.sendGoAway();
  amazon.alexa.endStall();

  expect(await thread.waitForResponses()).toMatchObject([{ kind: 'voice' }]);
  expect(thread.countEvents('Recognize')).toBe(1);
});

it('moves to the gateway that SetGateway names', async () => {
  const otherGateway = new FakeAlexaServer(amazon.tokens);
  amazon.alexa.otherGatewayUrl = await otherGateway.start();
  onTestFinished(() => {
    amazon.alexa.otherGatewayUrl = null;
    return otherGateway.stop();
  });
  const thread = await createTestThread(server, amazon);

  const reply = await thread.askQuestion();

  expect(reply.body).toMatch(TIME_ANSWER_PATTERN);
  expect(thread.listEventNames()).toEqual(['VerifyGateway']);
});

it('accepts a Speak directive from the downchannel', async () => {
  const thread = await createTestThread(server, amazon);
  await thread.sendStalledRequest();
  const { dialogRequestId } = thread.alexaDevice.events.at(-1);

  thread.alexaDevice.writeToDownchannel(await encodeSpeak('By the way', dialogRequestId, true));
  await thread.alexaDevice.waitForDelivery();
  amazon.alexa.endStall();

  expect((await thread.waitForResponses(2))[1].body).toBe('By the way');
});

it('replaces an access token that has expired, without waiting for a rejection', async () => {
  const { context } = server;
  const thread = await createTestThread(server, amazon);
  const device = createLinkedDevice(context, await findLink(context.database, thread.user.id));
  const transport = new AlexaTransport(device, context.clock);
  await transport.sendEvent(SYNCHRONIZE_STATE_EVENT);
  const tokenCount = thread.listIssuedTokens().length;

  server.advanceTime(HOUR_MS);
  await transport.sendEvent(SYNCHRONIZE_STATE_EVENT);

  expect(thread.listIssuedTokens()).toHaveLength(tokenCount + 1);
});

it('sends a request again if its stream was refused', async () => {
  const thread = await createTestThread(server, amazon);
  amazon.alexa.faults.push('refuseStream');

  expect((await thread.askQuestion()).body).toMatch(TIME_ANSWER_PATTERN);
});

it.each<AlexaFault>(['rejectToken', 'rejectTokenWith401'])(
  'refreshes the token and tries again after fault=%s',
  async (fault) => {
    const thread = await createConnectedThread();
    const tokenCount = thread.listIssuedTokens().length;
    amazon.alexa.faults.push(fault);

    const reply = await thread.askQuestion();

    expect(reply.body).toMatch(TIME_ANSWER_PATTERN);
    expect(thread.listIssuedTokens()).toHaveLength(tokenCount + 1);
  },
);

it('expires the link when the refreshed token is rejected too', async () => {
  const thread = await createTestThread(server, amazon);
  amazon.alexa.faults.push('rejectToken', 'rejectToken');

  await thread.askQuestion();

  expect((await getAssistantStatus(thread.user)).link.state).toBe('expired');
});

it.each<AlexaFault>(['throttle', 'failInternally', 'dropConnection', 'truncateResponse'])(
  'reports fault=%s as unavailable, and does not repeat the request',
  async (fault) => {
    const thread = await createTestThread(server, amazon);
    amazon.alexa.faults.push(fault);

    const notice = await thread.askQuestion();

    expect(notice.systemEvent.reason).toBe('unavailable');
    expect(thread.countEvents('Recognize')).toBe(1);
  },
);

it('answers again after an outage', async () => {
  const thread = await createTestThread(server, amazon);
  amazon.alexa.isUnavailable = true;
  await thread.askQuestion();
  amazon.alexa.isUnavailable = false;

  await thread.askQuestion();

  expect(thread.listResponses()).toMatchObject([
    { systemEvent: { reason: 'unavailable' } },
    { kind: 'voice' },
  ]);
});

it('fails a stalled request at the timeout, and continues with the next', async () => {
  const thread = await createTestThread(server, amazon);
  const { id } = await thread.sendStalledRequest();
  await thread.sendText();

  server.advanceTime(REQUEST_TIMEOUT_MS);

  expect(await thread.waitForResponses(2)).toMatchObject([
    { systemEvent: { reason: 'unavailable', requestId: id } },
    { kind: 'voice' },
  ]);
});
