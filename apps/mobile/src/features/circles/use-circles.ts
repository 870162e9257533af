import type { Circle } from '@all-one/protocol';
import {
  type CacheQuery,
  type CacheQueryResult,
  useCacheQuery,
} from '../../session/use-cache-query';

const CIRCLES_QUERY: CacheQuery<Circle[] | undefined> = {
  readData: async ({ circles }) => (await circles.findCircles()) ?? undefined,
  eventTypes: ['circlesChanged'],
};

/** The user's circles and invitations. `data` is undefined until this device has fetched them. */
export function useCircles(): CacheQueryResult<Circle[] | undefined> {
  return useCacheQuery(CIRCLES_QUERY);
}
