import { findPeerProfile } from '@all-one/client';
import type { Conversation } from '@all-one/protocol';
import type { ReactElement } from 'react';
import type { AvatarProps } from '../../ui/Avatar';
import { AssistantAvatar } from '../assistant/AssistantAvatar';
import { AttachmentAvatar } from '../attachments/AttachmentAvatar';
import { UserAvatar } from '../users/UserAvatar';

interface ConversationAvatarProps extends Pick<AvatarProps, 'size' | 'isOnline'> {
  conversation: Conversation;
  currentUserId: string;
}

export function ConversationAvatar({
  conversation,
  currentUserId,
  ...avatarProps
}: ConversationAvatarProps): ReactElement {
  if (conversation.type === 'assistant') return <AssistantAvatar size={avatarProps.size} />;
  const peer = findPeerProfile(conversation, currentUserId);
  if (peer) return <UserAvatar {...avatarProps} profile={peer} />;
  return (
    <AttachmentAvatar
      {...avatarProps}
      name={conversation.title ?? ''}
      colorSeed={conversation.id}
      attachmentId={conversation.photoId}
    />
  );
}
