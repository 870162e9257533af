import type { Sql } from '../cache/cache';
import { listConversationIds } from '../cache/conversation-store';
import { listConversationIdsToPurge } from '../cache/message-store';
import type { SessionContext } from '../session-context';

/** The screen can render between statements, so this limits how long parsing blocks it. */
const READ_BATCH_SIZE = 100;

/** Returns the values by conversation id. It omits the conversations that have none. */
type ReadValues<Value> = (
  sql: Sql,
  conversationIds: string[],
  now: string,
) => Promise<Map<string, Value>>;

/**
 * Memoizes one value per conversation, so that listing the values reads only what has changed.
 * `conversationChanged` and the expiry of a message invalidate that conversation's value.
 */
export class ConversationMemo<Value> {
  private readonly valuesById = new Map<string, Value | undefined>();
  private readonly invalidIds = new Set<string>();
  private areAllInvalid = true;

  constructor(
    private readonly context: SessionContext,
    private readonly readValues: ReadValues<Value>,
  ) {
    context.events.on('conversationChanged', (event) => this.invalidateValue(event.conversationId));
  }

  invalidateValue(conversationId: string): void {
    this.invalidIds.add(conversationId);
  }

  invalidateAllValues(): void {
    this.areAllInvalid = true;
  }

  listValues(): Promise<Value[]> {
    // No write commits during the transaction, so a value that it reads is valid when it ends.
    return this.context.cache.runTransaction(async (sql) => {
      if (this.areAllInvalid) {
        for (const id of await listConversationIds(sql)) this.invalidateValue(id);
        this.areAllInvalid = false;
      }
      await this.refreshValues(sql);
      return [...this.valuesById.values()].filter((value) => value !== undefined);
    });
  }

  private async refreshValues(sql: Sql): Promise<void> {
    const now = this.context.serverClock.getTimestamp();
    // A message expires before its purge emits an event.
    const unpurgedIds = await listConversationIdsToPurge(sql, now);
    const conversationIds = [...new Set([...this.invalidIds, ...unpurgedIds])];
    for (let index = 0; index < conversationIds.length; index += READ_BATCH_SIZE) {
      await this.refreshBatch(sql, conversationIds.slice(index, index + READ_BATCH_SIZE), now);
    }
    // Correcting the server time before the purge can make these messages visible again.
    for (const id of unpurgedIds) this.invalidateValue(id);
  }

  private async refreshBatch(sql: Sql, conversationIds: string[], now: string): Promise<void> {
    const valuesById = await this.readValues(sql, conversationIds, now);
    for (const id of conversationIds) {
      this.valuesById.set(id, valuesById.get(id));
      this.invalidIds.delete(id);
    }
  }
}
