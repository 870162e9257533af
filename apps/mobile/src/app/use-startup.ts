import { useStore } from 'jotai';
import { useCallback, useEffect, useState } from 'react';
import { appearanceAtom, loadAppearance } from '../features/appearance/use-appearance';
import { useServices } from '../platform/services';
import { useAuthClient } from '../session/auth-client-context';
import { logUnexpectedError } from '../session/log-unexpected-error';
import { activateSessionAtom, sessionAtom } from '../session/session-atoms';
import { useAsyncAction } from '../session/use-async-action';
import { useErrorToast } from '../session/use-error-toast';
import type { StartupErrorViewProps } from './StartupErrorView';

interface Startup extends StartupErrorViewProps {
  status: 'loading' | 'ready' | 'failed';
}

/** Restores the stored appearance and session, and closes the session when the app unmounts. */
export function useStartup(): Startup {
  const { secureStorage } = useServices();
  const authClient = useAuthClient();
  const store = useStore();
  const showErrorToast = useErrorToast();
  const [status, setStatus] = useState<Startup['status']>('loading');

  const restoreState = useCallback(async () => {
    store.set(appearanceAtom, await loadAppearance(secureStorage));
    const session = await authClient.restoreSession();
    if (session) await store.set(activateSessionAtom, session);
  }, [authClient, secureStorage, store]);

  useEffect(() => {
    restoreState().then(
      () => setStatus('ready'),
      (error) => {
        logUnexpectedError(error);
        setStatus('failed');
      },
    );
    // Android can unmount and mount the app within one process.
    return () => void store.get(sessionAtom)?.close();
  }, [restoreState, store]);

  const recovery = useAsyncAction(async (recoverState: () => Promise<void>) => {
    await recoverState();
    setStatus('ready');
  }, showErrorToast);

  return {
    status,
    onRetry: () => recovery.runAction(restoreState),
    onReset: () => recovery.runAction(() => authClient.eraseDevice()),
  };
}
