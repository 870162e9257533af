import { setAudioModeAsync } from 'expo-audio';
import { PermissionsAndroid, Platform } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import { createAudioRouteStore } from '../audio-route-store';
import { createNativeAudioDriver } from './audio-driver';
import { createNativeAudioRouting } from './audio-routing';
import { restartInCallManager } from './in-call-manager';

jest.mock('expo-audio', () => ({ setAudioModeAsync: jest.fn(), setIsAudioActiveAsync: jest.fn() }));
jest.mock('react-native-incall-manager');

const requestPermission = jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('denied');
const routeStore = createAudioRouteStore();
const driver = createNativeAudioDriver(routeStore);

InCallManager.requestAudioFocus.mockResolvedValue('AUDIOFOCUS_REQUEST_GRANTED');

it.each([
  ['call', 'audio'],
  ['pushToTalk', 'video'],
])('starts InCallManager for %s with media=%s', async (use, media) => {
  await driver.activate(use);

  expect(InCallManager.start).toHaveBeenCalledWith({ media });
});

it.each(['playback', 'recording', 'ringtone'])(
  'leaves InCallManager stopped for %s',
  async (use) => {
    await driver.activate(use);

    expect(InCallManager.start).not.toHaveBeenCalled();
  },
);

it('sets the audio mode before InCallManager selects a route', async () => {
  await driver.activate('call');

  const [startOrder] = InCallManager.start.mock.invocationCallOrder;
  expect(setAudioModeAsync.mock.invocationCallOrder.at(-1)).toBeLessThan(startOrder);
});

it('keeps the ringtone silent on a silenced phone', async () => {
  await driver.activate('ringtone');

  expect(setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({ playsInSilentMode: false }),
  );
});

it('stops InCallManager after a call', async () => {
  await driver.deactivate('call');

  expect(InCallManager.stop).toHaveBeenCalled();
});

it.each([
  ['activate', 'start'],
  ['deactivate', 'stop'],
])('resolves %s only after the native queue has run %s', async (operation, method) => {
  const runNativeMethod = jest.fn();
  let nativeQueue;
  InCallManager[method].mockImplementationOnce(() => {
    nativeQueue = new Promise(setImmediate).then(runNativeMethod);
  });
  InCallManager.getIsWiredHeadsetPluggedIn.mockImplementationOnce(() => nativeQueue);

  await driver[operation]('pushToTalk');

  expect(runNativeMethod).toHaveBeenCalled();
});

it('resets the route to the earpiece after a call', async () => {
  routeStore.updateRoutes({ selectedRoute: 'speaker' });

  await driver.deactivate('call');

  expect(routeStore.getRoutes().selectedRoute).toBe('earpiece');
});

it.each([
  ['android', 31, 1],
  ['android', 30, 0],
  ['ios', '26.0', 0],
])(
  'on %s %s, requests the Bluetooth permission %i times',
  async (system, version, expectedCount) => {
    jest.replaceProperty(Platform, 'OS', system);
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);

    await driver.activate('call');

    expect(requestPermission).toHaveBeenCalledTimes(expectedCount);
  },
);

describe('on Android', () => {
  beforeEach(() => void jest.replaceProperty(Platform, 'OS', 'android'));

  it.each(['playback', 'pushToTalk', 'recording', 'ringtone'])(
    'refuses %s before it changes the audio mode of a cellular call',
    async (use) => {
      InCallManager.requestAudioFocus.mockResolvedValueOnce('AUDIOFOCUS_REQUEST_FAILED');

      await expect(driver.activate(use)).rejects.toMatchObject({ code: 'already_in_call' });

      expect(setAudioModeAsync).not.toHaveBeenCalled();
    },
  );

  it('releases the audio focus after a recording', async () => {
    await driver.activate('recording');

    await driver.deactivate('recording');

    expect(InCallManager.abandonAudioFocus).toHaveBeenCalledTimes(1);
  });

  it("restores a call's mode and route after the activity is destroyed", async () => {
    await driver.activate('call');
    routeStore.updateRoutes({ selectedRoute: 'speaker' });
    InCallManager.start.mockClear();

    restartInCallManager(createNativeAudioRouting(routeStore));

    expect(InCallManager.start).toHaveBeenCalledWith({ media: 'audio' });
    expect(InCallManager.chooseAudioRoute).toHaveBeenCalledWith('SPEAKER_PHONE');
  });

  it('does not restart InCallManager for a call that has ended', async () => {
    await driver.activate('call');
    await driver.deactivate('call');
    InCallManager.start.mockClear();

    restartInCallManager(createNativeAudioRouting(routeStore));

    expect(InCallManager.start).not.toHaveBeenCalled();
  });
});
