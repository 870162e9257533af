import { MINUTE_MS } from '@all-one/protocol';
import {
  createConnectedDeskCall,
  expectTwoWayAudio,
  waitForCallState,
} from '@all-one/test-support/desk-phone-calls';
import { createDevicesInCall, createRingingDevices } from '@all-one/test-support/media-device';
import { createTransmittingPair } from '@all-one/test-support/push-to-talk-device';
import { waitUntil } from '@all-one/test-support/wait-until';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { listMediaState } from './support/list-media-state';
import { startProductionMediaServer } from './support/production-media-server';
import { startProductionServerForFile } from './support/production-server';
import { startProductionSipGateway } from './support/production-sip-gateway';
import { runClocks } from './support/run-clocks';

const server = await startProductionServerForFile();
const mediaServer = await startProductionMediaServer(server);
const gateway = await startProductionSipGateway(server);
beforeEach(async () => {
  if (!mediaServer.isRunning()) await mediaServer.start();
});

describe('when the media server is killed and stays down', () => {
  it('ends connected, ringing and SIP calls on every device and on the server', async () => {
    const [connected, deskCall, ringing] = await Promise.all([
      createDevicesInCall(server),
      createConnectedDeskCall(gateway),
      createRingingDevices(server),
    ]);
    const participants = [connected.caller, connected.callee, deskCall.device, ringing.caller];
    runClocks([...participants, ringing.callee]);

    await mediaServer.stop('SIGKILL');

    await expect.poll(() => listMediaState(server)).toEqual([]);
    await expect.poll(() => participants.some(({ calls }) => calls.isInCall())).toBe(false);
    await expect.poll(() => ringing.callee.calls.getIncomingCall()).toBeNull();
    await waitForCallState(deskCall.call, 'ended');
  });

  it("ends a transmission, closes the speaker's microphone and frees the lock", async () => {
    const { speaker, listener, outcome } = await createTransmittingPair(server);

    await mediaServer.stop('SIGKILL');

    expect(await outcome).toBe('connection_lost');
    expect(speaker.webRtc.openMicrophones.size).toBe(0);
    await expect.poll(() => listener.pushToTalk.speakers.getSpeakers()).toEqual([]);
    await expect.poll(() => listMediaState(server)).toEqual([]);
  });

  it('tells the speaker that the recording is lost', async () => {
    const { speaker, outcome } = await createTransmittingPair(server);
    const handleRefusal = vi.fn();
    speaker.session.events.on('commandRefused', handleRefusal);

    await mediaServer.stop('SIGKILL');
    await outcome;
    speaker.advanceTime(2 * MINUTE_MS);

    await expect.poll(() => handleRefusal).toHaveBeenCalledWith({ code: 'invalid_audio' });
  });

  it('sends the next hold as a voice message', async () => {
    const { speaker, listener, conversationId, outcome } = await createTransmittingPair(server);
    runClocks([speaker]);
    await mediaServer.stop('SIGKILL');
    await outcome;

    await speaker.startTransmission(conversationId);
    speaker.advanceTime(1000);
    speaker.pushToTalk.endHold('released');

    expect(await listener.waitForVoiceMessage()).toMatchObject({ senderId: speaker.userId });
  });
});

describe('when the media server is killed and restarted', () => {
  it('lets the listener of the interrupted transmission talk live', async () => {
    const { speaker, listener, conversationId } = await createTransmittingPair(server);
    await listener.openConversation(conversationId);

    await mediaServer.killAndRestart();
    runClocks([speaker, listener]);
    await waitUntil(() => listener.isInRoom(conversationId) && speaker.isInRoom(conversationId));
    await listener.startTransmission(conversationId);

    expect(await speaker.audio.listUserIdsHeardWith(listener.userId)).toEqual([listener.userId]);
  });

  it('resumes a call with audio both ways', async () => {
    const { caller, callee } = await createDevicesInCall(server);
    runClocks([caller, callee]);

    await mediaServer.killAndRestart();

    expect(await callee.audio.listUserIdsHeardWith(caller.userId)).toEqual([caller.userId]);
    expect(await caller.audio.listUserIdsHeardWith(callee.userId)).toEqual([callee.userId]);
  });

  it('resumes a SIP call with audio both ways', async () => {
    const { call, device } = await createConnectedDeskCall(gateway);
    await device.waitForCallPhase('connected');
    runClocks([device]);

    await mediaServer.killAndRestart();

    await expectTwoWayAudio(call, device);
  });
});
