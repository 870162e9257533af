import type { Session, SessionEventMap } from '@all-one/client';
import { useEffect } from 'react';
import { isForeground, subscribeToForeground } from '../platform/foreground';
import { getFailureMessage } from '../session/error-messages';
import { useToast } from '../ui/use-toast';

/** Connects `session` to the app's life cycle, and shows refusals that belong to no screen. */
export function useSessionEffects(session: Session | null): void {
  const showToast = useToast();

  useEffect(() => {
    if (!session) return;
    if (!isForeground()) session.setForeground(false);
    return subscribeToForeground((value) => session.setForeground(value));
  }, [session]);

  useEffect(() => {
    function showRefusal({ code }: SessionEventMap['commandRefused']): void {
      showToast(getFailureMessage(code), 'error');
    }
    session?.events.on('commandRefused', showRefusal);
    return () => session?.events.off('commandRefused', showRefusal);
  }, [session, showToast]);
}
