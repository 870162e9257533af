import { createFakePlatform } from '@all-one/test-support/fake-platform';
import { open } from '@op-engineering/op-sqlite';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';
import * as ExpoLocation from 'expo-location';
import * as SplashScreen from 'expo-splash-screen';
import { defineTask } from 'expo-task-manager';
import { AppRegistry, NativeModules, Platform } from 'react-native';
import { mockRoute, SERVER_URL } from '../../../test/fake-api';
import { FakeSocketNetwork } from '../../../test/fake-socket-network';
import { mockAccount, TEST_SIGN_IN_CODE, TEST_USER } from '../../../test/mock-account';
import { mockLocationAccess } from '../../../test/mock-expo-location';
import { pressButton } from '../../../test/press-button';
import { AppRuntime } from '../../app/app-runtime';
import { FAMILY_CIRCLE } from '../../features/circles/circle.fixtures';
import { sessionAtom } from '../../session/session-atoms';

// These tests run index.tsx and every service in this directory. Only the libraries are mocked.
const mockDevice = createFakePlatform(new FakeSocketNetwork());

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-audio', () => ({}));
jest.mock('expo-crypto', () => ({
  getRandomBytesAsync: async (byteCount) => new Uint8Array(byteCount),
  randomUUID: () => mockDevice.generateUuid(),
}));
jest.mock('expo-intent-launcher', () => ({}));
jest.mock('expo-linking', () => ({
  addEventListener: () => ({ remove: jest.fn() }),
  clearInitialURL: jest.fn(),
  getLinkingURL: jest.fn(() => null),
}));
jest.mock('expo-location');
jest.mock('expo-notifications');
jest.mock('expo-secure-store', () => ({
  getItemAsync: (key) => mockDevice.secureStorage.getItem(key),
  setItemAsync: (key, value) => mockDevice.secureStorage.setItem(key, value),
  deleteItemAsync: (key) => mockDevice.secureStorage.deleteItem(key),
}));
jest.mock('expo-splash-screen');
jest.mock('expo-task-manager');
jest.mock('react-native-webview', () => ({}));
jest.mock('@op-engineering/op-sqlite', () => ({ open: jest.fn() }));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

const EVENT_EMITTER_MODULE = { addListener: jest.fn(), removeListeners: jest.fn() };
NativeModules.NotifeeApiModule = {
  ...EVENT_EMITTER_MODULE,
  getConstants: () => ({ ANDROID_API_LEVEL: 36 }),
  cancelAllNotificationsWithIds: jest.fn(),
  cancelDisplayedNotifications: jest.fn(),
  createChannel: jest.fn().mockResolvedValue(),
  createTriggerNotification: jest.fn().mockResolvedValue(),
  displayNotification: jest.fn().mockResolvedValue(),
  getDisplayedNotifications: async () => [],
  getNotificationSettings: async () => ({ authorizationStatus: 0, android: {} }),
  isBatteryOptimizationEnabled: async () => false,
  stopForegroundService: jest.fn(),
};
NativeModules.RNMapsAirModule = {};
NativeModules.WebRTCModule = EVENT_EMITTER_MODULE;

ExpoLocation.getCurrentPositionAsync.mockRejectedValue(new Error('No position is available'));
// The Android build does not link this library, so importing it there fails.
if (Platform.OS === 'ios') {
  const ExpoNotifications = jest.requireMock('expo-notifications');
  ExpoNotifications.getDevicePushTokenAsync.mockResolvedValue({ data: 'a1'.repeat(32) });
  ExpoNotifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });
  ExpoNotifications.getPresentedNotificationsAsync.mockResolvedValue([]);
}
mockLocationAccess('always');
open.mockReturnValue({
  async execute(sql, parameters) {
    await mockDevice.sqlite.openDatabase();
    return { rows: mockDevice.sqlite.queryRows(sql, parameters) };
  },
  closeAsync: jest.fn(),
  delete: () => mockDevice.sqlite.deleteDatabase(),
});

globalThis.WebSocket = class FakeWebSocket {
  listeners = {};

  constructor(url) {
    const socket = mockDevice.network.openSocket(url, {
      onOpen: () => this.listeners.open(),
      onFrame: (data) => this.listeners.message({ data }),
    });
    Object.assign(this, socket);
  }

  addEventListener(type, listener) {
    this.listeners[type] = listener;
  }
};

/** Evaluates the bundle, as a launch in the foreground or the background does. */
function loadEntryPoint() {
  process.env.EXPO_PUBLIC_SERVER_URL = SERVER_URL;
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('../../../index');
  const [, getComponent] = registerComponent.mock.lastCall;
  return { PhoneRoot: getComponent(), tasksByName: Object.fromEntries(defineTask.mock.calls) };
}

// Outside the tests, whose timeout would otherwise include compiling the whole app.
const { PhoneRoot, tasksByName } = loadEntryPoint();
const restoreSession = jest.spyOn(AppRuntime.prototype, 'restoreSession');

/** Leaves the process signed in to an account that shares its location, with no screen. */
async function signInAndUnmount() {
  mockAccount({ circles: [FAMILY_CIRCLE] });
  mockRoute('PUT /v1/push/token');
  const reportLocation = mockRoute('POST /v1/location/reports');
  render(<PhoneRoot />);
  fireEvent.changeText(await screen.findByLabelText('Email address'), TEST_USER.email);
  await pressButton('Continue');
  fireEvent.changeText(await screen.findByLabelText('Sign-in code'), TEST_SIGN_IN_CODE);
  await waitFor(() => expect(ExpoLocation.startLocationUpdatesAsync).toHaveBeenCalled());
  screen.unmount();
  return { reportLocation };
}

afterEach(async () => {
  const [runtime] = restoreSession.mock.contexts;
  await runtime.store.get(sessionAtom)?.signOut();
});

it('replaces the splash screen with Sign-in at the first launch', async () => {
  render(<PhoneRoot />);

  expect(await screen.findByLabelText('Email address')).toBeOnTheScreen();
  expect(SplashScreen.hide).toHaveBeenCalled();
});

it('uploads a fix through a task that was defined before the first mount', async () => {
  const { reportLocation } = await signInAndUnmount();
  const coords = { latitude: 60.17, longitude: 24.94, accuracy: 15 };

  await tasksByName['circle-location']({
    data: { locations: [{ coords, timestamp: Date.now() }] },
  });

  const pings = reportLocation.mock.calls.flatMap(([{ body }]) => body.pings);
  expect(pings).toMatchObject([{ lat: 60.17, lng: 24.94, accuracyMeters: 15 }]);
});

it('opens a contact link that mounts the app in a running process', async () => {
  await signInAndUnmount();
  getLinkingURL.mockReturnValueOnce('allone://contact/73015526?server=chat.test');

  render(<PhoneRoot />);

  expect(await screen.findByLabelText('Their All One number')).toHaveDisplayValue('7301 5526');
});
