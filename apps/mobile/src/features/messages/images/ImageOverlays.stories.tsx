import type { ReactElement } from 'react';
import { ignoreEvent, STORY_TIME_MS, type Story } from '../../../ui/story';
import { MAYA } from '../../conversations/conversation.fixtures';
import { EXAMPLE_PHOTO_URI } from '../../users/profile-form.fixtures';
import { ExampleImage } from '../ExampleConversation.fixtures';
import { createMessageItem, EXAMPLE_IMAGE, MAYA_CONVERSATION } from '../message.fixtures';
import { ImageOverlay } from './ImageOverlay';
import { ImageReview } from './ImageReview';
import { ImageViewerView } from './ImageViewerView';

const ITEM = createMessageItem(MAYA_CONVERSATION, MAYA, 'Worth the early start', {
  image: EXAMPLE_IMAGE,
});

function ExampleViewer({ hasDownloadFailed }: { hasDownloadFailed: boolean }): ReactElement {
  return (
    <ImageOverlay label="Photo" onClose={ignoreEvent}>
      <ImageViewerView
        items={[ITEM]}
        currentItem={ITEM}
        FullImage={ExampleImage}
        nowMs={STORY_TIME_MS}
        hasDownloadFailed={hasDownloadFailed}
        onRetryDownload={ignoreEvent}
        onPageChange={ignoreEvent}
        onShare={hasDownloadFailed ? null : ignoreEvent}
        onClose={ignoreEvent}
      />
    </ImageOverlay>
  );
}

function ExampleReview({ imageCount }: { imageCount: number }): ReactElement {
  const images = Array.from({ length: imageCount }, (_, index) => ({
    ...EXAMPLE_IMAGE,
    uri: `${EXAMPLE_PHOTO_URI}#${index}`,
    sizeBytes: 1000,
  }));
  return (
    <ImageReview
      images={images}
      defaultTtlSeconds={null}
      isSending={false}
      onSend={ignoreEvent}
      onRemove={ignoreEvent}
    />
  );
}

export const Viewer: Story = () => <ExampleViewer hasDownloadFailed={false} />;

export const ViewerDownloadFailed: Story = () => <ExampleViewer hasDownloadFailed />;

export const ReviewOne: Story = () => <ExampleReview imageCount={1} />;

export const ReviewSeveral: Story = () => <ExampleReview imageCount={3} />;
