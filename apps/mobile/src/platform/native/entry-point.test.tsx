import { render, screen } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';
import { AppRegistry, NativeModules } from 'react-native';

// jest-expo replaces the native side of Expo's other modules.
jest.mock('expo-audio', () => ({}));
jest.mock('expo-intent-launcher', () => ({}));
jest.mock('expo-notifications');
jest.mock('react-native-webview', () => ({}));
jest.mock('expo-splash-screen');
jest.mock('expo-secure-store', () => ({
  getItemAsync: async () => null,
  deleteItemAsync: jest.fn(),
}));
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('@op-engineering/op-sqlite', () => ({ open: () => ({ delete: jest.fn() }) }));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

const EVENT_EMITTER_MODULE = { addListener: jest.fn(), removeListeners: jest.fn() };
NativeModules.NotifeeApiModule = {
  ...EVENT_EMITTER_MODULE,
  getConstants: () => ({ ANDROID_API_LEVEL: 36 }),
  cancelAllNotificationsWithIds: jest.fn(),
  cancelDisplayedNotifications: jest.fn(),
};
NativeModules.RNMapsAirModule = {};
NativeModules.WebRTCModule = EVENT_EMITTER_MODULE;

function loadRootComponent() {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('../../../index');
  const [, getComponent] = registerComponent.mock.lastCall;
  return getComponent();
}

// Outside the test, whose timeout would otherwise include compiling the whole app.
const PhoneRoot = loadRootComponent();

it('replaces the splash screen with Sign-in at the first launch', async () => {
  render(<PhoneRoot />);

  expect(await screen.findByLabelText('Email address')).toBeOnTheScreen();
  expect(SplashScreen.hide).toHaveBeenCalled();
});
