import type { ReactElement } from 'react';
import { useAsyncAction } from '../../../session/use-async-action';
import { useErrorToast } from '../../../session/use-error-toast';
import { ImagePickerSheet } from '../../attachments/ImagePickerSheet';
import type { MessageContent } from '../composer/use-composer';
import { ImageReview } from './ImageReview';
import { usePickedImages } from './use-picked-images';

const MAX_IMAGE_COUNT = 10;

interface ImageComposerProps {
  isPickerOpen: boolean;
  recipientName: string;
  defaultTtlSeconds: number | null;
  onClosePicker: () => void;
  onSend: (content: MessageContent) => Promise<void>;
}

/** Picks and reviews images, and sends each as one message. The last one has the caption. */
export function ImageComposer({
  isPickerOpen,
  recipientName,
  defaultTtlSeconds,
  onClosePicker,
  onSend,
}: ImageComposerProps): ReactElement {
  const { images, selectImages, removeImage } = usePickedImages();
  const sendAction = useAsyncAction(async (caption: string, ttlSeconds: number | null) => {
    for (const image of images) {
      await onSend({ image, ttlSeconds, body: image === images.at(-1) ? caption : '' });
      removeImage(image);
    }
  }, useErrorToast());

  return (
    <>
      <ImagePickerSheet
        isOpen={isPickerOpen}
        title="Add photos"
        maxCount={MAX_IMAGE_COUNT}
        onPick={selectImages}
        onClose={onClosePicker}
      />
      {images.length > 0 && (
        <ImageReview
          images={images}
          recipientName={recipientName}
          defaultTtlSeconds={defaultTtlSeconds}
          isSending={sendAction.isPending}
          onSend={sendAction.runAction}
          onRemove={removeImage}
        />
      )}
    </>
  );
}
