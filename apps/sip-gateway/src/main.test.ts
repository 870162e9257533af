import { expectTwoWayAudio, openUdpSocket } from '@all-one/test-support/desk-phone-calls';
import { createGatewayEnvironment } from '@all-one/test-support/sip-gateway-environment';
import { spawnBundle, startBundle } from '@all-one/test-support/test-bundle';
import { createUserWithSipEndpoint } from '@all-one/test-support/test-sip';
import { startServersForFile } from '@all-one/test-support/test-sip-gateway';
import { createTestUser } from '@all-one/test-support/test-user';
import { createToneDevice } from '@all-one/test-support/tone-device';
import { afterAll, expect, it, onTestFinished } from 'vitest';
import { createBundleDirectory } from '../../../benchmarks/support/production-server';
import { startFakeSipPhone } from '../../../dev/fakes/sip-phone/fake-sip-phone';
import { bundleSipGateway } from '../../../scripts/bundle-server';

const { server } = await startServersForFile();
const bundleDirectory = await createBundleDirectory(afterAll);
await bundleSipGateway(bundleDirectory);
const environment = await createGatewayEnvironment(server.url, server.config.SIP_SECRET);

it('carries a call, then hangs up and exits with status 0 on SIGTERM', async () => {
  const stopProcess = await startBundle(bundleDirectory, environment);
  const { sipUsername, password } = await createUserWithSipEndpoint(server);
  const gateway = { address: environment.SIP_HOST, port: Number(environment.SIP_PORT) };
  const phone = await startFakeSipPhone({ gateway, sipUsername, password });
  onTestFinished(() => phone.stop());
  const callee = await createTestUser(server);
  const device = await createToneDevice(callee);
  const call = await phone.dialNumber(callee.phoneNumber);
  await device.acceptIncomingCall();
  await expectTwoWayAudio(call, device);

  const result = await stopProcess('SIGTERM');

  expect(result).toMatchObject({ exitCode: 0, stderr: '' });
  expect(call.state).toBe('ended');
});

it('exits with one line if its port is in use', async () => {
  const { port } = (await openUdpSocket()).socket.address();

  const { exitCode, stderr } = await spawnBundle(bundleDirectory, {
    ...environment,
    SIP_PORT: port,
  });

  expect(exitCode).toBe(1);
  expect(stderr).toMatch(/^Cannot listen for SIP .* SIP_PORT .*$/);
});

it('exits with one line if its certificate is missing', async () => {
  const paths = { SIP_TLS_CERTIFICATE_PATH: 'missing.pem', SIP_TLS_KEY_PATH: 'missing.pem' };

  const { exitCode, stderr } = await spawnBundle(bundleDirectory, { ...environment, ...paths });

  expect(exitCode).toBe(1);
  expect(stderr).toMatch(/^Cannot load SIP_TLS_CERTIFICATE_PATH .*missing\.pem.*$/);
});
