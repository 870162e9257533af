import * as SplashScreen from 'expo-splash-screen';
import { Appearance } from 'react-native';
import type { SystemUi } from '../system-ui';

/** Keeps the splash screen visible until `hideSplashScreen` is called. */
export function createNativeSystemUi(): SystemUi {
  void SplashScreen.preventAutoHideAsync();
  return {
    setAppearance: (appearance) =>
      Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
    hideSplashScreen: () => SplashScreen.hide(),
  };
}
