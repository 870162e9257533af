import { logLevelSchema, portSchema, secretSchema, serverUrlSchema } from '@all-one/node-service';
import { z } from 'zod';

const ALL_INTERFACES_HOST = '0.0.0.0';
/** One thread carries all calls. The `sip` benchmark measures loss and timing at this count. */
export const DEFAULT_MAX_CALLS = 40;

const ipv4Schema = z.ipv4('expected an IPv4 address');
const countSchema = z.coerce.number().int().min(1);
const addressListSchema = z
  .string()
  .transform((text) => text.split(/[\s,]+/).filter(Boolean))
  .pipe(z.array(z.union([z.ipv4(), z.cidrv4()], 'expected an IPv4 address or CIDR range')));

export const environmentSchema = z
  .object({
    SIP_SECRET: secretSchema,
    SERVER_URL: serverUrlSchema,
    SIP_HOST: ipv4Schema.default('127.0.0.1'),
    SIP_ANNOUNCED_IP: ipv4Schema.optional(),
    SIP_PORT: portSchema.min(1).default(5060),
    SIP_TLS_PORT: portSchema.min(1).default(5061),
    SIP_TLS_CERTIFICATE_PATH: z.string().optional(),
    SIP_TLS_KEY_PATH: z.string().optional(),
    /** The server's setting of the same name. Its host is announced over TLS. */
    SIP_DOMAIN: z
      .string()
      .regex(/^[\w.-]+(:\d+)?$/, 'expected a host name, with or without a port')
      .optional(),
    SIP_RTP_MIN_PORT: portSchema.min(1).default(10_000),
    SIP_RTP_MAX_PORT: portSchema.default(10_999),
    SIP_TRUSTED_PROXIES: addressListSchema.default([]),
    SIP_MAX_CALLS: countSchema.default(DEFAULT_MAX_CALLS),
    SIP_MAX_CALLS_PER_ENDPOINT: countSchema.default(20),
    SIP_MAX_MESSAGES_PER_SECOND: countSchema.default(200),
    LOG_LEVEL: logLevelSchema,
  })
  .refine((config) => getAnnouncedIp(config) !== ALL_INTERFACES_HOST, {
    path: ['SIP_ANNOUNCED_IP'],
    error: `expected the address that phones reach, because SIP_HOST is ${ALL_INTERFACES_HOST}`,
  })
  .refine((config) => !config.SIP_TLS_CERTIFICATE_PATH === !config.SIP_TLS_KEY_PATH, {
    path: ['SIP_TLS_KEY_PATH'],
    error: 'expected together with SIP_TLS_CERTIFICATE_PATH',
  })
  .refine(
    ({ SIP_RTP_MIN_PORT: minPort, SIP_RTP_MAX_PORT: maxPort }) => minPort + (minPort % 2) < maxPort,
    {
      path: ['SIP_RTP_MAX_PORT'],
      error: 'expected a range from SIP_RTP_MIN_PORT that holds an even port and the next one',
    },
  );

export type Config = z.infer<typeof environmentSchema>;

/** Returns the address that the gateway writes into SDP and Contact headers. */
export function getAnnouncedIp(config: { SIP_HOST: string; SIP_ANNOUNCED_IP?: string }): string {
  return config.SIP_ANNOUNCED_IP ?? config.SIP_HOST;
}

/** Returns undefined if the gateway listens on every interface. */
export function getBindAddress({ SIP_HOST }: Config): string | undefined {
  return SIP_HOST === ALL_INTERFACES_HOST ? undefined : SIP_HOST;
}
