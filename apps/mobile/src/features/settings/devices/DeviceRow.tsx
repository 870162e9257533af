import type { Device } from '@all-one/protocol';
import LogOut from 'lucide-react-native/icons/log-out';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { IconButton } from '../../../ui/IconButton';
import { ListRow } from '../../../ui/ListRow';
import { formatDeviceActivity, formatSignInDate, getDeviceName } from './device-labels';

interface DeviceRowProps {
  device: Device;
  nowMs: number;
  onRevoke: (device: Device) => void;
}

export function DeviceRow({ device, nowMs, onRevoke }: DeviceRowProps): ReactElement {
  const name = getDeviceName(device);
  return (
    <ListRow
      title={name}
      subtitle={`${formatDeviceActivity(device, nowMs)}\n${formatSignInDate(device)}`}
      icon={Smartphone}
      iconGradient={device.isCurrent ? 'green' : 'amber'}
      trailing={
        !device.isCurrent && (
          <IconButton
            icon={LogOut}
            label={`Sign out ${name}`}
            color="danger"
            onPress={() => onRevoke(device)}
          />
        )
      }
    />
  );
}
