import { getDeviceSetting } from '../device-settings';
import { getTestToneHz } from '../test-tone';
import { getAudioContext } from './loudspeaker';

const TEST_TONE_GAIN = 0.1;

/** Opens the test tone or the computer's microphone. Resolves with null without the permission. */
export async function openMicrophone(): Promise<MediaStreamTrack | null> {
  if (!getDeviceSetting('microphonePermission')) return null;
  const stream = getDeviceSetting('testToneMicrophone')
    ? createTestToneStream()
    : await navigator.mediaDevices.getUserMedia({ audio: true }).catch(() => null);
  return stream?.getAudioTracks()[0] ?? null;
}

function createTestToneStream(): MediaStream {
  const context = getAudioContext();
  const oscillator = new OscillatorNode(context, { frequency: getTestToneHz() });
  const destination = context.createMediaStreamDestination();
  oscillator.connect(new GainNode(context, { gain: TEST_TONE_GAIN })).connect(destination);
  oscillator.start();
  window.addEventListener('storage', () => (oscillator.frequency.value = getTestToneHz()));
  return destination.stream;
}
