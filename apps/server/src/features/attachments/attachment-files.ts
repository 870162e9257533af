import { type AttachmentVariant, attachmentVariantSchema } from '@all-one/protocol';
import type { FileStorage } from '../../infrastructure/file-storage';

export type AttachmentFiles = Partial<Record<AttachmentVariant, Buffer>>;

export function getStorageKey(attachmentId: string, variant: AttachmentVariant): string {
  return `${attachmentId}-${variant}`;
}

export async function writeAttachmentFiles(
  storage: FileStorage,
  attachmentId: string,
  files: AttachmentFiles,
): Promise<void> {
  for (const variant of attachmentVariantSchema.options) {
    const content = files[variant];
    if (content) await storage.writeFile(getStorageKey(attachmentId, variant), content);
  }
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
