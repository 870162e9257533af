import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { UNAUTHORIZED_CLOSE_CODE } from '@all-one/protocol';
import { sendRequest } from '@all-one/test-support/send-request';
import { encodeWav, generateTone } from '@all-one/test-support/test-audio';
import { startTestServer } from '@all-one/test-support/test-server';
import { createTestUser, createTestUsers } from '@all-one/test-support/test-user';
import { execaNode } from 'execa';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { findFreePort } from '../../dev/find-free-port';
import { bundleServer } from '../../scripts/bundle-server';

const DIST_DIRECTORY = join(import.meta.dirname, '../../apps/server/dist');

const server = await startTestServer();
await mkdir(DIST_DIRECTORY, { recursive: true });
const outputDirectory = await mkdtemp(join(DIST_DIRECTORY, 'test-'));
beforeAll(() => bundleServer(outputDirectory));
afterAll(async () => {
  await server.stop();
  await rm(outputDirectory, { recursive: true });
});

/** Runs in `outputDirectory`, where no developer's .env file applies. */
function runEntryPoint(name: string, parameters: string[], variables: object = {}) {
  const { DATABASE_URL, SMTP_URL, SECRET_KEY } = server.config;
  const subprocess = execaNode(`${name}.js`, parameters, {
    cwd: outputDirectory,
    env: { DATABASE_URL, SMTP_URL, SECRET_KEY, ...variables },
    extendEnv: false,
    nodeOptions: [],
    reject: false,
  });
  onTestFinished(() => void subprocess.kill());
  return subprocess;
}

describe('the server', () => {
  async function startBundledServer() {
    const port = await findFreePort();
    const url = `http://127.0.0.1:${port}`;
    const subprocess = runEntryPoint('main', [], { PORT: String(port) });
    await expect
      .poll(() => sendRequest(url, 'GET', '/health'), { timeout: 25_000 })
      .toMatchObject({ status: 200 });
    return { subprocess, url };
  }

  it('encodes a voice message in its worker thread', async () => {
    const { url } = await startBundledServer();
    const { accessToken } = await createTestUser(server);

    const response = await sendRequest(url, 'POST', '/v1/attachments?purpose=voice', {
      body: encodeWav(generateTone(1000)),
      accessToken,
    });

    expect(response).toMatchObject({ status: 200, body: { durationMs: 1000 } });
  });

  it('becomes ready, and exits cleanly on SIGTERM', async () => {
    const { subprocess } = await startBundledServer();

    subprocess.kill('SIGTERM');

    expect(await subprocess).toMatchObject({ exitCode: 0, stderr: '' });
  });

  it.each([
    ['no secret', { SECRET_KEY: '' }, /^Invalid configuration\. SECRET_KEY: .*$/],
    [
      'an unknown database',
      { DATABASE_URL: server.config.DATABASE_URL.replace('all_one_temporary', 'missing') },
      /^PostgreSQL at .* has no database .*$/,
    ],
    [
      'a malformed DATABASE_URL',
      { DATABASE_URL: 'postgres://user:pass#word@127.0.0.1/messenger' },
      /^Cannot use DATABASE_URL \(TypeError: Invalid URL\)\..*$/,
    ],
    ['a port in use', { PORT: new URL(server.url).port }, /^127\.0\.0\.1:\d+ is in use\..*$/],
  ])('exits with one line for %s', async (_name, variables, message) => {
    const { exitCode, stderr } = await runEntryPoint('main', [], variables);

    expect(stderr).toMatch(message);
    expect(exitCode).toBe(1);
  });
});

describe('the moderation script', () => {
  async function signIn(email: string) {
    const code = await server.issueSignInCode(email);
    return sendRequest(server.url, 'POST', '/v1/auth/sessions', { body: { email, code } });
  }

  it('lists a report', async () => {
    const [reporter, reported] = await createTestUsers(server, 2);
    await reporter.callApi('POST', '/v1/reports', {
      userId: reported.id,
      reason: 'spam',
      details: 'Sends adverts',
    });

    const { stdout } = await runEntryPoint('moderate', ['reports']);

    expect(stdout).toMatch(
      new RegExp(`${reported.phoneNumber}.*${reporter.phoneNumber}.*spam.*Sends adverts`),
    );
  });

  it('signs a suspended user out, and refuses their next sign-in', async () => {
    const user = await createTestUser(server);

    await runEntryPoint('moderate', ['suspend', user.phoneNumber]);

    expect(await user.socket.waitForCloseCode()).toBe(UNAUTHORIZED_CLOSE_CODE);
    expect(await signIn(user.email)).toMatchObject({ body: { code: 'account_suspended' } });
  });

  it('lets a restored user sign in', async () => {
    const user = await createTestUser(server);
    await runEntryPoint('moderate', ['suspend', user.phoneNumber]);

    await runEntryPoint('moderate', ['restore', user.phoneNumber]);

    expect(await signIn(user.email)).toMatchObject({ status: 200 });
  });

  it.each([
    [['suspend'], /^Usage: /],
    [['suspend', '0000', '0000'], /^No account has the number 00000000\.$/],
  ])('refuses the parameters %j', async (parameters, message) => {
    expect(await runEntryPoint('moderate', parameters)).toMatchObject({
      exitCode: 1,
      stderr: expect.stringMatching(message),
    });
  });
});
