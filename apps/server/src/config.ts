import { z } from 'zod';
import { StartupError } from './infrastructure/startup-error';

const MIN_SECRET_KEY_LENGTH = 32;

export const environmentSchema = z.object({
  DATABASE_URL: z.string('expected a postgres:// URL').regex(/^postgres(ql)?:\/\//),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'expected an smtp:// or smtps:// URL' }),
  SECRET_KEY: z
    .string(`expected ${MIN_SECRET_KEY_LENGTH} or more random characters`)
    .min(MIN_SECRET_KEY_LENGTH),
  MAIL_FROM: z.string().optional(),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  STORAGE_DIRECTORY: z.string().default('.data/attachments'),
  TRUSTED_PROXIES: z.string().optional(),
  RATE_LIMIT_MULTIPLIER: z.coerce.number().positive().default(1),
  LOG_LEVEL: z
    .string()
    .toLowerCase()
    .pipe(z.enum(['error', 'warn', 'info', 'debug']))
    .default('info'),
});

export type Config = z.infer<typeof environmentSchema>;

/** Validates environment variables. A blank variable counts as unset. */
export function parseEnvironment<Output>(
  schema: z.ZodType<Output>,
  environment: NodeJS.ProcessEnv,
): Output {
  const entries = Object.entries(environment).map(([name, value]) => [
    name,
    value?.trim() || undefined,
  ]);
  const result = schema.safeParse(Object.fromEntries(entries));
  if (result.success) return result.data;

  const problems = result.error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`);
  throw new StartupError(`Invalid configuration. ${problems.join('; ')}.`);
}

/** Defaults to the SMTP account's own address, the one sender that every provider accepts. */
export function getMailSender({ MAIL_FROM, SMTP_URL }: Config): string {
  const { username, hostname } = new URL(SMTP_URL);
  const account = decodeURIComponent(username);
  const address = account.includes('@') ? account : `no-reply@${hostname}`;
  return MAIL_FROM ?? `All One Messenger <${address}>`;
}
