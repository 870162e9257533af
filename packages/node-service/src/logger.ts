import { type DestinationStream, type Logger, pino } from 'pino';

export type { Logger };

/** Omits all other properties: a PostgreSQL error's `detail` and `where` can quote a message. */
function serializeError(error: Error & { code?: unknown }): object {
  return { type: error.name, code: error.code, message: error.message, stack: error.stack };
}

/** Writes JSON lines. Log ids and counts only: never content, addresses, codes or tokens. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
