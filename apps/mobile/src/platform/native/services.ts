import { AudioSession } from '@all-one/client';
import { randomUUID } from 'expo-crypto';
import { modelName } from 'expo-device';
import { createAudioRouteStore } from '../audio-route-store';
import type { Services } from '../services';
import { createNativeAudioDriver } from './audio-driver';
import { nativeAudioPlayer } from './audio-player';
import { nativeAudioRecorder } from './audio-recorder';
import { createNativeAudioRouting } from './audio-routing';
import { createNativeBackgroundLocation } from './background-location/background-location';
import { nativeBattery } from './battery';
import { getCameraPermission, requestCameraPermission } from './camera-permission';
import { nativeClipboard } from './clipboard';
import { getDefaultServerUrl } from './default-server-url';
import { nativeFileStore } from './files';
import { nativeHaptics } from './haptics';
import { nativeImagePicker } from './image-picker';
import { nativeLinks } from './links';
import { nativeLocation } from './location';
import { createNativeMaps } from './maps/maps';
import { NativeScannerView } from './NativeScannerView';
import { NativeWebView } from './NativeWebView';
import { createNativeNetwork } from './network';
import { createNotifications } from './notifications/create-notifications';
import { nativeSecureStorage } from './secure-storage';
import { nativeSharing } from './sharing';
import { nativeSounds } from './sounds';
import { createNativeSqliteStore } from './sqlite';
import { createNativeSystemUi } from './system-ui';
import { nativeWebRtc } from './web-rtc';

export function createNativeServices(): Services {
  const routeStore = createAudioRouteStore();
  return {
    sqlite: createNativeSqliteStore(nativeSecureStorage),
    secureStorage: nativeSecureStorage,
    files: nativeFileStore,
    network: createNativeNetwork(),
    webRtc: nativeWebRtc,
    audioPlayer: nativeAudioPlayer,
    audioRecorder: nativeAudioRecorder,
    audioRouting: createNativeAudioRouting(routeStore),
    audioSession: new AudioSession(createNativeAudioDriver(routeStore)),
    backgroundLocation: createNativeBackgroundLocation(),
    battery: nativeBattery,
    clipboard: nativeClipboard,
    haptics: nativeHaptics,
    imagePicker: nativeImagePicker,
    links: nativeLinks,
    location: nativeLocation,
    maps: createNativeMaps(),
    notifications: createNotifications(),
    qrScanner: {
      getPermission: getCameraPermission,
      requestPermission: requestCameraPermission,
      ScannerView: NativeScannerView,
    },
    sharing: nativeSharing,
    sounds: nativeSounds,
    systemUi: createNativeSystemUi(),
    WebView: NativeWebView,
    deviceName: modelName ?? 'Phone',
    defaultServerUrl: getDefaultServerUrl(),
    generateUuid: randomUUID,
  };
}
