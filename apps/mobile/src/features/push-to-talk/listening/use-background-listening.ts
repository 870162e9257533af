import { useMemo } from 'react';
import { useCacheQuery, type CacheQuery } from '../../../session/use-cache-query';
import { useErrorToast } from '../../../session/use-error-toast';
import { useSession } from '../../../session/use-session';
import type { BackgroundListening } from './BackgroundListeningSection';

export function useBackgroundListening(conversationId: string): BackgroundListening {
  const { autoplay } = useSession().pushToTalk;
  const showErrorToast = useErrorToast();
  const query = useMemo(
    (): CacheQuery<boolean> => ({
      readData: () => autoplay.hasBackgroundListening(conversationId),
      eventTypes: ['conversationChanged'],
    }),
    [autoplay, conversationId],
  );
  return {
    isOn: useCacheQuery(query).data ?? false,
    onChange: (isOn) =>
      void autoplay.setBackgroundListening(conversationId, isOn).catch(showErrorToast),
  };
}
