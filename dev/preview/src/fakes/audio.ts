import { AudioSession } from '@all-one/client';
import { createAudioRouteStore } from '@all-one/mobile/src/platform/audio-route-store';
import {
  BUILT_IN_AUDIO_ROUTES,
  type AudioRoutes,
} from '@all-one/mobile/src/platform/audio-routing';
import type { Services } from '@all-one/mobile/src/platform/services';
import { SOUNDS, type SoundName, type StopSound } from '@all-one/mobile/src/platform/sounds';
import { Asset } from 'expo-asset';
import { emitDeviceEvent } from '../device-events';
import { getDeviceSetting, subscribeToDeviceSetting } from '../device-settings';

const HEADSET_ROUTES: AudioRoutes = {
  selectedRoute: 'bluetooth',
  availableRoutes: ['earpiece', 'speaker', 'bluetooth'],
};

export function createFakeAudio(): Pick<Services, 'audioRouting' | 'audioSession' | 'sounds'> {
  const routeStore = createAudioRouteStore();

  function resetRoutes(): void {
    const hasHeadset = getDeviceSetting('bluetoothHeadset');
    routeStore.updateRoutes(hasHeadset ? HEADSET_ROUTES : BUILT_IN_AUDIO_ROUTES);
  }

  subscribeToDeviceSetting('bluetoothHeadset', resetRoutes);
  return {
    audioRouting: {
      ...routeStore,
      selectRoute: (selectedRoute) => routeStore.updateRoutes({ selectedRoute }),
    },
    audioSession: new AudioSession({
      activate: () => Promise.resolve(resetRoutes()),
      deactivate: () => Promise.resolve(),
    }),
    sounds: { playSound },
  };
}

function playSound(name: SoundName): StopSound {
  const { source, isLooping } = SOUNDS[name];
  const element = new Audio(Asset.fromModule(source).uri);
  element.loop = isLooping;
  // Unlike play(), autoplay does not reject before the page's first click.
  element.autoplay = true;
  emitDeviceEvent('activity', `Sound: ${name}`);
  return () => element.pause();
}
