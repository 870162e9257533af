import type { Device } from '@all-one/protocol';
import type { ReactElement } from 'react';
import { ConfirmationDialog, type ConfirmationState } from '../../../ui/ConfirmationDialog';
import { ErrorState } from '../../../ui/ErrorState';
import { Screen } from '../../../ui/Screen';
import { StackHeader } from '../../../ui/StackHeader';
import { getDeviceName } from './device-labels';
import { DeviceList, type DeviceListProps } from './DeviceList';

export interface DevicesViewProps extends DeviceListProps {
  /** The device that `revokeDialog` names. It stays set while the dialog fades out. */
  selectedDevice?: Device;
  revokeDialog: ConfirmationState;
  onRetry: () => void;
  onBack: () => void;
}

export function DevicesView({
  selectedDevice,
  revokeDialog,
  onRetry,
  onBack,
  ...listProps
}: DevicesViewProps): ReactElement {
  const { devices, error } = listProps;
  return (
    <Screen variant="grouped">
      <StackHeader title="Devices" onBack={onBack} />
      {error !== undefined && !devices ? (
        <ErrorState title="Couldn't load your devices" description={error} onRetry={onRetry} />
      ) : (
        <DeviceList {...listProps} />
      )}
      {selectedDevice && (
        <ConfirmationDialog
          {...revokeDialog}
          title={`Sign out ${getDeviceName(selectedDevice)}?`}
          description="It loses access to your account at once, and erases its copy of your chats as soon as it's online."
          confirmLabel="Sign out device"
          isDestructive
        />
      )}
    </Screen>
  );
}
