import type { ReactElement } from 'react';
import { ignoreEvent, type Story } from '../../../ui/story';
import { DEFAULT_NOTIFICATION_SETTINGS } from '../notification.fixtures';
import {
  NotificationSettingsView,
  type NotificationSettingsViewProps,
} from './NotificationSettingsView';

const PERMISSION_HANDLERS = { onRequest: ignoreEvent, onOpenSettings: ignoreEvent };

function Example(props: Partial<NotificationSettingsViewProps>): ReactElement {
  return (
    <NotificationSettingsView
      settings={DEFAULT_NOTIFICATION_SETTINGS}
      permission={{ ...PERMISSION_HANDLERS, status: 'granted' }}
      specialPermissions={null}
      isApnsMissing={false}
      onChange={ignoreEvent}
      onBack={ignoreEvent}
      {...props}
    />
  );
}

export const Default: Story = () => <Example />;

export const Android: Story = () => (
  <Example
    specialPermissions={{
      isGranted: { batteryExemption: false, fullScreenIntent: true },
      onRequest: ignoreEvent,
    }}
  />
);

export const SwitchedOff: Story = () => (
  <Example
    settings={{
      ...DEFAULT_NOTIFICATION_SETTINGS,
      hasMessageNotifications: false,
      hasCallNotifications: false,
    }}
  />
);

export const PermissionUndetermined: Story = () => (
  <Example permission={{ ...PERMISSION_HANDLERS, status: 'undetermined' }} />
);

export const PermissionDenied: Story = () => (
  <Example permission={{ ...PERMISSION_HANDLERS, status: 'denied' }} />
);

export const ApnsMissing: Story = () => <Example isApnsMissing />;
