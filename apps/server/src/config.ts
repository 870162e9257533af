import { existsSync } from 'node:fs';
import {
  deriveMediaKeys,
  logLevelSchema,
  portSchema,
  secretSchema,
  StartupError,
} from '@all-one/node-service';
import { z } from 'zod';
import { sipEnvironmentSchema } from './features/sip-endpoints/sip-settings';
import { alexaEnvironmentSchema } from './infrastructure/alexa-settings';
import type { ApnsSettings } from './infrastructure/apns-provider';
import type { S3Settings } from './infrastructure/s3-storage';
import type { MediaSettings } from './infrastructure/server-context';

export const environmentSchema = z.object({
  DATABASE_URL: z.string('expected a postgres:// URL').regex(/^postgres(ql)?:\/\//),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'expected an smtp:// or smtps:// URL' }),
  SECRET_KEY: secretSchema,
  MAIL_FROM: z.string().optional(),
  HOST: z.string().default('127.0.0.1'),
  PORT: portSchema.default(3000),
  STORAGE_DIRECTORY: z.string().default('.data/attachments'),
  S3_BUCKET_URL: z
    .url({ protocol: /^https?$/ })
    .overwrite((url) => url.replace(/\/+$/, ''))
    .optional(),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
  TRUSTED_PROXIES: z.string().optional(),
  RATE_LIMIT_MULTIPLIER: z.coerce.number().positive().default(1),
  LOG_LEVEL: logLevelSchema,
  METRICS_HOST: z.string().default('127.0.0.1'),
  METRICS_PORT: portSchema.optional(),
  MEDIA_SECRET: secretSchema.optional(),
  TURN_URLS: z
    .string()
    .transform((text) => text.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(z.string().regex(/^turns?:/, 'expected turn: or turns: URLs')))
    .optional(),
  TURN_SECRET: z.string().optional(),
  ...sipEnvironmentSchema.shape,
  APNS_KEY_FILE: z.string().refine(existsSync, 'expected the path of a .p8 file').optional(),
  APNS_KEY_ID: z.string().optional(),
  APNS_TEAM_ID: z.string().optional(),
  APNS_BUNDLE_ID: z.string().optional(),
  ...alexaEnvironmentSchema.shape,
});

export type Config = z.infer<typeof environmentSchema>;

export function createMediaSettings({
  MEDIA_SECRET,
  TURN_URLS,
  TURN_SECRET,
}: Config): MediaSettings | null {
  if (Boolean(TURN_URLS) !== Boolean(TURN_SECRET)) {
    throw new StartupError(
      'Invalid configuration. Set both TURN_URLS and TURN_SECRET, or neither.',
    );
  }
  const turn = TURN_URLS && TURN_SECRET ? { urls: TURN_URLS, secret: TURN_SECRET } : null;
  return MEDIA_SECRET ? { keys: deriveMediaKeys(MEDIA_SECRET), turn } : null;
}

export function createS3Settings({
  S3_BUCKET_URL: bucketUrl,
  S3_REGION: region,
  S3_ACCESS_KEY_ID: accessKeyId,
  S3_SECRET_ACCESS_KEY: secretAccessKey,
}: Config): S3Settings | null {
  if (bucketUrl && accessKeyId && secretAccessKey) {
    return { bucketUrl, region, accessKeyId, secretAccessKey };
  }
  if (!bucketUrl && !accessKeyId && !secretAccessKey) return null;
  throw new StartupError(
    'Invalid configuration. Set all of S3_BUCKET_URL, S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY, or none.',
  );
}

export function createApnsSettings({
  APNS_KEY_FILE: key,
  APNS_KEY_ID: keyId,
  APNS_TEAM_ID: teamId,
  APNS_BUNDLE_ID: bundleId,
}: Config): ApnsSettings | undefined {
  if (key && keyId && teamId && bundleId) return { token: { key, keyId, teamId }, bundleId };
  if (!key && !keyId && !teamId && !bundleId) return undefined;
  throw new StartupError(
    'Invalid configuration. Set all of APNS_KEY_FILE, APNS_KEY_ID, APNS_TEAM_ID and APNS_BUNDLE_ID, or none.',
  );
}

/** Defaults to the SMTP account's own address, the one sender that every provider accepts. */
export function getMailSender({ MAIL_FROM, SMTP_URL }: Config): string {
  const { username, hostname } = new URL(SMTP_URL);
  const account = decodeURIComponent(username);
  const address = account.includes('@') ? account : `no-reply@${hostname}`;
  return MAIL_FROM ?? `All One Messenger <${address}>`;
}
