import type { NearbyUser, Profile } from '@all-one/protocol';

export function convertToProfile({ userId, displayName, bio, avatarId }: NearbyUser): Profile {
  return { id: userId, displayName, bio, avatarId, isDeleted: false };
}
