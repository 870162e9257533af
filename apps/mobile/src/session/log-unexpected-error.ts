import { getFailureCode, SessionClosedError } from '@all-one/client';

/** Logs a defect. A refusal, a network failure and a sign-out are normal, and are not logged. */
export function logUnexpectedError(error: unknown): void {
  if (error instanceof SessionClosedError) return;
  if (getFailureCode(error) === 'unexpected_error') console.error(error);
}
