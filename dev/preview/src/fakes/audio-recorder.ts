import type { AudioRecorder } from '@all-one/client';
import { getDeviceSetting } from '../device-settings';
import { getSpokenPhrase } from '../spoken-phrase';
import { getAudioContext } from './loudspeaker';
import { openMicrophone } from './microphone';
import { recordPhrase } from './record-phrase';

const CHUNK_SAMPLE_COUNT = 4096;

export const fakeAudioRecorder: AudioRecorder = {
  async startRecording(onChunk) {
    const phrase = getSpokenPhrase();
    if (phrase && getDeviceSetting('microphonePermission')) return recordPhrase(phrase, onChunk);
    const track = await openMicrophone();
    if (!track) return null;

    const context = getAudioContext();
    const source = context.createMediaStreamSource(new MediaStream([track]));
    const processor = context.createScriptProcessor(CHUNK_SAMPLE_COUNT, 1, 1);
    processor.onaudioprocess = ({ inputBuffer }) =>
      onChunk({ samples: inputBuffer.getChannelData(0).slice(), sampleRateHz: context.sampleRate });
    // The processor runs only while it is connected to the destination. Its output is silent.
    source.connect(processor).connect(context.destination);
    return () => {
      processor.disconnect();
      track.stop();
    };
  },
};
