import { BUSY_TONE_HZ, READY_TONE_HZ, RELEASE_TONE_HZ } from '@all-one/sip-gateway/audio/tones';
import type { SipResponse } from '@all-one/sip-gateway/sip/message';
import type { SocketAddress } from '@all-one/sip-gateway/transport/udp-socket';
import type { SipCredentials } from '../fakes/sip-phone/answer-challenge';
import { DESK_PHONE_TONE_HZ } from '../fakes/sip-phone/fake-phone-audio';
import type { FakeSipCall } from '../fakes/sip-phone/fake-sip-call';
import { type FakeSipPhone, startFakeSipPhone } from '../fakes/sip-phone/fake-sip-phone';
import type { DeskPhoneFields, DeskPhoneState, SpeedDial } from './desk-phone-state';

const TEXT_BY_CALL_STATE = {
  dialling: 'Dialling…',
  ringing: 'Ringing…',
  connected: 'Connected',
  ended: 'Call ended',
};
const TEXT_BY_TONE_HZ = new Map([
  [READY_TONE_HZ, 'Ready tone: talking'],
  [BUSY_TONE_HZ, 'Busy tone: listening'],
  [RELEASE_TONE_HZ, 'End tone: listening'],
]);

function describeFailure(response: SipResponse | null): string {
  return response ? `${response.status} ${response.reason}` : 'No response';
}

/** The one fake phone that the preview's panel operates. */
export class DeskPhone {
  private phone?: FakeSipPhone;
  private call?: FakeSipCall;
  private registrationText = 'Idle';

  constructor(
    private readonly gateway: SocketAddress,
    private readonly initialCredentials: SipCredentials,
    private readonly speedDials: SpeedDial[],
  ) {}

  getState(): DeskPhoneState {
    const isConnected = this.call?.state === 'connected';
    const toneDetector = isConnected ? this.call?.audio.toneDetector : undefined;
    const talkKeyTexts = (toneDetector?.detectedTonesHz ?? []).flatMap(
      (toneHz) => TEXT_BY_TONE_HZ.get(toneHz) ?? [],
    );
    return {
      initialFields: {
        ...this.initialCredentials,
        dialledNumber: this.speedDials[0]?.phoneNumber ?? '',
      },
      speedDials: this.speedDials,
      statusText: this.getStatusText(),
      isInCall: this.call?.isActive() ?? false,
      isConnected,
      sentToneHz: DESK_PHONE_TONE_HZ,
      heardToneHz: toneDetector?.currentToneHz ?? null,
      talkKeyText: talkKeyTexts.at(-1) ?? null,
    };
  }

  async registerAccount(fields: DeskPhoneFields): Promise<void> {
    const phone = await this.restartPhone(fields);
    this.registrationText = 'Registering…';
    const response = await phone.sendRequest('REGISTER');
    this.registrationText = response?.status === 200 ? 'Registered' : describeFailure(response);
  }

  async dialNumber(fields: DeskPhoneFields): Promise<void> {
    const phone = await this.restartPhone(fields);
    this.call = await phone.dialNumber(fields.dialledNumber);
  }

  pressStarKey(): void {
    this.call?.audio.pressKey('*');
  }

  async hangUp(): Promise<void> {
    await this.call?.hangUp();
  }

  stop(): void {
    this.phone?.stop();
    this.phone = undefined;
    this.call = undefined;
  }

  private getStatusText(): string {
    if (!this.call) return this.registrationText;
    const { state, response } = this.call;
    return state === 'rejected' ? describeFailure(response) : TEXT_BY_CALL_STATE[state];
  }

  private async restartPhone({ sipUsername, password }: DeskPhoneFields): Promise<FakeSipPhone> {
    await this.hangUp();
    const phone = await startFakeSipPhone({ gateway: this.gateway, sipUsername, password });
    this.stop();
    this.phone = phone;
    return phone;
  }
}
