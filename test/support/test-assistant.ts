import { ASSISTANT_PROFILE, type AuthorizationResponse } from '@all-one/protocol';
import { getDeviceSerialNumber } from '@all-one/server/features/assistant/linked-device';
import { type FakeAmazon, grantConsent, startFakeAmazon } from '../../dev/fakes/amazon/fake-amazon';
import { encodeWav } from './test-audio';
import type { TestServer } from './test-server';
import { createTestUser, type TestUser } from './test-user';
import { waitUntil } from './wait-until';

/** Allows for starting the worker threads that synthesize and encode speech. */
export const REPLY_TIMEOUT_MS = 25_000;
export const TIME_ANSWER_PATTERN = /^It's \d+:\d\d [AP]M\.$/;

/** Starts the fakes of Amazon, and restarts `server` with their URLs and credentials. */
export async function attachFakeAmazon(server: TestServer) {
  const amazon = await startFakeAmazon(server.url);
  await server.restart(() => Object.assign(server.config, amazon.environment));
  return amazon;
}

export function startAuthorization(user: TestUser) {
  return user.callApi('POST', '/v1/assistant/authorizations');
}

export function completeAuthorization(
  user: TestUser,
  { authorizationId, ...body }: AuthorizationResponse,
) {
  return user.callApi('POST', `/v1/assistant/authorizations/${authorizationId}/complete`, body);
}

export function getAssistantStatus(user: TestUser) {
  return user.callApi('GET', '/v1/assistant');
}

/** Returns the id of the assistant's conversation. */
export async function linkAmazonAccount(user: TestUser): Promise<string> {
  const { url } = await startAuthorization(user);
  await completeAuthorization(user, await grantConsent(url));
  return (await getAssistantStatus(user)).link.conversationId;
}

/** A linked user's conversation with the assistant, on the wire protocol. */
export class TestThread {
  constructor(
    readonly user: TestUser,
    readonly conversationId: string,
    private readonly amazon: FakeAmazon,
  ) {}

  get serialNumber() {
    return getDeviceSerialNumber(this.user.id);
  }

  get alexaDevice() {
    return this.amazon.alexa.getDevice(this.serialNumber);
  }

  /** Returns the names of the events that Alexa has received, without their namespaces. */
  listEventNames() {
    return this.alexaDevice.events.map(({ name }) => name.split('.').at(-1));
  }

  countEvents(name: string) {
    return this.listEventNames().filter((eventName) => eventName === name).length;
  }

  waitForEvent(name: string, eventCount = 1) {
    return waitUntil(() => this.countEvents(name) >= eventCount, REPLY_TIMEOUT_MS);
  }

  /** Waits until the server has acknowledged the replies so far, and has nothing in progress. */
  async waitUntilIdle() {
    await this.waitForEvent('SpeechFinished', this.listResponses().length);
    await this.alexaDevice.waitForDelivery();
  }

  /** The first entry comes from the authorization code, and the others from refreshes. */
  listIssuedTokens() {
    return this.amazon.tokens.issuedTokens.filter(
      (item) => item.serialNumber === this.serialNumber,
    );
  }

  sendText(body = 'what time is it') {
    return this.user.sendMessage(this.conversationId, { body });
  }

  async sendSpeech(samples: Float32Array, sampleRateHz?: number) {
    const wavFile = encodeWav(samples, sampleRateHz);
    const { id } = await this.user.callApi('POST', '/v1/attachments?purpose=speech', wavFile);
    const fields = { kind: 'voice', body: null, attachmentId: id };
    return this.user.sendMessage(this.conversationId, fields);
  }

  /** Sends a request that Alexa receives, and leaves unanswered until `endStall`. */
  async sendStalledRequest() {
    const eventCount = this.countEvents('Recognize');
    this.amazon.alexa.faults.push('stall');
    const request = await this.sendText();
    await this.waitForEvent('Recognize', eventCount + 1);
    return request;
  }

  /** Returns the assistant's replies and failure notices that the socket has received. */
  listResponses() {
    return this.user.socket
      .listFrames('message.changed')
      .map(({ message }) => message)
      .filter(({ senderId }) => senderId === ASSISTANT_PROFILE.id);
  }

  async waitForResponses(responseCount = 1) {
    await waitUntil(() => this.listResponses().length >= responseCount, REPLY_TIMEOUT_MS);
    return this.listResponses();
  }

  /** Sends text, and returns the next reply or failure notice. */
  async askQuestion(body?: string) {
    const index = this.listResponses().length;
    await this.sendText(body);
    return (await this.waitForResponses(index + 1))[index];
  }
}

export async function createTestThread(server: TestServer, amazon: FakeAmazon) {
  const user = await createTestUser(server);
  return new TestThread(user, await linkAmazonAccount(user), amazon);
}
