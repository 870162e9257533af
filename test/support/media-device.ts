import { FakeWebRtc } from '../../dev/fakes/fake-web-rtc';
import { TestDevice } from './test-device';
import type { TestServer } from './test-server';

/** A device with real WebRTC. Its microphone sends the user's id, so a test can tell who is heard. */
export class MediaDevice extends TestDevice {
  readonly receivedPayloads: string[] = [];
  readonly webRtc = new FakeWebRtc({
    readFrame: () => Buffer.from(this.userId),
    playPacket: ({ payload }) => this.receivedPayloads.push(payload.toString()),
  });
}

export async function createMediaDevice(server: TestServer, email?: string) {
  const device = new MediaDevice(server, email);
  device.platform.webRtc = device.webRtc;
  await device.signIn();
  return device;
}
