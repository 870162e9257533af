import { NetworkError } from '@all-one/common';
import { ApiError, type ErrorCode, hasErrorCode } from '@all-one/protocol';

export class MicrophoneDeniedError extends Error {
  override readonly name = 'MicrophoneDeniedError';
}

/** SQLite cannot write or read the device's database file. */
export class CacheError extends Error {
  override readonly name = 'CacheError';

  constructor(
    readonly code: 'cache_full' | 'cache_unreadable',
    cause: unknown,
  ) {
    super(`The cache failed with code=${code}: ${String(cause)}`, { cause });
  }
}

/** The session was closed or signed out while the operation was pending. */
export class SessionClosedError extends Error {
  override readonly name = 'SessionClosedError';
}

/** The server's error codes, and the failures that only the device can detect. */
export type FailureCode =
  | ErrorCode
  | CacheError['code']
  | 'network_error'
  | 'send_timeout'
  | 'assistant_send_timeout'
  | 'microphone_denied'
  | 'unexpected_error';

export function getFailureCode(error: unknown): FailureCode {
  if (error instanceof ApiError || error instanceof CacheError) return error.code;
  if (error instanceof MicrophoneDeniedError) return 'microphone_denied';
  return error instanceof NetworkError ? 'network_error' : 'unexpected_error';
}

/** A rejection handler that turns `not_found` into null, and throws every other error again. */
export function ignoreNotFound(error: unknown): null {
  if (hasErrorCode(error, 'not_found')) return null;
  throw error;
}
