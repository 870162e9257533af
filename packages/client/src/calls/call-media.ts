import type { CancelTimer } from '@all-one/common';
import {
  ApiError,
  type ErrorCode,
  type RoomAccess,
  type RoomParticipant,
  SECOND_MS,
} from '@all-one/protocol';
import { type MicrophoneTrack, RoomConnection } from '@all-one/room-client';
import type { Unsubscribe } from '../platform';
import type { SessionContext } from '../session-context';

const RETRY_DELAY_MS = SECOND_MS;
const TRANSIENT_ERROR_CODES: ErrorCode[] = ['internal_error', 'media_unavailable', 'unauthorized'];

export interface CallMediaHandlers {
  fetchRoomAccess(): Promise<RoomAccess>;
  onConnect(): void;
  onDisconnect(): void;
  onParticipants(participants: RoomParticipant[]): void;
  /** The server or the media server has refused this device for good. */
  onRefusal(error: ApiError): void;
}

/** Keeps a call's microphone connected to its room, and reconnects until it is stopped. */
export class CallMedia {
  private room: RoomConnection | null = null;
  /** Identifies the current attempt, so that a late result of an earlier one is ignored. */
  private attemptId = 0;
  private cancelRetry?: CancelTimer;
  private unsubscribeFromNetwork?: Unsubscribe;

  constructor(
    private readonly context: SessionContext,
    private readonly microphone: MicrophoneTrack,
    private readonly handlers: CallMediaHandlers,
  ) {}

  start(): void {
    this.unsubscribeFromNetwork = this.context.platform.network.subscribe(() => {
      this.handlers.onDisconnect();
      this.startAttempt();
    });
    this.startAttempt();
  }

  /** Also closes the microphone. */
  stop(): void {
    this.unsubscribeFromNetwork?.();
    this.endAttempt();
    this.microphone.stop();
  }

  setMuted(isMuted: boolean): void {
    this.microphone.enabled = !isMuted;
    this.room?.sendCommand({ type: 'mute', isMuted });
  }

  private startAttempt(): void {
    this.endAttempt();
    const { attemptId } = this;
    this.connectToRoom(attemptId).catch((error: unknown) => this.handleFailure(attemptId, error));
  }

  private endAttempt(): void {
    this.attemptId += 1;
    this.cancelRetry?.();
    this.room?.close();
    this.room = null;
  }

  private async connectToRoom(attemptId: number): Promise<void> {
    const { clock, platform } = this.context;
    const access = await this.handlers.fetchRoomAccess();
    if (attemptId !== this.attemptId) return;

    const room = new RoomConnection({
      access,
      clock,
      network: platform.network,
      webRtc: platform.webRtc,
      onEvent: (event) => {
        if (event.type === 'participants') this.handlers.onParticipants(event.participants);
      },
      onDisconnect: (error) => this.handleFailure(attemptId, error),
    });
    this.room = room;
    await Promise.all([room.peer.setMicrophone(this.microphone), room.open()]);
    if (attemptId !== this.attemptId) return;
    room.sendCommand({ type: 'mute', isMuted: !this.microphone.enabled });
    this.handlers.onConnect();
  }

  private handleFailure(attemptId: number, error: unknown): void {
    if (attemptId !== this.attemptId) return;
    this.endAttempt();
    if (error instanceof ApiError && !TRANSIENT_ERROR_CODES.includes(error.code)) {
      return this.handlers.onRefusal(error);
    }
    this.cancelRetry = this.context.clock.startTimer(RETRY_DELAY_MS, () => this.startAttempt());
    this.handlers.onDisconnect();
  }
}
