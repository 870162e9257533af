import Constants from 'expo-constants';
import { createNativeMaps } from './maps';

jest.mock('expo-constants', () => ({ expoConfig: {} }));
jest.mock('react-native-maps', () => ({}));

it.each([true, false])('supports maps only with a Google Maps key: %s', (hasGoogleMapsKey) => {
  Constants.expoConfig.extra = { hasGoogleMapsKey };

  expect(createNativeMaps().isSupported).toBe(hasGoogleMapsKey);
});
