import type { LocalMessage } from '@all-one/client';
import { useMemo, useSyncExternalStore } from 'react';
import { useSession } from '../../session/use-session';

const subscribeToNothing = () => () => undefined;

/**
 * Follows one message, wherever it is in the history. Returns undefined while it loads, and null
 * if `messageId` is null or the message has expired.
 */
export function useLiveMessage(
  conversationId: string,
  messageId: string | null,
): LocalMessage | null | undefined {
  const { messages } = useSession();
  const timeline = useMemo(
    () => (messageId === null ? null : messages.createTimeline(conversationId, messageId)),
    [messages, conversationId, messageId],
  );
  const state = useSyncExternalStore(timeline?.subscribe ?? subscribeToNothing, () =>
    timeline?.getState(),
  );

  if (state?.isLoading) return undefined;
  return state?.messages.find(({ id }) => id === messageId) ?? null;
}
