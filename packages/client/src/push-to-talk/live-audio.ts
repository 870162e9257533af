import { type CancelTimer, coalesceRuns } from '@all-one/common';
import { SECOND_MS } from '@all-one/protocol';
import type { Unsubscribe } from '../platform';
import { runInBackground, type SessionContext } from '../session-context';
import type { AutoplaySettings } from './autoplay-settings';
import { JoinedRooms } from './joined-rooms';
import { type ListeningState, planRooms } from './room-plan';
import type { SpeakerTracker } from './speaker-tracker';

/** Covers the 5 s by which the media server can delay a late joiner's audio, and a quick reply. */
export const ROOM_IDLE_TIMEOUT_MS = 8 * SECOND_MS;

/** Follows `planRooms` as speakers, screens, holds and calls change. */
export class LiveAudio {
  readonly rooms: JoinedRooms;
  /** Screens overlap during a transition, so this is a stack. The last entry is on screen. */
  private readonly openIds: string[] = [];
  private isForeground = true;
  private isInCall = false;
  private isStopped = false;
  private hold: ListeningState['hold'] = null;
  private selectedId: string | null = null;
  private silencedId: string | null = null;
  private lastActiveId: string | null = null;
  private cancelIdleTimeout: CancelTimer | null = null;

  constructor(
    private readonly context: SessionContext,
    private readonly speakers: SpeakerTracker,
    private readonly autoplay: AutoplaySettings,
  ) {
    this.rooms = new JoinedRooms(context, speakers, () => this.scheduleUpdate());
    context.events.on('speakersChanged', () => this.scheduleUpdate());
    context.events.on('conversationChanged', ({ conversationId }) => {
      if (speakers.findSpeakerId(conversationId)) this.scheduleUpdate();
    });
  }

  /** The conversation whose speaker this device plays. Changes with `liveAudioChanged`. */
  getSelectedConversationId(): string | null {
    return this.selectedId;
  }

  getOpenConversationId(): string | null {
    return this.isForeground ? (this.openIds.at(-1) ?? null) : null;
  }

  isSilenced(): boolean {
    return this.silencedId !== null;
  }

  /** Call while the conversation is on screen. */
  watchConversation(conversationId: string): Unsubscribe {
    this.openIds.push(conversationId);
    this.scheduleUpdate();
    return () => {
      this.openIds.splice(this.openIds.lastIndexOf(conversationId), 1);
      this.scheduleUpdate();
    };
  }

  /** Silencing lasts until the current transmission ends, and frees the audio session. */
  setSilenced(isSilenced: boolean): Promise<void> {
    this.silencedId = isSilenced ? this.selectedId : null;
    this.setLastActiveId(null);
    return this.updateRooms();
  }

  setForeground(isForeground: boolean): void {
    this.isForeground = isForeground;
    this.scheduleUpdate();
  }

  setInCall(isInCall: boolean): void {
    this.isInCall = isInCall;
    this.scheduleUpdate();
  }

  /** Resolves once the hold's room exists and has its direction. */
  setHold(hold: ListeningState['hold']): Promise<void> {
    this.hold = hold;
    return this.updateRooms();
  }

  stop(): void {
    this.isStopped = true;
    this.rooms.stop();
    this.setLastActiveId(null);
  }

  private scheduleUpdate(): void {
    runInBackground(this.context, this.updateRooms());
  }

  private readonly updateRooms = coalesceRuns(async () => {
    if (this.isStopped) return;
    const state = await this.readState();
    const { selectedId, directions } = planRooms(state);
    this.selectedId = selectedId;
    if (selectedId !== this.silencedId) this.silencedId = null;

    if (state.hold?.hasSpeakerLock) this.setLastActiveId(state.hold.conversationId);
    else if (selectedId && !this.isSilenced()) this.setLastActiveId(selectedId);
    else if (this.lastActiveId) this.startIdleTimeout();

    this.context.events.emit('liveAudioChanged');
    await this.rooms.setRooms(directions);
  });

  private async readState(): Promise<ListeningState> {
    const openId = this.getOpenConversationId();
    const transmittingIds = this.speakers.getSpeakers().map((speaker) => speaker.conversationId);
    const otherIds = transmittingIds.concat(this.lastActiveId ?? []).filter((id) => id !== openId);
    const autoplayIds = await this.autoplay.filterAutoplayIds(otherIds, this.isForeground);
    const { isInCall, lastActiveId, silencedId, hold } = this;
    return { isInCall, openId, transmittingIds, lastActiveId, autoplayIds, silencedId, hold };
  }

  private setLastActiveId(conversationId: string | null): void {
    this.lastActiveId = conversationId;
    this.cancelIdleTimeout?.();
    this.cancelIdleTimeout = null;
  }

  private startIdleTimeout(): void {
    this.cancelIdleTimeout ??= this.context.clock.startTimer(ROOM_IDLE_TIMEOUT_MS, () => {
      this.setLastActiveId(null);
      this.scheduleUpdate();
    });
  }
}
