import { MAX_SIGN_IN_ATTEMPTS } from '@all-one/protocol';
import { RATE_LIMITS } from '@all-one/server/infrastructure/rate-limiter';
import { sendRequest } from '@all-one/test-support/send-request';
import { startTestServer } from '@all-one/test-support/test-server';
import { generateEmail } from '@all-one/test-support/test-user';
import { afterAll, expect, it } from 'vitest';

const server = await startTestServer({ config: { RATE_LIMIT_MULTIPLIER: 1 } });
const otherProcess = await server.startProcess();
afterAll(async () => {
  await otherProcess.stop();
  await server.stop();
});

/** Sends `requestCount` concurrent requests, which alternate between the processes. */
function postToBothProcesses(requestCount: number, path: string, body: object) {
  const urls = [server.url, otherProcess.url];
  return Promise.all(
    Array.from({ length: requestCount }, (_, index) =>
      sendRequest(urls[index % 2], 'POST', path, { body }),
    ),
  );
}

it('accepts a code that another process has sent', async () => {
  const email = generateEmail();
  await sendRequest(server.url, 'POST', '/v1/auth/codes', { body: { email } });

  const response = await sendRequest(otherProcess.url, 'POST', '/v1/auth/sessions', {
    body: { email, code: server.smtp.getLatestCode(email) },
  });

  expect(response).toMatchObject({ status: 200, body: { user: { email } } });
});

it('accepts a code once, although both processes receive it', async () => {
  const email = generateEmail();
  const code = await server.issueSignInCode(email);

  const responses = await postToBothProcesses(2, '/v1/auth/sessions', { email, code });

  expect(responses.filter(({ status }) => status === 200)).toHaveLength(1);
});

it('counts the codes that both processes send against one limit', async () => {
  const { maxCount } = RATE_LIMITS.signInCodesPerEmailAndIp;

  const responses = await postToBothProcesses(maxCount + 1, '/v1/auth/codes', {
    email: generateEmail(),
  });

  expect(responses.filter(({ status }) => status !== 204)).toMatchObject([{ status: 429 }]);
});

it('counts the wrong codes that both processes receive against one limit', async () => {
  const email = generateEmail();
  const code = await server.issueSignInCode(email, '123456');
  await postToBothProcesses(MAX_SIGN_IN_ATTEMPTS, '/v1/auth/sessions', { email, code: '654321' });

  const response = await sendRequest(server.url, 'POST', '/v1/auth/sessions', {
    body: { email, code },
  });

  expect(response.body).toMatchObject({ code: 'code_expired' });
});
