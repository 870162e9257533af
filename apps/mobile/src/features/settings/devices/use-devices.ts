import { hasErrorCode, type Device } from '@all-one/protocol';
import { useState } from 'react';
import { useAppNavigation } from '../../../app/navigation/routes';
import { getErrorMessage } from '../../../session/error-messages';
import { useConfirmedAction } from '../../../session/use-confirmed-action';
import { useSession } from '../../../session/use-session';
import { useToast } from '../../../ui/use-toast';
import { getDeviceName } from './device-labels';
import type { DevicesViewProps } from './DevicesView';
import { useDeviceList } from './use-device-list';

export function useDevices(): DevicesViewProps {
  const navigation = useAppNavigation();
  const { account, serverClock } = useSession();
  const showToast = useToast();
  const { data: devices, error, isLoading, mutate } = useDeviceList();
  const [selectedDevice, setSelectedDevice] = useState<Device>();

  const revokeAction = useConfirmedAction(async () => {
    if (!selectedDevice) return;
    await account.revokeDevice(selectedDevice.id).catch((revokeError: unknown) => {
      // The device can have signed itself out since the list was fetched.
      if (!hasErrorCode(revokeError, 'not_found')) throw revokeError;
    });
    await mutate(devices?.filter(({ id }) => id !== selectedDevice.id));
    showToast(`Signed out ${getDeviceName(selectedDevice)}`);
  });

  function confirmRevocation(device: Device): void {
    setSelectedDevice(device);
    revokeAction.openDialog();
  }

  return {
    devices,
    error: error && !isLoading ? getErrorMessage(error) : undefined,
    nowMs: serverClock.now(),
    selectedDevice,
    revokeDialog: revokeAction.dialog,
    onRevoke: confirmRevocation,
    onRetry: () => void mutate(),
    onBack: () => navigation.goBack(),
  };
}
