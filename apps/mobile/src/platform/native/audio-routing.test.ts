import { DeviceEventEmitter, Platform } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import { createAudioRouteStore } from '../audio-route-store';
import { createNativeAudioRouting } from './audio-routing';

jest.mock('react-native-incall-manager');

function createRouting(system) {
  jest.replaceProperty(Platform, 'OS', system);
  return createNativeAudioRouting(createAudioRouteStore());
}

it('follows the devices that Android reports', () => {
  const routing = createRouting('android');

  DeviceEventEmitter.emit('onAudioDeviceChanged', {
    availableAudioDeviceList: '["BLUETOOTH","SPEAKER_PHONE","WIRED_HEADSET"]',
    selectedAudioDevice: 'BLUETOOTH',
  });

  expect(routing.getRoutes()).toEqual({
    selectedRoute: 'bluetooth',
    availableRoutes: ['speaker', 'wired', 'bluetooth'],
  });
});

it('selects a route on Android by its device name', () => {
  createRouting('android').selectRoute('speaker');

  expect(InCallManager.chooseAudioRoute).toHaveBeenCalledWith('SPEAKER_PHONE');
});

it.each([
  ['speaker', true],
  ['earpiece', false],
])('selects the %s on iOS through the speaker override', (route, expectedOverride) => {
  const routing = createRouting('ios');

  routing.selectRoute(route);

  expect(InCallManager.setForceSpeakerphoneOn).toHaveBeenCalledWith(expectedOverride);
  expect(routing.getRoutes().selectedRoute).toBe(route);
});

it('stops the proximity sensor while iOS uses the speaker', () => {
  createRouting('ios').selectRoute('speaker');

  expect(InCallManager.stopProximitySensor).toHaveBeenCalled();
});
