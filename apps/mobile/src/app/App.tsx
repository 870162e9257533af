import { AuthClient } from '@all-one/client';
import { Provider as AtomProvider } from 'jotai';
import { useState, type ReactElement } from 'react';
import { ServicesContext, type Services } from '../platform/services';
import { AuthClientContext } from '../session/auth-client-context';
import { AppContent } from './AppContent';

/** The entry point supplies `services`, and the safe-area insets through their context. */
export function App({ services }: { services: Services }): ReactElement {
  const [authClient] = useState(() => new AuthClient(services));
  return (
    <ServicesContext value={services}>
      <AuthClientContext value={authClient}>
        <AtomProvider>
          <AppContent />
        </AtomProvider>
      </AuthClientContext>
    </ServicesContext>
  );
}
