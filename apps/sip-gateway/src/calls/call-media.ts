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
import { PushToTalkKey } from './push-to-talk-key';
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
  readonly pushToTalkKey: PushToTalkKey | null = null;
  private readonly rtpSession: RtpSession;
  private readonly relayToPhone: AudioRelay;
  private readonly relayToRoom: AudioRelay;
  private hasStartedSilence = false;

  constructor(
    context: GatewayContext,
    private readonly options: CallMediaOptions,
    listeners: MediaListeners,
  ) {
    const { session, sockets, addresses } = options;
    this.room = new CallRoom(context, session, {
      onAudio: (packet) => this.relayToPhone.relayPacket(packet),
      onEvent: (event) => this.pushToTalkKey?.handleRoomEvent(event),
      onConnect: () => listeners.onRoomConnect(),
      onDisconnect: () => this.pushToTalkKey?.releaseSpeakerLock(),
      onTimeout: () => listeners.onFailure('media_unavailable'),
    });
    this.rtpSession = new RtpSession(context.clocks, {
      sockets,
      addresses,
      localKeyingMaterial: this.localKeyingMaterial,
      onAudio: (packet) => this.handlePhoneAudio(packet),
      onKey: (key) => this.pushToTalkKey?.handleKey(key, 'rtp'),
      onInactivity: () => listeners.onFailure('no_audio'),
    });
    this.relayToPhone = new AudioRelay(context.clocks.audio, this.rtpSession);
    this.relayToRoom = new AudioRelay(context.clocks.audio, this.room);
    if (session.room.mode === 'push-to-talk') {
      this.pushToTalkKey = new PushToTalkKey({
        sendCommand: (command) => this.room.sendCommand(command),
        playTone: (samples) => this.relayToPhone.playTone(samples),
      });
    }
  }

  applyNegotiation(audio: NegotiatedAudio): void {
    this.rtpSession.applyNegotiation(audio);
    // The group must not hear the PBX's music on hold.
    if (isOnHold(audio.remote)) this.pushToTalkKey?.releaseSpeakerLock();
    if (this.hasStartedSilence) return;

    // A PBX and the app both treat a gap in the packets as a lost connection. In a push-to-talk
    // room that is intended: it frees the speaker lock of a phone that is unreachable.
    this.hasStartedSilence = true;
    this.relayToPhone.startSilence();
    if (!this.pushToTalkKey) this.relayToRoom.startSilence();
  }

  stop(): void {
    this.room.stop();
    this.rtpSession.stop();
    this.relayToPhone.stop();
    this.relayToRoom.stop();
    this.options.sockets.close();
  }

  private handlePhoneAudio(packet: InputPacket): void {
    if (!this.pushToTalkKey || this.pushToTalkKey.hasSpeakerLock()) {
      this.relayToRoom.relayPacket(packet);
    }
  }
}
