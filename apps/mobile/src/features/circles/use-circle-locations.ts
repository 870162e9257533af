import { type Circle, type CircleLocations, MINUTE_MS } from '@all-one/protocol';
import { useEffect } from 'react';
import useSWR from 'swr';
import { isForeground } from '../../platform/foreground';
import { useSession } from '../../session/use-session';

interface CircleLocationsResult {
  /** Undefined until the first response, and while the user has paused. */
  data: CircleLocations | undefined;
  hasFailed: boolean;
  refreshLocations: () => void;
}

export function useCircleLocations({ id, ownStatus }: Circle): CircleLocationsResult {
  const { circles, events } = useSession();
  const { data, error, mutate } = useSWR<CircleLocations, unknown>(
    ownStatus === 'active' && ['circleLocations', id],
    () => circles.fetchLocations(id),
    // No event tells a user that they have been blocked, or that a ping has expired.
    { refreshInterval: MINUTE_MS },
  );

  useEffect(() => {
    function refreshInForeground(): void {
      if (isForeground()) void mutate();
    }
    function handleLocationChange({ circleId }: { circleId: string }): void {
      if (circleId === id) refreshInForeground();
    }
    events.on('circlesChanged', refreshInForeground);
    events.on('circleLocationsChanged', handleLocationChange);
    return () => {
      events.off('circlesChanged', refreshInForeground);
      events.off('circleLocationsChanged', handleLocationChange);
    };
  }, [events, id, mutate]);

  return { data, hasFailed: error !== undefined, refreshLocations: () => void mutate() };
}
