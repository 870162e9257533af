import { createAudioPlayer } from 'expo-audio';
import { nativeAudioPlayer } from './audio-player';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn() }));

function startPlayback() {
  const player = {
    addListener: jest.fn(() => ({ remove: jest.fn() })),
    seekTo: jest.fn().mockResolvedValue(undefined),
    setPlaybackRate: jest.fn(),
    play: jest.fn(),
    pause: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
  };
  createAudioPlayer.mockReturnValue(player);
  const options = {
    uri: 'file:///a.m4a',
    positionMs: 2500,
    rate: 2,
    onProgress: jest.fn(),
    onEnd: jest.fn(),
  };
  const playback = nativeAudioPlayer.startPlayback(options);
  const emitStatus = async (status: object) =>
    player.addListener.mock.calls[0][1]({ isLoaded: true, duration: 10, ...status });
  return { ...options, player, playback, emitStatus };
}

it('plays from the exact position once the file is loaded', async () => {
  const { player, emitStatus } = startPlayback();

  await emitStatus({});

  expect(player.seekTo).toHaveBeenCalledWith(2.5, 0, 0);
  expect(player.play).toHaveBeenCalled();
});

it('does not play after being stopped during the seek', async () => {
  const { player, playback, emitStatus } = startPlayback();
  const seek = emitStatus({});

  playback.stop();
  await seek;

  expect(player.play).not.toHaveBeenCalled();
});

it.each([
  [{ didJustFinish: true }, ['finished']],
  [{ error: 'Cannot open' }, ['failed']],
  [{ currentTime: 4 }, ['interrupted']],
  [{ currentTime: 4, isBuffering: true }, []],
  [{ currentTime: 10 }, []],
])('reports the status %j during playback as %j', async (status, expectedReasons) => {
  const { onEnd, emitStatus } = startPlayback();
  await emitStatus({ playing: true, currentTime: 3 });

  await emitStatus(status);

  expect(onEnd.mock.calls.flat()).toEqual(expectedReasons);
});
