import type { ReactElement } from 'react';
import { useServices } from '../../../platform/services';
import { useErrorToast } from '../../../session/use-error-toast';
import { useAttachmentUri } from '../../attachments/use-attachment-uri';
import { MessageContext, useMessageContext, type MessageProps } from '../message-context';
import { ImageOverlay } from './ImageOverlay';
import { ImageViewerView, type ImageViewerViewProps } from './ImageViewerView';
import { MessageImage } from './MessageImage';
import { useThumbnail } from './use-thumbnail';

type ImageViewerProps = Pick<
  ImageViewerViewProps,
  'items' | 'currentItem' | 'onPageChange' | 'onClose'
>;

export function ImageViewer(props: ImageViewerProps): ReactElement {
  const { image, ttlSeconds } = props.currentItem.message;
  const { sharing } = useServices();
  const context = useMessageContext();
  const showErrorToast = useErrorToast();
  const { uri, hasFailed, retryDownload } = useAttachmentUri(image?.attachmentId ?? null, 'full');
  // A shared copy would outlive the message, as a forwarded one would.
  const canShare = uri !== null && ttlSeconds === null;
  return (
    <ImageOverlay label="Photo" onClose={props.onClose}>
      <MessageContext value={context}>
        <ImageViewerView
          {...props}
          FullImage={FullImage}
          hasDownloadFailed={hasFailed}
          onRetryDownload={retryDownload}
          onShare={
            canShare ? () => void sharing.shareFile(uri, 'image/jpeg').catch(showErrorToast) : null
          }
        />
      </MessageContext>
    </ImageOverlay>
  );
}

function FullImage({ message }: MessageProps): ReactElement {
  const full = useAttachmentUri(message.image?.attachmentId ?? null, 'full');
  const thumbnail = useThumbnail(message);
  return <MessageImage message={message} uri={full.uri ?? thumbnail.uri} isZoomable />;
}
