import { systemClock } from '@all-one/common';
import { READY_TONE_HZ } from '@all-one/sip-gateway/audio/tones';
import { waitForTone } from '@all-one/test-support/desk-phone-calls';
import {
  createGroupWithSipEndpoint,
  createUserWithSipEndpoint,
  type TestSipEndpoint,
} from '@all-one/test-support/test-sip';
import { startServersForFile, startTestSipGateway } from '@all-one/test-support/test-sip-gateway';
import { createTestUser } from '@all-one/test-support/test-user';
import { APP_TONE_HZ, createToneDevice } from '@all-one/test-support/tone-device';
import { expect, it } from 'vitest';
import { BARESIP_TONE_HZ, startBaresip } from './start-baresip';

const { server } = await startServersForFile();

async function startGatewayWithBaresip(endpoint: TestSipEndpoint, options) {
  const { config } = await startTestSipGateway(server, {}, systemClock);
  const port = options.transport === 'tls' ? config.SIP_TLS_PORT : config.SIP_PORT;
  return startBaresip(endpoint, {
    ...options,
    port,
    certificatePath: config.SIP_TLS_CERTIFICATE_PATH,
  });
}

async function connectCall(options) {
  const baresip = await startGatewayWithBaresip(await createUserWithSipEndpoint(server), options);
  const callee = await createTestUser(server);
  const device = await createToneDevice(callee);
  baresip.sendCommand('dial', callee.phoneNumber);
  await device.acceptIncomingCall();
  await baresip.waitForOutput('Call established');
  return { baresip, device };
}

it.each([
  { transport: 'udp', codec: 'PCMU', isEncrypted: false },
  { transport: 'tcp', codec: 'opus/48000/2', isEncrypted: false },
  { transport: 'tls', codec: 'PCMA', isEncrypted: true },
  { transport: 'tls', codec: 'opus/48000/2', isEncrypted: true },
])(
  'carries a tone both ways in $codec over $transport with isEncrypted=$isEncrypted',
  async (options) => {
    const { baresip, device } = await connectCall(options);

    await waitForTone(device, BARESIP_TONE_HZ);
    await expect.poll(baresip.listDetectedTonesHz).toContain(APP_TONE_HZ);
  },
);

it('ends the call in the app when baresip hangs up', async () => {
  const { baresip, device } = await connectCall({ transport: 'tls', codec: 'PCMU' });

  baresip.sendCommand('hangup');

  await expect.poll(() => device.calls.isInCall()).toBe(false);
});

it('ends the call in baresip when the user hangs up', async () => {
  const { baresip, device } = await connectCall({ transport: 'tcp', codec: 'PCMU' });

  device.calls.hangUp();

  await baresip.waitForOutput('session closed');
});

it("takes a group's speaker lock with *", async () => {
  const { endpoint, owner, conversationId, phoneNumber } = await createGroupWithSipEndpoint(server);
  const device = await createToneDevice(owner);
  await device.openConversation(conversationId);
  const baresip = await startGatewayWithBaresip(endpoint, { transport: 'udp', codec: 'PCMU' });
  baresip.sendCommand('dial', phoneNumber);
  await baresip.waitForOutput('Call established');

  baresip.sendCommand('sndcode', '*');

  await waitForTone(device, BARESIP_TONE_HZ);
  await expect.poll(baresip.listDetectedTonesHz).toEqual([READY_TONE_HZ]);
});
