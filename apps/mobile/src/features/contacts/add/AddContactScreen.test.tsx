import { MINUTE_MS } from '@all-one/protocol';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { createErrorResponse, mockRoute } from '../../../../test/fake-api';
import { createFakeServices } from '../../../../test/fake-services';
import { mockAddContactRoutes } from '../../../../test/mock-contact-routes';
import { pressButton } from '../../../../test/press-button';
import { renderSignedInApp } from '../../../../test/render-app';
import { MAYA_CONTACT } from '../contact.fixtures';

const FIELD_LABEL = 'Their All One number';

async function enterText(text) {
  const services = createFakeServices();
  services.links.getInitialUrl.mockResolvedValue('allone://contact/00000000?server=chat.test');
  const app = await renderSignedInApp({}, services);
  mockAddContactRoutes(app.account, MAYA_CONTACT);
  fireEvent.changeText(await screen.findByLabelText(FIELD_LABEL), text);
  return app;
}

it.each([
  ' 7301 5526 ',
  '73-01–55-26',
  'My number is 7301 5526.\nallone://contact/73015526?server=chat.test',
])('adds the contact entered as %j', async (text) => {
  await enterText(text);

  await pressButton('Add and message');

  expect(await screen.findByText('Maya Lind is in your contacts')).toBeOnTheScreen();
});

it('opens the conversation with the added contact', async () => {
  await enterText('73015526');

  await pressButton('Add and message');

  expect(await screen.findByLabelText('Message')).toBeOnTheScreen();
});

it('refuses a number with too few digits', async () => {
  await enterText('7301 552');

  await pressButton('Add and message');

  expect(await screen.findByText('An All One number has 8 digits.')).toBeOnTheScreen();
});

it.each([
  ['not_found', undefined, 'Nobody on this server has that number.'],
  ['own_phone_number', undefined, "That's your own number."],
  ['rate_limited', 20 * MINUTE_MS, 'Too many attempts. Try again in 20 minutes.'],
])('explains the refusal %s', async (code, retryAfterMs, expectedMessage) => {
  await enterText('7301 5526');
  mockRoute('POST /v1/contacts', () => createErrorResponse(code, retryAfterMs));

  await pressButton('Add and message');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it('keeps the typed number when offline', async () => {
  const { services } = await enterText('7301-5526');
  await act(async () => services.network.setOnline(false));

  await pressButton('Add and message');

  expect(await screen.findByText(/Can't reach the server/)).toBeOnTheScreen();
  expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue('7301-5526');
});

it('explains a pasted link for another server', async () => {
  await enterText('allone://contact/73015526?server=family.test');

  expect(await screen.findByText(/uses family.test, and you use chat.test/)).toBeOnTheScreen();
});
