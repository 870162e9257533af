import type { CancelTimer } from '@all-one/common';
import { SECOND_MS } from '@all-one/protocol';
import type { AudioDirection } from '@all-one/room-client';
import type { AudioClaim } from '../audio/audio-session';
import type { SessionContext } from '../session-context';
import { PushToTalkRoom } from './push-to-talk-room';
import type { SpeakerTracker } from './speaker-tracker';

const AUDIO_RETRY_DELAY_MS = SECOND_MS;

/** The rooms that this device is in. Holds the audio session while one of them has audio. */
export class JoinedRooms {
  private readonly rooms = new Map<string, PushToTalkRoom>();
  private audioClaim: AudioClaim | null = null;
  private cancelAudioRetry?: CancelTimer;
  private isStopped = false;

  /** `requestUpdate` must lead to another call of `setRooms`. */
  constructor(
    private readonly context: SessionContext,
    private readonly speakers: SpeakerTracker,
    private readonly requestUpdate: () => void,
  ) {}

  findRoom(conversationId: string): PushToTalkRoom | null {
    return this.rooms.get(conversationId) ?? null;
  }

  hasAudioSession(): boolean {
    return this.audioClaim !== null;
  }

  /** Joins and leaves rooms to match `directions`. Calls must not overlap. */
  async setRooms(directions: Map<string, AudioDirection>): Promise<void> {
    this.leaveRoomsExcept([...directions.keys()]);
    const needsAudio = [...directions.values()].some((direction) => direction !== 'inactive');
    // The audio session is claimed first, because the media server sends buffered audio at the join.
    const hasAudio = needsAudio && !this.isStopped && (await this.claimAudio());
    if (this.isStopped) return;
    this.cancelAudioRetry?.();
    if (needsAudio && !hasAudio) {
      this.cancelAudioRetry = this.context.clock.startTimer(
        AUDIO_RETRY_DELAY_MS,
        this.requestUpdate,
      );
    }

    await Promise.all(
      [...directions].map(([id, direction]) => this.setRoom(id, hasAudio ? direction : 'inactive')),
    );
    if (!hasAudio) this.releaseAudio();
  }

  stop(): void {
    this.isStopped = true;
    this.cancelAudioRetry?.();
    this.leaveRoomsExcept([]);
    this.releaseAudio();
  }

  private async setRoom(conversationId: string, direction: AudioDirection): Promise<void> {
    const joinedRoom = this.rooms.get(conversationId);
    if (joinedRoom) return joinedRoom.setDirection(direction);
    const publishParticipants = (): void => this.publishParticipants();
    const room = new PushToTalkRoom(this.context, conversationId, direction, publishParticipants);
    this.rooms.set(conversationId, room);
    room.link.start();
  }

  private leaveRoomsExcept(retainedIds: string[]): void {
    for (const [conversationId, room] of this.rooms) {
      if (retainedIds.includes(conversationId)) continue;
      room.link.stop();
      this.rooms.delete(conversationId);
    }
    this.publishParticipants();
  }

  private publishParticipants(): void {
    const entries = [...this.rooms].filter(([, room]) => room.link.findOpenConnection());
    this.speakers.setRoomSpeakers(new Map(entries.map(([id, room]) => [id, room.findSpeaker()])));
    this.context.events.emit('roomParticipantsChanged');
  }

  /** Resolves with false if the session is in use, or the system refuses it during a cellular call. */
  private async claimAudio(): Promise<boolean> {
    this.audioClaim ??= this.context.platform.audioSession.claimAudio('pushToTalk', () => {
      this.audioClaim = null;
      this.requestUpdate();
    });
    return this.audioClaim?.ready.catch(() => false) ?? false;
  }

  private releaseAudio(): void {
    this.audioClaim?.release();
    this.audioClaim = null;
  }
}
