import { createCodec } from '@all-one/sip-gateway/audio/codecs';
import { FakeWebRtc } from '../../dev/fakes/fake-web-rtc';
import { ToneDetector } from '../../dev/fakes/sip-phone/tone-detector';
import { createToneSource } from '../../dev/fakes/sip-phone/tone-source';
import { PushToTalkDevice } from './push-to-talk-device';
import type { TestUser } from './test-user';

export const APP_TONE_HZ = 700;

/** The app's client, with a microphone that sends a tone and a speaker that recognizes tones. */
export class ToneDevice extends PushToTalkDevice {
  readonly toneDetector = new ToneDetector();

  constructor(user: TestUser) {
    super(user.server, user.email);
    const codec = createCodec('OPUS');
    this.platform.webRtc = new FakeWebRtc({
      readFrame: createToneSource('OPUS', APP_TONE_HZ),
      playPacket: ({ payload }) => this.toneDetector.addSamples(codec.decodePayload(payload)),
    });
  }

  async acceptIncomingCall() {
    await this.calls.joinCall(await this.waitForIncomingCall());
  }
}

export async function createToneDevice(user: TestUser) {
  const device = new ToneDevice(user);
  await device.signIn();
  return device;
}
