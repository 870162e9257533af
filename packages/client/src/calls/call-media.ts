import { type RoomParticipant, SECOND_MS } from '@all-one/protocol';
import type { MicrophoneTrack, RoomLink, RoomLinkOptions } from '@all-one/room-client';
import { createRoomLink } from '../rooms/create-room-link';
import type { SessionContext } from '../session-context';

/** Constant, because a call that does not reconnect soon ends anyway. */
export const RETRY_DELAY_MS = SECOND_MS;

export interface CallMediaHandlers extends Pick<
  RoomLinkOptions,
  'fetchRoomAccess' | 'onConnect' | 'onDisconnect' | 'onRefusal'
> {
  onParticipants(participants: RoomParticipant[]): void;
}

/** Keeps a call's microphone and its mute state connected to the call's room. */
export class CallMedia {
  private readonly link: RoomLink;

  constructor(
    context: SessionContext,
    private readonly microphone: MicrophoneTrack,
    handlers: CallMediaHandlers,
  ) {
    this.link = createRoomLink(context, {
      ...handlers,
      preparePeer: (peer) => peer.setMicrophone(microphone),
      getRetryDelayMs: () => RETRY_DELAY_MS,
      onEvent: (event) => {
        if (event.type === 'participants') handlers.onParticipants(event.participants);
      },
      onConnect: () => {
        this.sendMuteState();
        handlers.onConnect();
      },
    });
  }

  start(): void {
    this.link.start();
  }

  /** Also closes the microphone. */
  stop(): void {
    this.link.stop();
    this.microphone.stop();
  }

  setMuted(isMuted: boolean): void {
    this.microphone.enabled = !isMuted;
    this.sendMuteState();
  }

  private sendMuteState(): void {
    const isMuted = !this.microphone.enabled;
    this.link.findOpenConnection()?.sendCommand({ type: 'mute', isMuted });
  }
}
