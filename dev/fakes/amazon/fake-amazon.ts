import { type AuthorizationResponse, parseAuthorizationResponseUrl } from '@all-one/protocol';
import {
  ALEXA_CALLBACK_PATH,
  type AlexaEnvironment,
} from '@all-one/server/infrastructure/alexa-settings';
import { FakeAlexaServer } from './fake-alexa-server';
import { FakeLoginServer } from './fake-login-server';
import { FAKE_PRODUCT, FakeTokenIssuer } from './fake-token-issuer';

export interface FakeAmazon {
  /** The configuration with which a server reaches these fakes. */
  environment: Required<AlexaEnvironment>;
  tokens: FakeTokenIssuer;
  alexa: FakeAlexaServer;
  stop(): Promise<void>;
}

/** The consent page listens on the host of `serverUrl`, and everything else on loopback. */
export async function startFakeAmazon(serverUrl: string): Promise<FakeAmazon> {
  const returnUrl = serverUrl + ALEXA_CALLBACK_PATH;
  const tokens = new FakeTokenIssuer();
  const login = new FakeLoginServer(tokens, returnUrl);
  const alexa = new FakeAlexaServer(tokens);
  const { authorizationUrl, tokenUrl } = await login.start(new URL(serverUrl).hostname);
  return {
    environment: {
      ALEXA_CLIENT_ID: FAKE_PRODUCT.clientId,
      ALEXA_CLIENT_SECRET: FAKE_PRODUCT.clientSecret,
      ALEXA_PRODUCT_ID: FAKE_PRODUCT.productId,
      ALEXA_RETURN_URL: returnUrl,
      ALEXA_AUTHORIZATION_URL: authorizationUrl,
      ALEXA_TOKEN_URL: tokenUrl,
      ALEXA_GATEWAY_URL: await alexa.start(),
    },
    tokens,
    alexa,
    stop: async () => void (await Promise.all([login.stop(), alexa.stop()])),
  };
}

/** Presses a button of the consent page, and returns the URL that it redirects to. */
export async function submitConsent(
  authorizationUrl: string,
  decision: 'allow' | 'deny' = 'allow',
): Promise<string> {
  const body = new URLSearchParams({ decision });
  const response = await fetch(authorizationUrl, { method: 'POST', body, redirect: 'manual' });
  const callbackUrl = response.headers.get('location');
  if (!callbackUrl) throw new Error(`The consent page returned status=${response.status}`);
  return callbackUrl;
}

/** Loads the server's callback page, and returns what that page hands to the app. */
export async function followCallback(callbackUrl: string | URL): Promise<AuthorizationResponse> {
  const { headers, status } = await fetch(callbackUrl);
  const appUrl = headers.get('refresh')?.replace('0; url=', '') ?? '';
  const response = parseAuthorizationResponseUrl(appUrl);
  if (!response) throw new Error(`The callback returned status=${status} and no app URL`);
  return response;
}

/** Does the browser's part of a successful sign-in. */
export async function grantConsent(authorizationUrl: string): Promise<AuthorizationResponse> {
  return followCallback(await submitConsent(authorizationUrl));
}
