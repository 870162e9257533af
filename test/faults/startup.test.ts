import { sendRequest } from '@all-one/test-support/send-request';
import { expect, it, onTestFinished } from 'vitest';
import { createTemporaryDatabase } from '../../dev/database';
import { AppProcess } from './support/app-process';
import { startProductionServer } from './support/production-server';

it('migrates an empty database when four servers start together', async () => {
  const database = await createTemporaryDatabase();
  const settings = {
    DATABASE_URL: database.url,
    SMTP_URL: 'smtp://127.0.0.1',
    SECRET_KEY: 'x'.repeat(32),
    PORT: 0,
  };
  const servers = Array.from({ length: 4 }, () => new AppProcess('server', settings));
  onTestFinished(async () => {
    await Promise.all(servers.map((server) => server.stop('SIGKILL')));
    await database.drop();
  });

  await Promise.all(servers.map((server) => server.start()));

  expect(servers.map((server) => server.isRunning())).toEqual([true, true, true, true]);
});

it('reports that it is not ready for as long as PostgreSQL is unreachable', async () => {
  const server = await startProductionServer();
  const isReady = async () => (await sendRequest(server.url, 'GET', '/health')).status === 200;

  server.databaseProxy.cutConnections();
  await expect.poll(isReady).toBe(false);
  server.databaseProxy.restoreConnections();

  await expect.poll(isReady).toBe(true);
});
