import type { CancelTimer } from '@all-one/common';
import {
  type ApiError,
  type Call,
  CALL_RECONNECT_TIMEOUT_MS,
  type CallEndReason,
  type ErrorCode,
  hasErrorCode,
  ROOM_CONNECT_TIMEOUT_MS,
  type RoomAccess,
  type RoomParticipant,
} from '@all-one/protocol';
import type { MicrophoneTrack } from '@all-one/room-client';
import { runInBackground, type SessionContext } from '../session-context';
import { CallMedia } from './call-media';
import { type CallTarget, requestJoin, requestLeave } from './call-requests';
import type { CallSync } from './call-sync';

/** `failed` means that audio never connected. An error code is the server's refusal to join. */
export type LocalCallEndReason = CallEndReason | 'hung_up' | 'connection_lost' | ErrorCode;

/** The call that this device is in, or has just left. */
export interface CurrentCall {
  /** Null for a SIP call. */
  conversationId: string | null;
  /** Null until the server has answered. While its `state` is `ringing`, nobody else has joined. */
  call: Call | null;
  phase: 'connecting' | 'connected' | 'reconnecting' | 'ended';
  endReason: LocalCallEndReason | null;
  isMuted: boolean;
  /** The participants with a media connection. */
  roomParticipants: RoomParticipant[];
  /** Everyone who has been in `roomParticipants`. Distinguishes a reconnect from a first connect. */
  enteredUserIds: string[];
}

/** This device's participation in one call, from the first request to its end. */
export class CallParticipation {
  state: CurrentCall;
  callId: string | null;
  private readonly media: CallMedia;
  private cancelTimeout?: CancelTimer;

  constructor(
    private readonly context: SessionContext,
    private readonly sync: CallSync,
    microphone: MicrophoneTrack,
    { conversationId, callId }: CallTarget,
  ) {
    this.callId = callId;
    this.state = {
      conversationId,
      call: this.findActiveCall() ?? null,
      phase: 'connecting',
      endReason: null,
      isMuted: false,
      roomParticipants: [],
      enteredUserIds: [],
    };
    this.media = new CallMedia(context, microphone, {
      fetchRoomAccess: () => this.fetchRoomAccess(),
      onConnect: () => this.handleConnect(),
      onDisconnect: () => this.handleDisconnect(),
      onParticipants: (participants) => this.handleParticipants(participants),
      onRefusal: (error) => runInBackground(context, this.handleRefusal(error)),
    });
  }

  start(): void {
    this.startTimeout(ROOM_CONNECT_TIMEOUT_MS, 'failed');
    this.media.start();
  }

  isActive(): boolean {
    return this.state.phase !== 'ended';
  }

  setMuted(isMuted: boolean): void {
    if (!this.isActive()) return;
    this.media.setMuted(isMuted);
    this.updateState({ isMuted });
  }

  /** Ends the call on this device at once. If the request is lost, the server's deadline applies. */
  leave(endReason: LocalCallEndReason): void {
    if (!this.isActive()) return;
    this.end(endReason);
    if (this.callId) {
      runInBackground(
        this.context,
        requestLeave(this.context.api, this.callId, endReason === 'failed'),
      );
    }
  }

  receiveCall(call: Call): void {
    if (call.id !== this.callId) return;
    this.updateState({ call });
    if (call.endReason) this.end(call.endReason);
  }

  private async fetchRoomAccess(): Promise<RoomAccess> {
    const target = { conversationId: this.state.conversationId, callId: this.callId };
    const { callId, room } = await requestJoin(this.context.api, target).catch((error: unknown) => {
      // A reconnect waits for a rate limit to pass, but a new call is refused at once.
      if (!this.callId && hasErrorCode(error, 'rate_limited')) this.end('rate_limited');
      throw error;
    });
    this.callId = callId;
    runInBackground(this.context, this.sync.refreshCall(callId));
    return room;
  }

  private handleParticipants(roomParticipants: RoomParticipant[]): void {
    const userIds = roomParticipants.map(({ userId }) => userId);
    const enteredUserIds = [...new Set([...this.state.enteredUserIds, ...userIds])];
    this.updateState({ roomParticipants, enteredUserIds });
  }

  private handleConnect(): void {
    this.cancelTimeout?.();
    this.updateState({ phase: 'connected' });
  }

  private handleDisconnect(): void {
    if (this.state.phase !== 'connected') return;
    this.startTimeout(CALL_RECONNECT_TIMEOUT_MS, 'connection_lost');
    const roomParticipants = this.state.roomParticipants.map((participant) => ({
      ...participant,
      isSpeaking: false,
    }));
    this.updateState({ phase: 'reconnecting', roomParticipants });
  }

  /** A refusal usually means that the call has ended, and then its `endReason` is more specific. */
  private async handleRefusal(error: ApiError): Promise<void> {
    try {
      if (this.callId) await this.sync.refreshCall(this.callId);
    } finally {
      // A device that the server still counts as joined must leave, or its user stays busy.
      const mustLeave = this.findActiveCall()?.ownParticipation?.isOnThisDevice;
      if (mustLeave) this.leave(this.state.phase === 'connecting' ? 'failed' : 'connection_lost');
      else this.end(error.code);
    }
  }

  private findActiveCall(): Call | undefined {
    return this.sync.getActiveCalls().find(({ id }) => id === this.callId);
  }

  private startTimeout(timeoutMs: number, endReason: LocalCallEndReason): void {
    this.cancelTimeout = this.context.clock.startTimer(timeoutMs, () => this.leave(endReason));
  }

  private end(endReason: LocalCallEndReason): void {
    if (!this.isActive()) return;
    this.cancelTimeout?.();
    this.media.stop();
    this.updateState({ phase: 'ended', endReason });
  }

  private updateState(changes: Partial<CurrentCall>): void {
    this.state = { ...this.state, ...changes };
    this.context.events.emit('currentCallChanged');
  }
}
