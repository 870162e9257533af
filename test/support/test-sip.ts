import { createHash, randomUUID } from 'node:crypto';
import { deriveKey, signToken } from '@all-one/node-service';
import {
  SIP_GATEWAY_KEY_PURPOSE,
  SIP_REALM,
  type SipEndpointWithPassword,
} from '@all-one/protocol';
import { computeDigestResponse } from '@all-one/server/features/sip-endpoints/credentials';
import { enforceSipSessionDeadlines } from '@all-one/server/features/sip-endpoints/sessions/session-deadlines';
import { sendRequest } from './send-request';
import { connectToCall } from './test-calls';
import { createGroup } from './test-conversations';
import { connectToRoom } from './test-room';
import type { TestServer } from './test-server';
import { createTestUser, type TestUser } from './test-user';

export const ALLOWED_ADDRESS = '127.0.0.1';

/** Sends a request as a SIP gateway. Returns `{ status, body }` for any status. */
export async function sendGatewayRequest(
  server: TestServer,
  method: string,
  path: string,
  body?: unknown,
  serverUrl = server.url,
) {
  const key = deriveKey(server.config.SIP_SECRET, SIP_GATEWAY_KEY_PURPOSE);
  const accessToken = await signToken({}, key);
  return sendRequest(serverUrl, method, `/internal/sip${path}`, { body, accessToken });
}

/** One endpoint: its owner's requests, and those that a gateway sends for it. It uses only HTTP. */
export class TestSipEndpoint {
  readonly id: string;
  readonly sipUsername: string;
  readonly password: string;
  readonly path: string;

  constructor(
    readonly owner: TestUser,
    { id, sipUsername, password }: SipEndpointWithPassword,
  ) {
    this.id = id;
    this.sipUsername = sipUsername;
    this.password = password;
    this.path = `/v1/sip-endpoints/${id}`;
  }

  getDetail() {
    return this.owner.callApi('GET', this.path);
  }

  async getState() {
    return (await this.getDetail()).state;
  }

  /** Returns the newest first. */
  async listOutcomes() {
    await enforceSipSessionDeadlines(this.owner.server.context);
    return (await this.getDetail()).attempts.map(({ outcome }) => outcome);
  }

  update(changes: object) {
    return this.owner.callApi('PATCH', this.path, changes);
  }

  resetPassword() {
    return this.owner.callApi('POST', `${this.path}/password`);
  }

  delete() {
    return this.owner.callApi('DELETE', this.path);
  }

  /** Returns the authenticated endpoint, or null. */
  async authenticate({
    username = this.sipUsername,
    password = this.password,
    sourceAddress = ALLOWED_ADDRESS,
    method = 'REGISTER',
  } = {}) {
    const ha1 = createHash('md5').update(`${username}:${SIP_REALM}:${password}`).digest('hex');
    const fields = { method, uri: 'sip:sip.example.org', nonce: randomUUID(), qop: null };
    const digest = { ...fields, username, response: computeDigestResponse(ha1, fields) };
    const { body } = await sendGatewayRequest(this.owner.server, 'POST', '/authentications', {
      sourceAddress,
      digest,
    });
    return body.endpoint;
  }

  async dial(dialledNumber: string, fields: object = {}) {
    const { body } = await sendGatewayRequest(this.owner.server, 'POST', '/sessions', {
      endpointId: this.id,
      sourceAddress: ALLOWED_ADDRESS,
      dialledNumber,
      callerName: '',
      ...fields,
    });
    return body;
  }
}

export async function createSipEndpoint(owner: TestUser, fields: object = {}) {
  const request = { label: 'Front desk', allowedIps: [ALLOWED_ADDRESS], ...fields };
  return new TestSipEndpoint(owner, await owner.callApi('POST', '/v1/sip-endpoints', request));
}

export async function createUserWithSipEndpoint(server: TestServer, fields: object = {}) {
  return createSipEndpoint(await createTestUser(server), fields);
}

/** Creates a group with a number, and an endpoint of `member` that may dial it. */
export async function createGroupWithSipEndpoint(server: TestServer) {
  const group = await createGroup(server);
  const endpoint = await createSipEndpoint(group.member);
  const sipPath = `/v1/conversations/${group.conversationId}/sip`;
  const permissionPath = `${sipPath}/endpoints/${endpoint.id}`;
  const { phoneNumber } = await group.owner.callApi('PUT', `${sipPath}/number`);
  await group.owner.callApi('PUT', permissionPath);
  return { ...group, endpoint, phoneNumber, sipPath, permissionPath };
}

/** With `knownState`, waits for the session to leave that state. */
export async function getSessionStatus(server: TestServer, sessionId: string, knownState?: string) {
  const query = knownState ? `?knownState=${knownState}` : '';
  return (await sendGatewayRequest(server, 'GET', `/sessions/${sessionId}${query}`)).body;
}

export function endSession(server: TestServer, sessionId: string, failure: string | null = null) {
  return sendGatewayRequest(server, 'POST', `/sessions/${sessionId}/end`, { failure });
}

/** Rings a new user from a new endpoint, whose gateway has not connected to the room. */
export async function createRingingSipCall(server: TestServer) {
  const endpoint = await createUserWithSipEndpoint(server);
  const callee = await createTestUser(server);
  const { sessionId, room } = await endpoint.dial(callee.phoneNumber);
  return { endpoint, callee, sessionId, callId: sessionId, room };
}

/** The gateway's audio carries the endpoint's id. */
export async function createConnectedSipCall(server: TestServer) {
  const call = await createRingingSipCall(server);
  const gatewayClient = await connectToRoom(call.endpoint, call.room);
  await gatewayClient.startMicrophone();
  return { ...call, gatewayClient, calleeClient: await connectToCall(call.callee, call.callId) };
}
