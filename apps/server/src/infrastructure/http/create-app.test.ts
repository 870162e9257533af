import { sendRequest } from '@all-one/test-support/send-request';
import { startTestServer } from '@all-one/test-support/test-server';
import { createTestUser } from '@all-one/test-support/test-user';
import { afterAll, expect, it } from 'vitest';

const server = await startTestServer();
afterAll(() => server.stop());

const { accessToken } = await createTestUser(server);

function sendRawBody(text: string, contentType = 'application/json') {
  return sendRequest(server.url, 'PATCH', '/v1/me', {
    accessToken,
    body: Buffer.from(text),
    headers: { 'content-type': contentType },
  });
}

it.each([
  '',
  '{',
  'null',
  '[]',
  '{"bio":1}',
  '{"bio":"\\u0000"}',
  '{"bio":"\\ud83d"}',
  '{"defaultTtlSeconds":1e99}',
])("answers the body '%s' with invalid_request", async (text) => {
  expect(await sendRawBody(text)).toMatchObject({ status: 400, body: { code: 'invalid_request' } });
});

it('answers an unsupported content type with invalid_request', async () => {
  expect(await sendRawBody('<bio/>', 'application/xml')).toMatchObject({
    body: { code: 'invalid_request' },
  });
});

it.each([
  ['/v1/unknown', 'not_found'],
  ['/v1/users/not-a-uuid', 'invalid_request'],
  ['/v1/users/%E0%A4', 'invalid_request'],
])('answers GET %s with %s', async (path, code) => {
  expect(await sendRequest(server.url, 'GET', path, { accessToken })).toMatchObject({
    body: { code, message: expect.any(String) },
  });
});

it('forbids HTTP caches to store a response', async () => {
  const response = await fetch(`${server.url}/health`);

  expect(response.headers.get('cache-control')).toBe('no-store');
});

it('refuses an app of an earlier protocol version', async () => {
  const response = await sendRequest(server.url, 'POST', '/v1/auth/codes', {
    body: { email: 'alex@example.com' },
    headers: { 'x-protocol-version': '0' },
  });

  expect(response).toMatchObject({ status: 426, body: { code: 'app_outdated' } });
});
