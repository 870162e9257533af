import { logLevelSchema, portSchema, secretSchema, serverUrlSchema } from '@all-one/node-service';
import { z } from 'zod';

const ipAddressSchema = z.union([z.ipv4(), z.ipv6()], 'expected an IP address');

export const environmentSchema = z.object({
  MEDIA_SECRET: secretSchema,
  MEDIA_PUBLIC_URL: z.url({ protocol: /^wss?$/, error: 'expected the wss:// URL that phones use' }),
  SERVER_URL: serverUrlSchema,
  HOST: z.string().default('127.0.0.1'),
  MEDIA_PORT: portSchema.default(3001),
  /** Unset, audio is accepted on every interface. */
  MEDIA_UDP_HOST: ipAddressSchema.optional(),
  MEDIA_UDP_PORT: portSchema.min(1).default(3001),
  MEDIA_ANNOUNCED_IP: ipAddressSchema.optional(),
  SPOOL_DIRECTORY: z.string().default('.data/recordings'),
  LOG_LEVEL: logLevelSchema,
});

export type Config = z.infer<typeof environmentSchema>;
