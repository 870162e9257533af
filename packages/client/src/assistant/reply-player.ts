import { coalesceRuns } from '@all-one/common';
import { ASSISTANT_PROFILE, hasErrorCode, MINUTE_MS } from '@all-one/protocol';
import { findCachedConversation } from '../cache/conversation-store';
import { getLastSequence } from '../cache/message-store';
import type { LocalMessage } from '../messages/local-message';
import { readTimeline } from '../messages/read-timeline';
import type { Unsubscribe } from '../platform';
import type { VoicePlayer } from '../push-to-talk/playback/voice-player';
import type { PushToTalkService } from '../push-to-talk/push-to-talk-service';
import { runInBackground, type SessionContext } from '../session-context';

/** An older reply, which a reconnect can deliver, waits for the user to press Play. */
export const MAX_AUTOPLAY_AGE_MS = MINUTE_MS;

/** Plays the assistant's replies in order, as they arrive in the open conversation. */
export class ReplyPlayer {
  private queuedReplies: LocalMessage[] = [];

  constructor(
    private readonly context: SessionContext,
    private readonly voicePlayer: VoicePlayer,
    private readonly pushToTalk: PushToTalkService,
  ) {
    context.events.on('playbackChanged', () => this.handlePlaybackChange());
  }

  /** Call while the conversation is on screen. Replies that are already cached do not play. */
  watchConversation(conversationId: string): Unsubscribe {
    const { context } = this;
    let isWatching = true;
    let lastSequence: number | undefined;
    const readNewMessages = coalesceRuns(async () => {
      lastSequence ??= await getLastSequence(context.cache.sql, conversationId);
      const messages = await this.listMessagesAfter(conversationId, lastSequence);
      lastSequence = messages.at(-1)?.sequence ?? lastSequence;
      if (isWatching) this.enqueueReplies(messages);
    });
    const handleChange = (): void => runInBackground(context, readNewMessages());

    context.events.on('conversationChanged', handleChange);
    handleChange();
    return () => {
      isWatching = false;
      this.clearQueue();
      context.events.off('conversationChanged', handleChange);
    };
  }

  /** Call before stopping the voice player, which would otherwise start the next reply. */
  clearQueue(): void {
    this.queuedReplies = [];
  }

  private async listMessagesAfter(
    conversationId: string,
    sequence: number,
  ): Promise<LocalMessage[]> {
    const cached = await findCachedConversation(this.context.cache.sql, conversationId);
    const range = { fromSequence: sequence + 1, toSequence: Number.MAX_SAFE_INTEGER };
    return cached ? readTimeline(this.context, cached.conversation, range) : [];
  }

  private enqueueReplies(messages: LocalMessage[]): void {
    const cutoffMs = this.context.serverClock.now() - MAX_AUTOPLAY_AGE_MS;
    const replies = messages.filter(
      ({ senderId, voice, createdAt }) =>
        senderId === ASSISTANT_PROFILE.id && voice && Date.parse(createdAt) > cutoffMs,
    );
    const isUserTalking = this.pushToTalk.hasCall() || this.pushToTalk.getHoldState() !== null;
    if (replies.length === 0 || isUserTalking) return;

    this.queuedReplies.push(...replies);
    if (!this.isPlayerBusy()) this.playNextReply();
  }

  private handlePlaybackChange(): void {
    const playback = this.voicePlayer.getCurrentState();
    if (!playback) return this.playNextReply();
    // The player continues to an adjacent reply by itself. A pause silences the queued ones too.
    this.queuedReplies = this.isPlayerBusy()
      ? this.queuedReplies.filter(({ id }) => id !== playback.message.id)
      : [];
  }

  private isPlayerBusy(): boolean {
    const status = this.voicePlayer.getCurrentState()?.status;
    return status === 'loading' || status === 'playing';
  }

  private playNextReply(): void {
    const reply = this.queuedReplies.shift();
    if (!reply) return;
    const playback = this.voicePlayer.toggleMessage(reply).catch((error: unknown) => {
      // A call can start during the download.
      if (!hasErrorCode(error, 'already_in_call')) throw error;
    });
    runInBackground(this.context, playback);
  }
}
