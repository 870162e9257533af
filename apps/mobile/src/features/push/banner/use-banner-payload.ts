import type { PushData, PushPayload } from '@all-one/protocol';
import { useEffect, useEffectEvent, useState } from 'react';
import { useAppNavigation } from '../../../app/navigation/routes';
import { isForeground } from '../../../platform/foreground';
import { useSession } from '../../../session/use-session';

const BANNER_TIMEOUT_MS = 5000;

interface BannerPayload {
  payload: PushPayload | null;
  clearPayload: () => void;
}

/**
 * Holds the newest foreground push that `needsBanner`, until BANNER_TIMEOUT_MS elapses or a
 * navigation makes `needsBanner` false.
 */
export function useBannerPayload(needsBanner: (data: PushData) => boolean): BannerPayload {
  const { events } = useSession();
  const navigation = useAppNavigation();
  const [payload, setPayload] = useState<PushPayload | null>(null);

  const receivePush = useEffectEvent((push: PushPayload) => {
    if (isForeground() && needsBanner(push.data)) setPayload(push);
  });
  useEffect(() => {
    const handlePush = (push: PushPayload): void => receivePush(push);
    events.on('pushReceived', handlePush);
    return () => events.off('pushReceived', handlePush);
  }, [events]);

  const clearRedundantPayload = useEffectEvent(() => {
    if (payload && !needsBanner(payload.data)) setPayload(null);
  });
  useEffect(() => navigation.addListener('state', () => clearRedundantPayload()), [navigation]);

  useEffect(() => {
    if (!payload) return;
    const timer = setTimeout(() => setPayload(null), BANNER_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [payload]);

  return { payload, clearPayload: () => setPayload(null) };
}
