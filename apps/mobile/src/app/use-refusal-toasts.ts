import type { Session, SessionEventMap } from '@all-one/client';
import { useEffect } from 'react';
import { getFailureMessage } from '../session/error-messages';
import { useToast } from '../ui/use-toast';

/** Shows refusals that belong to no screen. */
export function useRefusalToasts(session: Session | null): void {
  const showToast = useToast();

  useEffect(() => {
    function showRefusal({ code }: SessionEventMap['commandRefused']): void {
      showToast(getFailureMessage(code), 'error');
    }
    session?.events.on('commandRefused', showRefusal);
    return () => session?.events.off('commandRefused', showRefusal);
  }, [session, showToast]);
}
