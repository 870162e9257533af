import type { AssistantStatus } from '@all-one/protocol';
import { useCacheQuery, type CacheQuery } from '../../session/use-cache-query';
import { getLinkState, type LinkState } from './link-state';

const STATUS_QUERY: CacheQuery<AssistantStatus | null> = {
  readData: (session) => session.assistant.findStatus(),
  eventTypes: ['assistantChanged'],
};

/** Null while the status is unknown. */
export function useAssistantStatus(): AssistantStatus | null {
  return useCacheQuery(STATUS_QUERY).data ?? null;
}

export function useLinkState(): LinkState | null {
  const status = useAssistantStatus();
  return status && getLinkState(status);
}
