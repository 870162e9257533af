import { Camera } from 'expo-camera';
import { getCameraPermission } from './camera-permission';

jest.mock('expo-camera', () => ({ Camera: { getCameraPermissionsAsync: jest.fn() } }));

it.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('reads the permission %j as %s', async (response, expectedStatus) => {
  Camera.getCameraPermissionsAsync.mockResolvedValue(response);

  expect(await getCameraPermission()).toBe(expectedStatus);
});
