import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { ScreenStackItem } from 'react-native-screens';
import { createFakeServices } from '../../test/fake-services';
import { renderApp, renderSignedInApp } from '../../test/render-app';
import { setAppState } from '../../test/set-app-state';
import { DARK_COLORS } from '../ui/theme/colors';

it('stays signed in when it is launched with no network', async () => {
  const { services } = await renderSignedInApp();
  screen.unmount();
  services.network.setOnline(false);

  await renderApp(services);

  expect(await screen.findByRole('heading', { name: 'Chats' })).toBeOnTheScreen();
});

it('applies the stored appearance to the first screen', async () => {
  const services = createFakeServices();
  await services.secureStorage.setItem('appearance', 'dark');

  await renderApp(services);

  expect(screen.getByText('All One Messenger')).toHaveStyle({ color: DARK_COLORS.text });
});

it('reports the user as inactive when it moves to the background', async () => {
  const { services } = await renderSignedInApp();

  setAppState('background');

  await waitFor(() =>
    expect(services.network.commands).toContainEqual(
      expect.objectContaining({ type: 'presence.update', isActive: false }),
    ),
  );
});

describe('when the database cannot be opened', () => {
  beforeEach(async () => {
    jest.spyOn(console, 'error').mockImplementation();
    const { services } = await renderSignedInApp();
    screen.unmount();
    jest.spyOn(services.sqlite, 'openDatabase').mockRejectedValueOnce(new Error('Disk is full'));
    await renderApp(services);
  });
  afterEach(() => jest.mocked(console.error).mockRestore());

  it('restores the session on Retry', async () => {
    await userEvent.press(screen.getByRole('button', { name: 'Retry' }));

    expect(await screen.findByRole('heading', { name: 'Chats' })).toBeOnTheScreen();
  });

  it('returns to Sign-in after the device is erased', async () => {
    await userEvent.press(screen.getByRole('button', { name: 'Sign in again' }));
    await userEvent.press(screen.getByRole('button', { name: 'Erase and sign in' }));

    expect(await screen.findByLabelText('Email address')).toBeOnTheScreen();
  });
});

it('limits the back swipe to the edge of the screen', async () => {
  await renderApp();

  expect(screen.UNSAFE_getByType(ScreenStackItem).props.fullScreenSwipeEnabled).toBe(false);
});
