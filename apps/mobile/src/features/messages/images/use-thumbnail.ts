import type { LocalMessage } from '@all-one/client';
import useSWRImmutable from 'swr/immutable';
import { useSession } from '../../../session/use-session';
import { useAttachmentUri } from '../../attachments/use-attachment-uri';

/** Returns the server's thumbnail or, until there is one, the file that is being uploaded. */
export function useThumbnail({ id, image }: LocalMessage): ReturnType<typeof useAttachmentUri> {
  const { files } = useSession();
  const attachmentId = image?.attachmentId ?? null;
  const thumbnail = useAttachmentUri(attachmentId, 'thumbnail');
  // Without a fetcher SWR still returns the earlier URI, so the image stays while it is replaced.
  const { data: uploadUri } = useSWRImmutable<string>(
    ['uploadUri', id],
    attachmentId === null ? () => files.getUploadUri(id) : null,
  );
  return { ...thumbnail, uri: thumbnail.uri ?? uploadUri ?? null };
}
