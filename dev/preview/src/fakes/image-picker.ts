import type { LocalImage } from '@all-one/client';
import type { ImagePicker, ImagePickerResult } from '@all-one/mobile/src/platform/image-picker';
import { getDeviceSetting } from '../device-settings';

/** The browser's file chooser serves as both the photo library and the camera. */
export const fakeImagePicker: ImagePicker = {
  pickFromLibrary: pickImages,
  takePhoto: () =>
    getDeviceSetting('cameraPermission')
      ? pickImages(1)
      : Promise.resolve({ status: 'permissionDenied' }),
  releaseImage: ({ uri }) => URL.revokeObjectURL(uri),
};

async function pickImages(maxCount: number): Promise<ImagePickerResult> {
  const files = await chooseFiles(maxCount > 1);
  if (files.length === 0) return { status: 'cancelled' };
  return { status: 'picked', images: await Promise.all(files.slice(0, maxCount).map(readImage)) };
}

function chooseFiles(isMultiple: boolean): Promise<File[]> {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', accept: 'image/*', multiple: isMultiple, hidden: true });
  document.body.append(input);
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      resolve(Array.from(input.files ?? []));
      input.remove();
    };
    input.click();
  });
}

function readImage(file: File): Promise<LocalImage> {
  const image = new Image();
  image.src = URL.createObjectURL(file);
  return new Promise((resolve) => {
    image.onload = image.onerror = () =>
      resolve({
        uri: image.src,
        width: image.naturalWidth,
        height: image.naturalHeight,
        sizeBytes: file.size,
      });
  });
}
