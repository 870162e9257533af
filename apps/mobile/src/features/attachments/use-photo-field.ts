import type { LocalImage } from '@all-one/client';
import { useEffect, useState } from 'react';
import { useServices } from '../../platform/services';
import type { ImagePickerSheetProps } from './ImagePickerSheet';
import { useAttachmentUri } from './use-attachment-uri';

interface PhotoFieldOptions {
  savedAttachmentId: string | null;
  sheetTitle: string;
  onChange: () => void;
}

interface PhotoField {
  /** Undefined keeps the saved photo, and null removes it. */
  image: LocalImage | null | undefined;
  uri: string | null;
  sheet: ImagePickerSheetProps;
  openSheet: () => void;
}

/** The unsaved photo of a profile or group form. */
export function usePhotoField({
  savedAttachmentId,
  sheetTitle,
  onChange,
}: PhotoFieldOptions): PhotoField {
  const { imagePicker } = useServices();
  const savedImage = useAttachmentUri(savedAttachmentId, 'full');
  const [image, setImage] = useState<LocalImage | null>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const uri = image === undefined ? savedImage.uri : (image?.uri ?? null);

  useEffect(() => {
    if (image) return () => imagePicker.releaseImage(image);
  }, [image, imagePicker]);

  function changeImage(newImage: LocalImage | null | undefined): void {
    setImage(newImage);
    onChange();
  }

  return {
    image,
    uri,
    sheet: {
      isOpen: isSheetOpen,
      title: sheetTitle,
      onPick: ([pickedImage]) => changeImage(pickedImage),
      onRemove: uri ? () => changeImage(null) : undefined,
      onClose: () => setIsSheetOpen(false),
    },
    openSheet: () => setIsSheetOpen(true),
  };
}
