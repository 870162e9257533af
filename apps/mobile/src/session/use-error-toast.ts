import { useCallback } from 'react';
import { useToast } from '../ui/use-toast';
import { getErrorMessage } from './error-messages';

/** Returns a rejection handler for an action that has no form in which to show its error. */
export function useErrorToast(): (error: unknown) => void {
  const showToast = useToast();
  return useCallback((error) => showToast(getErrorMessage(error), 'error'), [showToast]);
}
