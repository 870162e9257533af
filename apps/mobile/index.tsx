import { registerRootComponent } from 'expo';
import { useEffect, type ReactElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from './src/app/App';
import { AppRuntime } from './src/app/app-runtime';
import { restartInCallManager } from './src/platform/native/in-call-manager';
import { createNativeServices } from './src/platform/native/services';

// At module scope, because a background task starts the process without mounting a component.
const runtime = new AppRuntime(createNativeServices());

function PhoneRoot(): ReactElement {
  // The root unmounts when Android destroys the activity.
  useEffect(() => () => restartInCallManager(runtime.services.audioRouting), []);
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App runtime={runtime} />
    </SafeAreaProvider>
  );
}

registerRootComponent(PhoneRoot);
