import type { ConversationSummary } from '@all-one/client';

const MAX_BADGE_COUNT = 99;

export function formatUnreadCount(unreadCount: number): string {
  return unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : String(unreadCount);
}

/** Counts the unread messages outside muted conversations. Returns undefined for none. */
export function getTabBadge(summaries: ConversationSummary[] = []): string | undefined {
  const unreadCount = summaries
    .filter((summary) => !summary.conversation.isMuted)
    .reduce((sum, summary) => sum + summary.unreadCount, 0);
  return unreadCount > 0 ? formatUnreadCount(unreadCount) : undefined;
}
