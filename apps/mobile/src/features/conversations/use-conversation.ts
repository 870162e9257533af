import type { Conversation } from '@all-one/protocol';
import { useMemo } from 'react';
import {
  useCacheQuery,
  type CacheQuery,
  type CacheQueryResult,
} from '../../session/use-cache-query';

/** `data` is null without an id, and if the user is not, or is no longer, a member. */
export function useConversation(
  conversationId: string | null,
): CacheQueryResult<Conversation | null> {
  const query = useMemo(
    (): CacheQuery<Conversation | null> => ({
      readData: async (session) =>
        conversationId === null ? null : session.conversations.findConversation(conversationId),
      eventTypes: [],
      conversationId,
    }),
    [conversationId],
  );
  return useCacheQuery(query);
}
