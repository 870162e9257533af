import type { Session, SessionEventMap } from '@all-one/client';
import { useEffect } from 'react';
import { getFailureMessage } from '../session/error-messages';
import { useToast } from '../ui/use-toast';

/** Shows the session's events that belong to no screen. */
export function useSessionToasts(session: Session | null): void {
  const showToast = useToast();

  useEffect(() => {
    function showRefusal({ code }: SessionEventMap['commandRefused']): void {
      showToast(getFailureMessage(code), 'error');
    }
    function showRevocation({ isRevoked }: SessionEventMap['ended']): void {
      if (isRevoked) showToast('This device was signed out of your account.', 'error');
    }

    session?.events.on('commandRefused', showRefusal);
    session?.events.on('ended', showRevocation);
    return () => {
      session?.events.off('commandRefused', showRefusal);
      session?.events.off('ended', showRevocation);
    };
  }, [session, showToast]);
}
