import { locateOnServer } from '@all-one/test-support/locate-content';
import {
  attachFakeAmazon,
  createTestThread,
  getAssistantStatus,
  linkAmazonAccount,
  TIME_ANSWER_PATTERN,
} from '@all-one/test-support/test-assistant';
import { startTestServer } from '@all-one/test-support/test-server';
import { createSendCommand } from '@all-one/test-support/test-user';
import { afterAll, describe, expect, it, onTestFinished } from 'vitest';
import { decryptSecret, encryptSecret } from '../../infrastructure/secret-encryption';
import { UNUSED_UPLOAD_TTL_MS } from '../attachments/attachment-service';
import { findLink, updateLink } from './link-repository';
import { expireLink } from './link-service';

const TOKEN_PREFIXES = ['Atza|', 'Atzr|'];

const server = await startTestServer();
const amazon = await attachFakeAmazon(server);
afterAll(() => Promise.all([server.stop(), amazon.stop()]));

async function createExpiredThread() {
  const thread = await createTestThread(server, amazon);
  await thread.askQuestion();
  await thread.waitUntilIdle();
  amazon.tokens.revokeAllGrants();
  await thread.askQuestion();
  return thread;
}

describe("Amazon's tokens", () => {
  it('are in no table in plain text', async () => {
    const thread = await createTestThread(server, amazon);

    await thread.askQuestion();

    expect(await locateOnServer(server, TOKEN_PREFIXES)).toEqual([]);
  });

  it('are stored again after each refresh', async () => {
    const { database, keys } = server.context;
    const thread = await createTestThread(server, amazon);

    await thread.askQuestion();

    const { refreshTokenEncrypted } = await findLink(database, thread.user.id);
    const actual = await decryptSecret(keys.storedSecret, refreshTokenEncrypted);
    expect(actual).toBe(thread.listIssuedTokens()[1].refresh_token);
  });

  it('never reach the app', async () => {
    const { user, conversationId } = await createExpiredThread();
    await linkAmazonAccount(user);

    const received = [
      await getAssistantStatus(user),
      await user.getConversation(conversationId),
      user.socket.frames,
    ];

    expect(JSON.stringify(received)).not.toMatch(/Atz[ar]\||token/i);
  });

  it('expire the link if they were encrypted under another key', async () => {
    const { database, keys } = server.context;
    const thread = await createTestThread(server, amazon);
    const [{ refresh_token: refreshToken }] = thread.listIssuedTokens();
    await updateLink(database, await findLink(database, thread.user.id), {
      refreshTokenEncrypted: await encryptSecret(keys.rateLimit, refreshToken),
    });

    const notice = await thread.askQuestion();

    expect(notice.systemEvent.reason).toBe('link_expired');
  });
});

it("keeps the link when Amazon refuses the operator's client secret", async () => {
  const thread = await createTestThread(server, amazon);
  const { alexa } = server.context;
  alexa.clientSecret = 'wrong';
  onTestFinished(() => void (alexa.clientSecret = amazon.environment.ALEXA_CLIENT_SECRET));

  const notice = await thread.askQuestion();

  expect(notice.systemEvent.reason).toBe('unavailable');
  expect((await getAssistantStatus(thread.user)).link.state).toBe('linked');
});

it('keeps a new link when the link that it replaced expires', async () => {
  const { database } = server.context;
  const { user } = await createTestThread(server, amazon);
  const previousLink = await findLink(database, user.id);
  await linkAmazonAccount(user);

  await expireLink(database, previousLink);

  expect((await getAssistantStatus(user)).link.state).toBe('linked');
});

describe('a link that Amazon has revoked', () => {
  it('expires at the next request', async () => {
    const thread = await createExpiredThread();

    expect(thread.listResponses()[1].systemEvent.reason).toBe('link_expired');
    expect((await getAssistantStatus(thread.user)).link.state).toBe('expired');
  });

  it('refuses further requests', async () => {
    const { user, conversationId } = await createExpiredThread();

    const frame = await user.socket.executeCommand(createSendCommand(conversationId));

    expect(frame.code).toBe('assistant_link_expired');
  });

  it('works in the same conversation after reconnecting', async () => {
    const thread = await createExpiredThread();

    await linkAmazonAccount(thread.user);

    expect((await thread.askQuestion()).body).toMatch(TIME_ANSWER_PATTERN);
  });
});

describe.each([
  ['disconnecting', '/v1/assistant/link'],
  ['account deletion', '/v1/me'],
])('%s', (_name, path) => {
  it('removes the link, the conversation and its audio', async () => {
    const thread = await createTestThread(server, amazon);
    const { attachment } = await thread.askQuestion();
    const { authorization } = await getAssistantStatus(thread.user);

    await thread.user.callApi('DELETE', path);
    server.advanceTime(UNUSED_UPLOAD_TTL_MS);
    await server.runDueJobs();

    const ids = [thread.conversationId, attachment.id, authorization.id];
    expect(await locateOnServer(server, ids)).toEqual([]);
  });

  it('closes the connection, and drops a reply that is on its way', async () => {
    const thread = await createTestThread(server, amazon);
    await thread.sendStalledRequest();

    await thread.user.callApi('DELETE', path);
    amazon.alexa.endStall();

    await expect.poll(() => thread.alexaDevice.isConnected()).toBe(false);
    expect(await locateOnServer(server, [thread.conversationId])).toEqual([]);
  });
});
