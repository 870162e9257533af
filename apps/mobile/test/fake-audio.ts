import { AudioSession, type AudioUse } from '@all-one/client';
import { createAudioRouteStore } from '../src/platform/audio-route-store';
import type { SoundName } from '../src/platform/sounds';

/** The real audio session on a fake driver. `audioState` holds the driver's current state. */
export function createFakeAudio() {
  const audioState = { activeUse: null as AudioUse | null, playingSounds: new Set<SoundName>() };
  const routeStore = createAudioRouteStore();
  const microphone = { enabled: true, stop: jest.fn() };
  return {
    audioState,
    audioSession: new AudioSession({
      activate: async (use) => void (audioState.activeUse = use),
      deactivate: async () => void (audioState.activeUse = null),
    }),
    audioRouting: {
      ...routeStore,
      selectRoute: (selectedRoute) => routeStore.updateRoutes({ selectedRoute }),
    },
    sounds: {
      playSound: jest.fn((name: SoundName) => {
        audioState.playingSounds.add(name);
        return () => void audioState.playingSounds.delete(name);
      }),
    },
    webRtc: {
      microphone,
      openMicrophone: jest.fn().mockResolvedValue(microphone),
      createPeer: jest.fn(() => ({
        createOffer: jest.fn().mockResolvedValue('offer'),
        acceptAnswer: jest.fn().mockResolvedValue(undefined),
        setMicrophone: jest.fn().mockResolvedValue(undefined),
        setDirection: jest.fn().mockResolvedValue(undefined),
        close: jest.fn(),
      })),
    },
  };
}
