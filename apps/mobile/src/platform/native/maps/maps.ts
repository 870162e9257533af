import Constants from 'expo-constants';
import { Platform } from 'react-native';
import type { Maps } from '../../maps';
import { NativeMapView } from './NativeMapView';
import { extractTiles } from './tile-directory';

export function createNativeMaps(): Maps {
  return {
    // Google Maps crashes the app without a key, even if it draws only local tiles.
    isSupported: Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasGoogleMapsKey === true,
    loadTiles: extractTiles,
    MapView: NativeMapView,
  };
}
