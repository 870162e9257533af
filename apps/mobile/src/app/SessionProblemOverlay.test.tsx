import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { createErrorResponse, mockRoute } from '../../test/fake-api';
import { renderSignedInApp } from '../../test/render-app';

beforeEach(() => void jest.spyOn(console, 'error').mockImplementation());
afterEach(() => jest.mocked(console.error).mockRestore());

/** Makes every write to the cache fail with `message`, and starts a sync. */
async function renderWithCacheFailure(message: string) {
  const { services } = await renderSignedInApp();
  const queryRows = services.sqlite.queryRows.bind(services.sqlite);
  const failure = jest.spyOn(services.sqlite, 'queryRows').mockImplementation((sql, parameters) => {
    if (sql.includes(' INTO ')) throw new Error(message);
    return queryRows(sql, parameters);
  });
  await act(async () => services.network.setOnline(true));
  await screen.findByRole('button', { name: 'Not now' });
  return failure;
}

it('asks for an update when the server refuses this version', async () => {
  const { services } = await renderSignedInApp();
  mockRoute('GET /v1/me', () => createErrorResponse('app_outdated'));

  await act(async () => services.network.setOnline(true));

  expect(await screen.findByRole('heading', { name: 'Update All One' })).toBeOnTheScreen();
});

it('closes on Retry once the phone has free storage', async () => {
  const failure = await renderWithCacheFailure('database or disk is full');
  failure.mockRestore();

  await userEvent.press(screen.getByRole('button', { name: 'Retry' }));

  await waitFor(() => expect(screen.queryByText('Your phone is full')).toBeNull());
});

it('names a dismissed problem in the header', async () => {
  await renderWithCacheFailure('database or disk is full');

  await userEvent.press(screen.getByRole('button', { name: 'Not now' }));

  expect(screen.getByText('Phone storage is full')).toBeOnTheScreen();
});

it('returns to Sign-in after a damaged cache is erased', async () => {
  await renderWithCacheFailure('database disk image is malformed');

  await userEvent.press(screen.getByRole('button', { name: 'Sign in again' }));
  await userEvent.press(screen.getByRole('button', { name: 'Erase and sign in' }));

  expect(await screen.findByLabelText('Email address')).toBeOnTheScreen();
});
