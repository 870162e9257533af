import { MAX_SIGN_IN_ATTEMPTS, MINUTE_MS, SIGN_IN_CODE_TTL_MS } from '@all-one/protocol';
import { getErrorMessage, type MessageOverrides } from '../../session/error-messages';

const UNAVAILABLE_MESSAGE = "Can't sign in now, retry";
const CODE_LIMITS = `${SIGN_IN_CODE_TTL_MS / MINUTE_MS} minutes or ${MAX_SIGN_IN_ATTEMPTS} tries`;

const SIGN_IN_MESSAGES: MessageOverrides = {
  code_expired: `A code expires after ${CODE_LIMITS}. Request a new one.`,
  network_error: UNAVAILABLE_MESSAGE,
  internal_error: UNAVAILABLE_MESSAGE,
  mail_unavailable: UNAVAILABLE_MESSAGE,
  not_found: "There's no All One server at this address.",
};

export function getSignInErrorMessage(error: unknown): string {
  return getErrorMessage(error, SIGN_IN_MESSAGES);
}
