import { ApiError } from '@all-one/protocol';
import { Platform } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import type { AudioRouting } from '../audio-routing';

/** `video` selects the loudspeaker unless a headset is connected, and never blanks the screen. */
type Media = 'audio' | 'video';

let activeMedia: Media | null = null;

export async function startInCallManager(media: Media): Promise<void> {
  activeMedia = media;
  InCallManager.start({ media });
  await waitForNativeQueue();
}

export async function stopInCallManager(): Promise<void> {
  activeMedia = null;
  InCallManager.stop();
  await waitForNativeQueue();
}

/**
 * InCallManager stops when Android destroys the activity, as when the app is swiped away. A call
 * continues in the foreground service, and would lose its route, proximity sensor and wake lock.
 */
export function restartInCallManager(routing: AudioRouting): void {
  if (Platform.OS !== 'android' || !activeMedia) return;
  InCallManager.start({ media: activeMedia });
  routing.selectRoute(routing.getRoutes().selectedRoute);
}

/** Pauses other apps' audio on Android. Rejects during a cellular call. */
export async function acquireAudioFocus(): Promise<void> {
  if (Platform.OS !== 'android') return;
  const result = String(await InCallManager.requestAudioFocus());
  if (result !== 'AUDIOFOCUS_REQUEST_GRANTED') {
    throw new ApiError('already_in_call', `Android refused the audio focus with result=${result}`);
  }
}

export async function releaseAudioFocus(): Promise<void> {
  if (Platform.OS === 'android') await InCallManager.abandonAudioFocus();
}

/**
 * On iOS, `start` and `stop` return before they change the audio session, and a late `stop` would
 * deactivate it under the next use. This query resolves after them, because it shares their queue.
 */
async function waitForNativeQueue(): Promise<void> {
  await InCallManager.getIsWiredHeadsetPluggedIn();
}
