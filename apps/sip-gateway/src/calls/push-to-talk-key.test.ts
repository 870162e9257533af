import {
  createGroupDeskCall,
  waitForCallState,
  waitForFinalStatus,
  waitForTone,
} from '@all-one/test-support/desk-phone-calls';
import { connectToPushToTalkRoom } from '@all-one/test-support/test-room';
import { createGroupWithSipEndpoint } from '@all-one/test-support/test-sip';
import { startServersForFile, startTestSipGateway } from '@all-one/test-support/test-sip-gateway';
import { APP_TONE_HZ } from '@all-one/test-support/tone-device';
import { expect, it } from 'vitest';
import { DESK_PHONE_TONE_HZ } from '../../../../dev/fakes/sip-phone/fake-phone-audio';
import { BUSY_TONE_HZ, READY_TONE_HZ, RELEASE_TONE_HZ } from '../audio/tones';

const { server } = await startServersForFile();
const STAR_INFO = {
  headers: { 'content-type': 'application/dtmf-relay' },
  body: 'Signal=*\r\nDuration=160\r\n',
};

async function createTalkingDeskCall() {
  const deskCall = await createGroupDeskCall(await startTestSipGateway(server));
  const otherClient = await connectToPushToTalkRoom(deskCall.otherMember, deskCall.conversationId);
  deskCall.call.audio.pressKey('*');
  await waitForTone(deskCall.device, DESK_PHONE_TONE_HZ);
  const tryAcquireLock = async () =>
    (await otherClient.requestSpeakerLock()).type === 'transmission.granted';
  return { ...deskCall, tryAcquireLock };
}

it("forwards the group's speaker to the phone, and nothing from a phone without the lock", async () => {
  const { call, device, conversationId } = await createGroupDeskCall(
    await startTestSipGateway(server),
  );

  await device.startTransmission(conversationId);

  await waitForTone(call.audio, APP_TONE_HZ);
  expect(device.toneDetector.detectedTonesHz).toEqual([]);
});

it.each([
  ['an RTP event', 'PCMU', (call) => call.audio.pressKey('*')],
  ['an RTP event', 'OPUS', (call) => call.audio.pressKey('*')],
  ['INFO', 'PCMA', (call) => call.sendRequest('INFO', STAR_INFO)],
])(
  'takes the speaker lock, with a ready tone, for * as %s in a %s call',
  async (_method, codecName, pressStar) => {
    const { call, device } = await createGroupDeskCall(await startTestSipGateway(server), {
      codecName,
    });

    await pressStar(call);

    await waitForTone(device, DESK_PHONE_TONE_HZ);
    await expect.poll(() => call.audio.toneDetector.detectedTonesHz).toEqual([READY_TONE_HZ]);
  },
);

it('releases the lock at the next *, and saves a voice message', async () => {
  const { call, device, member, tryAcquireLock } = await createTalkingDeskCall();

  call.audio.pressKey('*');

  await waitForTone(call.audio, RELEASE_TONE_HZ);
  expect(await device.waitForVoiceMessage()).toMatchObject({ senderId: member.id });
  expect(await tryAcquireLock()).toBe(true);
});

it('plays a busy tone, and then the speaker again, if a member has the lock', async () => {
  const { call, device, conversationId } = await createGroupDeskCall(
    await startTestSipGateway(server),
  );
  await device.startTransmission(conversationId);

  call.audio.pressKey('*');

  await waitForTone(call.audio, BUSY_TONE_HZ);
  await waitForTone(call.audio, APP_TONE_HZ);
});

it.each([
  ['another key', (call) => call.audio.pressKey('#')],
  ['the same press repeated as INFO', (call) => call.sendRequest('INFO', STAR_INFO)],
])('keeps the lock after %s', async (_description, sendKey) => {
  const { call, device, tryAcquireLock } = await createTalkingDeskCall();

  await sendKey(call);

  await expect.poll(() => call.audio.toneDetector.currentToneHz).toBeNull();
  await waitForTone(device, DESK_PHONE_TONE_HZ);
  expect(call.audio.toneDetector.detectedTonesHz).not.toContain(RELEASE_TONE_HZ);
  expect(await tryAcquireLock()).toBe(false);
});

it.each([
  ['hangs up', (call) => call.hangUp()],
  ['goes on hold', (call) => call.setDirection('sendonly')],
  ['stops sending', (call) => (call.audio.isSending = false)],
])('frees the lock when the phone %s', async (_description, interruptCall) => {
  const { call, tryAcquireLock } = await createTalkingDeskCall();

  await interruptCall(call);

  await expect.poll(tryAcquireLock, { interval: 200 }).toBe(true);
});

it("responds 403 to a member's endpoint that the group has not permitted", async () => {
  const gateway = await startTestSipGateway(server);
  const { owner, endpoint, phoneNumber, permissionPath } = await createGroupWithSipEndpoint(server);
  await owner.callApi('DELETE', permissionPath);
  const phone = await gateway.startPhone(endpoint);

  expect(await waitForFinalStatus(await phone.dialNumber(phoneNumber))).toBe(403);
});

it('sends BYE when the group withdraws the permission', async () => {
  const { call, owner, permissionPath } = await createGroupDeskCall(
    await startTestSipGateway(server),
  );

  await owner.callApi('DELETE', permissionPath);

  await waitForCallState(call, 'ended');
});
