/** A problem that the person who started the process can fix. Its message says how. */
export class StartupError extends Error {
  override readonly name = 'StartupError';
}

/** Prints one line for a `StartupError`, or the stack trace of any other error, and exits. */
export function exitWithError(error: unknown): never {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
}
