import type { Profile } from '@all-one/protocol';
import { getDisplayName } from './display-name';

/** Returns the first word of the display name, for lines that have no room for all of it. */
export function getFirstName(profile: Profile): string {
  return profile.displayName?.split(' ')[0] ?? getDisplayName(profile);
}
