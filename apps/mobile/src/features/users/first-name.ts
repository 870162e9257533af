import type { Profile } from '@all-one/protocol';
import { getDisplayName } from './display-name';

/** Returns the first word of the display name, for compact labels. */
export function getFirstName(profile: Profile): string {
  return profile.displayName?.split(' ')[0] ?? getDisplayName(profile);
}
