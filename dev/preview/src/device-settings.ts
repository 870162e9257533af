import { getDeviceKey } from './parameters';
import { subscribeToStorageKey } from './subscribe-to-storage-key';

/** The switches of the panel. They are kept in localStorage, so they survive a reload. */
export type DeviceSetting =
  | 'airplaneMode'
  | 'alwaysLocation'
  | 'appInBackground'
  | 'batteryExemption'
  | 'bluetoothHeadset'
  | 'cameraPermission'
  | 'fullScreenIntent'
  | 'lowBattery'
  | 'mapSupport'
  | 'microphonePermission'
  | 'notificationPermission'
  | 'testToneMicrophone';

const DEFAULT_VALUES: Record<DeviceSetting, boolean> = {
  airplaneMode: false,
  alwaysLocation: true,
  appInBackground: false,
  batteryExemption: true,
  bluetoothHeadset: false,
  cameraPermission: true,
  fullScreenIntent: true,
  lowBattery: false,
  mapSupport: true,
  microphonePermission: true,
  notificationPermission: true,
  testToneMicrophone: true,
};

export function getDeviceSetting(setting: DeviceSetting): boolean {
  const storedValue = localStorage.getItem(getDeviceKey(setting));
  return storedValue === null ? DEFAULT_VALUES[setting] : storedValue === 'true';
}

export function setDeviceSetting(setting: DeviceSetting, isOn: boolean): void {
  localStorage.setItem(getDeviceKey(setting), String(isOn));
}

/** Calls `listener` when the other frame, the panel or the phone's screen, changes `setting`. */
export function subscribeToDeviceSetting(setting: DeviceSetting, listener: () => void): () => void {
  return subscribeToStorageKey(getDeviceKey(setting), listener);
}
