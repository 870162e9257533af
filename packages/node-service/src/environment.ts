import { config as configureDotenv } from 'dotenv';
import { z } from 'zod';
import { StartupError } from './startup-error';

const MIN_SECRET_LENGTH = 32;

export const secretSchema = z
  .string(`expected ${MIN_SECRET_LENGTH} or more random characters`)
  .min(MIN_SECRET_LENGTH);
export const portSchema = z.coerce.number().int().min(0).max(65_535);
/** The address at which a media server or SIP gateway reaches the server. */
export const serverUrlSchema = z
  .url({ protocol: /^https?$/ })
  .overwrite((url) => url.replace(/\/+$/, ''))
  .default('http://127.0.0.1:3000');
export const logLevelSchema = z
  .string()
  .toLowerCase()
  .pipe(z.enum(['error', 'warn', 'info', 'debug']))
  .default('info');

/** Adds the variables of the working directory's `.env` file, if it has one, to `process.env`. */
export function loadEnvironmentFile(): void {
  configureDotenv({ quiet: true });
}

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

  const messages = result.error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`);
  throw new StartupError(`Invalid configuration. ${messages.join('; ')}.`);
}
