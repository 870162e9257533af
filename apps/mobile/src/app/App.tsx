import { Provider as AtomProvider } from 'jotai';
import type { ReactElement } from 'react';
import { ServicesContext } from '../platform/services';
import { AuthClientContext } from '../session/auth-client-context';
import type { AppRuntime } from './app-runtime';
import { AppContent } from './AppContent';

/** The entry point supplies `runtime`, and the safe-area insets through their context. */
export function App({ runtime }: { runtime: AppRuntime }): ReactElement {
  return (
    <ServicesContext value={runtime.services}>
      <AuthClientContext value={runtime.authClient}>
        <AtomProvider store={runtime.store}>
          <AppContent runtime={runtime} />
        </AtomProvider>
      </AuthClientContext>
    </ServicesContext>
  );
}
