import { CALL_RING_TIMEOUT_MS, SECOND_MS } from '@all-one/protocol';
import { createAudioPlayer } from 'expo-audio';
import { Platform, Vibration } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import { SOUNDS, type SoundName, type Sounds, type StopSound } from '../sounds';

const RING_SECONDS = CALL_RING_TIMEOUT_MS / SECOND_MS;
/** Alternating pauses and pulses for RING_SECONDS, because InCallManager repeats no pattern. */
const ANDROID_VIBRATION_PATTERN_MS = [0, ...Array<number>(RING_SECONDS).fill(SECOND_MS)];
/** The pauses between pulses, whose length iOS fixes. */
const IOS_VIBRATION_PATTERN_MS = [0, 1500];

export const nativeSounds: Sounds = {
  playSound(name) {
    if (name !== 'ringtone') return playFile(name);
    return Platform.OS === 'android' ? playAndroidRingtone() : playIosRingtone();
  },
};

function playFile(name: SoundName): StopSound {
  const { source, isLooping } = SOUNDS[name];
  // Without this option, expo-audio deactivates iOS's audio session under WebRTC when a sound ends.
  const player = createAudioPlayer(source, { keepAudioSessionActive: true });
  let isReleased = false;

  function releasePlayer(): void {
    if (isReleased) return;
    isReleased = true;
    player.pause();
    player.remove();
    player.release();
  }

  player.addListener('playbackStatusUpdate', ({ didJustFinish }) => {
    if (didJustFinish && !isLooping) releasePlayer();
  });
  player.loop = isLooping;
  player.play();
  return releasePlayer;
}

/** expo-audio plays at the media volume. This follows the ring volume and the ringer mode. */
function playAndroidRingtone(): StopSound {
  InCallManager.startRingtone('_DEFAULT_', ANDROID_VIBRATION_PATTERN_MS, 'default', RING_SECONDS);
  return () => InCallManager.stopRingtone();
}

function playIosRingtone(): StopSound {
  const stopFile = playFile('ringtone');
  Vibration.vibrate(IOS_VIBRATION_PATTERN_MS, true);
  return () => {
    Vibration.cancel();
    stopFile();
  };
}
