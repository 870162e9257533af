import { sendRequest } from '@all-one/test-support/send-request';
import { startTestServer } from '@all-one/test-support/test-server';
import { Validator } from '@seriousme/openapi-schema-validator';
import { afterAll, expect, it } from 'vitest';

const server = await startTestServer();
afterAll(() => server.stop());

const { body: document } = await sendRequest(server.url, 'GET', '/v1/openapi.json');

it('is a valid OpenAPI document', async () => {
  expect(await new Validator().validate(document)).toEqual({ valid: true });
});

it("describes a request's body from its schema", () => {
  const { content } = document.paths['/v1/auth/sessions'].post.requestBody;

  expect(content['application/json'].schema.required).toEqual(['email', 'code']);
});

it.each([
  ['/v1/me', 'get', [{ accessToken: [] }]],
  ['/v1/auth/codes', 'post', undefined],
])('says whether %s requires an access token', (path, method, expected) => {
  expect(document.paths[path][method].security).toEqual(expected);
});

it('omits the internal routes', () => {
  expect(Object.keys(document.paths).filter((path) => !path.startsWith('/v1/'))).toEqual([]);
});
