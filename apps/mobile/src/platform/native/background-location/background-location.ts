import type { BackgroundLocation, LocationAccess, LocationUpdateMode } from '@all-one/client';
import { MINUTE_MS, SECOND_MS } from '@all-one/protocol';
import * as ExpoLocation from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import { isForeground } from '../../foreground';
import { convertToPosition, nativeLocation } from '../location';
import { createSharingNotices } from './create-sharing-notices';
import { requestAlwaysAccess } from './request-always-access';
import { SHARING_TEXT } from './sharing-notices';

const TASK_NAME = 'circle-location';

/** Android combines the two intervals with AND, so the client applies "5 minutes or 200 m" itself. */
const COMMON_OPTIONS: ExpoLocation.LocationTaskOptions = {
  distanceInterval: 0,
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
};

/** On Android, `Balanced` relies on Wi-Fi and cell towers, so it can be kilometres off outdoors. */
const OPTIONS_BY_MODE: Record<LocationUpdateMode, ExpoLocation.LocationTaskOptions> = {
  normal: {
    ...COMMON_OPTIONS,
    accuracy: ExpoLocation.Accuracy.Balanced,
    timeInterval: 30 * SECOND_MS,
  },
  sos: { ...COMMON_OPTIONS, accuracy: ExpoLocation.Accuracy.High, timeInterval: 5 * SECOND_MS },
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

/** iOS marks invalid coordinates with a negative accuracy, for which the server refuses a report. */
function isValid({ coords }: ExpoLocation.LocationObject): boolean {
  return coords.accuracy === null || coords.accuracy >= 0;
}

export function createNativeBackgroundLocation(): BackgroundLocation {
  const notices = createSharingNotices();
  /** How this process has started the updates. Only a start in the foreground runs the service. */
  let startState: 'none' | 'forbidden' | 'background' | 'foreground' = 'none';
  let foregroundMode: LocationUpdateMode | null = null;

  async function startInForeground(mode: LocationUpdateMode): Promise<void> {
    if (startState === 'foreground' && foregroundMode === mode) return;
    const options = { ...OPTIONS_BY_MODE[mode], foregroundService: FOREGROUND_SERVICE };
    await ExpoLocation.startLocationUpdatesAsync(TASK_NAME, options);
    startState = 'foreground';
    foregroundMode = mode;
  }

  /** Running updates keep their mode, because Android refuses the service's options here. */
  async function startInBackground(mode: LocationUpdateMode): Promise<void> {
    if (startState !== 'none') return;
    if ((await getAccess()) === 'always') {
      await ExpoLocation.startLocationUpdatesAsync(TASK_NAME, OPTIONS_BY_MODE[mode]);
      startState = 'background';
    } else {
      await notices.showStoppedNotice();
      startState = 'forbidden';
    }
  }

  return {
    getAccess,
    findCurrentFix: () => nativeLocation.findPosition(),
    requestAlwaysAccess,

    async startUpdates(mode) {
      await (isForeground() ? startInForeground(mode) : startInBackground(mode));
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
          const location = data?.locations.findLast(isValid);
          if (location && isRecent(location)) await handleFix(convertToPosition(location));
        },
      );
    },
  };
}
