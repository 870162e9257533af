import { holdConversationLock } from '@all-one/test-support/hold-row-lock';
import { createDirectConversation } from '@all-one/test-support/test-conversations';
import { expect, it } from 'vitest';
import { startProductionServer } from './support/production-server';

/** Deletes an account, and holds the job that erases its messages in mid-run. */
async function startBlockedJob() {
  const server = await startProductionServer();
  const { sender, conversationId } = await createDirectConversation(server);
  await sender.sendMessage(conversationId);
  const { waitForWaiters, releaseLock } = await holdConversationLock(server, conversationId);
  await sender.callApi('DELETE', '/v1/me');
  await waitForWaiters(1);
  const listBodies = () => server.queryRows('SELECT body FROM messages WHERE body IS NOT NULL');
  return { server, releaseLock, listBodies };
}

it('finishes a job that was running when the server was killed', async () => {
  const { server, releaseLock, listBodies } = await startBlockedJob();

  await server.app.stop('SIGKILL');
  await releaseLock();
  await server.app.start();

  await expect.poll(listBodies).toEqual([]);
});

it('finishes a job that was running when PostgreSQL became unreachable', async () => {
  const { server, releaseLock, listBodies } = await startBlockedJob();

  server.databaseProxy.cutConnections();
  await releaseLock();
  await expect.poll(() => server.logLines.join()).toContain('Failed to fail jobs');
  server.databaseProxy.restoreConnections();

  await expect.poll(listBodies).toEqual([]);
});
