import { ASSISTANT_AUTHORIZATION_TTL_MS, MINUTE_MS } from '@all-one/protocol';

export const SIGN_IN_FAILURE_TEXTS = {
  cancelled: {
    title: 'Sign-in cancelled',
    description: "You left Amazon's sign-in before the end, so Alexa wasn't connected.",
  },
  denied: {
    title: "Access wasn't allowed",
    description: 'To use Alexa here, sign in again and choose Allow when Amazon asks.',
  },
  timed_out: {
    title: 'Sign-in took too long',
    description: `Sign in again, and finish within ${ASSISTANT_AUTHORIZATION_TTL_MS / MINUTE_MS} minutes.`,
  },
  failed: {
    title: "Couldn't connect Alexa",
    description: "Amazon didn't confirm the sign-in. Try again in a moment.",
  },
};

export type SignInFailure = keyof typeof SIGN_IN_FAILURE_TEXTS;
