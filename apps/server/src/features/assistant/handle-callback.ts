import { formatAuthorizationResponseUrl } from '@all-one/protocol';
import { z } from 'zod';
import type { ServerContext } from '../../infrastructure/server-context';
import { encryptAuthorizationCode } from './authorization-code';
import {
  type Authorization,
  endAuthorization,
  findAuthorizationByState,
} from './authorization-repository';

/** Keeps the redirect to the app within a reverse proxy's limit on response headers. */
const MAX_PARAMETER_LENGTH = 1024;

/** A browser shows the response, so a missing, repeated or oversized parameter counts as empty. */
const parameterSchema = z.string().max(MAX_PARAMETER_LENGTH).catch('');

export const callbackQuerySchema = z.object({
  state: parameterSchema,
  code: parameterSchema,
  error: parameterSchema,
});
type CallbackQuery = z.infer<typeof callbackQuerySchema>;

type FailureOutcome = 'timed_out' | 'denied' | 'failed';
export type CallbackFailure = FailureOutcome | 'unknown_state';
export type CallbackResult = { appUrl: string } | { failure: CallbackFailure };

function findFailure(
  { expiresAt }: Authorization,
  { code, error }: CallbackQuery,
  now: Date,
): FailureOutcome | null {
  if (expiresAt <= now) return 'timed_out';
  if (error === 'access_denied') return 'denied';
  return code ? null : 'failed';
}

/**
 * Handles Amazon's redirect, and links nothing: a user can send their sign-in URL to someone else,
 * so `state` does not prove who consented. Only this browser gets the URL that completes the link.
 */
export async function handleCallback(
  { clock, database, keys, logger }: ServerContext,
  query: CallbackQuery,
): Promise<CallbackResult> {
  const authorization = await findAuthorizationByState(database, query.state);
  if (!authorization) return { failure: 'unknown_state' };

  const { id: authorizationId, userId } = authorization;
  const failure = findFailure(authorization, query, clock.now());
  if (failure === 'failed') {
    logger.warn({ userId, errorCode: query.error }, 'Login with Amazon returned no code');
  }
  if (failure) {
    await endAuthorization(database, authorization, failure);
    return { failure };
  }

  const encryptedCode = await encryptAuthorizationCode(keys, authorizationId, query.code);
  return { appUrl: formatAuthorizationResponseUrl({ authorizationId, encryptedCode }) };
}
