import { coalesceRuns } from '@all-one/common';
import { type AttachmentVariant, MINUTE_MS } from '@all-one/protocol';
import { SessionClosedError } from '../errors';
import type { LocalMessage } from '../messages/local-message';
import type { FileLocation } from '../platform';
import { runInBackground, type SessionContext } from '../session-context';
import { deleteFilesExcept } from './delete-files-except';
import {
  getDownloadAttachmentId,
  getDownloadLocation,
  getUploadLocation,
  getVoiceDownloadLocation,
  getVoiceUploadId,
  type VoiceFormat,
} from './file-locations';
import { filterUnreferencedIds, listReferencedUploadIds } from './file-references';

const DOWNLOAD_TIMEOUT_MS = 2 * MINUTE_MS;

/** The attachment files on this device. A file is kept only while the cache refers to it. */
export class FileCache {
  private readonly pendingLoads = new Map<string, Promise<string>>();
  /** Uploads that are in use, but that no outbox entry refers to. */
  private readonly retainedUploadIds = new Set<string>();
  private cleanupCount = 0;
  private isStopped = false;

  constructor(private readonly context: SessionContext) {}

  /** Returns the local URI of an attachment, and downloads it first if necessary. */
  getAttachmentUri(attachmentId: string, variant: AttachmentVariant): Promise<string> {
    const location = getDownloadLocation(attachmentId, variant);
    return this.loadFileOnce(location, `/v1/attachments/${attachmentId}?variant=${variant}`);
  }

  getVoiceAttachmentUri(attachmentId: string, format?: VoiceFormat): Promise<string> {
    const location = getVoiceDownloadLocation(attachmentId, format);
    return this.loadFileOnce(location, `/v1/attachments/${attachmentId}`);
  }

  /** Returns the local URI of the audio of a sent or unsent voice message. */
  getVoiceUri({ id, voice }: LocalMessage): Promise<string> {
    return voice?.attachmentId
      ? this.getVoiceAttachmentUri(voice.attachmentId, voice.format)
      : this.getUploadUri(getVoiceUploadId(id));
  }

  /** Returns the local URI of an unsent file. An image's `uploadId` is its message's id. */
  getUploadUri(uploadId: string): Promise<string> {
    return this.getFileUri(getUploadLocation(uploadId));
  }

  /** Stores `source`, a URI or bytes, as `uploadId`, and keeps it at least until `callback` settles. */
  async runWithUpload<Result>(
    uploadId: string,
    source: string | Uint8Array<ArrayBuffer>,
    callback: (location: FileLocation) => Promise<Result>,
  ): Promise<Result> {
    const { files } = this.context.platform;
    const location = getUploadLocation(uploadId);
    this.retainedUploadIds.add(uploadId);
    try {
      // A cleanup that started earlier does not retain `uploadId`, so it must finish first.
      await this.deleteUnreferencedFiles();
      if (typeof source === 'string') await files.copyFile(source, location);
      else await files.writeFile(location, source);
      return await callback(location);
    } finally {
      this.retainedUploadIds.delete(uploadId);
      this.scheduleCleanup();
    }
  }

  /** Erases what deleted rows leave on disk: their files, and their copies in SQLite's log. */
  scheduleCleanup(): void {
    runInBackground(this.context, this.deleteUnreferencedFiles());
    runInBackground(this.context, this.context.cache.truncateWriteAheadLog());
  }

  /** Prevents a pending download from writing a file after sign-out. */
  stop(): void {
    this.isStopped = true;
  }

  private readonly deleteUnreferencedFiles = coalesceRuns(async () => {
    const { cache, platform } = this.context;
    this.cleanupCount += 1;
    const uploadIds = [...this.retainedUploadIds, ...(await listReferencedUploadIds(cache.sql))];
    await deleteFilesExcept(platform.files, 'uploads', uploadIds);
    await this.deleteUnreferencedDownloads();
  });

  private async deleteUnreferencedDownloads(): Promise<void> {
    const { cache, platform } = this.context;
    const names = await platform.files.listFileNames('downloads');
    const attachmentIds = names.map(getDownloadAttachmentId);
    const unreferencedIds = new Set(await filterUnreferencedIds(cache.sql, attachmentIds));
    for (const name of names) {
      if (!unreferencedIds.has(getDownloadAttachmentId(name))) continue;
      await platform.files.deleteFile({ directory: 'downloads', name });
    }
  }

  private loadFileOnce(location: FileLocation, path: string): Promise<string> {
    const load =
      this.pendingLoads.get(location.name) ??
      this.loadFile(location, path).finally(() => this.pendingLoads.delete(location.name));
    this.pendingLoads.set(location.name, load);
    return load;
  }

  private async loadFile(location: FileLocation, path: string): Promise<string> {
    const { api, platform } = this.context;
    const cachedUri = await platform.files.findFileUri(location);
    if (cachedUri) return cachedUri;

    const initialCleanupCount = this.cleanupCount;
    const bytes = await api.runAuthorized((headers) =>
      api.http.fetchBytes({ method: 'GET', path, headers }, DOWNLOAD_TIMEOUT_MS),
    );
    if (this.isStopped) throw new SessionClosedError('The file cache is stopped');
    await platform.files.writeFile(location, bytes);
    const uri = await this.getFileUri(location);
    // The attachment's message may have been deleted during the download.
    if (this.cleanupCount !== initialCleanupCount) this.scheduleCleanup();
    return uri;
  }

  private async getFileUri(location: FileLocation): Promise<string> {
    const uri = await this.context.platform.files.findFileUri(location);
    if (!uri) throw new Error(`No file name=${location.name} in directory=${location.directory}`);
    return uri;
  }
}
