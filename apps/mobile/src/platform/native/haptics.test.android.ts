import { notificationAsync, performAndroidHapticsAsync } from 'expo-haptics';
import { Platform } from 'react-native';
import { nativeHaptics } from './haptics';

jest.mock('expo-haptics');

it("plays the system's effect on Android 11", () => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(30);

  nativeHaptics.playEffect('error');

  expect(performAndroidHapticsAsync).toHaveBeenCalledWith('reject');
});

it('uses the vibrator on Android 10', () => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(29);

  nativeHaptics.playEffect('error');

  expect(notificationAsync).toHaveBeenCalledWith('error');
});
