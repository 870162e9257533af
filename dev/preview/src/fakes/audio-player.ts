import type { AudioPlayer } from '@all-one/client';
import { SECOND_MS } from '@all-one/protocol';
import { getAudioContext, getLoudspeaker } from './loudspeaker';

export const fakeAudioPlayer: AudioPlayer = {
  startPlayback({ uri, positionMs, rate, onProgress, onEnd }) {
    const element = new Audio(uri);
    const source = getAudioContext().createMediaElementSource(element);
    source.connect(getLoudspeaker());
    Object.assign(element, {
      currentTime: positionMs / SECOND_MS,
      playbackRate: rate,
      autoplay: true,
    });

    const controller = new AbortController();
    const options = { signal: controller.signal };
    element.addEventListener(
      'timeupdate',
      () => onProgress(element.currentTime * SECOND_MS),
      options,
    );
    element.addEventListener('ended', () => onEnd('finished'), options);
    element.addEventListener('error', () => onEnd('failed'), options);
    return {
      setRate: (newRate) => void (element.playbackRate = newRate),
      stop() {
        controller.abort();
        element.pause();
        source.disconnect();
      },
    };
  },
};
