import { z } from 'zod';
import { MINUTE_MS, SECOND_MS } from './limits';
import { idSchema, timestampSchema } from './primitives';
import { createTextSchema } from './text';
import type { Profile } from './users';

/** In code points. Read aloud, this much text lasts about `MAX_ASSISTANT_SPEECH_DURATION_MS`. */
export const MAX_ASSISTANT_TEXT_LENGTH = 100;
export const MAX_ASSISTANT_SPEECH_DURATION_MS = 8 * SECOND_MS;
/** An unsent request fails after this long, so that it is never executed unexpectedly late. */
export const ASSISTANT_SEND_TIMEOUT_MS = MINUTE_MS;
export const ASSISTANT_AUTHORIZATION_TTL_MS = 10 * MINUTE_MS;

const AUTHORIZATION_RESPONSE_URL_PATTERN =
  /^allone:\/\/assistant\/authorizations\/([\da-f-]+)\?code=([\w.-]+)/;

/** The other member of each conversation of type `assistant`. No account has this id. */
export const ASSISTANT_PROFILE = {
  id: '00000000-0000-4000-8000-000000000000',
  displayName: 'Alexa',
  bio: '',
  avatarId: null,
  isDeleted: false,
} satisfies Profile;

export const SUGGESTED_ASSISTANT_QUESTIONS = [
  'What time is it?',
  "What's the date today?",
  'Tell me a joke',
  'Flip a coin',
] as const;

export const assistantTextSchema = createTextSchema(MAX_ASSISTANT_TEXT_LENGTH);

export const assistantFailureReasonSchema = z.enum(['unavailable', 'no_answer', 'link_expired']);
export type AssistantFailureReason = z.infer<typeof assistantFailureReasonSchema>;

/** One attempt to link an Amazon account. */
export const assistantAuthorizationSchema = z.object({
  id: idSchema,
  /** The provider's sign-in page. */
  url: z.url({ protocol: /^https?$/ }),
  /** The origins that the sign-in passes through. */
  allowedOrigins: z.array(z.string()),
});
export type AssistantAuthorization = z.infer<typeof assistantAuthorizationSchema>;

export const authorizationParamsSchema = z.object({ authorizationId: idSchema });

export const completeAuthorizationRequestSchema = z.object({ encryptedCode: z.string() });

/** What the server's callback hands to the app, through the browser in which the user consented. */
export interface AuthorizationResponse {
  authorizationId: string;
  /** Amazon's authorization code. The server accepts it only for `authorizationId`. */
  encryptedCode: string;
}

export function formatAuthorizationResponseUrl(response: AuthorizationResponse): string {
  return `allone://assistant/authorizations/${response.authorizationId}?code=${response.encryptedCode}`;
}

/** Returns null for any other URL. */
export function parseAuthorizationResponseUrl(url: string): AuthorizationResponse | null {
  const [, authorizationId, encryptedCode] = AUTHORIZATION_RESPONSE_URL_PATTERN.exec(url) ?? [];
  return authorizationId && encryptedCode ? { authorizationId, encryptedCode } : null;
}

const authorizationOutcomeSchema = z.enum([
  'pending',
  'linked',
  'cancelled',
  'denied',
  'timed_out',
  'failed',
]);
export type AuthorizationOutcome = z.infer<typeof authorizationOutcomeSchema>;

export const assistantStatusSchema = z.object({
  /** False if the operator has supplied no Alexa credentials. */
  isConfigured: z.boolean(),
  link: z
    .object({
      state: z.enum(['linked', 'expired']),
      conversationId: idSchema,
      linkedAt: timestampSchema,
    })
    .nullable(),
  /** The user's latest authorization. */
  authorization: z.object({ id: idSchema, outcome: authorizationOutcomeSchema }).nullable(),
});
export type AssistantStatus = z.infer<typeof assistantStatusSchema>;
