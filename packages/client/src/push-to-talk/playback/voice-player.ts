import { ApiError } from '@all-one/protocol';
import type { Playback, PlaybackEndReason } from '../../audio/audio-devices';
import type { AudioClaim } from '../../audio/audio-session';
import { isMessagePlayable, markMessagePlayed } from '../../cache/voice-store';
import type { FileCache } from '../../files/file-cache';
import type { LocalMessage } from '../../messages/local-message';
import { runInBackground, type SessionContext } from '../../session-context';
import type { PushToTalkService } from '../push-to-talk-service';
import { findNextVoiceMessage } from './playback-order';

const PLAYBACK_RATES = [1, 1.5, 2];

export interface PlaybackState {
  message: LocalMessage;
  status: 'loading' | 'playing' | 'paused' | 'failed';
  positionMs: number;
  rate: number;
}

/** Plays one voice message at a time. */
export class VoicePlayer {
  private state: PlaybackState | null = null;
  private rate = 1;
  private playback: Playback | null = null;
  /** Kept between consecutive messages, so that another app's audio does not resume in the gap. */
  private audioClaim: AudioClaim | null = null;
  /** Identifies the current playback, so that a late result of an earlier one is ignored. */
  private attemptId = 0;

  constructor(
    private readonly context: SessionContext,
    private readonly files: FileCache,
    private readonly pushToTalk: PushToTalkService,
  ) {
    const checkMessage = (): void => runInBackground(context, this.stopUnplayableMessage());
    context.events.on('conversationChanged', checkMessage);
    context.events.on('holdChanged', () => {
      if (pushToTalk.getHoldState()?.phase === 'starting') this.pause();
    });
  }

  getCurrentState(): PlaybackState | null {
    return this.state;
  }

  /** Null unless `messageId` is the current message. Changes with `playbackChanged`. */
  getState(messageId: string): PlaybackState | null {
    return this.state?.message.id === messageId ? this.state : null;
  }

  /** Starts, pauses or resumes `message`. Rejects if its download fails, or during a call. */
  async toggleMessage(message: LocalMessage): Promise<void> {
    if (this.isActive(message)) return this.pause();
    return this.playMessage(message, this.getState(message.id)?.positionMs ?? 0);
  }

  /** Keeps playing if `message` is playing, and otherwise sets where it will start. */
  async seekMessage(message: LocalMessage, positionMs: number): Promise<void> {
    if (this.isActive(message)) return this.playMessage(message, positionMs);
    this.releaseAudio();
    this.setState({ message, status: 'paused', positionMs, rate: this.rate });
  }

  /** Selects the next of 1×, 1.5× and 2×, also for later messages. */
  cycleRate(): void {
    this.rate = PLAYBACK_RATES[PLAYBACK_RATES.indexOf(this.rate) + 1] ?? 1;
    this.playback?.setRate(this.rate);
    this.updateState({ rate: this.rate });
  }

  stop(): void {
    this.releaseAudio();
    this.setState(null);
  }

  private isActive(message: LocalMessage): boolean {
    const status = this.getState(message.id)?.status;
    return status === 'loading' || status === 'playing';
  }

  private pause(status: 'paused' | 'failed' = 'paused'): void {
    this.releaseAudio();
    this.updateState({ status });
  }

  private async playMessage(message: LocalMessage, positionMs: number): Promise<void> {
    this.endAttempt();
    const { attemptId } = this;
    this.setState({ message, status: 'loading', positionMs, rate: this.rate });
    try {
      const uri = await this.files.getVoiceUri(message);
      if (attemptId === this.attemptId) await this.pushToTalk.liveAudio.setSilenced(true);
      if (attemptId === this.attemptId) await this.claimAudio();
      if (attemptId === this.attemptId) await this.startPlayback(message, uri, positionMs);
    } catch (error) {
      if (attemptId === this.attemptId) this.pause('failed');
      throw error;
    }
  }

  private async claimAudio(): Promise<void> {
    this.audioClaim ??= this.context.platform.audioSession.claimAudio('playback', () =>
      this.pause(),
    );
    if (!this.audioClaim) {
      this.pause();
      throw new ApiError('already_in_call', 'A use of higher priority holds the audio session');
    }
    await this.audioClaim.ready;
  }

  private async startPlayback(
    message: LocalMessage,
    uri: string,
    positionMs: number,
  ): Promise<void> {
    const { context } = this;
    this.playback = context.platform.audioPlayer.startPlayback({
      uri,
      positionMs,
      rate: this.rate,
      onProgress: (currentPositionMs) => this.updateState({ positionMs: currentPositionMs }),
      onEnd: (reason) => runInBackground(context, this.handleEnd(message, reason)),
    });
    this.updateState({ status: 'playing' });
    await markMessagePlayed(context.cache.sql, message.id);
    context.events.emit('conversationChanged', { conversationId: message.conversationId });
  }

  private async handleEnd(message: LocalMessage, reason: PlaybackEndReason): Promise<void> {
    if (reason !== 'finished') return this.pause(reason === 'failed' ? 'failed' : 'paused');
    this.endAttempt();
    const { attemptId } = this;
    const nextMessage = await findNextVoiceMessage(this.context, message);
    if (attemptId !== this.attemptId) return;
    return nextMessage ? this.playMessage(nextMessage, 0) : this.stop();
  }

  private async stopUnplayableMessage(): Promise<void> {
    const { cache, serverClock } = this.context;
    const messageId = this.state?.message.id;
    if (!messageId) return;
    const isPlayable = await isMessagePlayable(cache.sql, messageId, serverClock.getTimestamp());
    if (!isPlayable && this.getState(messageId)) this.stop();
  }

  private endAttempt(): void {
    this.attemptId += 1;
    this.playback?.stop();
    this.playback = null;
  }

  private releaseAudio(): void {
    this.endAttempt();
    this.audioClaim?.release();
    this.audioClaim = null;
  }

  private updateState(changes: Partial<PlaybackState>): void {
    if (this.state) this.setState({ ...this.state, ...changes });
  }

  private setState(state: PlaybackState | null): void {
    this.state = state;
    this.context.events.emit('playbackChanged');
  }
}
