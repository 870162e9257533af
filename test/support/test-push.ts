import { randomBytes } from 'node:crypto';
import { afterAll } from 'vitest';
import { FakeApnsServer } from '../../dev/fakes/fake-apns-server';
import { startTestServer } from './test-server';
import type { TestUser } from './test-user';
import { waitUntil } from './wait-until';

export async function listPushPayloads(user: TestUser) {
  return (await user.listEvents('push')).map((frame) => frame.payload);
}

export async function registerPushToken(
  user: TestUser,
  pushToken = randomBytes(32).toString('hex'),
) {
  await user.callApi('PUT', '/v1/push/token', { pushToken, isSandbox: false });
  return pushToken;
}

/** Starts a server that sends to a fake APNs. Both stop after the file's tests. */
export async function startServerWithApns() {
  const apns = new FakeApnsServer();
  const server = await startTestServer({ apns: await apns.start() });
  afterAll(async () => {
    await server.stop();
    await apns.stop();
  });

  function listPushJobs() {
    return server.queryRows(
      `SELECT id, last_error FROM graphile_worker.jobs WHERE task_identifier = 'sendDevicePushes'`,
    );
  }

  /** Waits until every queued push has been sent or has failed. */
  async function waitForPushJobs() {
    await waitUntil(async () => (await listPushJobs()).every((job) => job.last_error));
  }

  async function retryPushJobs() {
    const jobIds = (await listPushJobs()).map((job) => job.id);
    await server.queryRows('SELECT graphile_worker.reschedule_jobs($1, run_at := now())', [jobIds]);
    await waitUntil(async () => (await listPushJobs()).length === 0);
  }

  async function listApnsPushes(pushToken: string) {
    await waitForPushJobs();
    return apns.pushes.filter((push) => push.pushToken === pushToken);
  }

  /** Runs `action` while APNs refuses connections, then lets the failed jobs run again. */
  async function runDuringApnsOutage(action: () => Promise<unknown>) {
    await apns.restart(async () => {
      await action();
      await waitForPushJobs();
    });
    await retryPushJobs();
  }

  return { server, apns, waitForPushJobs, retryPushJobs, listApnsPushes, runDuringApnsOutage };
}
