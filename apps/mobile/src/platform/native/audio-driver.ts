import type { AudioDriver, AudioUse } from '@all-one/client';
import { setAudioModeAsync, setIsAudioActiveAsync, type AudioMode } from 'expo-audio';
import { PermissionsAndroid, Platform } from 'react-native';
import type { AudioRouteStore } from '../audio-route-store';
import { BUILT_IN_AUDIO_ROUTES } from '../audio-routing';
import {
  acquireAudioFocus,
  releaseAudioFocus,
  startInCallManager,
  stopInCallManager,
} from './in-call-manager';

const ANDROID_12_API_LEVEL = 31;

/** InCallManager holds Android's audio focus. `mixWithOthers` prevents a tone from requesting it. */
const WEB_RTC_MODE: Partial<AudioMode> = {
  playsInSilentMode: true,
  allowsRecording: true,
  shouldPlayInBackground: true,
  interruptionMode: 'mixWithOthers',
};

const AUDIO_MODES: Record<AudioUse, Partial<AudioMode>> = {
  playback: { playsInSilentMode: true, shouldPlayInBackground: true, interruptionMode: 'doNotMix' },
  pushToTalk: WEB_RTC_MODE,
  recording: { playsInSilentMode: true, allowsRecording: true, interruptionMode: 'doNotMix' },
  ringtone: { playsInSilentMode: false, interruptionMode: 'doNotMix' },
  // On Android this option enters communication mode, which InCallManager would restore on stop.
  call: { ...WEB_RTC_MODE, shouldRouteThroughEarpiece: Platform.OS === 'ios' },
};

export function createNativeAudioDriver(routeStore: AudioRouteStore): AudioDriver {
  return {
    async activate(use) {
      // A call that the user has started or accepted needs its route even without the focus.
      if (use !== 'call') await acquireAudioFocus();
      // This resets the route and the system's audio mode, so it must precede InCallManager.
      await setAudioModeAsync(AUDIO_MODES[use]);
      await setIsAudioActiveAsync(true);
      if (use === 'pushToTalk') await startInCallManager('video');
      if (use === 'call') {
        await requestBluetoothPermission();
        await startInCallManager('audio');
      }
    },

    async deactivate(use) {
      if (use === 'call' || use === 'pushToTalk') await stopInCallManager();
      await releaseAudioFocus();
      routeStore.updateRoutes(BUILT_IN_AUDIO_ROUTES);
      await setIsAudioActiveAsync(false);
    },
  };
}

/** InCallManager checks the permission once, on start. Without it a call has no Bluetooth route. */
async function requestBluetoothPermission(): Promise<void> {
  if (Platform.OS !== 'android' || Platform.Version < ANDROID_12_API_LEVEL) return;
  await PermissionsAndroid.request('android.permission.BLUETOOTH_CONNECT');
}
