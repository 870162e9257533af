import type { ReactElement } from 'react';
import { ignoreEvent, type Story } from '../../../ui/story';
import { getPastTimestamp, MAYA } from '../../conversations/conversation.fixtures';
import { EXAMPLE_PHOTO_URI } from '../../users/profile-form.fixtures';
import { createExampleContext, ExampleImage } from '../ExampleConversation.fixtures';
import { MessageContext } from '../message-context';
import { createMessageItem, EXAMPLE_IMAGE, MAYA_CONVERSATION } from '../message.fixtures';
import { ImageOverlay } from './ImageOverlay';
import { ImageReview } from './ImageReview';
import { ImageViewerView, type ImageViewerViewProps } from './ImageViewerView';

const ITEM = createMessageItem(MAYA_CONVERSATION, MAYA, 'Worth the early start', {
  image: EXAMPLE_IMAGE,
});

const EXPIRING_ITEM = createMessageItem(MAYA_CONVERSATION, MAYA, null, {
  image: EXAMPLE_IMAGE,
  ttlSeconds: 3600,
  expiresAt: getPastTimestamp(-42),
});

function ExampleViewer({
  currentItem = ITEM,
  ...viewProps
}: Partial<ImageViewerViewProps>): ReactElement {
  return (
    <ImageOverlay label="Photo" onClose={ignoreEvent}>
      <MessageContext value={createExampleContext({})}>
        <ImageViewerView
          items={[currentItem]}
          currentItem={currentItem}
          FullImage={ExampleImage}
          hasDownloadFailed={false}
          onRetryDownload={ignoreEvent}
          onPageChange={ignoreEvent}
          onShare={ignoreEvent}
          onClose={ignoreEvent}
          {...viewProps}
        />
      </MessageContext>
    </ImageOverlay>
  );
}

function renderReview(imageCount: number, ttlSeconds: number | null): ReactElement {
  const images = Array.from({ length: imageCount }, (_, index) => ({
    ...EXAMPLE_IMAGE,
    uri: `${EXAMPLE_PHOTO_URI}#${index}`,
    sizeBytes: 1000,
  }));
  return (
    <ImageReview
      images={images}
      recipientName="Maya Lind"
      defaultTtlSeconds={ttlSeconds}
      isSending={false}
      onSend={ignoreEvent}
      onRemove={ignoreEvent}
    />
  );
}

export const Viewer: Story = () => <ExampleViewer />;

export const ViewerOfExpiringImage: Story = () => (
  <ExampleViewer currentItem={EXPIRING_ITEM} onShare={null} />
);

export const ViewerDownloadFailed: Story = () => <ExampleViewer hasDownloadFailed onShare={null} />;

export const ReviewOne: Story = () => renderReview(1, null);

export const ReviewSeveral: Story = () => renderReview(3, 3600);
