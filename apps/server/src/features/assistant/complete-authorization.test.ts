import { ASSISTANT_AUTHORIZATION_TTL_MS, ASSISTANT_PROFILE } from '@all-one/protocol';
import {
  attachFakeAmazon,
  getAssistantStatus,
  linkAmazonAccount,
  startAuthorization,
} from '@all-one/test-support/test-assistant';
import { startTestServer } from '@all-one/test-support/test-server';
import { createTestUser } from '@all-one/test-support/test-user';
import { afterAll, expect, it } from 'vitest';
import { submitConsent } from '../../../../../dev/fakes/amazon/fake-amazon';

const server = await startTestServer();
const amazon = await attachFakeAmazon(server);
afterAll(() => Promise.all([server.stop(), amazon.stop()]));

/** Answers the consent page, but does not follow its redirect. */
async function prepareCallback(decision?: 'allow' | 'deny') {
  const user = await createTestUser(server);
  const { id, url } = await startAuthorization(user);
  const callbackUrl = new URL(await submitConsent(url, decision));
  return { user, callbackUrl, path: `/v1/assistant/authorizations/${id}` };
}

it('links the user who started the authorization', async () => {
  const { user, callbackUrl } = await prepareCallback();

  const response = await fetch(callbackUrl);

  expect(await response.text()).toContain('Alexa is connected');
  expect(await getAssistantStatus(user)).toMatchObject({
    link: { state: 'linked' },
    authorization: { outcome: 'linked' },
  });
});

it('links no other user who is authorizing at the same time', async () => {
  const { callbackUrl } = await prepareCallback();
  const { user: otherUser } = await prepareCallback();

  await fetch(callbackUrl, { headers: { authorization: `Bearer ${otherUser.accessToken}` } });

  expect(await getAssistantStatus(otherUser)).toMatchObject({
    link: null,
    authorization: { outcome: 'pending' },
  });
});

it("tells the user's devices of the outcome", async () => {
  const { user, callbackUrl } = await prepareCallback();

  await fetch(callbackUrl);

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

it('accepts a state once, even from concurrent callbacks', async () => {
  const { callbackUrl } = await prepareCallback();

  const responses = await Promise.all([fetch(callbackUrl), fetch(callbackUrl)]);

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 400]);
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
  await fetch(callbackUrl);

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

it.each(['', 'unknown'])('reports a failure for code=%j', async (code) => {
  const { user, callbackUrl } = await prepareCallback();
  callbackUrl.searchParams.set('code', code);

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
