import { systemWallClock } from '@all-one/node-service';
import { findLink } from '@all-one/server/features/assistant/link-repository';
import { REQUEST_TIMEOUT_MS } from '@all-one/server/features/assistant/link-session';
import { deleteProcess } from '@all-one/server/features/presence/presence-repository';
import {
  createTestThread,
  TestThread,
  TIME_ANSWER_PATTERN,
} from '@all-one/test-support/test-assistant';
import { startTestServer, type TestServer } from '@all-one/test-support/test-server';
import { createTestUser } from '@all-one/test-support/test-user';
import { afterAll, beforeEach, expect, it, onTestFinished } from 'vitest';
import { createBundleDirectory } from '../../benchmarks/support/production-server';
import { startProcess } from '../../benchmarks/support/start-process';
import { startFakeAmazon } from '../../dev/fakes/amazon/fake-amazon';
import { findFreePort } from '../../dev/find-free-port';
import { bundleServer } from '../../scripts/bundle-server';

const bundleDirectory = await createBundleDirectory(afterAll);
await bundleServer(bundleDirectory);

let server: TestServer;
let bundledProcess: Awaited<ReturnType<typeof startBundledProcess>>;
beforeEach(async () => {
  server = await startTestServer({ clock: systemWallClock });
  onTestFinished(() => server.stop());
  bundledProcess = await startBundledProcess();
});

/** Runs the production bundle on the database of `server`, as the only process with credentials. */
async function startBundledProcess() {
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const amazon = await startFakeAmazon(url);
  onTestFinished(() => amazon.stop());

  const { DATABASE_URL, SMTP_URL, SECRET_KEY } = server.config;
  const pid = await startProcess(onTestFinished, {
    command: process.execPath,
    commandArguments: ['main.js'],
    readyText: 'Server listening',
    cwd: bundleDirectory,
    env: {
      ...amazon.environment,
      DATABASE_URL,
      SMTP_URL,
      SECRET_KEY,
      HOST: '127.0.0.1',
      PORT: String(port),
    },
  });
  const issueSignInCode = (email: string) => server.issueSignInCode(email);
  return { amazon, pid, thread: await createTestThread({ url, issueSignInCode }, amazon) };
}

it('answers a typed request in the production bundle', async () => {
  const { thread } = bundledProcess;

  expect((await thread.askQuestion()).body).toMatch(TIME_ANSWER_PATTERN);
});

it('fails the request of a killed process without repeating it, and executes the next', async () => {
  const { amazon, pid, thread } = bundledProcess;
  const interruptedRequest = await thread.sendStalledRequest();
  await thread.sendText('flip a coin');

  process.kill(pid, 'SIGKILL');
  await server.restart(() => Object.assign(server.config, amazon.environment));
  const user = await createTestUser(server, thread.user.email);
  // Heartbeats follow PostgreSQL's clock, so the test does what their timeout would.
  const { database } = server.context;
  await deleteProcess(database, (await findLink(database, user.id)).processId);
  server.advanceTime(REQUEST_TIMEOUT_MS);

  expect(
    await new TestThread(user, thread.conversationId, amazon).waitForResponses(2),
  ).toMatchObject([
    { systemEvent: { reason: 'unavailable', requestId: interruptedRequest.id } },
    { body: 'Heads or tails?' },
  ]);
  expect(thread.countEvents('Recognize')).toBe(2);
});
