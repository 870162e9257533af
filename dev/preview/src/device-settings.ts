import { getDeviceKey } from './parameters';

/** The switches of the panel. They are kept in localStorage, so they survive a reload. */
export type DeviceSetting = 'airplaneMode' | 'cameraPermission';

const DEFAULT_VALUES: Record<DeviceSetting, boolean> = {
  airplaneMode: false,
  cameraPermission: true,
};

export function getDeviceSetting(setting: DeviceSetting): boolean {
  const storedValue = localStorage.getItem(getDeviceKey(setting));
  return storedValue === null ? DEFAULT_VALUES[setting] : storedValue === 'true';
}

export function setDeviceSetting(setting: DeviceSetting, isOn: boolean): void {
  localStorage.setItem(getDeviceKey(setting), String(isOn));
}

/** Calls `listener` when another frame, which is the panel, changes `setting`. */
export function subscribeToDeviceSetting(setting: DeviceSetting, listener: () => void): () => void {
  function handleStorageEvent(event: StorageEvent): void {
    if (event.key === getDeviceKey(setting)) listener();
  }
  window.addEventListener('storage', handleStorageEvent);
  return () => window.removeEventListener('storage', handleStorageEvent);
}
