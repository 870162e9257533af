import type { Conversation } from '@all-one/protocol';
import type { ReactElement } from 'react';
import { ConversationAvatar } from '../../conversations/ConversationAvatar';
import {
  BANNER_AVATAR_SIZE,
  NotificationBanner,
  type NotificationBannerProps,
} from './NotificationBanner';

export interface MessageBannerProps extends Omit<NotificationBannerProps, 'avatar'> {
  conversation: Conversation;
  currentUserId: string;
}

export function MessageBanner({
  conversation,
  currentUserId,
  ...bannerProps
}: MessageBannerProps): ReactElement {
  const avatar = (
    <ConversationAvatar
      conversation={conversation}
      currentUserId={currentUserId}
      size={BANNER_AVATAR_SIZE}
    />
  );
  return <NotificationBanner {...bannerProps} avatar={avatar} />;
}
