import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { createFakeServices } from '../../../test/fake-services';
import { mockAccount, TEST_SIGN_IN_CODE, TEST_USER } from '../../../test/mock-account';
import { pressButton } from '../../../test/press-button';
import { renderApp, renderSignedInApp } from '../../../test/render-app';

const LINK_URL = 'allone://contact/73015526?server=chat.test';
const FIELD_LABEL = 'Their All One number';

function createServicesWithInitialUrl(url) {
  const services = createFakeServices();
  services.links.getInitialUrl.mockResolvedValue(url);
  return services;
}

async function emitUrl(services, url) {
  const [listener] = services.links.subscribe.mock.lastCall;
  await act(async () => listener(url));
}

async function signIn() {
  fireEvent.changeText(await screen.findByLabelText('Email address'), TEST_USER.email);
  await pressButton('Continue');
  fireEvent.changeText(await screen.findByLabelText('Sign-in code'), TEST_SIGN_IN_CODE);
}

it('prefills Add contact from the link that launched the app', async () => {
  await renderSignedInApp({}, createServicesWithInitialUrl(LINK_URL));

  expect(await screen.findByLabelText(FIELD_LABEL)).toHaveDisplayValue('7301 5526');
});

it('prefills Add contact from a link that arrives while the app runs', async () => {
  const { services } = await renderSignedInApp();

  await emitUrl(services, LINK_URL);

  expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue('7301 5526');
});

it('keeps a link until a new user has signed in and set up a profile', async () => {
  mockAccount({ user: { displayName: null } });
  await renderApp(createServicesWithInitialUrl(LINK_URL));

  await signIn();
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Alex Novak');
  await pressButton('Continue');

  expect(await screen.findByLabelText(FIELD_LABEL)).toHaveDisplayValue('7301 5526');
});

it('does not open the launch link again after the next sign-in', async () => {
  await renderSignedInApp({}, createServicesWithInitialUrl(LINK_URL));
  await pressButton('Back');
  await userEvent.press(screen.getByRole('tab', { name: 'Settings' }));
  await pressButton('Sign out');
  await pressButton('Sign out and erase');

  await signIn();

  await screen.findByText('No chats yet');
  expect(screen.queryByLabelText(FIELD_LABEL)).not.toBeOnTheScreen();
});

it('offers no way to add the number of a link for another server', async () => {
  const { services } = await renderSignedInApp();

  await emitUrl(services, 'allone://contact/73015526?server=family.test');

  expect(screen.getByText("They're on another server")).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add and message' })).not.toBeOnTheScreen();
});

it('ignores a URL that is not a contact link', async () => {
  const { services } = await renderSignedInApp();

  await emitUrl(services, 'allone://');

  expect(screen.getByRole('heading', { name: 'Chats' })).toBeOnTheScreen();
});
