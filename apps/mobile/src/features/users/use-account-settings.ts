import type { CurrentUser, NotificationSettings } from '@all-one/protocol';
import { useSetAtom } from 'jotai';
import { startTransition, useOptimistic } from 'react';
import { currentUserAtom } from '../../session/session-atoms';
import { useErrorToast } from '../../session/use-error-toast';
import { useCurrentUser, useSession } from '../../session/use-session';

type AccountSettings = NotificationSettings &
  Pick<CurrentUser, 'defaultTtlSeconds' | 'nearbyRadiusKm'>;

interface AccountSettingsEditor {
  settings: AccountSettings;
  /** Updates `settings` optimistically. A failure reverts them and shows a toast. */
  updateSettings: (changes: Partial<AccountSettings>) => void;
}

export function useAccountSettings(): AccountSettingsEditor {
  const { account } = useSession();
  const showErrorToast = useErrorToast();
  const setCurrentUser = useSetAtom(currentUserAtom);
  const [settings, setOptimisticSettings] = useOptimistic<AccountSettings>(useCurrentUser());

  async function saveChanges(changes: Partial<AccountSettings>): Promise<void> {
    setOptimisticSettings((current) => ({ ...current, ...changes }));
    await account.updateCurrentUser(changes);
    // React discards the optimistic value when this resolves, so the atom must be updated first.
    setCurrentUser(await account.getCurrentUser());
  }

  return {
    settings,
    updateSettings: (changes) => startTransition(() => saveChanges(changes).catch(showErrorToast)),
  };
}
