import { getAssistantStatus } from '@all-one/test-support/test-assistant';
import { startTestServer } from '@all-one/test-support/test-server';
import { createTestUser } from '@all-one/test-support/test-user';
import { afterAll, expect, it } from 'vitest';

const server = await startTestServer();
afterAll(() => server.stop());

it('reports that a server has no Alexa credentials', async () => {
  const status = await getAssistantStatus(await createTestUser(server));

  expect(status).toEqual({ isConfigured: false, link: null, authorization: null });
});

it('refuses to start an authorization without them', async () => {
  const user = await createTestUser(server);

  const { body } = await user.sendRequest('POST', '/v1/assistant/authorizations');

  expect(body.code).toBe('assistant_not_configured');
});
