import { createAudioPlayer } from 'expo-audio';
import { Platform, Vibration } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import { nativeSounds } from './sounds';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(() => mockPlayer) }));
jest.mock('react-native-incall-manager');

const mockPlayer = {
  addListener: jest.fn(),
  pause: jest.fn(),
  play: jest.fn(),
  release: jest.fn(),
  remove: jest.fn(),
};

function finishPlayback() {
  const [, listener] = mockPlayer.addListener.mock.lastCall;
  listener({ didJustFinish: true });
}

it('plays a tone without deactivating the audio session afterwards', () => {
  nativeSounds.playSound('busy');

  expect(createAudioPlayer).toHaveBeenCalledWith(expect.anything(), {
    keepAudioSessionActive: true,
  });
  expect(mockPlayer.play).toHaveBeenCalled();
});

it('repeats the ringback', () => {
  nativeSounds.playSound('ringback');

  finishPlayback();

  expect(mockPlayer.loop).toBe(true);
  expect(mockPlayer.release).not.toHaveBeenCalled();
});

it('releases the player once if a finished sound is stopped', () => {
  const stopSound = nativeSounds.playSound('callEnded');

  finishPlayback();
  stopSound();

  expect(mockPlayer.release).toHaveBeenCalledTimes(1);
});

it("rings with the user's system ringtone on Android until it is stopped", () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  nativeSounds.playSound('ringtone')();

  expect(InCallManager.startRingtone).toHaveBeenCalledWith(
    '_DEFAULT_',
    expect.any(Array),
    'default',
    45,
  );
  expect(InCallManager.stopRingtone).toHaveBeenCalled();
});

it('vibrates with the ringtone on iOS until it is stopped', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  nativeSounds.playSound('ringtone')();

  expect(Vibration.vibrate).toHaveBeenCalledWith(expect.any(Array), true);
  expect(Vibration.cancel).toHaveBeenCalled();
});
