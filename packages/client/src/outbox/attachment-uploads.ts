import { ApiError, type AttachmentPurpose } from '@all-one/protocol';
import { getUploadLocation, getVoiceUploadId } from '../files/file-locations';
import { uploadAttachment } from '../files/upload-attachment';
import type { SessionContext } from '../session-context';

interface ActiveUpload {
  controller: AbortController;
  progress: number;
}

/** The uploads in progress for unsent messages, by message id. */
export class AttachmentUploads {
  private readonly uploads = new Map<string, ActiveUpload>();

  constructor(private readonly context: SessionContext) {}

  /** Returns the uploaded fraction, or null if the file is not being uploaded. */
  getProgress(messageId: string): number | null {
    return this.uploads.get(messageId)?.progress ?? null;
  }

  /** Returns the id of the new attachment. */
  async uploadMessageFile(messageId: string, purpose: AttachmentPurpose): Promise<string> {
    const { events, platform } = this.context;
    const isVoice = purpose === 'voice' || purpose === 'speech';
    const location = getUploadLocation(isVoice ? getVoiceUploadId(messageId) : messageId);
    if (!(await platform.files.findFileUri(location))) {
      const code = isVoice ? 'invalid_audio' : 'invalid_image';
      throw new ApiError(code, `The file of messageId=${messageId} is missing`);
    }

    const upload = { controller: new AbortController(), progress: 0 };
    this.uploads.set(messageId, upload);
    try {
      const attachment = await uploadAttachment(this.context, location, {
        purpose,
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
