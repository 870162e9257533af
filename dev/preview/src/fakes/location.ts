import type { Location } from '@all-one/mobile/src/platform/location';
import { emitDeviceEvent } from '../device-events';
import { getDeviceLocation, updateDeviceLocation } from '../device-location';

export const fakeLocation: Location = {
  getPermission: () => Promise.resolve(getDeviceLocation().permission),
  requestPermission() {
    if (getDeviceLocation().permission === 'undetermined') {
      emitDeviceEvent('activity', 'Asked for the location permission');
      updateDeviceLocation({ permission: 'granted' });
    }
    return Promise.resolve(getDeviceLocation().permission);
  },
  areServicesEnabled: () => Promise.resolve(getDeviceLocation().areServicesEnabled),
  openServicesSettings() {
    return Promise.resolve(emitDeviceEvent('activity', 'Opened the location settings'));
  },
  findPosition() {
    const { permission, areServicesEnabled, hasSignal, position } = getDeviceLocation();
    const isAvailable = permission === 'granted' && areServicesEnabled && hasSignal;
    return Promise.resolve(isAvailable ? position : null);
  },
};
