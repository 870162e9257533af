import type { LocalImage } from '@all-one/client';
import { useState, type ReactElement } from 'react';
import type { ImagePickerResult } from '../../platform/image-picker';
import { useServices } from '../../platform/services';
import { PermissionDialog } from '../../session/PermissionDialog';
import { useToast } from '../../ui/use-toast';
import { ImageSourceSheet, type ImageAction } from './ImageSourceSheet';

export interface ImagePickerSheetProps {
  isOpen: boolean;
  title: string;
  maxCount?: number;
  /** Receives at least one image. */
  onPick: (images: LocalImage[]) => void;
  /** Adds a "Remove photo" row. */
  onRemove?: () => void;
  onClose: () => void;
}

/** Offers the library and the camera, runs the system picker, and explains a refusal or failure. */
export function ImagePickerSheet({
  maxCount = 1,
  onPick,
  onRemove,
  ...sheetProps
}: ImagePickerSheetProps): ReactElement {
  const { imagePicker } = useServices();
  const showToast = useToast();
  const [isPermissionDenied, setIsPermissionDenied] = useState(false);

  function handleResult(result: ImagePickerResult): void {
    switch (result.status) {
      case 'picked':
        return onPick(result.images);
      case 'permissionDenied':
        return setIsPermissionDenied(true);
      case 'cameraUnavailable':
        return showToast("The camera isn't available.", 'error');
      case 'failed':
        return showToast("Couldn't open that photo. Try another.", 'error');
      case 'cancelled':
        return;
    }
  }

  async function runAction(action: ImageAction): Promise<void> {
    sheetProps.onClose();
    if (action === 'library') handleResult(await imagePicker.pickFromLibrary(maxCount));
    if (action === 'camera') handleResult(await imagePicker.takePhoto());
    if (action === 'remove') onRemove?.();
  }

  return (
    <>
      <ImageSourceSheet
        {...sheetProps}
        canRemove={onRemove !== undefined}
        onSelect={(action) => void runAction(action)}
      />
      <PermissionDialog
        permission="camera"
        isOpen={isPermissionDenied}
        onClose={() => setIsPermissionDenied(false)}
      />
    </>
  );
}
