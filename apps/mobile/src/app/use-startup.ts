import { useCallback, useEffect, useState } from 'react';
import { appearanceAtom, loadAppearance } from '../features/appearance/use-appearance';
import { logUnexpectedError } from '../session/log-unexpected-error';
import { useAsyncAction } from '../session/use-async-action';
import { useErrorToast } from '../session/use-error-toast';
import type { AppRuntime } from './app-runtime';
import type { StartupErrorViewProps } from './StartupErrorView';

interface Startup extends StartupErrorViewProps {
  status: 'loading' | 'ready' | 'failed';
}

/** Restores the stored appearance and session. */
export function useStartup(runtime: AppRuntime): Startup {
  const showErrorToast = useErrorToast();
  const [status, setStatus] = useState<Startup['status']>('loading');

  const restoreState = useCallback(async () => {
    runtime.store.set(appearanceAtom, await loadAppearance(runtime.services.secureStorage));
    await runtime.restoreSession();
  }, [runtime]);

  useEffect(() => {
    restoreState().then(
      () => setStatus('ready'),
      (error) => {
        logUnexpectedError(error);
        setStatus('failed');
      },
    );
  }, [restoreState]);

  const recoverAction = useAsyncAction(async (recoverState: () => Promise<void>) => {
    await recoverState();
    setStatus('ready');
  }, showErrorToast);

  return {
    status,
    onRetry: () => recoverAction.runAction(restoreState),
    onErase: () => recoverAction.runAction(() => runtime.eraseDevice()),
  };
}
