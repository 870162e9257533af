import { coalesceRuns } from '@all-one/common';
import {
  advanceReadSequence,
  findCachedConversation,
  listUnreportedReadIds,
} from '../cache/conversation-store';
import { ignoreNotFound } from '../errors';
import { runInBackground, type SessionContext } from '../session-context';

/** Stores the user's read sequences at once, and reports them to the server when connected. */
export class ReadStateSync {
  constructor(private readonly context: SessionContext) {}

  async markRead(conversationId: string, sequence: number): Promise<void> {
    const { cache, events } = this.context;
    if (!(await advanceReadSequence(cache.sql, conversationId, sequence))) return;
    events.emit('conversationChanged', { conversationId });
    runInBackground(this.context, this.reportReadSequence(conversationId));
  }

  /** Reports the read sequences that advanced while there was no connection. */
  async reportPendingReadSequences(): Promise<void> {
    const conversationIds = await listUnreportedReadIds(
      this.context.cache.sql,
      this.context.userId,
    );
    for (const conversationId of conversationIds) await this.reportReadSequence(conversationId);
  }

  private readonly reportReadSequence = coalesceRuns(async (conversationId: string) => {
    const { cache, connection } = this.context;
    const cached = await findCachedConversation(cache.sql, conversationId);
    if (!cached) return;
    await connection
      .executeCommand({ type: 'conversation.read', conversationId, sequence: cached.readSequence })
      .catch(ignoreNotFound);
  });
}
