import Constants from 'expo-constants';
import { getDefaultServerUrl } from './default-server-url';

jest.mock('expo-constants', () => ({ expoConfig: {} }));

it.each([
  {
    buildSetting: 'https://chat.example',
    hostUri: '192.0.2.1:8081',
    expected: 'https://chat.example',
  },
  { buildSetting: '', hostUri: '192.0.2.1:8081', expected: 'http://192.0.2.1:3000' },
  { buildSetting: '', hostUri: undefined, expected: null },
])(
  'returns $expected for buildSetting=$buildSetting and hostUri=$hostUri',
  ({ buildSetting, hostUri, expected }) => {
    process.env.EXPO_PUBLIC_SERVER_URL = buildSetting;
    Constants.expoConfig.hostUri = hostUri;

    expect(getDefaultServerUrl()).toBe(expected);
  },
);
