import type { LocationAccess } from '@all-one/client';
import * as ExpoLocation from 'expo-location';

/** Requires `jest.mock('expo-location')`. */
export function mockLocationAccess(access: LocationAccess) {
  ExpoLocation.getForegroundPermissionsAsync.mockResolvedValue({
    granted: access !== 'undetermined' && access !== 'denied',
    canAskAgain: access !== 'denied',
  });
  ExpoLocation.hasServicesEnabledAsync.mockResolvedValue(access !== 'servicesOff');
  ExpoLocation.getBackgroundPermissionsAsync.mockResolvedValue({
    granted: access === 'always',
    canAskAgain: true,
  });
}
