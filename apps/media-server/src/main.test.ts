import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { CALL_RECONNECT_TIMEOUT_MS } from '@all-one/protocol';
import { spawnBundle, startBundle } from '@all-one/test-support/test-bundle';
import {
  advanceCallTime,
  connectToCall,
  createConnectedCall,
  getCall,
} from '@all-one/test-support/test-calls';
import { createTestMediaConfig } from '@all-one/test-support/test-media-server';
import { startTestServer } from '@all-one/test-support/test-server';
import { waitUntil } from '@all-one/test-support/wait-until';
import { afterAll, expect, it, onTestFinished } from 'vitest';
import { createBundleDirectory } from '../../../benchmarks/support/production-server';
import { bundleMediaServer } from '../../../scripts/bundle-server';

const server = await startTestServer();
afterAll(() => server.stop());
const bundleDirectory = await createBundleDirectory(afterAll);
await bundleMediaServer(bundleDirectory);
const config = await createTestMediaConfig(server);

it('unregisters and exits with status 0 on SIGTERM during a call', async () => {
  const stopProcess = await startBundle(bundleDirectory, config);
  await createConnectedCall(server);

  const result = await stopProcess('SIGTERM');

  expect(result).toMatchObject({ exitCode: 0, stderr: '' });
  expect(await server.queryRows('SELECT FROM media_servers')).toEqual([]);
});

it('exits with one line if its UDP port is in use', async () => {
  const socket = createSocket('udp4').bind(config.MEDIA_UDP_PORT, '127.0.0.1');
  onTestFinished(() => void socket.close());
  await once(socket, 'listening');

  const { exitCode, stderr } = await spawnBundle(bundleDirectory, config);

  expect(exitCode).toBe(1);
  expect(stderr).toMatch(/^Cannot listen on UDP port \d+ .* set MEDIA_UDP_PORT.*$/);
});

it('resumes a call when it is killed and started again', { timeout: 60_000 }, async () => {
  const stopProcess = await startBundle(bundleDirectory, config);
  const { caller, callee, callId } = await createConnectedCall(server);
  await stopProcess('SIGKILL');

  await startBundle(bundleDirectory, config);
  await connectToCall(caller, callId);
  const calleeClient = await connectToCall(callee, callId);
  await advanceCallTime(server, CALL_RECONNECT_TIMEOUT_MS);

  expect(await calleeClient.audio.listUserIdsHeardWith(caller.id)).toEqual([caller.id]);
  expect(await getCall(caller, callId)).toMatchObject({ state: 'live' });
});

it('leaves nobody busy when it is killed and not replaced', async () => {
  const stopProcess = await startBundle(bundleDirectory, config);
  const { caller, callId } = await createConnectedCall(server);

  await stopProcess('SIGKILL');
  await server.queryRows(`UPDATE media_servers SET heartbeat_at = now() - interval '1 minute'`);
  await waitUntil(async () => (await getCall(caller, callId)).ownParticipation.deadlineAt, 20_000);
  await advanceCallTime(server, CALL_RECONNECT_TIMEOUT_MS);

  expect(await getCall(caller, callId)).toMatchObject({
    state: 'ended',
    participants: [{ state: 'left' }, { state: 'left' }],
  });
});
