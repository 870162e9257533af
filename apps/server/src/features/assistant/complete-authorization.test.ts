import { ASSISTANT_AUTHORIZATION_TTL_MS, ASSISTANT_PROFILE } from '@all-one/protocol';
import {
  attachFakeAmazon,
  completeAuthorization,
  getAssistantStatus,
  linkAmazonAccount,
  startAuthorization,
} from '@all-one/test-support/test-assistant';
import { startTestServer } from '@all-one/test-support/test-server';
import { createTestUser } from '@all-one/test-support/test-user';
import { afterAll, describe, expect, it } from 'vitest';
import { followCallback, submitConsent } from '../../../../../dev/fakes/amazon/fake-amazon';

const server = await startTestServer();
const amazon = await attachFakeAmazon(server);
afterAll(() => Promise.all([server.stop(), amazon.stop()]));

/** Answers the consent page, but does not follow its redirect. */
async function prepareCallback(decision?: 'allow' | 'deny') {
  const user = await createTestUser(server);
  const { id, url } = await startAuthorization(user);
  const callbackUrl = new URL(await submitConsent(url, decision));
  return { user, callbackUrl, authorizationId: id, path: `/v1/assistant/authorizations/${id}` };
}

it('links the user who started the authorization', async () => {
  const { user, callbackUrl } = await prepareCallback();

  await completeAuthorization(user, await followCallback(callbackUrl));

  expect(await getAssistantStatus(user)).toMatchObject({
    link: { state: 'linked' },
    authorization: { outcome: 'linked' },
  });
});

describe('a sign-in URL that its user sends to someone else', () => {
  it('links nothing when the recipient consents', async () => {
    const { user: sender, callbackUrl } = await prepareCallback();

    await fetch(callbackUrl);

    expect((await getAssistantStatus(sender)).link).toBeNull();
  });

  it("links neither user when the recipient's app presents the response", async () => {
    const { user: sender, callbackUrl } = await prepareCallback();
    const recipient = await createTestUser(server);

    await completeAuthorization(recipient, await followCallback(callbackUrl));

    expect((await getAssistantStatus(sender)).link).toBeNull();
    expect((await getAssistantStatus(recipient)).link).toBeNull();
  });

  it("does not give the recipient's code to a sender who calls the callback too", async () => {
    const { user: sender, callbackUrl } = await prepareCallback();
    await fetch(callbackUrl);
    callbackUrl.searchParams.set('code', 'unknown');

    await completeAuthorization(sender, await followCallback(callbackUrl));

    expect((await getAssistantStatus(sender)).link).toBeNull();
  });
});

it('links no other user who is authorizing at the same time', async () => {
  const { callbackUrl } = await prepareCallback();
  const { user: otherUser } = await prepareCallback();

  await completeAuthorization(otherUser, await followCallback(callbackUrl));

  expect(await getAssistantStatus(otherUser)).toMatchObject({
    link: null,
    authorization: { outcome: 'pending' },
  });
});

it("refuses the encrypted code of another user's authorization", async () => {
  const { encryptedCode } = await followCallback((await prepareCallback()).callbackUrl);
  const { user, authorizationId } = await prepareCallback();

  await completeAuthorization(user, { authorizationId, encryptedCode });

  expect(await getAssistantStatus(user)).toMatchObject({
    link: null,
    authorization: { outcome: 'failed' },
  });
});

it('offers the redirect to the app as a button too', async () => {
  const { callbackUrl } = await prepareCallback();

  const response = await fetch(callbackUrl);

  const [, appUrl] = /<a href="(.+?)"/.exec(await response.text());
  expect(response.headers.get('refresh')).toBe(`0; url=${appUrl}`);
});

it("tells the user's devices of the outcome", async () => {
  const { user, callbackUrl } = await prepareCallback();

  await completeAuthorization(user, await followCallback(callbackUrl));

  expect(await user.listEvents('assistant.changed')).toHaveLength(1);
});

it('creates a pinned conversation with the assistant', async () => {
  const user = await createTestUser(server);

  const conversationId = await linkAmazonAccount(user);

  expect(await user.getConversation(conversationId)).toMatchObject({
    type: 'assistant',
    isPinned: true,
    members: [{ id: user.id }, ASSISTANT_PROFILE],
  });
});

it("allows the web view only the provider's origin and the server's", async () => {
  const { allowedOrigins } = await startAuthorization(await createTestUser(server));

  expect(allowedOrigins).toEqual([
    new URL(amazon.environment.ALEXA_AUTHORIZATION_URL).origin,
    server.url,
  ]);
});

it('records one outcome for concurrent completions', async () => {
  const { user, callbackUrl } = await prepareCallback();
  const response = await followCallback(callbackUrl);

  await Promise.all([completeAuthorization(user, response), completeAuthorization(user, response)]);

  expect(await user.listEvents('assistant.changed')).toHaveLength(1);
  expect((await getAssistantStatus(user)).authorization.outcome).toBe('linked');
});

it('refuses the state of a completed authorization', async () => {
  const { user, callbackUrl } = await prepareCallback();
  await completeAuthorization(user, await followCallback(callbackUrl));

  const response = await fetch(callbackUrl);

  expect(response.status).toBe(400);
});

it.each([
  [ASSISTANT_AUTHORIZATION_TTL_MS - 1, 'linked'],
  [ASSISTANT_AUTHORIZATION_TTL_MS, 'timed_out'],
])('gives a completion after %i ms outcome=%s', async (ageMs, expectedOutcome) => {
  const { user, callbackUrl } = await prepareCallback();
  const response = await followCallback(callbackUrl);
  server.advanceTime(ageMs);

  await completeAuthorization(user, response);

  expect((await getAssistantStatus(user)).authorization.outcome).toBe(expectedOutcome);
});

it('refuses a state that has expired', async () => {
  const { user, callbackUrl } = await prepareCallback();
  server.advanceTime(ASSISTANT_AUTHORIZATION_TTL_MS);

  await fetch(callbackUrl);

  expect(await getAssistantStatus(user)).toMatchObject({
    link: null,
    authorization: { outcome: 'timed_out' },
  });
});

it('refuses the state of a cancelled authorization', async () => {
  const { user, callbackUrl, path } = await prepareCallback();
  await user.callApi('DELETE', path);

  await fetch(callbackUrl);

  expect(await getAssistantStatus(user)).toMatchObject({
    link: null,
    authorization: { outcome: 'cancelled' },
  });
});

it('refuses the state of a replaced authorization', async () => {
  const { user, callbackUrl } = await prepareCallback();
  await startAuthorization(user);

  const response = await fetch(callbackUrl);

  expect(response.status).toBe(400);
});

it('lets nobody else cancel an authorization', async () => {
  const { user, path } = await prepareCallback();
  const outsider = await createTestUser(server);

  await outsider.callApi('DELETE', path);

  expect((await getAssistantStatus(user)).authorization.outcome).toBe('pending');
});

it('keeps the outcome when a finished authorization is cancelled', async () => {
  const { user, callbackUrl, path } = await prepareCallback();
  await completeAuthorization(user, await followCallback(callbackUrl));

  await user.callApi('DELETE', path);

  expect((await getAssistantStatus(user)).authorization.outcome).toBe('linked');
});

it('reports that the user denied access', async () => {
  const { user, callbackUrl } = await prepareCallback('deny');

  await fetch(callbackUrl);

  expect(await getAssistantStatus(user)).toMatchObject({
    link: null,
    authorization: { outcome: 'denied' },
  });
});

it('reports a failure for a code that Amazon refuses', async () => {
  const { user, callbackUrl } = await prepareCallback();
  callbackUrl.searchParams.set('code', 'unknown');

  await completeAuthorization(user, await followCallback(callbackUrl));

  expect(await getAssistantStatus(user)).toMatchObject({
    link: null,
    authorization: { outcome: 'failed' },
  });
});

it('reports a failure for a callback without a code', async () => {
  const { user, callbackUrl } = await prepareCallback();
  callbackUrl.searchParams.delete('code');

  await fetch(callbackUrl);

  expect(await getAssistantStatus(user)).toMatchObject({
    link: null,
    authorization: { outcome: 'failed' },
  });
});

it.each(['', '?state=a&state=b', '?state=%00', '?state=<script>&error=<script>'])(
  'shows a plain page for the query %j',
  async (query) => {
    const response = await fetch(amazon.environment.ALEXA_RETURN_URL + query);

    const page = await response.text();
    expect(page).toContain('This sign-in has ended');
    expect(page).not.toContain('<script>');
  },
);
