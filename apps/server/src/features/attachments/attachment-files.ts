import { type AttachmentVariant, attachmentVariantSchema } from '@all-one/protocol';
import type { FileStorage } from '../../infrastructure/file-storage';

export function getStorageKey(attachmentId: string, variant: AttachmentVariant): string {
  return `${attachmentId}-${variant}`;
}

export async function writeAttachmentFiles(
  storage: FileStorage,
  attachmentId: string,
  files: Record<AttachmentVariant, Buffer>,
): Promise<void> {
  await Promise.all(
    attachmentVariantSchema.options.map((variant) =>
      storage.writeFile(getStorageKey(attachmentId, variant), files[variant]),
    ),
  );
}

export async function deleteAttachmentFiles(
  storage: FileStorage,
  attachmentIds: string[],
): Promise<void> {
  for (const attachmentId of attachmentIds) {
    for (const variant of attachmentVariantSchema.options) {
      await storage.deleteFile(getStorageKey(attachmentId, variant));
    }
  }
}
