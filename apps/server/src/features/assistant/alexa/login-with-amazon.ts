import { parseJson } from '@all-one/common';
import { SECOND_MS } from '@all-one/protocol';
import { z } from 'zod';
import type { AlexaSettings } from '../../../infrastructure/alexa-settings';
import { LinkExpiredError } from './alexa-errors';
import { postForm } from './post-form';

const SCOPE = 'alexa:all';
const TOKEN_REQUEST_TIMEOUT_MS = 10 * SECOND_MS;
/** Login with Amazon's regional hosts. A sign-in that starts on one can continue on another. */
const AMAZON_SIGN_IN_ORIGINS = [
  'https://www.amazon.com',
  'https://na.account.amazon.com',
  'https://eu.account.amazon.com',
  'https://apac.account.amazon.com',
];

const tokenResponseSchema = z.object({
  access_token: z.string(),
  refresh_token: z.string(),
  expires_in: z.number(),
});
/** Omits `error_description`, which could quote a token into the log. */
const errorResponseSchema = z.object({ error: z.string().regex(/^\w+$/) });

export interface AmazonTokens {
  accessToken: string;
  refreshToken: string;
  accessTokenTtlMs: number;
}

export function buildAuthorizationUrl(
  { authorizationUrl, clientId, productId, returnUrl }: AlexaSettings,
  deviceSerialNumber: string,
  state: string,
): string {
  const url = new URL(authorizationUrl);
  url.search = new URLSearchParams({
    client_id: clientId,
    scope: SCOPE,
    scope_data: JSON.stringify({
      [SCOPE]: { productID: productId, productInstanceAttributes: { deviceSerialNumber } },
    }),
    response_type: 'code',
    redirect_uri: returnUrl,
    state,
  }).toString();
  return url.href;
}

export function listSignInOrigins({ authorizationUrl, returnUrl }: AlexaSettings): string[] {
  const { origin } = new URL(authorizationUrl);
  const providerOrigins = AMAZON_SIGN_IN_ORIGINS.includes(origin)
    ? AMAZON_SIGN_IN_ORIGINS
    : [origin];
  return [...providerOrigins, new URL(returnUrl).origin];
}

async function requestTokens(
  { tokenUrl, clientId, clientSecret }: AlexaSettings,
  grant: Record<string, string>,
): Promise<AmazonTokens> {
  const fields = { ...grant, client_id: clientId, client_secret: clientSecret };
  const { status, text } = await postForm(tokenUrl, fields, TOKEN_REQUEST_TIMEOUT_MS);
  const tokens = status === 200 ? parseJson(tokenResponseSchema, text) : null;
  if (tokens) {
    return {
      accessToken: tokens.access_token,
      refreshToken: tokens.refresh_token,
      accessTokenTtlMs: tokens.expires_in * SECOND_MS,
    };
  }

  const errorCode = parseJson(errorResponseSchema, text)?.error;
  const message = `Login with Amazon returned status=${status} error=${errorCode}`;
  throw errorCode === 'invalid_grant' ? new LinkExpiredError(message) : new Error(message);
}

export function exchangeAuthorizationCode(
  settings: AlexaSettings,
  code: string,
): Promise<AmazonTokens> {
  return requestTokens(settings, {
    grant_type: 'authorization_code',
    code,
    redirect_uri: settings.returnUrl,
  });
}

export function exchangeRefreshToken(
  settings: AlexaSettings,
  refreshToken: string,
): Promise<AmazonTokens> {
  return requestTokens(settings, { grant_type: 'refresh_token', refresh_token: refreshToken });
}
