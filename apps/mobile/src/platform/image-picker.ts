export interface PickedImage {
  /** A temporary file. A HEIC photo has been converted to JPEG. */
  uri: string;
  /** 0 if the file cannot be decoded. */
  width: number;
  /** 0 if the file cannot be decoded. */
  height: number;
  sizeBytes: number;
}

export type ImagePickerResult =
  | { status: 'picked'; images: PickedImage[] }
  | { status: 'cancelled' | 'permissionDenied' | 'cameraUnavailable' | 'failed' };

export interface ImagePicker {
  pickFromLibrary(maxCount: number): Promise<ImagePickerResult>;
  /** Requests the camera permission if necessary. */
  takePhoto(): Promise<ImagePickerResult>;
}
