import {
  createConnectedDeskCall,
  createGroupDeskCall,
  createRingingDeskCall,
  expectTwoWayAudio,
  waitForTone,
} from '@all-one/test-support/desk-phone-calls';
import { beforeEach, describe, expect, it } from 'vitest';
import { DESK_PHONE_TONE_HZ } from '../../dev/fakes/sip-phone/fake-phone-audio';
import { listMediaState } from './support/list-media-state';
import { startProductionMediaServer } from './support/production-media-server';
import { startProductionServerForFile } from './support/production-server';
import { startProductionSipGateway } from './support/production-sip-gateway';

/** Well below the 45 s after which any unanswered call stops ringing. */
const RING_END_TIMEOUT_MS = 30_000;

const server = await startProductionServerForFile();
await startProductionMediaServer(server);
const gateway = await startProductionSipGateway(server);
beforeEach(async () => {
  if (!gateway.app.isRunning()) await gateway.app.start();
});

describe('when the gateway is killed and stays down', () => {
  async function killDuringTransmission() {
    const deskCall = await createGroupDeskCall(gateway);
    deskCall.call.audio.pressKey('*');
    await waitForTone(deskCall.device, DESK_PHONE_TONE_HZ);
    await gateway.app.stop('SIGKILL');
    return deskCall;
  }

  it('ends connected and ringing calls in the app and on the server', async () => {
    const connected = await createConnectedDeskCall(gateway);
    const ringing = await createRingingDeskCall(gateway);

    await gateway.app.stop('SIGKILL');

    await expect
      .poll(() => ringing.device.calls.getIncomingCall(), { timeout: RING_END_TIMEOUT_MS })
      .toBeNull();
    await expect.poll(() => connected.device.calls.isInCall()).toBe(false);
    await expect.poll(() => listMediaState(server)).toEqual([]);
  });

  it("frees the phone's speaker lock for a member", async () => {
    const { device, conversationId } = await killDuringTransmission();
    await expect.poll(() => listMediaState(server)).toEqual([]);

    await device.startTransmission(conversationId);

    expect(device.pushToTalk.getHoldState().phase).toBe('live');
  });
});

it('connects the same phone and user again after the gateway is killed and restarted', async () => {
  const { phone, callee, device } = await createConnectedDeskCall(gateway);
  await gateway.app.killAndRestart();
  await expect.poll(() => device.calls.isInCall()).toBe(false);

  const call = await phone.dialNumber(callee.phoneNumber);
  await device.acceptIncomingCall();

  await expectTwoWayAudio(call, device);
});
