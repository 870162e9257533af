import { useEffect, useState } from 'react';
import {
  getDeviceSetting,
  setDeviceSetting,
  subscribeToDeviceSetting,
  type DeviceSetting,
} from '../device-settings';

/** Also follows a change that the phone makes, such as a granted permission. */
export function useDeviceSetting(setting: DeviceSetting): [boolean, (isOn: boolean) => void] {
  const [isOn, setIsOn] = useState(() => getDeviceSetting(setting));
  useEffect(
    () => subscribeToDeviceSetting(setting, () => setIsOn(getDeviceSetting(setting))),
    [setting],
  );

  function changeSetting(value: boolean): void {
    setDeviceSetting(setting, value);
    setIsOn(value);
  }
  return [isOn, changeSetting];
}
