import type { Device } from '@all-one/protocol';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { Button } from '../../ui/Button';
import { ListRow } from '../../ui/ListRow';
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
          <Button
            label="Sign out"
            aria-label={`Sign out ${name}`}
            variant="destructiveTinted"
            isCompact
            onPress={() => onRevoke(device)}
          />
        )
      }
    />
  );
}
