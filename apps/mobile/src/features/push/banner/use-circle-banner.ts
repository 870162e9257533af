import type { CircleAlert } from '@all-one/client';
import { isSosPush } from '@all-one/protocol';
import { useSetAtom } from 'jotai';
import { useState } from 'react';
import { type CacheQuery, useCacheQuery } from '../../../session/use-cache-query';
import { notificationTargetAtom } from '../notification-target';
import type { CircleBannerProps } from './CircleBanner';
import { useBannerPayload } from './use-banner-payload';

const ALERT_QUERY: CacheQuery<CircleAlert[]> = {
  readData: ({ push }) => push.listCircleAlerts(),
  eventTypes: ['circlesChanged'],
};

/**
 * An SOS comes from the cache, so it also shows if it began while the app was closed, and it stays
 * until the user responds or it ends. Any other circle event shows briefly.
 */
export function useCircleBanner(): CircleBannerProps | null {
  const setTarget = useSetAtom(notificationTargetAtom);
  const { payload, clearPayload } = useBannerPayload(
    (data) => data.type === 'circle' && !isSosPush(data),
  );
  const [dismissedEventIds, setDismissedEventIds] = useState<string[]>([]);
  const sosAlert = useCacheQuery(ALERT_QUERY).data?.find(
    ({ data }) => isSosPush(data) && !dismissedEventIds.includes(data.eventId),
  );

  const content = sosAlert ?? payload;
  if (content?.data.type !== 'circle') return null;
  const { id: circleId, userId, eventId, eventType } = content.data;

  function dismissBanner(): void {
    if (sosAlert) setDismissedEventIds([...dismissedEventIds, eventId]);
    clearPayload();
  }

  return {
    title: content.title,
    body: content.body,
    eventType,
    onDismiss: dismissBanner,
    onPress: () => {
      dismissBanner();
      setTarget({ screen: 'Circle', circleId, userId });
    },
  };
}
