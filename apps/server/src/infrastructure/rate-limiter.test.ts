import { sendRequest } from '@all-one/test-support/send-request';
import { drawImage } from '@all-one/test-support/test-images';
import { startTestServer } from '@all-one/test-support/test-server';
import { createTestUser, createTestUsers, generateEmail } from '@all-one/test-support/test-user';
import { afterAll, describe, expect, it } from 'vitest';
import type { RateLimitName } from './rate-limiter';

const server = await startTestServer({
  config: { RATE_LIMIT_MULTIPLIER: 1, TRUSTED_PROXIES: '127.0.0.1' },
});
afterAll(() => server.stop());

/** Counts `useCount` uses without the cost of their requests. */
async function consumeUses(name: RateLimitName, key: string, useCount: number) {
  await Promise.all(
    Array.from({ length: useCount }, () => server.context.rateLimiter.consumeLimit(name, key)),
  );
}

/** Returns the statuses of `requestCount` requests, sent one at a time. */
async function collectStatuses(
  requestCount: number,
  sendIndexedRequest: (index: number) => Promise<{ status: number }>,
) {
  const statuses = [];
  for (let index = 0; index < requestCount; index++) {
    statuses.push((await sendIndexedRequest(index)).status);
  }
  return statuses;
}

function requestCode(email: string, ipAddress: string) {
  return sendRequest(server.url, 'POST', '/v1/auth/codes', {
    body: { email },
    headers: { 'x-forwarded-for': ipAddress },
  });
}

describe('sign-in codes', () => {
  it('does not let one IP address lock an email address out', async () => {
    const email = generateEmail();
    await Promise.all(Array.from({ length: 25 }, () => requestCode(email, '127.0.4.1')));

    expect(await requestCode(email, '127.0.4.2')).toMatchObject({ status: 204 });
  });
});

describe('unknown numbers', () => {
  // No account's number starts with 0.
  const lookUpUnknownNumber = (user, index: number) =>
    user.sendRequest('POST', '/v1/contacts', { phoneNumber: String(index).padStart(8, '0') });

  it('counts a repeated one once', async () => {
    const user = await createTestUser(server);

    expect(await collectStatuses(31, () => lookUpUnknownNumber(user, 0))).not.toContain(429);
  });

  it("past the limit, finds a contact's number", async () => {
    const [user, contact] = await createTestUsers(server, 2);
    await user.callApi('POST', '/v1/contacts', { phoneNumber: contact.phoneNumber });

    await consumeUses('unknownNumbers', user.id, 30);

    expect(
      await user.sendRequest('POST', '/v1/contacts', { phoneNumber: contact.phoneNumber }),
    ).toMatchObject({ status: 200 });
  });

  it('past the limit, refuses an existing number that is new to the caller', async () => {
    const [user, { phoneNumber }] = await createTestUsers(server, 2);

    await consumeUses('unknownNumbers', user.id, 30);

    expect(await user.sendRequest('POST', '/v1/contacts', { phoneNumber })).toMatchObject({
      status: 429,
    });
  });

  it('past the limit, finds the number of a contact who was removed', async () => {
    const [user, { id, phoneNumber }] = await createTestUsers(server, 2);
    await user.callApi('POST', '/v1/contacts', { phoneNumber });
    await user.callApi('DELETE', `/v1/contacts/${id}`);
    await consumeUses('unknownNumbers', user.id, 30);

    const response = await user.sendRequest('POST', '/v1/contacts', { phoneNumber });

    expect(response).toMatchObject({ status: 200 });
  });
});

describe('new conversations', () => {
  const startConversation = (user, peer) =>
    user.sendRequest('POST', '/v1/conversations', { type: 'direct', memberIds: [peer.id] });

  it('does not count one with a user who has the caller as a contact', async () => {
    const [user, peer] = await createTestUsers(server, 2);
    await peer.callApi('PUT', `/v1/contacts/${user.id}`);
    await consumeUses('conversationRequests', user.id, 30);

    expect(await startConversation(user, peer)).toMatchObject({ status: 200 });
  });
});

it.each([
  [
    30,
    'reports',
    (user) => user.sendRequest('POST', '/v1/reports', { userId: user.id, reason: 'spam' }),
    204,
  ],
  [
    600,
    'uploads',
    async (user) => user.sendRequest('POST', '/v1/attachments', await drawImage().toBuffer()),
    200,
  ],
  [300, 'writeRequests', (user) => user.sendRequest('PATCH', '/v1/me', {}), 200],
] as const)('allows %i %s', async (maxCount, name, sendLimitedRequest, status) => {
  const user = await createTestUser(server);
  await consumeUses(name, user.id, maxCount - 1);

  expect(await collectStatuses(2, () => sendLimitedRequest(user))).toEqual([status, 429]);
});
