import { useState } from 'react';
import { useAppNavigation } from '../../app/navigation/routes';
import { useAsyncAction } from '../../session/use-async-action';
import { useErrorToast } from '../../session/use-error-toast';
import { useCurrentUser, useSession } from '../../session/use-session';
import { useOptionSheet } from '../../ui/use-option-sheet';
import { useAppearance } from '../appearance/use-appearance';
import { useLinkState } from '../assistant/use-assistant-status';
import { useContactList } from '../contacts/use-contact-list';
import { useHasNotifications } from '../push/settings/use-has-notifications';
import { useSipEndpointSummary } from '../sip-endpoints/list/use-endpoint-list';
import { useAccountSettings } from '../users/use-account-settings';
import { useDeviceList } from './devices/use-device-list';
import type { SettingsViewProps } from './SettingsView';

export function useSettings(): SettingsViewProps {
  const navigation = useAppNavigation();
  const session = useSession();
  const { settings, updateSettings } = useAccountSettings();
  const [isSignOutDialogOpen, setIsSignOutDialogOpen] = useState(false);
  // The session ends even if erasing fails, which unmounts this screen, so the error is a toast.
  const signOutAction = useAsyncAction(() => session.signOut(), useErrorToast());

  return {
    user: useCurrentUser(),
    serverUrl: session.serverUrl,
    preferences: {
      assistant: { linkState: useLinkState(), onPress: () => navigation.navigate('AssistantLink') },
      defaultTtl: useOptionSheet(settings.defaultTtlSeconds, (defaultTtlSeconds) =>
        updateSettings({ defaultTtlSeconds }),
      ),
      nearbyRadius: useOptionSheet(settings.nearbyRadiusKm, (nearbyRadiusKm) =>
        updateSettings({ nearbyRadiusKm }),
      ),
      appearance: useOptionSheet(...useAppearance()),
      hasNotifications: useHasNotifications(),
      blockedUserCount: useContactList().data?.blockedUsers.length,
      sipEndpointSummary: useSipEndpointSummary(),
      deviceCount: useDeviceList().data?.length,
      onOpenNotifications: () => navigation.navigate('NotificationSettings'),
      onOpenBlockedUsers: () => navigation.navigate('BlockedUsers'),
      onOpenSipEndpoints: () => navigation.navigate('SipEndpointList'),
      onOpenDevices: () => navigation.navigate('Devices'),
    },
    signOutDialog: {
      isOpen: isSignOutDialogOpen,
      isConfirming: signOutAction.isPending,
      onConfirm: signOutAction.runAction,
      onCancel: () => setIsSignOutDialogOpen(false),
    },
    onEditProfile: () => navigation.navigate('Profile'),
    onShowCode: () => navigation.navigate('ContactCode'),
    onSignOut: () => setIsSignOutDialogOpen(true),
    onDeleteAccount: () => navigation.navigate('DeleteAccount'),
  };
}
