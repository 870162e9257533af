import type { Profile } from '@all-one/protocol';
import type { ReactElement } from 'react';
import type { AvatarProps } from '../../ui/Avatar';
import { AttachmentAvatar } from '../attachments/AttachmentAvatar';

interface UserAvatarProps extends Pick<AvatarProps, 'size' | 'isOnline'> {
  profile: Profile;
}

export function UserAvatar({ profile, ...avatarProps }: UserAvatarProps): ReactElement {
  return (
    <AttachmentAvatar
      {...avatarProps}
      name={profile.displayName ?? ''}
      colorSeed={profile.id}
      attachmentId={profile.avatarId}
    />
  );
}
