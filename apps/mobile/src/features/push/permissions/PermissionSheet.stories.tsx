import { Screen } from '../../../ui/Screen';
import { ignoreEvent, type Story } from '../../../ui/story';
import { PermissionSheet } from './PermissionSheet';

const PROPS = { isOpen: true, onAllow: ignoreEvent, onClose: ignoreEvent };

export const Notifications: Story = () => (
  <Screen>
    <PermissionSheet {...PROPS} permission="notifications" />
  </Screen>
);

export const BatteryExemption: Story = () => (
  <Screen>
    <PermissionSheet {...PROPS} permission="batteryExemption" />
  </Screen>
);
