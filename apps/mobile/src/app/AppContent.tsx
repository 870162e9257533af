import { useAtomValue } from 'jotai';
import { useEffect, type ReactElement } from 'react';
import { AppearanceProvider } from '../features/appearance/AppearanceProvider';
import { useLaunchAuthorization } from '../features/assistant/sign-in/use-launch-authorization';
import { useContactLinkListener } from '../features/contacts/incoming-contact-link';
import { useServices } from '../platform/services';
import { sessionAtom } from '../session/session-atoms';
import { useAppFonts } from '../ui/use-app-fonts';
import type { AppRuntime } from './app-runtime';
import { RootNavigator } from './navigation/RootNavigator';
import { StartupErrorView } from './StartupErrorView';
import { SwrProvider } from './SwrProvider';
import { useSessionToasts } from './use-session-toasts';
import { useStartup } from './use-startup';

export function AppContent({ runtime }: { runtime: AppRuntime }): ReactElement | null {
  const { systemUi } = useServices();
  const session = useAtomValue(sessionAtom);
  const { status, ...startupActions } = useStartup(runtime);
  const isReady = useAppFonts() && status !== 'loading';

  useSessionToasts(session);
  useContactLinkListener();
  useLaunchAuthorization(session);
  useEffect(() => {
    if (isReady) systemUi.hideSplashScreen();
  }, [isReady, systemUi]);

  if (!isReady) return null;
  return (
    // The key discards an account's screens, sheets and fetched data at sign-out.
    <SwrProvider key={session?.userId}>
      <AppearanceProvider>
        {status === 'failed' ? <StartupErrorView {...startupActions} /> : <RootNavigator />}
      </AppearanceProvider>
    </SwrProvider>
  );
}
