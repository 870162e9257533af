import { SECOND_MS } from '@all-one/protocol';
import * as ExpoLocation from 'expo-location';
import { Linking, Platform } from 'react-native';
import type { Location, Position } from '../location';
import { getPermissionStatus } from './expo-permission';

export const POSITION_TIMEOUT_MS = 20 * SECOND_MS;
/** The fallback for an accuracy that the device does not report. It marks the position as coarse. */
const UNKNOWN_ACCURACY_METERS = 5000;
const POSITION_OPTIONS = {
  accuracy: ExpoLocation.Accuracy.Balanced,
  // Android's dialog pauses the app, so a screen that locates on resume would ask without end.
  mayShowUserSettingsDialog: false,
};

export const nativeLocation: Location = {
  async getPermission() {
    return getPermissionStatus(await ExpoLocation.getForegroundPermissionsAsync());
  },
  async requestPermission() {
    const { granted } = await ExpoLocation.requestForegroundPermissionsAsync();
    return granted ? 'granted' : 'denied';
  },
  areServicesEnabled: () => ExpoLocation.hasServicesEnabledAsync(),
  openServicesSettings() {
    // iOS has no public link to Location Services.
    return Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : Linking.openSettings();
  },
  findPosition() {
    return new Promise((resolve) => {
      const timer = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
      void ExpoLocation.getCurrentPositionAsync(POSITION_OPTIONS)
        .then(convertToPosition, () => null)
        .then(resolve)
        .finally(() => clearTimeout(timer));
    });
  },
};

export function convertToPosition({ coords }: ExpoLocation.LocationObject): Position {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyMeters: coords.accuracy ?? UNKNOWN_ACCURACY_METERS,
  };
}
