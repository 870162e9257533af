import type { Position } from '@all-one/mobile/src/platform/location';
import type { PermissionStatus } from '@all-one/mobile/src/platform/permission';
import { getDestination } from '@all-one/protocol';
import { getDeviceKey } from './parameters';
import { subscribeToStorageKey } from './subscribe-to-storage-key';

/** The panel's location controls. They are kept in localStorage, so they survive a reload. */
export interface DeviceLocation {
  permission: PermissionStatus;
  areServicesEnabled: boolean;
  hasSignal: boolean;
  position: Position;
}

const HELSINKI_CENTER = { lat: 60.1699, lng: 24.9441 };

export const POSITION_PRESETS = [
  { label: 'Helsinki centre', coordinates: HELSINKI_CENTER },
  { label: '500 m away', coordinates: getDestination(HELSINKI_CENTER, 500, 0) },
  { label: '40 km away', coordinates: getDestination(HELSINKI_CENTER, 40_000, 0) },
];

const DEFAULT_LOCATION: DeviceLocation = {
  permission: 'undetermined',
  areServicesEnabled: true,
  hasSignal: true,
  position: { ...HELSINKI_CENTER, accuracyMeters: 15 },
};

const STORAGE_KEY = getDeviceKey('location');

export function getDeviceLocation(): DeviceLocation {
  const storedJson = localStorage.getItem(STORAGE_KEY);
  return storedJson === null ? DEFAULT_LOCATION : (JSON.parse(storedJson) as DeviceLocation);
}

export function updateDeviceLocation(changes: Partial<DeviceLocation>): void {
  localStorage.setItem(STORAGE_KEY, JSON.stringify({ ...getDeviceLocation(), ...changes }));
}

/** Calls `listener` when the other frame, the panel or the phone's screen, makes a change. */
export function subscribeToDeviceLocation(listener: () => void): () => void {
  return subscribeToStorageKey(STORAGE_KEY, listener);
}
