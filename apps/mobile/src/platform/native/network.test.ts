import NetInfo from '@react-native-community/netinfo';
import { createNativeNetwork } from './network';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

const WIFI = { isConnected: true, type: 'wifi', details: { ipAddress: '192.0.2.1', strength: 80 } };
const OFFLINE = { isConnected: false, type: 'none', details: null };

function createNetworkOnWifi() {
  const network = createNativeNetwork();
  const [emitState] = NetInfo.addEventListener.mock.lastCall;
  const listener = jest.fn();
  emitState(WIFI);
  network.subscribe(listener);
  return { network, listener, emitState };
}

it('disables the reachability request', () => {
  createNativeNetwork();

  const [configuration] = NetInfo.configure.mock.lastCall;

  expect(configuration.reachabilityShouldRun()).toBe(false);
});

it.each([
  ['no connection', false, OFFLINE],
  ['a local network with no internet access', true, { ...WIFI, isInternetReachable: false }],
  ['an unknown state', true, { isConnected: null, type: 'unknown', details: null }],
])('reports %s as isOnline=%s', (_description, expected, state) => {
  const { network, emitState } = createNetworkOnWifi();

  emitState(state);

  expect(network.isOnline()).toBe(expected);
});

it.each([
  ['loses its connection', OFFLINE],
  ['moves to mobile data', { isConnected: true, type: 'cellular', details: {} }],
  ['joins another Wi-Fi network', { ...WIFI, details: { ipAddress: '198.51.100.7' } }],
])('notifies a subscriber when the phone %s', (_description, state) => {
  const { listener, emitState } = createNetworkOnWifi();

  emitState(state);

  expect(listener).toHaveBeenCalledTimes(1);
});

it('ignores a change of signal strength', () => {
  const { listener, emitState } = createNetworkOnWifi();

  emitState({ ...WIFI, details: { ...WIFI.details, strength: 40 } });

  expect(listener).not.toHaveBeenCalled();
});
