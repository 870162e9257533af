import { createHash } from 'node:crypto';
import { SIP_REALM } from '@all-one/protocol';
import { createConnectedDeskCall, createDeskPhone } from '@all-one/test-support/desk-phone-calls';
import { sendRequest } from '@all-one/test-support/send-request';
import {
  attachFakeAmazon,
  completeAuthorization,
  createTestThread,
  startAuthorization,
} from '@all-one/test-support/test-assistant';
import { createRingingCall } from '@all-one/test-support/test-calls';
import {
  createCircleWithMember,
  findCircle,
  reportPosition,
  saveGeofence,
} from '@all-one/test-support/test-circles';
import { createDirectConversation } from '@all-one/test-support/test-conversations';
import { startTestMediaServer } from '@all-one/test-support/test-media-server';
import { createNearbyUser } from '@all-one/test-support/test-nearby';
import { HOME } from '@all-one/test-support/test-positions';
import { registerPushToken, startServerWithApns } from '@all-one/test-support/test-push';
import { connectToRoom } from '@all-one/test-support/test-room';
import { startTestSipGateway } from '@all-one/test-support/test-sip-gateway';
import { createTestUser, generateEmail } from '@all-one/test-support/test-user';
import { afterAll, beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { followCallback, submitConsent } from '../../dev/fakes/amazon/fake-amazon';

/** Every token here is or contains a JWT: the users', the rooms', the services' and Amazon's. */
const TOKEN_PATTERN = /eyJ[\w-]+\.|Atz[ar]\|/;
/** `HOME`, and the centre of its Nearby cell. */
const COORDINATE_PATTERN = /60\.1[67]|24\.9[34]/;

const { server, runDuringApnsOutage } = await startServerWithApns();
const amazon = await attachFakeAmazon(server);
// Writes to `server.logLines` too. All three programs log at debug level.
const mediaServer = await startTestMediaServer(server);
afterAll(() => Promise.all([mediaServer.stop(), amazon.stop()]));
beforeEach(() => void server.logLines.splice(0));

/** Omits the durations and the process id, whose digits could equal a code or a coordinate. */
function readLog(gateway = { logLines: [] }) {
  return [...server.logLines, ...gateway.logLines]
    .join('')
    .replace(/"(responseTime|pid)":[\d.]+|[\d.]+ms/g, '');
}

function listLoggedTexts(texts: string[], log = readLog()) {
  return texts.filter((text) => log.includes(text));
}

/** Makes each write to the table fail with an error that quotes the row, until the test ends. */
async function refuseWrites(tableName: string) {
  await server.queryRows(
    `ALTER TABLE ${tableName} ADD CONSTRAINT refuse_writes CHECK (false) NOT VALID`,
  );
  onTestFinished(() => server.queryRows(`ALTER TABLE ${tableName} DROP CONSTRAINT refuse_writes`));
}

/** Runs `action` twice: as usual, and while PostgreSQL refuses its write to `tableName`. */
async function runWithSuccessAndFailure(tableName: string, action: () => Promise<unknown>) {
  await action();
  await refuseWrites(tableName);
  await Promise.allSettled([action()]);
  expect(readLog()).toContain('refuse_writes');
}

describe('accounts', () => {
  const postToAuth = (name: string, body: object) =>
    sendRequest(server.url, 'POST', `/v1/auth/${name}`, { body });

  it('logs no email address or code of a sign-in', async () => {
    const email = generateEmail();
    const codes = ['135790'];

    await runWithSuccessAndFailure('devices', async () => {
      await postToAuth('codes', { email });
      codes.push(server.smtp.getLatestCode(email));
      await postToAuth('sessions', { email, code: codes[0] });
      await postToAuth('sessions', { email, code: codes.at(-1) });
    });

    expect(readLog()).not.toMatch(new RegExp(`${email}|\\b(${codes.join('|')})\\b`));
  });

  it('logs no access or refresh token, whether valid or not', async () => {
    const { accessToken, refreshToken } = await createTestUser(server);

    await sendRequest(server.url, 'GET', '/v1/me', { accessToken });
    await sendRequest(server.url, 'GET', '/v1/me', { accessToken: refreshToken });
    await runWithSuccessAndFailure('devices', () => postToAuth('tokens', { refreshToken }));

    expect(readLog()).not.toMatch(TOKEN_PATTERN);
  });

  it('omits the address that an SMTP refusal quotes', async () => {
    const email = generateEmail();
    vi.spyOn(server.context.mailer, 'sendEmail').mockRejectedValueOnce(
      new Error(`550 <${email}>: Recipient address rejected`),
    );

    await postToAuth('codes', { email });

    expect(readLog()).toContain('Recipient address rejected');
    expect(readLog()).not.toContain(email);
  });

  it('omits the code that an SMTP refusal quotes', async () => {
    vi.spyOn(server.context.mailer, 'sendEmail').mockImplementationOnce(({ subject }) =>
      Promise.reject(new Error(`554 Rejected as spam: ${subject}`)),
    );

    await postToAuth('codes', { email: generateEmail() });

    expect(readLog()).toContain('Rejected as spam');
    expect(readLog()).not.toMatch(/\b\d{6}\b/);
  });

  it('logs nothing of a profile', async () => {
    const user = await createTestUser(server);

    await runWithSuccessAndFailure('users', () =>
      user.callApi('PATCH', '/v1/me', { bio: 'Keeps bees' }),
    );

    expect(listLoggedTexts([user.email, 'Keeps bees'])).toEqual([]);
  });
});

describe('messages', () => {
  const body = 'Confidential';

  it('logs no text', async () => {
    const { sender, conversationId } = await createDirectConversation(server);

    await runWithSuccessAndFailure('messages', () => sender.sendMessage(conversationId, { body }));

    expect(readLog()).not.toContain(body);
  });

  it('logs no text of malformed JSON, which a SyntaxError quotes', async () => {
    const { socket, accessToken } = await createTestUser(server);
    const headers = { 'content-type': 'application/json' };

    socket.webSocket.send(body);
    await socket.waitForFrame('error');
    await sendRequest(server.url, 'PATCH', '/v1/me', {
      accessToken,
      headers,
      body: Buffer.from(body),
    });

    expect(listLoggedTexts(['/v1/me', body])).toEqual(['/v1/me']);
  });

  it('logs a failed push without its text or device token', async () => {
    const { sender, recipient, conversationId } = await createDirectConversation(server);
    const pushToken = await registerPushToken(recipient);

    await runDuringApnsOutage(() => sender.sendMessage(conversationId, { body }));

    expect(listLoggedTexts(['APNs failed', body, pushToken])).toEqual(['APNs failed']);
  });
});

describe('locations', () => {
  it.each([
    ['a nearby search', 'nearby_pings', () => createNearbyUser(server, HOME)],
    ['a circle ping', 'circle_pings', ({ member }) => reportPosition(member)],
    ['a geofence', 'geofences', ({ owner, circleId }) => saveGeofence(owner, circleId)],
  ])('logs no coordinate of %s', async (_name, tableName, sendPosition) => {
    const circle = await createCircleWithMember(server);

    await runWithSuccessAndFailure(tableName, () => sendPosition(circle));

    expect(readLog()).not.toMatch(COORDINATE_PATTERN);
  });

  it("logs no circle's invite code", async () => {
    const { owner, circleId, circlePath } = await createCircleWithMember(server);
    const inviteCode = (await findCircle(owner, circleId)).invite.code;
    const user = await createTestUser(server);

    await user.callApi('POST', '/v1/invite-codes/join', { inviteCode });
    await runWithSuccessAndFailure('circles', () =>
      owner.callApi('PATCH', circlePath, { name: 'Home' }),
    );

    expect(readLog()).not.toContain(inviteCode);
  });
});

describe('the assistant', () => {
  async function completeSignIn(callbackUrl: string, user) {
    await completeAuthorization(user, await followCallback(callbackUrl));
  }

  it.each([
    ['a sign-in', completeSignIn],
    [
      'a sign-in whose code Amazon refuses',
      (url, user) => completeSignIn(url.replace('code=', 'code=x'), user),
    ],
    ["a HEAD request for a callback's URL", (url) => fetch(url, { method: 'HEAD' })],
    ['a callback with a trailing slash', (url) => fetch(url.replace('?', '/?'))],
  ])('logs neither code nor state of %s', async (_name, requestUrl) => {
    const user = await createTestUser(server);
    const { url } = await startAuthorization(user);
    const { href, searchParams } = new URL(await submitConsent(url));

    await requestUrl(href, user);

    expect(listLoggedTexts([searchParams.get('code'), searchParams.get('state')])).toEqual([]);
  });

  it("logs no question, and none of Amazon's tokens, although its refusal quotes one", async () => {
    const thread = await createTestThread(server, amazon);
    await thread.askQuestion('tell me a joke');
    await thread.waitUntilIdle();

    amazon.tokens.revokeAllGrants();
    await thread.askQuestion('tell me a joke');

    expect(readLog()).toContain('error=invalid_grant');
    expect(readLog()).not.toMatch(TOKEN_PATTERN);
    expect(listLoggedTexts(['joke', amazon.environment.ALEXA_CLIENT_SECRET])).toEqual([]);
  });
});

describe('the SIP gateway', () => {
  it('logs no password, HA1, digest or token, and neither does the server', async () => {
    const gateway = await startTestSipGateway(server);
    const {
      endpoint: { sipUsername, password },
      phone,
    } = await createDeskPhone(gateway);
    const ha1 = createHash('md5').update(`${sipUsername}:${SIP_REALM}:${password}`).digest('hex');
    const filterMessage = vi.spyOn(phone.userAgent, 'filterMessage');

    await runWithSuccessAndFailure('sip_endpoints', () => phone.sendRequest('REGISTER'));

    const digests = filterMessage.mock.calls.join().match(/(?<=response=")\w+/g);
    expect(listLoggedTexts([password, ha1, ...digests], readLog(gateway))).toEqual([]);
    expect(readLog(gateway)).not.toMatch(TOKEN_PATTERN);
  });

  it("logs no call's username, number, caller name, SRTP key or address", async () => {
    const gateway = await startTestSipGateway(server);
    const { endpoint, call, callee } = await createConnectedDeskCall(gateway, {
      isEncrypted: true,
    });

    await call.hangUp();

    const texts = [endpoint.sipUsername, callee.phoneNumber, 'Reception', 'inline:', '127.0.0.1'];
    await expect.poll(() => gateway.logLines.join()).toContain('Call ended');
    expect(listLoggedTexts(texts, gateway.logLines.join())).toEqual([]);
  });
});

describe('the media server', () => {
  it('logs no token or ICE password of accepted, refused and failed joins', async () => {
    const { caller, room } = await createRingingCall(server);

    await connectToRoom(caller, room);
    await expect(connectToRoom(caller, { ...room, token: caller.accessToken })).rejects.toThrow();
    await server.restart(() => expect(connectToRoom(caller, room)).rejects.toThrow());

    expect(readLog()).toContain('Room report failed');
    expect(readLog()).not.toMatch(TOKEN_PATTERN);
    expect(readLog()).not.toContain('ice-pwd');
  });
});
