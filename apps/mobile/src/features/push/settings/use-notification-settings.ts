import useSWR from 'swr';
import { useAppNavigation } from '../../../app/navigation/routes';
import { useServices } from '../../../platform/services';
import { usePermission } from '../../../session/use-permission';
import { useSession } from '../../../session/use-session';
import { useAccountSettings } from '../../users/use-account-settings';
import { useSpecialPermissions } from '../permissions/use-special-permissions';
import type { NotificationSettingsViewProps } from './NotificationSettingsView';

export function useNotificationSettings(): NotificationSettingsViewProps {
  const navigation = useAppNavigation();
  const { notifications } = useServices();
  const { push } = useSession();
  const { settings, updateSettings } = useAccountSettings();
  const { data: status } = useSWR(notifications.transport === 'apns' && 'pushStatus', () =>
    push.fetchStatus(),
  );

  return {
    settings,
    permission: usePermission('notifications'),
    specialPermissions: useSpecialPermissions(),
    isApnsMissing: status?.isApnsConfigured === false,
    onChange: updateSettings,
    onBack: () => navigation.goBack(),
  };
}
