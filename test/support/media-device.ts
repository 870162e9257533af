import { FakeWebRtc } from '../../dev/fakes/fake-web-rtc';
import { TestAudioDevice } from './test-audio-device';
import { createDirectConversation } from './test-conversations';
import { TestDevice } from './test-device';
import type { TestServer } from './test-server';
import { waitUntil } from './wait-until';

/** A device with real WebRTC. */
export class MediaDevice extends TestDevice {
  readonly audio = new TestAudioDevice(() => this.userId);
  readonly webRtc = new FakeWebRtc(this.audio);

  constructor(server: TestServer, email?: string) {
    super(server, email);
    this.platform.webRtc = this.webRtc;
  }

  get calls() {
    return this.session.calls;
  }

  waitForIncomingCall() {
    return waitUntil(() => this.calls.getIncomingCall());
  }

  /** Returns the current call once it has `phase`. */
  async waitForCallPhase(phase: string) {
    await waitUntil(() => this.calls.getCurrentCall()?.phase === phase);
    return this.calls.getCurrentCall();
  }
}

export async function createMediaDevice(server: TestServer, email?: string) {
  const device = new MediaDevice(server, email);
  await device.signIn();
  return device;
}

export async function createCallDevices(server: TestServer) {
  const { sender, recipient, conversationId } = await createDirectConversation(server);
  const caller = await createMediaDevice(server, sender.email);
  const callee = await createMediaDevice(server, recipient.email);
  return { caller, callee, conversationId };
}

export async function createRingingDevices(server: TestServer) {
  const devices = await createCallDevices(server);
  await devices.caller.calls.startCall(devices.conversationId);
  await devices.caller.waitForCallPhase('connected');
  return { ...devices, call: await devices.callee.waitForIncomingCall() };
}

export async function createDevicesInCall(server: TestServer) {
  const devices = await createRingingDevices(server);
  await devices.callee.calls.joinCall(devices.call);
  await devices.callee.waitForCallPhase('connected');
  return devices;
}
