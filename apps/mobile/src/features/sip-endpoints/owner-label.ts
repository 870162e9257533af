import type { Profile } from '@all-one/protocol';
import { getDisplayName } from '../users/display-name';

/** Completes the phrase "added by". */
export function getOwnerLabel(owner: Profile, currentUserId: string): string {
  return owner.id === currentUserId ? 'you' : getDisplayName(owner);
}
