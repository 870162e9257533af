import { File } from 'expo-file-system';
import {
  launchCamera,
  launchImageLibrary,
  type ErrorCode,
  type ImagePickerResponse,
  type OptionsCommon,
} from 'react-native-image-picker';
import type { ImagePicker, ImagePickerResult } from '../image-picker';
import { requestCameraPermission } from './camera-permission';

// iOS converts HEIC to JPEG only if quality is below 1, and Android only if the mode is not `current`.
const PICKER_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  quality: 0.8,
  assetRepresentationMode: 'compatible',
};

const ERROR_RESULTS: Record<ErrorCode, ImagePickerResult> = {
  camera_unavailable: { status: 'cameraUnavailable' },
  permission: { status: 'permissionDenied' },
  others: { status: 'failed' },
};

export const nativeImagePicker: ImagePicker = {
  async pickFromLibrary(maxCount) {
    return convertResponse(
      await launchImageLibrary({ ...PICKER_OPTIONS, selectionLimit: maxCount }),
    );
  },
  async takePhoto() {
    // launchCamera never requests the permission on Android, and reports no refusal on iOS.
    if ((await requestCameraPermission()) === 'denied') return { status: 'permissionDenied' };
    return convertResponse(
      await launchCamera({ ...PICKER_OPTIONS, presentationStyle: 'fullScreen' }),
    );
  },
  releaseImage({ uri }) {
    const file = new File(uri);
    if (file.exists) file.delete();
  },
};

function convertResponse({
  didCancel,
  errorCode,
  assets = [],
}: ImagePickerResponse): ImagePickerResult {
  if (didCancel) return { status: 'cancelled' };
  if (errorCode) return ERROR_RESULTS[errorCode];

  // Android reports -1 for the dimensions of a file that it cannot decode.
  const images = assets.flatMap(({ uri, width = 0, height = 0, fileSize = 0 }) =>
    uri
      ? [{ uri, width: Math.max(width, 0), height: Math.max(height, 0), sizeBytes: fileSize }]
      : [],
  );
  return images.length > 0 ? { status: 'picked', images } : { status: 'failed' };
}
