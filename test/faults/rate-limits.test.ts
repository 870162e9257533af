import { sendRequest } from '@all-one/test-support/send-request';
import { createDirectConversation } from '@all-one/test-support/test-conversations';
import { createDiscoverableUser } from '@all-one/test-support/test-nearby';
import { createUserWithSipEndpoint } from '@all-one/test-support/test-sip';
import {
  createSendCommand,
  createTestUser,
  createTestUsers,
  generateEmail,
} from '@all-one/test-support/test-user';
import { describe, expect, it } from 'vitest';
import { startProductionServerForFile } from './support/production-server';
import { runConcurrently } from './support/run-concurrently';

const server = await startProductionServerForFile({
  RATE_LIMIT_MULTIPLIER: 1,
  TRUSTED_PROXIES: '127.0.0.1',
});

function createRefusal(maxCount: number, windowSeconds: number) {
  return {
    code: 'rate_limited',
    message: expect.stringContaining(`allows ${maxCount} uses in ${windowSeconds} s`),
    retryAfterMs: expect.any(Number),
    limit: { name: expect.any(String), maxCount, windowMs: windowSeconds * 1000 },
  };
}

/** Sends the requests with the indexes below `requestCount`, and returns their distinct statuses. */
async function collectStatuses(requestCount: number, sendIndexedRequest) {
  const responses = await runConcurrently(requestCount, sendIndexedRequest);
  return [...new Set(responses.map(({ status }) => status))];
}

/** No phone number or invite code starts with 0. */
function getUnknownNumber(index: number) {
  return String(index).padStart(8, '0');
}

describe('sign-in codes', () => {
  function requestCode(email: string, ipAddress: string) {
    return sendRequest(server.url, 'POST', '/v1/auth/codes', {
      body: { email },
      headers: { 'x-forwarded-for': ipAddress },
    });
  }

  it.each([
    [5, 'pair of email and IP address', () => requestCode('alex@example.com', '127.0.1.1')],
    [20, 'email address', (index) => requestCode('maya@example.com', `127.0.2.${index}`)],
    [100, 'IP address', () => requestCode(generateEmail(), '127.0.3.1')],
  ])('allows %i an hour per %s', async (maxCount, _key, sendIndexedRequest) => {
    expect(await collectStatuses(maxCount, sendIndexedRequest)).toEqual([204]);
    expect((await sendIndexedRequest(maxCount)).body).toEqual(createRefusal(maxCount, 3600));
  });
});

it("allows 600 messages a minute from all of a user's devices together", async () => {
  const { sender, conversationId } = await createDirectConversation(server);
  const devices = [];
  for (let index = 0; index < 20; index++) devices.push(await createTestUser(server, sender.email));
  for (let sentCount = 0; sentCount < 600; sentCount += devices.length) {
    await Promise.all(devices.map((device) => device.sendMessage(conversationId)));
  }

  const frame = await sender.socket.executeCommand(createSendCommand(conversationId));

  expect(frame).toMatchObject(createRefusal(600, 60));
});

it('allows 30 new conversations a day with non-contacts', async () => {
  const [user, ...peers] = await createTestUsers(server, 32);
  const startConversation = (index: number) =>
    user.sendRequest('POST', '/v1/conversations', { type: 'direct', memberIds: [peers[index].id] });

  expect(await collectStatuses(30, startConversation)).toEqual([200]);
  expect((await startConversation(30)).body).toEqual(createRefusal(30, 86_400));
});

it.each([
  ['phoneNumber', '/v1/contacts'],
  ['inviteCode', '/v1/invite-codes/join'],
])('allows a user 30 unknown values of %s an hour', async (fieldName, path) => {
  const user = await createTestUser(server);
  const lookUpValue = (index: number) =>
    user.sendRequest('POST', path, { [fieldName]: getUnknownNumber(index) });

  expect(await collectStatuses(30, lookUpValue)).toEqual([404]);
  expect((await lookUpValue(30)).body).toEqual(createRefusal(30, 3600));
});

it('allows a SIP endpoint 30 unknown numbers', async () => {
  const endpoint = await createUserWithSipEndpoint(server);
  const dialNumber = async (index: number) => (await endpoint.dial(getUnknownNumber(index))).reason;

  expect(await runConcurrently(30, dialNumber)).toEqual(Array(30).fill('unknown_number'));
  expect(await dialNumber(30)).toBe('rate_limited');
});

describe('nearby searches', () => {
  function searchFrom(user, lat: number) {
    return user.sendRequest('POST', '/v1/nearby/searches', { lat, lng: 25, radiusKm: 25 });
  }

  it('allows 60 a minute', async () => {
    const user = await createDiscoverableUser(server);

    expect(await collectStatuses(60, () => searchFrom(user, 60))).toEqual([200]);
    expect((await searchFrom(user, 60)).body).toEqual(createRefusal(60, 60));
  });

  it('allows 60 distinct cells an hour', async () => {
    const user = await createDiscoverableUser(server);
    const statuses = await collectStatuses(60, (index) => searchFrom(user, index));

    // Ends the window of the limit per minute.
    await server.queryRows(`DELETE FROM rate_limits WHERE key LIKE 'nearbySearches:%'`);

    expect(statuses).toEqual([200]);
    expect((await searchFrom(user, 60)).body).toEqual(createRefusal(60, 3600));
  });
});
