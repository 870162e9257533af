import { useCallback, useRef, useState } from 'react';
import { useServices } from '../platform/services';
import { getErrorMessage } from './error-messages';
import { logUnexpectedError } from './log-unexpected-error';

export interface AsyncAction<Arguments extends unknown[]> {
  /** Does nothing while an earlier call is pending, so a double tap acts once. */
  runAction: (...actionArguments: Arguments) => void;
  isPending: boolean;
  /** What the last call threw, or undefined. */
  error: unknown;
  /** `error` in the users' words. */
  errorMessage: string | undefined;
  clearError: () => void;
}

/** Tracks an action that the user starts and waits for, such as saving a form. */
export function useAsyncAction<Arguments extends unknown[]>(
  action: (...actionArguments: Arguments) => Promise<unknown>,
  onError?: (error: unknown) => void,
): AsyncAction<Arguments> {
  const { haptics } = useServices();
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState<unknown>();
  // Two calls can arrive before the render that shows isPending.
  const isPendingRef = useRef(false);

  function handleError(thrownError: unknown): void {
    logUnexpectedError(thrownError);
    haptics.playEffect('error');
    setError(thrownError);
    onError?.(thrownError);
  }

  function runAction(...actionArguments: Arguments): void {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    setIsPending(true);
    setError(undefined);
    void action(...actionArguments)
      .catch(handleError)
      .finally(() => {
        isPendingRef.current = false;
        setIsPending(false);
      });
  }

  const clearError = useCallback(() => setError(undefined), []);
  const errorMessage = error ? getErrorMessage(error) : undefined;
  return { runAction, isPending, error, errorMessage, clearError };
}
