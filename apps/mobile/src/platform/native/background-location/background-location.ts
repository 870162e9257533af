import type { BackgroundLocation, LocationAccess } from '@all-one/client';
import { MINUTE_MS, SECOND_MS } from '@all-one/protocol';
import * as ExpoLocation from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import { isForeground } from '../../foreground';
import { nativeLinks } from '../links';
import { convertToPosition, nativeLocation } from '../location';
import { createSharingNotices } from './create-sharing-notices';
import { SHARING_TEXT } from './sharing-notices';

const TASK_NAME = 'circle-location';

/** Android combines the two intervals with AND, so the client applies "5 minutes or 200 m" itself. */
const UPDATE_OPTIONS: ExpoLocation.LocationTaskOptions = {
  accuracy: ExpoLocation.Accuracy.Balanced,
  timeInterval: 30 * SECOND_MS,
  distanceInterval: 0,
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
};

const FOREGROUND_SERVICE = {
  notificationTitle: SHARING_TEXT.title,
  notificationBody: SHARING_TEXT.body,
};

async function getAccess(): Promise<LocationAccess> {
  const permission = await nativeLocation.getPermission();
  if (permission !== 'granted') return permission;
  if (!(await nativeLocation.areServicesEnabled())) return 'servicesOff';
  return (await ExpoLocation.getBackgroundPermissionsAsync()).granted ? 'always' : 'whileInUse';
}

/**
 * iOS also delivers cached fixes, and those that it queued while no JavaScript ran. Android's
 * timestamps can come from satellites, so a wrong phone clock would make every fix look old.
 */
function isRecent({ timestamp }: ExpoLocation.LocationObject): boolean {
  return Platform.OS === 'android' || Date.now() - timestamp < MINUTE_MS;
}

export function createNativeBackgroundLocation(): BackgroundLocation {
  const notices = createSharingNotices();
  /** How this process has started the updates. Only a start in the foreground runs the service. */
  let startState: 'none' | 'forbidden' | 'background' | 'foreground' = 'none';

  async function startInForeground(): Promise<void> {
    if (startState === 'foreground') return;
    const options = { ...UPDATE_OPTIONS, foregroundService: FOREGROUND_SERVICE };
    await ExpoLocation.startLocationUpdatesAsync(TASK_NAME, options);
    startState = 'foreground';
  }

  async function startInBackground(): Promise<void> {
    if (startState !== 'none') return;
    if ((await getAccess()) === 'always') {
      await ExpoLocation.startLocationUpdatesAsync(TASK_NAME, UPDATE_OPTIONS);
      startState = 'background';
    } else {
      await notices.showStoppedNotice();
      startState = 'forbidden';
    }
  }

  return {
    getAccess,
    findCurrentFix: () => nativeLocation.findPosition(),

    async requestAlwaysAccess() {
      const { canAskAgain } = await ExpoLocation.getBackgroundPermissionsAsync();
      if (canAskAgain) await ExpoLocation.requestBackgroundPermissionsAsync();
      else await nativeLinks.openSystemSettings();
    },

    async startUpdates() {
      await (isForeground() ? startInForeground() : startInBackground());
      if (startState !== 'forbidden') await notices.confirmRunning(startState === 'foreground');
    },

    async stopUpdates() {
      startState = 'none';
      if (await ExpoLocation.hasStartedLocationUpdatesAsync(TASK_NAME)) {
        await ExpoLocation.stopLocationUpdatesAsync(TASK_NAME);
      }
      await notices.cancelNotices();
    },

    setFixHandler(handleFix) {
      // `data` is null when the system reports an error, such as a lost signal.
      defineTask<{ locations: ExpoLocation.LocationObject[] } | null>(
        TASK_NAME,
        async ({ data }) => {
          const location = data?.locations.at(-1);
          if (location && isRecent(location)) await handleFix(convertToPosition(location));
        },
      );
    },
  };
}
