import { randomBytes } from 'node:crypto';
import type { SipSessionFailure } from '@all-one/protocol';
import type { CallAddresses } from '../access/call-addresses';
import { AudioRelay, type InputPacket } from '../audio/audio-relay';
import type { GatewayContext } from '../gateway-context';
import type { MediaSockets } from '../rtp/port-pool';
import { RtpSession } from '../rtp/rtp-session';
import { KEYING_MATERIAL_BYTES } from '../rtp/srtp';
import { isOnHold } from '../sdp/remote-description';
import type { NegotiatedAudio } from '../sdp/sdp-negotiator';
import { CallRoom } from './call-room';
import { TalkKey } from './talk-key';
import type { SipSession } from './watch-session';

export interface CallMediaOptions {
  session: SipSession;
  /** Closed by `stop`. */
  sockets: MediaSockets;
  addresses: CallAddresses;
}

export interface MediaListeners {
  onRoomConnect(): void;
  onFailure(failure: SipSessionFailure): void;
}

/** Connects the phone's audio to the room's. */
export class CallMedia {
  readonly localKeyingMaterial = randomBytes(KEYING_MATERIAL_BYTES);
  readonly room: CallRoom;
  /** Null unless the room is a push-to-talk room. */
  readonly talkKey: TalkKey | null = null;
  private readonly phone: RtpSession;
  private readonly relayToPhone: AudioRelay;
  private readonly relayToRoom: AudioRelay;
  private hasStarted = false;

  constructor(
    context: GatewayContext,
    private readonly options: CallMediaOptions,
    listeners: MediaListeners,
  ) {
    const { session, sockets, addresses } = options;
    this.room = new CallRoom(context, session, {
      onAudio: (packet) => this.relayToPhone.relayPacket(packet),
      onEvent: (event) => this.talkKey?.handleRoomEvent(event),
      onConnect: () => listeners.onRoomConnect(),
      onDisconnect: () => this.talkKey?.releaseSpeakerLock(),
      onTimeout: () => listeners.onFailure('media_unavailable'),
    });
    this.phone = new RtpSession(context.clocks, {
      sockets,
      addresses,
      localKeyingMaterial: this.localKeyingMaterial,
      onAudio: (packet) => this.handlePhoneAudio(packet),
      onKey: (key) => this.talkKey?.handleKey(key, 'rtp'),
      onInactivity: () => listeners.onFailure('no_audio'),
    });
    this.relayToPhone = new AudioRelay(context.clocks.audio, this.phone);
    this.relayToRoom = new AudioRelay(context.clocks.audio, this.room);
    if (session.room.mode === 'push-to-talk') {
      this.talkKey = new TalkKey({
        sendCommand: (command) => this.room.sendCommand(command),
        playTone: (samples) => this.relayToPhone.playTone(samples),
      });
    }
  }

  applyNegotiation(audio: NegotiatedAudio): void {
    this.phone.applyNegotiation(audio);
    // The group must not hear the PBX's music on hold.
    if (isOnHold(audio.remote)) this.talkKey?.releaseSpeakerLock();
    if (this.hasStarted) return;

    // A PBX and the app both take a pause in the packets for a lost connection. In a push-to-talk
    // room that is intended: it frees the speaker lock of a phone that has vanished.
    this.hasStarted = true;
    this.relayToPhone.startSilence();
    if (!this.talkKey) this.relayToRoom.startSilence();
  }

  stop(): void {
    this.room.stop();
    this.phone.stop();
    this.relayToPhone.stop();
    this.relayToRoom.stop();
    this.options.sockets.close();
  }

  private handlePhoneAudio(packet: InputPacket): void {
    if (!this.talkKey || this.talkKey.hasSpeakerLock()) this.relayToRoom.relayPacket(packet);
  }
}
