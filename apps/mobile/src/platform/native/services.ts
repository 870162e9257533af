import { randomUUID } from 'expo-crypto';
import { modelName } from 'expo-device';
import type { Services } from '../services';
import { getCameraPermission, requestCameraPermission } from './camera-permission';
import { nativeClipboard } from './clipboard';
import { getDefaultServerUrl } from './default-server-url';
import { nativeFileStore } from './files';
import { nativeHaptics } from './haptics';
import { nativeImagePicker } from './image-picker';
import { nativeLinks } from './links';
import { NativeScannerView } from './NativeScannerView';
import { createNativeNetwork } from './network';
import { nativeSecureStorage } from './secure-storage';
import { nativeSharing } from './sharing';
import { createNativeSqliteStore } from './sqlite';
import { createNativeSystemUi } from './system-ui';

export function createNativeServices(): Services {
  return {
    sqlite: createNativeSqliteStore(nativeSecureStorage),
    secureStorage: nativeSecureStorage,
    files: nativeFileStore,
    network: createNativeNetwork(),
    clipboard: nativeClipboard,
    haptics: nativeHaptics,
    imagePicker: nativeImagePicker,
    links: nativeLinks,
    qrScanner: {
      getPermission: getCameraPermission,
      requestPermission: requestCameraPermission,
      ScannerView: NativeScannerView,
    },
    sharing: nativeSharing,
    systemUi: createNativeSystemUi(),
    deviceName: modelName ?? 'Phone',
    defaultServerUrl: getDefaultServerUrl(),
    generateUuid: randomUUID,
  };
}
