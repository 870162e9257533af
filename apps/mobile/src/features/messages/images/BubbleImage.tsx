import type { ReactElement } from 'react';
import { useSessionValue } from '../../../session/use-session-value';
import type { ContentProps } from '../message-context';
import { BubbleImageView } from './BubbleImageView';
import { useThumbnail } from './use-thumbnail';

export function BubbleImage(props: ContentProps): ReactElement {
  const { uri, hasFailed, retryDownload } = useThumbnail(props.message);
  const uploadProgress = useSessionValue('uploadProgressChanged', ({ uploads }) =>
    uploads.getProgress(props.message.id),
  );
  return (
    <BubbleImageView
      {...props}
      uri={uri}
      uploadProgress={uploadProgress ?? 0}
      hasDownloadFailed={hasFailed}
      onRetryDownload={retryDownload}
    />
  );
}
