import type { Profile } from '@all-one/protocol';
import { useAsyncAction, type AsyncAction } from '../../session/use-async-action';
import { useErrorToast } from '../../session/use-error-toast';
import { useSession } from '../../session/use-session';
import { useToast } from '../../ui/use-toast';
import { getDisplayName } from '../users/display-name';

/** Unblocks a user, and shows the outcome in a toast. */
export function useUnblockUser(): AsyncAction<[profile: Profile]> {
  const { contacts } = useSession();
  const showToast = useToast();
  return useAsyncAction(async (profile: Profile) => {
    await contacts.unblockUser(profile.id);
    showToast(`Unblocked ${getDisplayName(profile)}`);
  }, useErrorToast());
}
