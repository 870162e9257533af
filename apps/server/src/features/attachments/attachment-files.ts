import { attachmentVariantSchema } from '@all-one/protocol';
import type { FileStorage } from '../../infrastructure/file-storage';
import { splitIntoChunks } from '../../infrastructure/split-into-chunks';

const MAX_CONCURRENT_DELETIONS = 16;

/** `speech` is a spoken request in the format of speech recognition. It cannot be downloaded. */
const STORED_VARIANTS = [...attachmentVariantSchema.options, 'speech'] as const;

type StoredVariant = (typeof STORED_VARIANTS)[number];
export type AttachmentFiles = Partial<Record<StoredVariant, Buffer>>;

export function getStorageKey(attachmentId: string, variant: StoredVariant): string {
  return `${attachmentId}-${variant}`;
}

export async function writeAttachmentFiles(
  storage: FileStorage,
  attachmentId: string,
  files: AttachmentFiles,
): Promise<void> {
  for (const variant of STORED_VARIANTS) {
    const content = files[variant];
    if (content) await storage.writeFile(getStorageKey(attachmentId, variant), content);
  }
}

export async function deleteAttachmentFiles(
  storage: FileStorage,
  attachmentIds: string[],
): Promise<void> {
  const keys = attachmentIds.flatMap((id) =>
    STORED_VARIANTS.map((variant) => getStorageKey(id, variant)),
  );
  for (const chunk of splitIntoChunks(keys, MAX_CONCURRENT_DELETIONS)) {
    await Promise.all(chunk.map((key) => storage.deleteFile(key)));
  }
}
