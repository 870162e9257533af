import { useState, type ReactElement } from 'react';
import { getDeviceSetting, setDeviceSetting, type DeviceSetting } from '../device-settings';
import { Switch } from './Switch';

interface DeviceSettingSwitchProps {
  label: string;
  setting: DeviceSetting;
}

export function DeviceSettingSwitch({ label, setting }: DeviceSettingSwitchProps): ReactElement {
  const [isOn, setIsOn] = useState(() => getDeviceSetting(setting));

  function handleChange(value: boolean): void {
    setDeviceSetting(setting, value);
    setIsOn(value);
  }

  return <Switch label={label} isOn={isOn} onChange={handleChange} />;
}
