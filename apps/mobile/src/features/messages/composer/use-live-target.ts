import { useLiveMessage } from '../use-live-message';
import type { ComposerTarget } from './composer-target';

/**
 * Returns `target` with its message's current content. If the message is deleted, an edit ends, and
 * a reply quotes "Message deleted".
 */
export function useLiveTarget(
  conversationId: string,
  target: ComposerTarget | null,
): ComposerTarget | null {
  const liveMessage = useLiveMessage(conversationId, target?.message.id ?? null);
  if (!target || liveMessage === null) return null;
  const message = liveMessage ?? target.message;
  return target.action === 'edit' && message.deletedAt !== null ? null : { ...target, message };
}
