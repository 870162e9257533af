import { findCachedConversation } from '../../cache/conversation-store';
import { findSequenceAfter } from '../../cache/message-store';
import type { LocalMessage } from '../../messages/local-message';
import { readTimeline } from '../../messages/read-timeline';
import type { SessionContext } from '../../session-context';

const LOOKAHEAD_MESSAGE_COUNT = 20;

/** Playback continues past system and deleted messages, and stops at a text or an image. */
export function selectNextVoiceMessage(followingMessages: LocalMessage[]): LocalMessage | null {
  const next = followingMessages.find(({ kind, deletedAt }) => kind !== 'system' && !deletedAt);
  return next?.voice && !next.voice.isOnMediaServer ? next : null;
}

export async function findNextVoiceMessage(
  context: SessionContext,
  { conversationId, sequence }: LocalMessage,
): Promise<LocalMessage | null> {
  const { sql } = context.cache;
  const cached = await findCachedConversation(sql, conversationId);
  if (!cached || sequence === null) return null;
  const range = {
    fromSequence: sequence + 1,
    toSequence: await findSequenceAfter(sql, conversationId, sequence, LOOKAHEAD_MESSAGE_COUNT),
  };
  return selectNextVoiceMessage(await readTimeline(context, cached.conversation, range));
}
