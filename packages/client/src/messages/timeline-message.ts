import type { LocalMessage } from './local-message';

export interface TimelineMessage extends LocalMessage {
  /**
   * The message that `replyToId` names. Null for a reply whose original is not cached: it is being
   * fetched, or it is from before the user joined.
   */
  quotedMessage: LocalMessage | null;
  /** True for another user's voice message that this device has never played. */
  isUnplayed: boolean;
}

export function createTimelineMessage(message: LocalMessage): TimelineMessage {
  return { quotedMessage: null, isUnplayed: false, ...message };
}
