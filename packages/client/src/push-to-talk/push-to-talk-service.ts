import type { Conversation } from '@all-one/protocol';
import { Mutex } from 'async-mutex';
import type { CallService } from '../calls/call-service';
import type { SessionContext } from '../session-context';
import { AutoplaySettings } from './autoplay-settings';
import { Hold, type HoldState } from './hold/hold';
import type { HoldEndReason, HoldOutcome } from './hold/hold-outcome';
import { LiveAudio } from './live-audio';
import { SpeakerTracker } from './speaker-tracker';
import type { VoiceOutbox } from './voice-outbox';

/** Sends and plays live audio. A device has at most one hold: one press of the talk button. */
export class PushToTalkService {
  readonly speakers: SpeakerTracker;
  readonly autoplay: AutoplaySettings;
  readonly liveAudio: LiveAudio;
  private hold: Hold | null = null;
  /** Makes a quick second press wait until the first has closed the microphone. */
  private readonly holdMutex = new Mutex();

  constructor(
    private readonly context: SessionContext,
    private readonly calls: CallService,
    private readonly voiceOutbox: VoiceOutbox,
  ) {
    this.speakers = new SpeakerTracker(context);
    this.autoplay = new AutoplaySettings(context);
    this.liveAudio = new LiveAudio(context, this.speakers, this.autoplay);

    context.events.on('currentCallChanged', () => {
      if (this.hasCall()) this.endHold('interrupted');
      this.liveAudio.setInCall(this.hasCall());
    });
    context.events.on('connectionChanged', () => {
      if (!context.connection.isConnected()) this.speakers.clearServerSpeakers();
    });
  }

  /** Returns the same object until `holdChanged` is emitted. */
  getHoldState(): HoldState | null {
    return this.hold?.getState() ?? null;
  }

  /** Resolves when the hold has ended and its voice message, if any, is queued. */
  async startHold(
    conversation: Pick<Conversation, 'id' | 'type' | 'defaultTtlSeconds'>,
    replyToId: string | null = null,
  ): Promise<HoldOutcome> {
    const { context, liveAudio, voiceOutbox } = this;
    if (this.hasCall()) return 'audio_busy';
    if (this.speakers.findSpeakerId(conversation.id)) return 'speaker_busy';

    this.endHold('interrupted');
    const target = {
      conversationId: conversation.id,
      messageId: context.platform.generateUuid(),
      ttlSeconds: conversation.defaultTtlSeconds,
      replyToId,
      isAssistantRequest: conversation.type === 'assistant',
    };
    const hold = new Hold({ context, liveAudio, voiceOutbox }, target);
    this.hold = hold;
    context.events.emit('holdChanged');
    return this.holdMutex.runExclusive(() => hold.run());
  }

  /** Does nothing if there is no hold. */
  endHold(reason: HoldEndReason): void {
    this.hold?.end(reason);
  }

  setForeground(isForeground: boolean): void {
    if (!isForeground) this.endHold('interrupted');
    this.liveAudio.setForeground(isForeground);
  }

  stop(): void {
    this.endHold('discarded');
    this.liveAudio.stop();
    this.voiceOutbox.stop();
  }

  hasCall(): boolean {
    return this.calls.isInCall() || this.calls.getIncomingCall() !== null;
  }
}
