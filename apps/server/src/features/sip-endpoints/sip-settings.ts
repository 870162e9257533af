import { deriveKey, secretSchema, StartupError } from '@all-one/node-service';
import { ApiError, SIP_GATEWAY_KEY_PURPOSE } from '@all-one/protocol';
import { z } from 'zod';
import type { ServerContext, SipSettings } from '../../infrastructure/server-context';

export const sipEnvironmentSchema = z.object({
  SIP_SECRET: secretSchema.optional(),
  SIP_DOMAIN: z
    .string()
    .toLowerCase()
    .regex(/^[\da-z.-]+(:\d{1,5})?$/, 'expected a host name or address, with an optional port')
    .optional(),
});

export function createSipSettings({
  SIP_SECRET: secret,
  SIP_DOMAIN: domain,
}: z.infer<typeof sipEnvironmentSchema>): SipSettings | null {
  if (!secret && !domain) return null;
  if (!secret || !domain) {
    throw new StartupError(
      'Invalid configuration. Set both SIP_SECRET and SIP_DOMAIN, or neither.',
    );
  }
  return { domain, gatewayTokenKey: deriveKey(secret, SIP_GATEWAY_KEY_PURPOSE) };
}

export function getSipSettings({ sip }: ServerContext): SipSettings {
  if (sip) return sip;
  throw new ApiError('sip_not_configured', 'The server has no SIP_SECRET and SIP_DOMAIN');
}

export function findSipDomain({ sip }: ServerContext): string | null {
  return sip?.domain ?? null;
}
