import type { Profile } from '@all-one/protocol';

export function getDisplayName({ displayName, isDeleted }: Profile): string {
  return displayName ?? (isDeleted ? 'Deleted account' : 'New user');
}
