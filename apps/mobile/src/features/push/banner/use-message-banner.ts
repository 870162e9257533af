import type { PushPayload } from '@all-one/protocol';
import { useSetAtom } from 'jotai';
import { useEffect, useMemo, useState } from 'react';
import { isForeground } from '../../../platform/foreground';
import { useCacheQuery, type CacheQuery } from '../../../session/use-cache-query';
import { useSession } from '../../../session/use-session';
import { notificationTargetAtom } from '../notification-target';
import { isConversationOpen, type RootNavigation } from '../use-notification-navigation';
import type { MessageBannerProps } from './MessageBanner';

const BANNER_TIMEOUT_MS = 5000;

type BannerContent = Omit<MessageBannerProps, 'onPress' | 'onDismiss'>;

/** The result is null once the message is read, deleted or expired. */
function createContentQuery(payload: PushPayload | null): CacheQuery<BannerContent | null> {
  return {
    eventTypes: payload ? ['conversationChanged'] : [],
    async readData({ conversations, push, userId: currentUserId }) {
      if (!payload || (await push.isPushObsolete(payload.data))) return null;
      const { title, body, data } = payload;
      const conversation = await conversations.findConversation(data.id);
      return conversation && { conversation, currentUserId, title, body };
    },
  };
}

/** Follows the newest message push that the current screen does not show by itself. */
export function useMessageBanner(navigation: RootNavigation): MessageBannerProps | null {
  const { events } = useSession();
  const setTarget = useSetAtom(notificationTargetAtom);
  const [payload, setPayload] = useState<PushPayload | null>(null);
  const { data: content } = useCacheQuery(useMemo(() => createContentQuery(payload), [payload]));

  useEffect(() => {
    function receivePush(push: PushPayload): void {
      const isOnScreen =
        navigation.getCurrentRoute()?.name === 'ConversationList' ||
        isConversationOpen(navigation, push.data.id);
      if (push.data.type === 'message' && isForeground() && !isOnScreen) setPayload(push);
    }
    events.on('pushReceived', receivePush);
    return () => events.off('pushReceived', receivePush);
  }, [events, navigation]);

  useEffect(() => {
    if (!payload) return;
    const timer = setTimeout(() => setPayload(null), BANNER_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [payload]);

  if (!payload || !content) return null;
  return {
    ...content,
    onDismiss: () => setPayload(null),
    onPress: () => {
      setPayload(null);
      setTarget({ screen: 'Conversation', conversationId: content.conversation.id });
    },
  };
}
