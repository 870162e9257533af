import { randomUUID } from 'node:crypto';
import { View } from 'react-native';
import type { Services } from '../src/platform/services';
import { SERVER_URL } from './fake-api';
import { FakeNetwork } from './fake-network';
import { createFakeSqliteStore } from './fake-sqlite';
import { createFakeFileStore, createFakeSecureStorage } from './fake-storage';

export const PICKED_IMAGE = { uri: 'file:///picked.jpg', width: 400, height: 300, sizeBytes: 1000 };

export type FakeServices = ReturnType<typeof createFakeServices>;

export function createFakeServices() {
  return {
    sqlite: createFakeSqliteStore(),
    secureStorage: createFakeSecureStorage(),
    files: createFakeFileStore(),
    network: new FakeNetwork(),
    clipboard: { copyText: createAsyncMock(), readText: createAsyncMock('') },
    haptics: { playEffect: jest.fn() },
    imagePicker: {
      pickFromLibrary: createAsyncMock({ status: 'picked', images: [PICKED_IMAGE] }),
      takePhoto: createAsyncMock({ status: 'picked', images: [PICKED_IMAGE] }),
    },
    links: {
      openUrl: createAsyncMock(),
      openSystemSettings: createAsyncMock(),
      getInitialUrl: createAsyncMock(null),
      subscribe: jest.fn(() => () => undefined),
    },
    qrScanner: {
      getPermission: createAsyncMock('granted'),
      requestPermission: createAsyncMock('granted'),
      // To scan: fireEvent(screen.getByTestId('scanner'), 'scan', text)
      ScannerView: (props) => <View testID="scanner" {...props} />,
    },
    sharing: { shareText: createAsyncMock(), shareFile: createAsyncMock() },
    systemUi: { setAppearance: jest.fn(), hideSplashScreen: jest.fn() },
    deviceName: 'Test phone',
    defaultServerUrl: SERVER_URL,
    generateUuid: randomUUID,
  } satisfies Services;
}

function createAsyncMock(result?: unknown) {
  return jest.fn().mockResolvedValue(result);
}
