import type { Session } from '@all-one/client';
import { parseAuthorizationResponseUrl } from '@all-one/protocol';
import { useEffect } from 'react';
import { useServices } from '../../../platform/services';
import { useErrorToast } from '../../../session/use-error-toast';

/** Completes a sign-in whose response launched the app, which the system had ended meanwhile. */
export function useLaunchAuthorization(session: Session | null): void {
  const { links } = useServices();
  const showErrorToast = useErrorToast();

  useEffect(() => {
    async function completeAuthorization(): Promise<void> {
      const response = parseAuthorizationResponseUrl((await links.getInitialUrl()) ?? '');
      if (response) await session?.assistant.completeAuthorization(response);
    }
    completeAuthorization().catch(showErrorToast);
  }, [links, session, showErrorToast]);
}
