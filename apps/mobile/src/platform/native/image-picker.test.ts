import { Camera } from 'expo-camera';
import { File, Paths } from 'expo-file-system';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { nativeImagePicker } from './image-picker';

jest.mock('expo-camera', () => ({ Camera: { requestCameraPermissionsAsync: jest.fn() } }));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

const ASSET = { uri: 'file:///photo.jpg', width: 400, height: 300, fileSize: 1234 };

it('returns the picked images', async () => {
  launchImageLibrary.mockResolvedValue({ assets: [ASSET] });

  const result = await nativeImagePicker.pickFromLibrary(10);

  expect(result).toEqual({
    status: 'picked',
    images: [{ uri: 'file:///photo.jpg', width: 400, height: 300, sizeBytes: 1234 }],
  });
});

it('passes the options that convert HEIC to JPEG', async () => {
  launchImageLibrary.mockResolvedValue({ assets: [ASSET] });

  await nativeImagePicker.pickFromLibrary(10);

  expect(launchImageLibrary).toHaveBeenCalledWith(
    expect.objectContaining({ assetRepresentationMode: 'compatible', quality: 0.8 }),
  );
});

it.each([
  [{ didCancel: true }, 'cancelled'],
  [{ errorCode: 'permission' }, 'permissionDenied'],
  [{ errorCode: 'camera_unavailable' }, 'cameraUnavailable'],
  [{ errorCode: 'others' }, 'failed'],
  [{ assets: [{}] }, 'failed'],
])('maps the response %j to %s', async (response, expectedStatus) => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  launchCamera.mockResolvedValue(response);

  expect(await nativeImagePicker.takePhoto()).toEqual({ status: expectedStatus });
});

it('does not open the camera when its permission is refused', async () => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  const result = await nativeImagePicker.takePhoto();

  expect(result).toEqual({ status: 'permissionDenied' });
  expect(launchCamera).not.toHaveBeenCalled();
});

it('deletes the temporary file of a released image', () => {
  const file = new File(Paths.cache, 'picked.jpg');
  file.write('image bytes');

  nativeImagePicker.releaseImage({ uri: file.uri });

  expect(file.exists).toBe(false);
});
