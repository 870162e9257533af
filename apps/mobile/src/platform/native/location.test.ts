import * as ExpoLocation from 'expo-location';
import { nativeLocation, POSITION_TIMEOUT_MS } from './location';

jest.mock('expo-location');

afterEach(() => jest.useRealTimers());

it('returns the position with its accuracy', async () => {
  ExpoLocation.getCurrentPositionAsync.mockResolvedValue({
    coords: { latitude: 60.17, longitude: 24.94, accuracy: 15 },
  });

  const position = await nativeLocation.findPosition();

  expect(position).toEqual({ lat: 60.17, lng: 24.94, accuracyMeters: 15 });
});

it('returns no position if the device reports an error', async () => {
  ExpoLocation.getCurrentPositionAsync.mockRejectedValue(new Error('Location is unavailable'));

  expect(await nativeLocation.findPosition()).toBeNull();
});

it('returns no position after the timeout', async () => {
  jest.useFakeTimers();
  ExpoLocation.getCurrentPositionAsync.mockReturnValue(new Promise(() => undefined));

  const position = nativeLocation.findPosition();
  jest.advanceTimersByTime(POSITION_TIMEOUT_MS);

  expect(await position).toBeNull();
});

it('reports a refused prompt as denied, although Android would ask again', async () => {
  ExpoLocation.requestForegroundPermissionsAsync.mockResolvedValue({
    granted: false,
    canAskAgain: true,
  });

  expect(await nativeLocation.requestPermission()).toBe('denied');
});
