import type { LocalMessage } from './local-message';

export interface MessagePermissions {
  canReply: boolean;
  canForward: boolean;
  canCopy: boolean;
  canEdit: boolean;
  canReact: boolean;
  /** Deleting a message that has no `sequence` cancels its sending. */
  canDelete: boolean;
  canRetry: boolean;
}

/** Returns the actions to offer for `message`. The server enforces the same rules. */
export function getMessagePermissions(message: LocalMessage): MessagePermissions {
  // No command can name a transmission until the media server has uploaded it.
  const hasContent =
    message.kind !== 'system' && message.deletedAt === null && !message.voice?.isOnMediaServer;
  const isFailed = message.status === 'failed';
  const isQuotable = hasContent && message.sequence !== null && message.ttlSeconds === null;
  return {
    canReply: isQuotable,
    canForward: isQuotable,
    canCopy: hasContent && message.body !== null,
    canEdit: hasContent && message.isOwn && !message.voice && !message.isForwarded && !isFailed,
    canReact: hasContent && !isFailed,
    canDelete: hasContent && message.isOwn,
    canRetry: isFailed,
  };
}
