import { randomUUID } from 'node:crypto';
import type { RoomCommand, RoomEvent } from '@all-one/protocol';
import { BUSY_TONE, READY_TONE, RELEASE_TONE } from '../audio/tones';

const PUSH_TO_TALK_KEY = '*';

export type DtmfMethod = 'rtp' | 'info';

export interface PushToTalkKeyActions {
  /** Returns false if the room is not connected. */
  sendCommand(command: RoomCommand): boolean;
  playTone(samples: Int16Array): void;
}

/** Makes `*` take and release the speaker lock of a push-to-talk room. */
export class PushToTalkKey {
  private transmission: { messageId: string; isGranted: boolean } | null = null;
  private dtmfMethod?: DtmfMethod;

  constructor(private readonly actions: PushToTalkKeyActions) {}

  hasSpeakerLock(): boolean {
    return this.transmission?.isGranted ?? false;
  }

  handleKey(key: string, method: DtmfMethod): void {
    // Some phones send each press by both methods, which would release the lock at once.
    this.dtmfMethod ??= method;
    if (key !== PUSH_TO_TALK_KEY || method !== this.dtmfMethod) return;
    if (this.transmission) this.releaseSpeakerLock();
    else this.requestSpeakerLock();
  }

  handleRoomEvent(event: RoomEvent): void {
    if (event.type === 'participants' || event.messageId !== this.transmission?.messageId) return;
    if (event.type === 'transmission.granted') {
      this.transmission.isGranted = true;
      return this.actions.playTone(READY_TONE);
    }
    this.transmission = null;
    this.actions.playTone(event.type === 'transmission.denied' ? BUSY_TONE : RELEASE_TONE);
  }

  releaseSpeakerLock(): void {
    if (!this.transmission) return;
    const { messageId } = this.transmission;
    this.transmission = null;
    this.actions.sendCommand({ type: 'transmission.stop', messageId, isDiscarded: false });
    this.actions.playTone(RELEASE_TONE);
  }

  private requestSpeakerLock(): void {
    const messageId = randomUUID();
    // The server applies the conversation's default ttlSeconds to a desk phone's recording.
    const command = { type: 'transmission.start', messageId, ttlSeconds: null } as const;
    if (this.actions.sendCommand(command)) this.transmission = { messageId, isGranted: false };
    else this.actions.playTone(BUSY_TONE);
  }
}
