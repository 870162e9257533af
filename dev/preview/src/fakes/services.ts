import type { Services } from '@all-one/mobile/src/platform/services';
import { emitDeviceEvent, subscribeToDeviceEvent } from '../device-events';
import { getDeviceSetting } from '../device-settings';
import { parameters } from '../parameters';
import { createFakeAudio } from './audio';
import { fakeAudioPlayer } from './audio-player';
import { fakeAudioRecorder } from './audio-recorder';
import { fakeBackgroundLocation, fakeBattery } from './background-location';
import { FakeWebView } from './FakeWebView';
import { createFakeFileStore } from './files';
import { fakeImagePicker } from './image-picker';
import { fakeLocation } from './location';
import { FakeMapView } from './maps/FakeMapView';
import { loadTiles } from './maps/tile-layer';
import { fakeNetwork } from './network';
import { createFakeNotifications } from './notifications';
import { openDevelopmentPage } from './page-links';
import { fakeQrScanner } from './qr-scanner';
import { createFakeSecureStorage } from './secure-storage';
import { createFakeSqliteStore } from './sqlite';
import { fakeWebRtc } from './web-rtc';

export function createFakeServices(): Services {
  return {
    sqlite: createFakeSqliteStore(),
    secureStorage: createFakeSecureStorage(),
    files: createFakeFileStore(),
    network: fakeNetwork,
    webRtc: fakeWebRtc,
    ...createFakeAudio(),
    audioPlayer: fakeAudioPlayer,
    audioRecorder: fakeAudioRecorder,
    backgroundLocation: fakeBackgroundLocation,
    battery: fakeBattery,
    imagePicker: fakeImagePicker,
    location: fakeLocation,
    maps: {
      isSupported: getDeviceSetting('mapSupport'),
      loadTiles,
      MapView: FakeMapView,
    },
    notifications: createFakeNotifications(),
    qrScanner: fakeQrScanner,
    clipboard: {
      copyText: (text) => navigator.clipboard.writeText(text),
      readText: () => navigator.clipboard.readText().catch(() => ''),
    },
    haptics: {
      playEffect: (effect) => void reportActivity(`Haptic effect: ${effect}`),
    },
    links: {
      openUrl(url) {
        openDevelopmentPage(url);
        return reportActivity(`Opened ${url}`);
      },
      openSystemSettings: () => reportActivity('Opened the system settings'),
      getInitialUrl: () => Promise.resolve(parameters.initialUrl),
      subscribe: (listener) => subscribeToDeviceEvent('link', listener),
    },
    sharing: {
      shareText: (text) => reportActivity(`Shared text: ${text}`),
      shareFile: (uri, mimeType) => reportActivity(`Shared ${mimeType}: ${uri}`),
    },
    systemUi: {
      setAppearance: (appearance) => {
        document.documentElement.style.colorScheme = appearance === 'system' ? '' : appearance;
      },
      hideSplashScreen: () => void reportActivity('Launched the app'),
    },
    WebView: FakeWebView,
    deviceName: `Preview device ${parameters.deviceId}`,
    defaultServerUrl: parameters.serverUrl,
    generateUuid: () => crypto.randomUUID(),
  };
}

/** Lists in the panel an effect that a phone would show outside the app. */
function reportActivity(description: string): Promise<void> {
  return Promise.resolve(emitDeviceEvent('activity', description));
}
