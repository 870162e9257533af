import type { NotificationSettings } from '@all-one/protocol';
import { useSetAtom } from 'jotai';
import { startTransition, useOptimistic } from 'react';
import useSWR from 'swr';
import { useAppNavigation } from '../../../app/navigation/routes';
import { useServices } from '../../../platform/services';
import { currentUserAtom } from '../../../session/session-atoms';
import { useErrorToast } from '../../../session/use-error-toast';
import { usePermission } from '../../../session/use-permission';
import { useCurrentUser, useSession } from '../../../session/use-session';
import { useSpecialPermissions } from '../permissions/use-special-permissions';
import type { NotificationSettingsViewProps } from './NotificationSettingsView';

export function useNotificationSettings(): NotificationSettingsViewProps {
  const navigation = useAppNavigation();
  const { notifications } = useServices();
  const { account, push } = useSession();
  const showErrorToast = useErrorToast();
  const setCurrentUser = useSetAtom(currentUserAtom);
  const [settings, setOptimisticSettings] = useOptimistic<NotificationSettings>(useCurrentUser());
  const { data: status } = useSWR(notifications.transport === 'apns' && 'pushStatus', () =>
    push.fetchStatus(),
  );

  async function saveChanges(changes: Partial<NotificationSettings>): Promise<void> {
    setOptimisticSettings((current) => ({ ...current, ...changes }));
    await account.updateCurrentUser(changes);
    // The optimistic value ends with this function, so the saved one must be in place by then.
    setCurrentUser(await account.getCurrentUser());
  }

  return {
    settings,
    permission: usePermission('notifications'),
    specialPermissions: useSpecialPermissions(),
    isApnsMissing: status?.isApnsConfigured === false,
    onChange: (changes) => startTransition(() => saveChanges(changes).catch(showErrorToast)),
    onBack: () => navigation.goBack(),
  };
}
