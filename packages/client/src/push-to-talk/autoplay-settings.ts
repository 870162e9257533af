import { findCachedConversation } from '../cache/conversation-store';
import { hasBackgroundListening, saveBackgroundListening } from '../cache/voice-store';
import type { SessionContext } from '../session-context';
import { canAutoplay } from './room-plan';

/** Which conversations play live while they are not on screen. Stored on this device only. */
export class AutoplaySettings {
  constructor(private readonly context: SessionContext) {}

  /** Changes with `conversationChanged`. */
  hasBackgroundListening(conversationId: string): Promise<boolean> {
    return hasBackgroundListening(this.context.cache.sql, conversationId);
  }

  async setBackgroundListening(conversationId: string, isEnabled: boolean): Promise<void> {
    await saveBackgroundListening(this.context.cache.sql, conversationId, isEnabled);
    this.context.events.emit('conversationChanged', { conversationId });
  }

  async filterAutoplayIds(conversationIds: string[], isForeground: boolean): Promise<string[]> {
    const results = await Promise.all(
      conversationIds.map(async (id) => {
        const cached = await findCachedConversation(this.context.cache.sql, id);
        const device = {
          isForeground,
          hasBackgroundListening: await this.hasBackgroundListening(id),
        };
        return cached && canAutoplay({ ...cached.conversation, ...device }) ? [id] : [];
      }),
    );
    return results.flat();
  }
}
