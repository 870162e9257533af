import type { Conversation } from '@all-one/protocol';
import type { ReactElement, ReactNode } from 'react';
import { PERSON_ROW_AVATAR_SIZE, PersonRow } from '../../ui/PersonRow';
import type { RowContainerProps } from '../../ui/RowContainer';
import { getConversationTitle } from './conversation-title';
import { ConversationAvatar } from './ConversationAvatar';
import { formatMemberCount } from './groups/member-count';

interface ConversationNameRowProps extends Omit<RowContainerProps, 'children'> {
  conversation: Conversation;
  currentUserId: string;
  trailing?: ReactNode;
}

/** A conversation without its last message, as a search result or a recipient. */
export function ConversationNameRow({
  conversation,
  currentUserId,
  ...rowProps
}: ConversationNameRowProps): ReactElement {
  const { type, members } = conversation;
  const title = getConversationTitle(conversation, currentUserId);
  return (
    <PersonRow
      {...rowProps}
      aria-label={title}
      avatar={
        <ConversationAvatar
          conversation={conversation}
          currentUserId={currentUserId}
          size={PERSON_ROW_AVATAR_SIZE}
        />
      }
      title={title}
      subtitle={type === 'group' ? formatMemberCount(members.length) : null}
    />
  );
}
