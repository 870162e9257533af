import { screen, userEvent } from '@testing-library/react-native';
import type { FakeServices } from './fake-services';
import type { AccountData } from './mock-account';
import { renderSignedInApp } from './render-app';

/** Launches the signed-in app, and opens the Settings tab. */
export async function renderSettings(accountData?: AccountData, services?: FakeServices) {
  const app = await renderSignedInApp(accountData, services);
  await userEvent.press(screen.getByRole('tab', { name: 'Settings' }));
  return app;
}
