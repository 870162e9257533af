import { getErrorMessage, type MessageOverrides } from '../../session/error-messages';

const UNAVAILABLE_MESSAGE = "Can't sign in now, retry";

const SIGN_IN_MESSAGES: MessageOverrides = {
  network_error: UNAVAILABLE_MESSAGE,
  internal_error: UNAVAILABLE_MESSAGE,
  mail_unavailable: UNAVAILABLE_MESSAGE,
  not_found: "There's no All One server at this address.",
};

export function getSignInErrorMessage(error: unknown): string {
  return getErrorMessage(error, SIGN_IN_MESSAGES);
}
