import type { ReactElement } from 'react';
import type { DeviceSetting } from '../device-settings';
import { Switch } from './Switch';
import { useDeviceSetting } from './use-device-setting';

interface DeviceSettingSwitchProps {
  label: string;
  setting: DeviceSetting;
}

export function DeviceSettingSwitch({ label, setting }: DeviceSettingSwitchProps): ReactElement {
  const [isOn, setIsOn] = useDeviceSetting(setting);
  return <Switch label={label} isOn={isOn} onChange={setIsOn} />;
}
