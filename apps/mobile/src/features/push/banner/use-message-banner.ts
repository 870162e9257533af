import type { PushPayload } from '@all-one/protocol';
import { useSetAtom } from 'jotai';
import { useMemo } from 'react';
import { type CacheQuery, useCacheQuery } from '../../../session/use-cache-query';
import { notificationTargetAtom } from '../notification-target';
import { isConversationOpen, type RootNavigation } from '../use-notification-navigation';
import type { MessageBannerProps } from './MessageBanner';
import { useBannerPayload } from './use-banner-payload';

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

/** Returns the banner of the newest message push that the current screen does not display. */
export function useMessageBanner(navigation: RootNavigation): MessageBannerProps | null {
  const setTarget = useSetAtom(notificationTargetAtom);
  const { payload, clearPayload } = useBannerPayload(({ type, id }) => {
    const isOnScreen =
      navigation.getCurrentRoute()?.name === 'ConversationList' ||
      isConversationOpen(navigation, id);
    return type === 'message' && !isOnScreen;
  });
  const { data: content } = useCacheQuery(useMemo(() => createContentQuery(payload), [payload]));

  if (!payload || !content) return null;
  return {
    ...content,
    onDismiss: clearPayload,
    onPress: () => {
      clearPayload();
      setTarget({ screen: 'Conversation', conversationId: content.conversation.id });
    },
  };
}
