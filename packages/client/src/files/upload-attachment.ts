import { NetworkError } from '@all-one/common';
import {
  ApiError,
  type Attachment,
  type AttachmentPurpose,
  attachmentSchema,
  MINUTE_MS,
} from '@all-one/protocol';
import type { FileLocation, HttpResponse } from '../platform';
import type { SessionContext } from '../session-context';
import { assertSuccess, parseResponse } from '../transport/http-client';

/** An upload is aborted after this long without progress. */
const STALL_TIMEOUT_MS = MINUTE_MS;
const HTTP_CONTENT_TOO_LARGE = 413;

export interface UploadOptions {
  purpose: AttachmentPurpose;
  controller: AbortController;
  onProgress?(fraction: number): void;
}

async function sendFile(
  { api, clock, platform }: SessionContext,
  source: FileLocation,
  headers: Record<string, string>,
  options: UploadOptions,
): Promise<HttpResponse> {
  const abortUpload = (): void => options.controller.abort();
  let cancelTimeout = clock.startTimer(STALL_TIMEOUT_MS, abortUpload);
  try {
    return await platform.files.uploadFile(source, {
      url: `${api.http.serverUrl}/v1/attachments?purpose=${options.purpose}`,
      headers: { ...headers, 'content-type': 'application/octet-stream' },
      signal: options.controller.signal,
      onProgress(fraction) {
        cancelTimeout();
        cancelTimeout = clock.startTimer(STALL_TIMEOUT_MS, abortUpload);
        options.onProgress?.(fraction);
      },
    });
  } catch (error) {
    throw new NetworkError(`Upload of name=${source.name} failed`, { cause: error });
  } finally {
    cancelTimeout();
  }
}

export function uploadAttachment(
  context: SessionContext,
  source: FileLocation,
  options: UploadOptions,
): Promise<Attachment> {
  return context.api.runAuthorized(async (headers) => {
    const response = await sendFile(context, source, headers, options);
    // A reverse proxy with a lower limit answers without an API error body.
    if (response.status === HTTP_CONTENT_TOO_LARGE) {
      throw new ApiError('image_too_large', `Upload refused with status=${response.status}`);
    }
    assertSuccess(response);
    return parseResponse(attachmentSchema, response);
  });
}
