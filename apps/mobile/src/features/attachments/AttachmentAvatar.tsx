import type { ReactElement } from 'react';
import { Avatar, type AvatarProps } from '../../ui/Avatar';
import { useAttachmentUri } from './use-attachment-uri';

interface AttachmentAvatarProps extends Omit<AvatarProps, 'imageUri'> {
  /** A user's `avatarId` or a group's `photoId`. */
  attachmentId: string | null;
}

/** Shows initials until the image loads. With a null id it needs no session, so stories can use it. */
export function AttachmentAvatar(props: AttachmentAvatarProps): ReactElement {
  return props.attachmentId === null ? <Avatar {...props} /> : <DownloadedAvatar {...props} />;
}

function DownloadedAvatar({ attachmentId, ...avatarProps }: AttachmentAvatarProps): ReactElement {
  const { uri } = useAttachmentUri(attachmentId, 'full');
  return <Avatar {...avatarProps} imageUri={uri} />;
}
