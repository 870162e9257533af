import { randomUUID } from 'node:crypto';
import type { Message, SignInResponse } from '@all-one/protocol';
import { publishFrame } from '@all-one/server/infrastructure/events/publish-event';
import { sendRequest } from './send-request';
import type { TestServer } from './test-server';
import { TestSocket } from './test-socket';

/** One signed-in device that uses the wire protocol directly. */
export class TestUser {
  readonly id: string;
  readonly email: string;
  readonly phoneNumber: string;
  readonly accessToken: string;
  readonly refreshToken: string;

  constructor(
    readonly server: TestServer,
    { user, accessToken, refreshToken }: SignInResponse,
    readonly socket: TestSocket,
    private readonly serverUrl = server.url,
  ) {
    this.id = user.id;
    this.email = user.email;
    this.phoneNumber = user.phoneNumber;
    this.accessToken = accessToken;
    this.refreshToken = refreshToken;
  }

  /** Returns `{ status, body }` for any status. */
  sendRequest(method: string, path: string, body?: unknown) {
    return sendRequest(this.serverUrl, method, path, { body, accessToken: this.accessToken });
  }

  /** Returns the response body, and throws if the request fails. */
  async callApi(method: string, path: string, body?: unknown) {
    const response = await this.sendRequest(method, path, body);
    if (response.status >= 400) {
      throw new Error(`${method} ${path} failed: ${JSON.stringify(response)}`);
    }
    return response.body;
  }

  /** Returns the acknowledged message, and throws if the command fails. */
  async executeCommand(command: object) {
    const frame = await this.socket.executeCommand(command);
    if (frame.type === 'error') throw new Error(`Command failed: ${JSON.stringify(frame)}`);
    return frame.message;
  }

  sendMessage(conversationId: string, fields: object = {}) {
    return this.executeCommand(createSendCommand(conversationId, fields));
  }

  /** Returns the `ack` or `error` frame of an edit, deletion or reaction. */
  changeMessage({ id, conversationId }: Message, command: object) {
    return this.socket.executeCommand({ ...command, conversationId, messageId: id });
  }

  getConversation(conversationId: string) {
    return this.callApi('GET', `/v1/conversations/${conversationId}`);
  }

  async listMessages(conversationId: string) {
    const page = await this.callApi('GET', `/v1/conversations/${conversationId}/messages`);
    return page.messages;
  }

  /** Waits until the socket has every event committed so far, so that a test can assert absence. */
  async waitForPendingEvents() {
    const conversationId = randomUUID();
    const marker = { type: 'presence.changed', conversationId, onlineUserIds: [] } as const;
    await publishFrame(this.server.context.database, [this.id], marker);
    const frame = await this.socket.waitForFrame(
      marker.type,
      (item) => item.conversationId === conversationId,
    );
    this.socket.frames.splice(this.socket.frames.indexOf(frame), 1);
  }

  /** Returns every frame of `type` that the changes committed so far send to this device. */
  async listEvents(type: string) {
    await this.waitForPendingEvents();
    return this.socket.listFrames(type);
  }

  /** Subscribes to a conversation's online members. Returns a getter for the latest list. */
  async watchPresence(conversationId: string) {
    await this.executeCommand({ type: 'presence.update', isActive: true, conversationId });
    return () => this.socket.listFrames('presence.changed').at(-1)?.onlineUserIds;
  }
}

export function createSendCommand(conversationId: string, fields: object = {}) {
  return {
    type: 'message.send',
    conversationId,
    messageId: randomUUID(),
    kind: 'text',
    body: 'Hello',
    ...fields,
  };
}

export function generateEmail() {
  return `${randomUUID()}@example.com`;
}

/** Signs in. An `email` that has an account gives another device of that user. */
export async function createTestUser(server: TestServer, email = generateEmail()) {
  const code = await server.issueSignInCode(email);
  const { body } = await sendRequest(server.url, 'POST', '/v1/auth/sessions', {
    body: { email, code },
  });
  return new TestUser(server, body, await TestSocket.connect(server.url, body.accessToken));
}

export function createTestUsers(server: TestServer, userCount: number) {
  return Promise.all(Array.from({ length: userCount }, () => createTestUser(server)));
}
