import type { ConversationSummary } from '@all-one/client';

const MAX_BADGE_COUNT = 99;

export function formatUnreadCount(unreadCount: number): string {
  return unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : String(unreadCount);
}

/** Counts the unread messages outside muted conversations. */
export function countUnreadMessages(summaries: ConversationSummary[]): number {
  return summaries
    .filter((summary) => !summary.conversation.isMuted)
    .reduce((sum, summary) => sum + summary.unreadCount, 0);
}

/** Returns undefined if nothing is unread. */
export function getTabBadge(summaries: ConversationSummary[] = []): string | undefined {
  const unreadCount = countUnreadMessages(summaries);
  return unreadCount > 0 ? formatUnreadCount(unreadCount) : undefined;
}
