import {
  type ClientHttp2Stream,
  constants,
  type IncomingHttpHeaders,
  type IncomingHttpStatusHeader,
} from 'node:http2';
import { text } from 'node:stream/consumers';
import { parseJson } from '@all-one/common';
import { z } from 'zod';
import { StreamRefusedError, TokenRejectedError } from './alexa-errors';
import { type MimePart, MultipartParser } from './multipart-parser';

/** Amazon documents only 403 for a rejected token. */
const TOKEN_REJECTION_STATUSES = [401, 403];

/** Omits `description`, which could quote a token into the log. */
const exceptionSchema = z.object({ payload: z.object({ code: z.string().regex(/^\w+$/) }) });

type ResponseHeaders = IncomingHttpHeaders & IncomingHttpStatusHeader;

function waitForHeaders(stream: ClientHttp2Stream): Promise<ResponseHeaders> {
  return new Promise((resolve, reject) => {
    function rejectStream(error?: Error): void {
      const message = error?.message ?? `The stream closed with rstCode=${stream.rstCode}`;
      const isRefused = stream.rstCode === constants.NGHTTP2_REFUSED_STREAM;
      reject(isRefused ? new StreamRefusedError(message) : new Error(message));
    }
    stream.on('response', resolve).on('error', rejectStream).on('close', rejectStream);
  });
}

/** Resolves with the headers of a successful response, and rejects for any other. */
export async function waitForSuccess(stream: ClientHttp2Stream): Promise<ResponseHeaders> {
  const headers = await waitForHeaders(stream);
  const status = Number(headers[':status']);
  if (status < 300) return headers;

  // Alexa closes the connection after it rejects a token, so the body may never arrive.
  const exception = parseJson(exceptionSchema, await text(stream).catch(() => ''));
  const message = `Alexa returned status=${status} code=${exception?.payload.code}`;
  throw TOKEN_REJECTION_STATUSES.includes(status)
    ? new TokenRejectedError(message)
    : new Error(message);
}

/** Returns no parts for the statuses 202 and 204. */
export async function readResponseParts(stream: ClientHttp2Stream): Promise<MimePart[]> {
  const headers = await waitForSuccess(stream);
  const parts = [];
  let parser;
  for await (const chunk of stream) {
    parser ??= new MultipartParser(headers['content-type']);
    parts.push(...parser.parseChunk(chunk as Buffer));
  }
  // Node ends a stream without an error when its connection is lost.
  if (stream.rstCode) throw new Error(`The response ended with rstCode=${stream.rstCode}`);
  return parts;
}
