import { ApiError } from '@all-one/protocol';
import { getUploadLocation } from '../files/file-locations';
import { uploadImage } from '../files/upload-image';
import type { SessionContext } from '../session-context';

interface ActiveUpload {
  controller: AbortController;
  progress: number;
}

/** The uploads in progress for unsent image messages, by message id. */
export class ImageUploads {
  private readonly uploads = new Map<string, ActiveUpload>();

  constructor(private readonly context: SessionContext) {}

  /** Returns the uploaded fraction, or null if the image is not being uploaded. */
  getProgress(messageId: string): number | null {
    return this.uploads.get(messageId)?.progress ?? null;
  }

  /** Returns the id of the new attachment. */
  async uploadMessageImage(messageId: string): Promise<string> {
    const { events, platform } = this.context;
    const location = getUploadLocation(messageId);
    if (!(await platform.files.findFileUri(location))) {
      throw new ApiError('invalid_image', `The image file of messageId=${messageId} is missing`);
    }

    const upload = { controller: new AbortController(), progress: 0 };
    this.uploads.set(messageId, upload);
    try {
      const attachment = await uploadImage(this.context, location, {
        purpose: 'message',
        controller: upload.controller,
        onProgress(fraction) {
          upload.progress = fraction;
          events.emit('uploadProgressChanged');
        },
      });
      return attachment.id;
    } finally {
      this.uploads.delete(messageId);
      events.emit('uploadProgressChanged');
    }
  }

  abortUpload(messageId: string): void {
    this.uploads.get(messageId)?.controller.abort();
  }

  abortAllUploads(): void {
    for (const upload of this.uploads.values()) upload.controller.abort();
  }
}
