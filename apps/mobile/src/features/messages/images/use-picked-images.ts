import type { FailureCode, LocalImage } from '@all-one/client';
import { MAX_IMAGE_BYTES, MAX_IMAGE_PIXELS } from '@all-one/protocol';
import { useEffect, useState } from 'react';
import { useServices } from '../../../platform/services';
import { getFailureMessage } from '../../../session/error-messages';
import { useToast } from '../../../ui/use-toast';

interface PickedImages {
  images: LocalImage[];
  /** Omits the images that the server would refuse, and shows the reason in a toast. */
  selectImages: (images: LocalImage[]) => void;
  removeImage: (image: LocalImage) => void;
}

/** Holds the images under review, and deletes the picker's files when the review ends. */
export function usePickedImages(): PickedImages {
  const { haptics, imagePicker } = useServices();
  const showToast = useToast();
  const [selection, setSelection] = useState<LocalImage[]>([]);
  const [removedImages, setRemovedImages] = useState<LocalImage[]>([]);
  const images = selection.filter((image) => !removedImages.includes(image));
  const isReviewing = images.length > 0;

  useEffect(() => {
    if (isReviewing) return () => selection.forEach((image) => imagePicker.releaseImage(image));
  }, [imagePicker, selection, isReviewing]);

  function selectImages(pickedImages: LocalImage[]): void {
    setSelection(pickedImages.filter((image) => findImageFailure(image) === null));
    setRemovedImages([]);
    for (const image of pickedImages) {
      const failureCode = findImageFailure(image);
      if (failureCode === null) continue;
      imagePicker.releaseImage(image);
      haptics.playEffect('error');
      const prefix = pickedImages.length > 1 ? 'Not every photo was added. ' : '';
      showToast(prefix + getFailureMessage(failureCode), 'error');
    }
  }

  return {
    images,
    selectImages,
    removeImage: (image) => setRemovedImages((current) => [...current, image]),
  };
}

function findImageFailure({ width, height, sizeBytes }: LocalImage): FailureCode | null {
  const pixelCount = width * height;
  if (sizeBytes > MAX_IMAGE_BYTES || pixelCount > MAX_IMAGE_PIXELS) return 'image_too_large';
  return pixelCount === 0 ? 'invalid_image' : null;
}
