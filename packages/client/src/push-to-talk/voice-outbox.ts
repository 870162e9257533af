import type { CancelTimer } from '@all-one/common';
import { MINUTE_MS, SECOND_MS } from '@all-one/protocol';
import { findMessages } from '../cache/message-store';
import {
  deleteOutboxEntry,
  insertOutboxEntry,
  listOutboxEntries,
  type NewOutboxEntry,
} from '../cache/outbox-store';
import type { FileCache } from '../files/file-cache';
import { getVoiceUploadId } from '../files/file-locations';
import type { Outbox } from '../outbox/outbox';
import { runInBackground, type SessionContext } from '../session-context';
import type { HoldTarget, VoiceSummary } from './hold/capture';

/** A connected device waits this long for the voice message of its transmission. */
export const TRANSMISSION_ARRIVAL_TIMEOUT_MS = 2 * MINUTE_MS;

/** Shows a hold as a message that is being sent, until the server has it. */
export class VoiceOutbox {
  private cancelTimeout?: CancelTimer;

  constructor(
    private readonly context: SessionContext,
    private readonly outbox: Outbox,
    private readonly files: FileCache,
  ) {
    context.events.on('connectionChanged', () => this.restartArrivalTimeout());
  }

  /** Queues audio that was recorded on this device. */
  enqueueRecording(
    target: HoldTarget,
    summary: VoiceSummary,
    wavFile: Uint8Array<ArrayBuffer>,
  ): Promise<void> {
    const { command, content } = this.createEntry(target, summary, false);
    return this.files.runWithUpload(getVoiceUploadId(target.messageId), wavFile, () =>
      this.outbox.enqueueCommand(command, content),
    );
  }

  /** Adds an entry that the outbox never sends, because the media server uploads the audio. */
  async addPendingTransmission(target: HoldTarget, summary: VoiceSummary): Promise<void> {
    const entry = this.createEntry(target, summary, true);
    await this.context.cache.runTransaction(async (sql) => {
      const [message] = await findMessages(sql, [target.messageId], entry.queuedAt);
      if (!message) await insertOutboxEntry(sql, entry);
    });
    this.context.events.emit('conversationChanged', { conversationId: target.conversationId });
    this.restartArrivalTimeout();
  }

  stop(): void {
    this.cancelTimeout?.();
  }

  private createEntry(
    { conversationId, messageId, ttlSeconds, replyToId }: HoldTarget,
    summary: VoiceSummary,
    isOnMediaServer: boolean,
  ): NewOutboxEntry {
    const voice = { ...summary, attachmentId: null, isOnMediaServer };
    return {
      command: {
        type: 'message.send',
        kind: 'voice',
        conversationId,
        messageId,
        ttlSeconds,
        replyToId,
      },
      content: { body: null, image: null, voice, replyToId, ttlSeconds },
      queuedAt: this.context.serverClock.getTimestamp(),
    };
  }

  private restartArrivalTimeout(): void {
    const { context } = this;
    this.cancelTimeout?.();
    if (context.connection.getState() !== 'online') return;
    this.cancelTimeout = context.clock.startTimer(TRANSMISSION_ARRIVAL_TIMEOUT_MS, () =>
      runInBackground(context, this.deleteTimedOutTransmissions()),
    );
  }

  private async deleteTimedOutTransmissions(): Promise<void> {
    const { cache, events, serverClock } = this.context;
    for (const { id, command, content, queuedAt } of await listOutboxEntries(cache.sql)) {
      if (!content?.voice?.isOnMediaServer) continue;
      await deleteOutboxEntry(cache.sql, id);
      events.emit('conversationChanged', { conversationId: command.conversationId });
      // An older message may have arrived and expired while this device was offline.
      const ageSeconds = (serverClock.now() - Date.parse(queuedAt)) / SECOND_MS;
      if (ageSeconds < (content.ttlSeconds ?? Infinity)) {
        events.emit('commandRefused', { code: 'invalid_audio' });
      }
    }
  }
}
