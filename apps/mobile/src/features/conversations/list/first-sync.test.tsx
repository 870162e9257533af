import { AuthClient } from '@all-one/client';
import { screen } from '@testing-library/react-native';
import { mockRoute, SERVER_URL } from '../../../../test/fake-api';
import { createFakeServices } from '../../../../test/fake-services';
import { mockAccount, TEST_SIGN_IN_CODE, TEST_USER } from '../../../../test/mock-account';
import { renderApp } from '../../../../test/render-app';

/** Launches a new device whose first sync waits until the returned function is called. */
async function renderBeforeFirstSync() {
  const services = createFakeServices();
  let finishSync;
  const snapshot = new Promise((resolve) => {
    finishSync = () => resolve({ syncEpoch: '1', changed: [], unchangedIds: [] });
  });
  mockAccount();
  mockRoute('POST /v1/conversations/syncs', () => snapshot);
  const session = await new AuthClient(services).signIn(
    SERVER_URL,
    TEST_USER.email,
    TEST_SIGN_IN_CODE,
  );
  await session.close();
  await renderApp(services);
  await screen.findByText('Updating…');
  return finishSync;
}

it('shows a skeleton, not the empty state, during the first sync', async () => {
  await renderBeforeFirstSync();

  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  expect(screen.queryByText('No chats yet')).not.toBeOnTheScreen();
});

it('shows the empty state once the first sync finds no chats', async () => {
  const finishSync = await renderBeforeFirstSync();

  finishSync();

  expect(await screen.findByText('No chats yet')).toBeOnTheScreen();
});
