import { createFakePlatform } from '@all-one/test-support/fake-platform';
import { View } from 'react-native';
import type { Services } from '../src/platform/services';
import { SERVER_URL } from './fake-api';
import { createFakeAudio } from './fake-audio';
import { createFakeSocketNotifications } from './fake-notifications';
import { FakeSocketNetwork } from './fake-socket-network';
import { FakeMapView } from './FakeMapView';

export const PICKED_IMAGE = { uri: 'file:///picked.jpg', width: 400, height: 300, sizeBytes: 1000 };

export const DEVICE_POSITION = { lat: 60.1699, lng: 24.9441, accuracyMeters: 15 };

export type FakeServices = ReturnType<typeof createFakeServices>;

export function createFakeServices() {
  const platform = createFakePlatform(new FakeSocketNetwork());
  platform.files.contentByUri.set(PICKED_IMAGE.uri, new Uint8Array(PICKED_IMAGE.sizeBytes));
  return {
    ...platform,
    ...createFakeAudio(),
    clipboard: { copyText: createAsyncMock(), readText: createAsyncMock('') },
    haptics: { playEffect: jest.fn() },
    imagePicker: {
      pickFromLibrary: createAsyncMock({ status: 'picked', images: [PICKED_IMAGE] }),
      takePhoto: createAsyncMock({ status: 'picked', images: [PICKED_IMAGE] }),
      releaseImage: jest.fn(),
    },
    links: {
      openUrl: createAsyncMock(),
      openSystemSettings: createAsyncMock(),
      getInitialUrl: createAsyncMock(null),
      subscribe: jest.fn(() => () => undefined),
    },
    location: {
      getPermission: createAsyncMock('granted'),
      requestPermission: createAsyncMock('granted'),
      areServicesEnabled: createAsyncMock(true),
      openServicesSettings: createAsyncMock(),
      findPosition: createAsyncMock(DEVICE_POSITION),
    },
    maps: { isSupported: true, loadTiles: createAsyncMock(), MapView: FakeMapView },
    notifications: createFakeSocketNotifications(),
    qrScanner: {
      getPermission: createAsyncMock('granted'),
      requestPermission: createAsyncMock('granted'),
      // To scan: fireEvent(screen.getByTestId('scanner'), 'scan', text)
      ScannerView: (props) => <View testID="scanner" {...props} />,
    },
    sharing: { shareText: createAsyncMock(), shareFile: createAsyncMock() },
    systemUi: { setAppearance: jest.fn(), hideSplashScreen: jest.fn() },
    WebView: (props) => <View testID="web-view" {...props} />,
    defaultServerUrl: SERVER_URL,
  } satisfies Services;
}

function createAsyncMock(result?: unknown) {
  return jest.fn().mockResolvedValue(result);
}
