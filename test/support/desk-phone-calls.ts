import { bindUdpSocket } from '@all-one/sip-gateway/transport/udp-socket';
import { expect, onTestFinished } from 'vitest';
import { DESK_PHONE_TONE_HZ } from '../../dev/fakes/sip-phone/fake-phone-audio';
import type { FakeCallState, FakeSipCall } from '../../dev/fakes/sip-phone/fake-sip-call';
import type {
  DialOptions,
  FakeSipPhone,
  FakeSipPhoneOptions,
} from '../../dev/fakes/sip-phone/fake-sip-phone';
import type { ToneDetector } from '../../dev/fakes/sip-phone/tone-detector';
import { ALLOWED_ADDRESS, createGroupWithSipEndpoint, createUserWithSipEndpoint } from './test-sip';
import type { TestSipGateway } from './test-sip-gateway';
import { createTestUser } from './test-user';
import { APP_TONE_HZ, createToneDevice, type ToneDevice } from './tone-device';
import { waitUntil } from './wait-until';

export const UNKNOWN_NUMBER = '00000000';

type CallOptions = DialOptions & Partial<FakeSipPhoneOptions> & { allowedIps?: string[] };

export function waitForCallState(call: FakeSipCall, state: FakeCallState) {
  return expect.poll(() => call.state).toBe(state);
}

export async function waitForFinalStatus(call: FakeSipCall) {
  return (await waitUntil(() => call.response)).status;
}

/** Waits until the gateway has received every SIP message that `phone` has sent, such as an ACK. */
export async function waitForDelivery(phone: FakeSipPhone) {
  expect(await phone.sendRequest('OPTIONS')).toMatchObject({ status: 200 });
}

/** Waits until `toneHz` is heard from now on. */
export function waitForTone({ toneDetector }: { toneDetector: ToneDetector }, toneHz: number) {
  toneDetector.detectedTonesHz = [];
  return expect.poll(() => toneDetector.detectedTonesHz).toContain(toneHz);
}

export async function expectTwoWayAudio(call: FakeSipCall, device: ToneDevice) {
  await waitForTone(device, DESK_PHONE_TONE_HZ);
  await waitForTone(call.audio, APP_TONE_HZ);
}

/** Opens a loopback socket for one test, and collects what it receives. */
export async function openUdpSocket(address = '127.0.0.1') {
  const socket = await bindUdpSocket({ address, port: 0 });
  onTestFinished(() => void socket.close());
  const datagrams: Buffer[] = [];
  socket.on('message', (data) => datagrams.push(data));
  return { socket, datagrams };
}

/** Starts a phone with the credentials of a new user's endpoint. */
export async function createDeskPhone(gateway: TestSipGateway, options: CallOptions = {}) {
  const { allowedIps = [ALLOWED_ADDRESS] } = options;
  const endpoint = await createUserWithSipEndpoint(gateway.server, { allowedIps });
  return { endpoint, phone: await gateway.startPhone(endpoint, options) };
}

export async function createRingingDeskCall(gateway: TestSipGateway, options: CallOptions = {}) {
  const { endpoint, phone } = await createDeskPhone(gateway, options);
  const callee = await createTestUser(gateway.server);
  const device = await createToneDevice(callee);
  const call = await phone.dialNumber(callee.phoneNumber, options);
  await waitForCallState(call, 'ringing');
  const { id: callId } = await device.waitForIncomingCall();
  return { endpoint, phone, call, callee, device, callId };
}

export async function createConnectedDeskCall(gateway: TestSipGateway, options: CallOptions = {}) {
  const deskCall = await createRingingDeskCall(gateway, options);
  await deskCall.device.acceptIncomingCall();
  await waitForCallState(deskCall.call, 'connected');
  await waitForDelivery(deskCall.phone);
  return deskCall;
}

/** Dials a group's number. `device` belongs to the group's owner, and has the conversation open. */
export async function createGroupDeskCall(gateway: TestSipGateway, options: CallOptions = {}) {
  const group = await createGroupWithSipEndpoint(gateway.server);
  const device = await createToneDevice(group.owner);
  await device.openConversation(group.conversationId);
  const phone = await gateway.startPhone(group.endpoint, options);
  const call = await phone.dialNumber(group.phoneNumber, options);
  await waitForCallState(call, 'connected');
  return { ...group, phone, call, device };
}
