import { ApiError, type ErrorCode, hasErrorCode } from '@all-one/protocol';

/** The request got no answer from the server. It may or may not have taken effect. */
export class NetworkError extends Error {
  override readonly name = 'NetworkError';
}

/** The session was closed or signed out while the operation was pending. */
export class SessionClosedError extends Error {
  override readonly name = 'SessionClosedError';
}

/** The server's error codes, and the failures that only the device can detect. */
export type FailureCode = ErrorCode | 'network_error' | 'send_timeout' | 'unexpected_error';

export function getFailureCode(error: unknown): FailureCode {
  if (error instanceof ApiError) return error.code;
  return error instanceof NetworkError ? 'network_error' : 'unexpected_error';
}

/** A rejection handler that turns `not_found` into null, and throws every other error again. */
export function ignoreNotFound(error: unknown): null {
  if (hasErrorCode(error, 'not_found')) return null;
  throw error;
}
