import { StartupError } from '@all-one/node-service';
import { z } from 'zod';

export const ALEXA_CALLBACK_PATH = '/v1/assistant/callback';

const LOOPBACK_HOSTNAMES = ['127.0.0.1', '[::1]', 'localhost'];

const httpUrlSchema = z.url({
  protocol: /^https?$/,
  error: 'expected an https:// URL',
  abort: true,
});

/** A URL that receives tokens. */
const secureUrlSchema = httpUrlSchema.refine((text) => {
  const { protocol, hostname } = new URL(text);
  return protocol === 'https:' || LOOPBACK_HOSTNAMES.includes(hostname);
}, 'expected an https:// URL');

export const alexaEnvironmentSchema = z.object({
  ALEXA_CLIENT_ID: z.string().optional(),
  ALEXA_CLIENT_SECRET: z.string().optional(),
  ALEXA_PRODUCT_ID: z.string().optional(),
  ALEXA_RETURN_URL: httpUrlSchema
    .endsWith(ALEXA_CALLBACK_PATH, `expected this server's public URL plus ${ALEXA_CALLBACK_PATH}`)
    .optional(),
  ALEXA_AUTHORIZATION_URL: httpUrlSchema.default('https://www.amazon.com/ap/oa'),
  ALEXA_TOKEN_URL: secureUrlSchema.default('https://api.amazon.com/auth/o2/token'),
  ALEXA_GATEWAY_URL: secureUrlSchema.default('https://alexa.na.gateway.devices.a2z.com'),
});
export type AlexaEnvironment = z.infer<typeof alexaEnvironmentSchema>;

export interface AlexaSettings {
  clientId: string;
  clientSecret: string;
  productId: string;
  returnUrl: string;
  authorizationUrl: string;
  tokenUrl: string;
  gatewayUrl: string;
}

export function createAlexaSettings({
  ALEXA_CLIENT_ID: clientId,
  ALEXA_CLIENT_SECRET: clientSecret,
  ALEXA_PRODUCT_ID: productId,
  ALEXA_RETURN_URL: returnUrl,
  ALEXA_AUTHORIZATION_URL: authorizationUrl,
  ALEXA_TOKEN_URL: tokenUrl,
  ALEXA_GATEWAY_URL: gatewayUrl,
}: AlexaEnvironment): AlexaSettings | null {
  if (clientId && clientSecret && productId && returnUrl) {
    return { clientId, clientSecret, productId, returnUrl, authorizationUrl, tokenUrl, gatewayUrl };
  }
  if (!clientId && !clientSecret && !productId && !returnUrl) return null;
  throw new StartupError(
    'Invalid configuration. Set all of ALEXA_CLIENT_ID, ALEXA_CLIENT_SECRET, ALEXA_PRODUCT_ID and ALEXA_RETURN_URL, or none.',
  );
}
