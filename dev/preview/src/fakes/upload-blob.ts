import type { HttpResponse, UploadRequest } from '@all-one/client';
import { getAirplaneModeSignal } from './airplane-mode';

/** Uses XMLHttpRequest, because fetch reports no upload progress. */
export function uploadBlob(blob: Blob, request: UploadRequest): Promise<HttpResponse> {
  return new Promise((resolve, reject) => {
    const signal = AbortSignal.any([request.signal, getAirplaneModeSignal()]);
    signal.throwIfAborted();

    const httpRequest = new XMLHttpRequest();
    httpRequest.open('POST', request.url);
    for (const [name, value] of Object.entries(request.headers)) {
      httpRequest.setRequestHeader(name, value);
    }
    httpRequest.upload.onprogress = (event) => request.onProgress(event.loaded / event.total);
    httpRequest.onload = () =>
      resolve({ status: httpRequest.status, body: httpRequest.responseText });
    httpRequest.onerror = () => reject(new TypeError(`Upload to url=${request.url} failed`));
    httpRequest.onabort = () => reject(new TypeError(`Upload to url=${request.url} was aborted`));
    signal.addEventListener('abort', () => httpRequest.abort());
    httpRequest.send(blob);
  });
}
