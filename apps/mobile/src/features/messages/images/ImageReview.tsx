import { useState, type ReactElement } from 'react';
import { ConfirmationDialog } from '../../../ui/ConfirmationDialog';
import { ImageOverlay } from './ImageOverlay';
import { ImageReviewForm, type ImageReviewFormProps } from './ImageReviewForm';

type ImageReviewProps = Omit<ImageReviewFormProps, 'onChangeCaption' | 'onClose'>;

/** Asks before closing discards a caption. */
export function ImageReview(props: ImageReviewProps): ReactElement {
  const [hasCaption, setHasCaption] = useState(false);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const discardImages = (): void => props.images.forEach(props.onRemove);
  const requestClose = (): void => (hasCaption ? setIsDialogOpen(true) : discardImages());
  return (
    <ImageOverlay label="Review photos" onClose={requestClose}>
      <ImageReviewForm
        {...props}
        onChangeCaption={(caption) => setHasCaption(caption.trim() !== '')}
        onClose={requestClose}
      />
      <ConfirmationDialog
        isOpen={isDialogOpen}
        title={props.images.length === 1 ? 'Discard this photo?' : 'Discard these photos?'}
        description="Your caption will be discarded too."
        confirmLabel="Discard"
        isDestructive
        onConfirm={discardImages}
        onCancel={() => setIsDialogOpen(false)}
      />
    </ImageOverlay>
  );
}
