import { NetworkError } from '@all-one/client';
import type { AttachmentVariant } from '@all-one/protocol';
import useSWR from 'swr';
import { useSession } from '../../session/use-session';

interface AttachmentFile {
  /** Null until the file is on the device. */
  uri: string | null;
  hasFailed: boolean;
  retryDownload: () => void;
}

/** Returns an attachment's cached file. A download that the network failed is retried. */
export function useAttachmentUri(
  attachmentId: string | null,
  variant: AttachmentVariant,
): AttachmentFile {
  const { files } = useSession();
  const { data, error, isValidating, mutate } = useSWR<string, Error>(
    attachmentId && ['attachmentUri', attachmentId, variant],
    ([, id]: [string, string]) => files.getAttachmentUri(id, variant),
    { shouldRetryOnError: (downloadError) => downloadError instanceof NetworkError },
  );
  return {
    uri: data ?? null,
    hasFailed: error !== undefined && !isValidating,
    retryDownload: () => void mutate(),
  };
}
