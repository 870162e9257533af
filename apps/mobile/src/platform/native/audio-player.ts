import type { AudioPlayer } from '@all-one/client';
import { SECOND_MS } from '@all-one/protocol';
import { createAudioPlayer, type AudioStatus } from 'expo-audio';

// Without keepAudioSessionActive, expo-audio deactivates iOS's audio session during a claim.
const PLAYER_OPTIONS = { updateInterval: 100, keepAudioSessionActive: true };
/** iOS reports a pause at the end of the file just before it reports the finish. */
const END_MARGIN_SECONDS = 0.25;

export const nativeAudioPlayer: AudioPlayer = {
  startPlayback({ uri, positionMs, rate, onProgress, onEnd }) {
    const player = createAudioPlayer({ uri }, PLAYER_OPTIONS);
    let state: 'loading' | 'seeking' | 'playing' | 'stopped' = 'loading';

    async function seekAndPlay(): Promise<void> {
      state = 'seeking';
      player.shouldCorrectPitch = true;
      player.setPlaybackRate(rate);
      // iOS's default tolerances are unlimited.
      await player.seekTo(positionMs / SECOND_MS, 0, 0);
      if (state === 'seeking') player.play();
    }

    function handleStatus(status: AudioStatus): void {
      if (status.error) return onEnd('failed');
      if (status.didJustFinish) return onEnd('finished');
      if (status.playing) {
        state = 'playing';
        return onProgress(status.currentTime * SECOND_MS);
      }
      if (state === 'loading' && status.isLoaded) seekAndPlay().catch(handleSeekFailure);
      if (state === 'playing' && isPausedBySystem(status)) onEnd('interrupted');
    }

    function handleSeekFailure(): void {
      if (state !== 'stopped') onEnd('failed');
    }

    const subscription = player.addListener('playbackStatusUpdate', handleStatus);
    return {
      setRate: (newRate) => player.setPlaybackRate(newRate),
      stop() {
        state = 'stopped';
        subscription.remove();
        player.pause();
        player.remove();
        player.release();
      },
    };
  },
};

function isPausedBySystem({ isBuffering, currentTime, duration }: AudioStatus): boolean {
  return !isBuffering && currentTime < duration - END_MARGIN_SECONDS;
}
