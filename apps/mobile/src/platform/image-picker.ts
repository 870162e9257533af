import type { LocalImage } from '@all-one/client';

/** HEIC photos are converted to JPEG. A file that cannot be decoded has a width and height of 0. */
export type ImagePickerResult =
  | { status: 'picked'; images: LocalImage[] }
  | { status: 'cancelled' | 'permissionDenied' | 'cameraUnavailable' | 'failed' };

export interface ImagePicker {
  pickFromLibrary(maxCount: number): Promise<ImagePickerResult>;
  /** Requests the camera permission if necessary. */
  takePhoto(): Promise<ImagePickerResult>;
  /** Deletes the picker's temporary copy, which would otherwise outlive an expired message. */
  releaseImage(image: LocalImage): void;
}
