import { DeviceEventEmitter, Platform } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import type { AudioRouteStore } from '../audio-route-store';
import type { AudioRoute, AudioRouting } from '../audio-routing';

const ANDROID_DEVICE_NAMES: Record<AudioRoute, string> = {
  earpiece: 'EARPIECE',
  speaker: 'SPEAKER_PHONE',
  wired: 'WIRED_HEADSET',
  bluetooth: 'BLUETOOTH',
};
const AUDIO_ROUTES = Object.keys(ANDROID_DEVICE_NAMES) as AudioRoute[];

interface AndroidDeviceStatus {
  /** A JSON array of device names. */
  availableAudioDeviceList: string;
  selectedAudioDevice: string;
}

export function createNativeAudioRouting(store: AudioRouteStore): AudioRouting {
  return Platform.OS === 'android' ? createAndroidRouting(store) : createIosRouting(store);
}

function createAndroidRouting(store: AudioRouteStore): AudioRouting {
  DeviceEventEmitter.addListener('onAudioDeviceChanged', (status: AndroidDeviceStatus) => {
    const [selectedRoute = 'earpiece'] = listRoutes([status.selectedAudioDevice]);
    const availableRoutes = listRoutes(JSON.parse(status.availableAudioDeviceList) as string[]);
    store.updateRoutes({ selectedRoute, availableRoutes });
  });
  return {
    ...store,
    selectRoute: (route) => void InCallManager.chooseAudioRoute(ANDROID_DEVICE_NAMES[route]),
  };
}

function listRoutes(deviceNames: string[]): AudioRoute[] {
  return AUDIO_ROUTES.filter((route) => deviceNames.includes(ANDROID_DEVICE_NAMES[route]));
}

/** InCallManager lists no routes on iOS. There, `earpiece` is a headset if one is connected. */
function createIosRouting(store: AudioRouteStore): AudioRouting {
  return {
    ...store,
    selectRoute(selectedRoute) {
      const isSpeaker = selectedRoute === 'speaker';
      InCallManager.setForceSpeakerphoneOn(isSpeaker);
      if (isSpeaker) InCallManager.stopProximitySensor();
      else InCallManager.startProximitySensor();
      store.updateRoutes({ selectedRoute });
    },
  };
}
