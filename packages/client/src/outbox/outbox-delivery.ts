import { ApiError, type AttachmentPurpose, type ErrorCode } from '@all-one/protocol';
import { isAssistantConversation } from '../cache/conversation-store';
import {
  deleteOutboxEntry,
  markEntryAttempted,
  markEntryFailed,
  type OutboxEntry,
  setEntryAttachmentId,
} from '../cache/outbox-store';
import type { FileCache } from '../files/file-cache';
import type { SessionContext } from '../session-context';
import type { ConversationSync } from '../sync/conversation-sync';
import type { AttachmentUploads } from './attachment-uploads';

const TRANSIENT_ERROR_CODES: ErrorCode[] = ['rate_limited', 'internal_error', 'unauthorized'];

/** Runs the next step of an outbox entry: uploads its file, or sends its command. */
export class OutboxDelivery {
  constructor(
    private readonly context: SessionContext,
    private readonly conversationSync: ConversationSync,
    private readonly files: FileCache,
    private readonly uploads: AttachmentUploads,
  ) {}

  /** Records a permanent refusal. Rejects only if the same step should be tried again later. */
  async processEntry(entry: OutboxEntry): Promise<void> {
    const { command } = entry;
    this.context.connection.assertConnected();
    try {
      const needsUpload =
        command.type === 'message.send' && command.kind !== 'text' && !command.attachmentId;
      await (needsUpload ? this.uploadFile(entry) : this.sendCommand(entry));
    } catch (error) {
      if (!(error instanceof ApiError) || TRANSIENT_ERROR_CODES.includes(error.code)) throw error;
      await this.handleRefusal(entry, error.code);
    }
    this.context.events.emit('conversationChanged', { conversationId: command.conversationId });
  }

  private async getUploadPurpose({ command, content }: OutboxEntry): Promise<AttachmentPurpose> {
    if (!content?.voice) return 'message';
    const { sql } = this.context.cache;
    return (await isAssistantConversation(sql, command.conversationId)) ? 'speech' : 'voice';
  }

  private async uploadFile(entry: OutboxEntry): Promise<void> {
    const { id, command } = entry;
    const purpose = await this.getUploadPurpose(entry);
    const attachmentId = await this.uploads.uploadMessageFile(command.messageId, purpose);
    await setEntryAttachmentId(this.context.cache.sql, id, attachmentId);
    // With the thumbnail cached, the timeline keeps the image when the local file is deleted.
    if (purpose === 'message') await this.files.getAttachmentUri(attachmentId, 'thumbnail');
  }

  private async sendCommand({ id, command }: OutboxEntry): Promise<void> {
    const { cache, connection } = this.context;
    if (!(await markEntryAttempted(cache.sql, id))) return;
    const message = await connection.executeCommand(command);
    if (message) await this.conversationSync.receiveMessage(message);
    await deleteOutboxEntry(cache.sql, id);
  }

  private async handleRefusal({ id, command }: OutboxEntry, code: ErrorCode): Promise<void> {
    const { cache, events } = this.context;
    if (command.type === 'message.send' && code === 'attachment_not_found') {
      // The server removes uploads that stay unused, so the file is uploaded again.
      return setEntryAttachmentId(cache.sql, id, null);
    }
    // message_expired means that an earlier attempt arrived, and its TTL has passed.
    if (command.type === 'message.send' && code !== 'message_expired') {
      return markEntryFailed(cache.sql, id, code);
    }

    await deleteOutboxEntry(cache.sql, id);
    this.files.scheduleCleanup();
    const isTargetMissing = code === 'not_found' && command.type !== 'message.forward';
    if (!isTargetMissing && code !== 'message_expired') events.emit('commandRefused', { code });
  }
}
