import type { BackgroundLocation, Battery, LocationAccess } from '@all-one/client';
import { emitDeviceEvent } from '../device-events';
import { getDeviceLocation, subscribeToDeviceLocation } from '../device-location';
import { getDeviceSetting, setDeviceSetting } from '../device-settings';
import { loadTray, updateTray } from '../notification-tray';
import { fakeLocation } from './location';

function getAccess(): LocationAccess {
  const { permission, areServicesEnabled } = getDeviceLocation();
  if (permission !== 'granted') return permission;
  if (!areServicesEnabled) return 'servicesOff';
  return getDeviceSetting('alwaysLocation') ? 'always' : 'whileInUse';
}

/** While updates run, the tray shows their notification and each move in the panel is a fix. */
export const fakeBackgroundLocation: BackgroundLocation = {
  getAccess: () => Promise.resolve(getAccess()),
  requestAlwaysAccess() {
    emitDeviceEvent('activity', 'Asked for location all the time');
    return Promise.resolve(setDeviceSetting('alwaysLocation', true));
  },
  startUpdates: () => updateTray({ isSharingLocation: true }),
  stopUpdates: () => updateTray({ isSharingLocation: false }),
  findCurrentFix: () => fakeLocation.findPosition(),
  setFixHandler(handleFix) {
    async function deliverFix(): Promise<void> {
      const fix = await fakeLocation.findPosition();
      if (fix && loadTray().isSharingLocation) await handleFix(fix);
    }
    subscribeToDeviceLocation(() => void deliverFix());
  },
};

export const fakeBattery: Battery = {
  getPercent: () => Promise.resolve(getDeviceSetting('lowBattery') ? 9 : 82),
};
