import { AuthClient, type Session } from '@all-one/client';
import { render, waitFor } from '@testing-library/react-native';
import { useEffect } from 'react';
import { App } from '../src/app/App';
import { AppRuntime } from '../src/app/app-runtime';
import { SERVER_URL } from './fake-api';
import { createFakeServices, type FakeServices } from './fake-services';
import { mockAccount, TEST_SIGN_IN_CODE, TEST_USER, type AccountData } from './mock-account';

/** Unmounting this ends the app's process, not only its activity. */
function AppProcess({ runtime }: { runtime: AppRuntime }) {
  useEffect(() => () => void runtime.close(), [runtime]);
  return <App runtime={runtime} />;
}

/** Launches the whole app on the device that `services` represents. */
export async function renderApp(services = createFakeServices()) {
  services.systemUi.hideSplashScreen.mockClear();
  render(<AppProcess runtime={new AppRuntime(services)} />);
  await waitFor(() => expect(services.systemUi.hideSplashScreen).toHaveBeenCalled());
  return { services };
}

/** Launches the app at Chats, on a device whose cache already holds `accountData`. */
export async function renderSignedInApp(
  accountData?: AccountData,
  services = createFakeServices(),
) {
  const account = mockAccount(accountData);
  const session = await openSession(services);
  await session.close();
  await renderApp(services);
  return { account, services };
}

/** Signs in to the mocked account, and waits for the first sync. */
export async function openSession(services: FakeServices): Promise<Session> {
  const session = await new AuthClient(services).signIn(
    SERVER_URL,
    TEST_USER.email,
    TEST_SIGN_IN_CODE,
  );
  await waitFor(() => expect(session.connection.getState()).toBe('online'));
  return session;
}
