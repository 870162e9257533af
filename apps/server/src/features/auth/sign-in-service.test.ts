import {
  MAX_SIGN_IN_ATTEMPTS,
  SIGN_IN_CODE_RESEND_DELAY_MS,
  SIGN_IN_CODE_TTL_MS,
} from '@all-one/protocol';
import { sendRequest } from '@all-one/test-support/send-request';
import { startTestServer } from '@all-one/test-support/test-server';
import { createTestUser, generateEmail } from '@all-one/test-support/test-user';
import { afterAll, describe, expect, it, onTestFinished } from 'vitest';
import { deleteExpiredSignInCodes } from './sign-in-code-repository';

const WRONG_CODE = '999999';

const server = await startTestServer();
afterAll(() => server.stop());

function requestCode(email: string) {
  return sendRequest(server.url, 'POST', '/v1/auth/codes', { body: { email } });
}

function signIn(email: string, code: string) {
  return sendRequest(server.url, 'POST', '/v1/auth/sessions', { body: { email, code } });
}

function signInConcurrently(email: string, code: string, attemptCount: number) {
  return Promise.all(Array.from({ length: attemptCount }, () => signIn(email, code)));
}

it('creates an undiscoverable account with an 8-digit number from an emailed code', async () => {
  const email = generateEmail();
  await requestCode(email);

  const { body } = await signIn(email, server.smtp.getLatestCode(email));

  expect(body.user).toMatchObject({
    email,
    displayName: null,
    discoverable: false,
    phoneNumber: expect.stringMatching(/^[1-9]\d{7}$/),
  });
});

it('ignores the letter case and surrounding spaces of an address', async () => {
  const user = await createTestUser(server);
  await requestCode(` ${user.email.toUpperCase()} `);

  const { body } = await signIn(user.email.toUpperCase(), server.smtp.getLatestCode(user.email));

  expect(body.user.id).toBe(user.id);
});

it('answers a code request identically whether or not the account exists', async () => {
  const user = await createTestUser(server);

  expect(await requestCode(user.email)).toEqual(await requestCode(generateEmail()));
});

it.each(['004217', ' 004 217 '])('accepts the code 004217 entered as "%s"', async (input) => {
  const email = generateEmail();
  await server.issueSignInCode(email, '004217');

  expect(await signIn(email, input)).toMatchObject({ status: 200 });
});

it('stores a code only as a hash', async () => {
  const email = generateEmail();
  await requestCode(email);

  const rows = await server.queryRows('SELECT code_hash FROM sign_in_codes WHERE email = $1', [
    email,
  ]);

  expect(rows).toEqual([
    { code_hash: expect.not.stringContaining(server.smtp.getLatestCode(email)) },
  ]);
});

it("refuses another address's code", async () => {
  const email = generateEmail();
  await server.issueSignInCode(email, '111111');
  await server.issueSignInCode(generateEmail(), '222222');

  expect(await signIn(email, '222222')).toMatchObject({ body: { code: 'invalid_code' } });
});

it.each([
  [SIGN_IN_CODE_TTL_MS - 1, 200],
  [SIGN_IN_CODE_TTL_MS, 400],
])('answers a code of age %i ms with status %i', async (ageMs, status) => {
  const email = generateEmail();
  const code = await server.issueSignInCode(email);

  server.advanceTime(ageMs);

  expect(await signIn(email, code)).toMatchObject({ status });
});

it.each([
  [MAX_SIGN_IN_ATTEMPTS - 1, 200],
  [MAX_SIGN_IN_ATTEMPTS, 400],
])('answers the right code after %i wrong ones with status %i', async (attemptCount, status) => {
  const email = generateEmail();
  const code = await server.issueSignInCode(email);

  await signInConcurrently(email, WRONG_CODE, attemptCount);

  expect(await signIn(email, code)).toMatchObject({ status });
});

it.each([
  [SIGN_IN_CODE_TTL_MS - 1, 1],
  [SIGN_IN_CODE_TTL_MS, 0],
])('after %i ms, the purge leaves %i codes', async (ageMs, expectedCount) => {
  const email = generateEmail();
  await server.issueSignInCode(email);
  server.advanceTime(ageMs);

  await deleteExpiredSignInCodes(server.context.database, server.getTime());

  const rows = await server.queryRows('SELECT FROM sign_in_codes WHERE email = $1', [email]);
  expect(rows).toHaveLength(expectedCount);
});

it('accepts a code once among concurrent attempts', async () => {
  const email = generateEmail();

  const responses = await signInConcurrently(email, await server.issueSignInCode(email), 4);

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 400, 400, 400]);
});

it('reports mail_unavailable when the SMTP server refuses the email', async () => {
  server.smtp.isFailing = true;
  onTestFinished(() => void (server.smtp.isFailing = false));

  expect(await requestCode(generateEmail())).toMatchObject({
    status: 503,
    body: { code: 'mail_unavailable' },
  });
});

it.each([
  { delayMs: SIGN_IN_CODE_RESEND_DELAY_MS - 1000, expectedCount: 1 },
  { delayMs: SIGN_IN_CODE_RESEND_DELAY_MS, expectedCount: 2 },
])('sends $expectedCount emails for two requests $delayMs ms apart', async (testCase) => {
  const email = generateEmail();
  await requestCode(email);
  server.advanceTime(testCase.delayMs);

  await requestCode(email);

  const sentCodes = server.smtp.codes.filter((code) => code.email === email);
  expect(sentCodes).toHaveLength(testCase.expectedCount);
});

describe('after a resend', () => {
  async function requestTwoCodes() {
    const email = generateEmail();
    await requestCode(email);
    const firstCode = server.smtp.getLatestCode(email);
    server.advanceTime(SIGN_IN_CODE_RESEND_DELAY_MS);
    await requestCode(email);
    return { email, codes: [firstCode, server.smtp.getLatestCode(email)] };
  }

  it.each([0, 1])('accepts the code with index %i', async (index) => {
    const { email, codes } = await requestTwoCodes();

    expect(await signIn(email, codes[index])).toMatchObject({ status: 200 });
  });

  it('ends both codes when one succeeds', async () => {
    const { email, codes } = await requestTwoCodes();

    await signIn(email, codes[0]);

    expect(await signIn(email, codes[1])).toMatchObject({ body: { code: 'code_expired' } });
  });

  it('shares one attempt limit between the codes', async () => {
    const email = generateEmail();
    await server.issueSignInCode(email, '111111');
    await signInConcurrently(email, WRONG_CODE, MAX_SIGN_IN_ATTEMPTS - 1);
    await server.issueSignInCode(email, '222222');

    await signIn(email, WRONG_CODE);

    expect(await signIn(email, '222222')).toMatchObject({ body: { code: 'code_expired' } });
  });
});
