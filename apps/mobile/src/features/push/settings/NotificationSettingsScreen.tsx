import type { ReactElement } from 'react';
import { NotificationSettingsView } from './NotificationSettingsView';
import { useNotificationSettings } from './use-notification-settings';

export function NotificationSettingsScreen(): ReactElement {
  return <NotificationSettingsView {...useNotificationSettings()} />;
}
