import type { Conversation } from '@all-one/protocol';
import { getContactList } from '../cache/value-store';
import type { SessionContext } from '../session-context';
import { ConversationMemo } from './conversation-memo';
import { type ConversationSummary, readConversationSummaries } from './conversation-summaries';

function getPinRank({ type, isPinned }: Conversation): number {
  return type === 'assistant' ? 2 : Number(isPinned);
}

function compareSummaries(first: ConversationSummary, second: ConversationSummary): number {
  const pinOrder = getPinRank(second.conversation) - getPinRank(first.conversation);
  if (pinOrder !== 0 || first.lastActivityAt === second.lastActivityAt) return pinOrder;
  return first.lastActivityAt > second.lastActivityAt ? -1 : 1;
}

/** The conversation list. A summary keeps its object identity until its conversation changes. */
export class ConversationList {
  private readonly memo: ConversationMemo<ConversationSummary>;

  constructor(private readonly context: SessionContext) {
    this.memo = new ConversationMemo(context, (sql, conversationIds, now) =>
      readConversationSummaries(sql, conversationIds, context.userId, now),
    );
    context.events.on('draftChanged', (event) => this.memo.invalidateValue(event.conversationId));
  }

  /** Omits requests from blocked users. The order is assistant, pinned, then newest first. */
  async listSummaries(): Promise<ConversationSummary[]> {
    const { blockedUsers } = await getContactList(this.context.cache.sql);
    const blockedIds = new Set(blockedUsers.map((user) => user.id));
    const summaries = await this.memo.listValues();
    return summaries
      .filter(
        ({ conversation }) => conversation.isAccepted || !blockedIds.has(conversation.inviterId),
      )
      .sort(compareSummaries);
  }
}
