import { ApiError } from '@all-one/protocol';
import type { Logger } from './logger';

/** Logs an unexpected error and replaces it, so that its details never reach a client. */
export function convertToApiError(error: unknown, logger: Pick<Logger, 'error'>): ApiError {
  if (error instanceof ApiError) return error;
  logger.error({ err: error }, 'Unexpected error');
  return new ApiError('internal_error', 'The server could not complete the request');
}
