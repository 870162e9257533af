import type { Conversation } from '@all-one/protocol';
import type { ReactElement } from 'react';
import { PERSON_ROW_AVATAR_SIZE } from '../../ui/PersonRow';
import { ActivityRowLayout, type ActivityRowLayoutProps } from './ActivityRowLayout';
import { getConversationTitle } from './conversation-title';
import { ConversationAvatar } from './ConversationAvatar';

interface ActivityRowProps extends Omit<ActivityRowLayoutProps, 'avatar' | 'title'> {
  conversation: Conversation;
  currentUserId: string;
}

/** A call or a message in a list that spans conversations. */
export function ActivityRow({
  conversation,
  currentUserId,
  ...layoutProps
}: ActivityRowProps): ReactElement {
  return (
    <ActivityRowLayout
      {...layoutProps}
      title={getConversationTitle(conversation, currentUserId)}
      avatar={
        <ConversationAvatar
          conversation={conversation}
          currentUserId={currentUserId}
          size={PERSON_ROW_AVATAR_SIZE}
        />
      }
    />
  );
}
