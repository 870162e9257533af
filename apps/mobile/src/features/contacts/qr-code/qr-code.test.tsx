import { act, fireEvent, screen } from '@testing-library/react-native';
import { createErrorResponse, mockRoute } from '../../../../test/fake-api';
import { mockAddContactRoutes } from '../../../../test/mock-contact-routes';
import { pressButton } from '../../../../test/press-button';
import { renderSettings } from '../../../../test/render-settings';
import { setAppState } from '../../../../test/set-app-state';
import { MAYA_CONTACT } from '../contact.fixtures';

const CONTACT_CODE = 'allone://contact/73015526?server=chat.test';

async function openScanner(permissionStatus = 'granted') {
  const app = await renderSettings();
  app.services.qrScanner.getPermission.mockResolvedValue(permissionStatus);
  mockAddContactRoutes(app.account, MAYA_CONTACT);
  await pressButton('My QR code');
  await pressButton('Scan a QR code');
  return app;
}

async function scanCode(text) {
  fireEvent(await screen.findByTestId('scanner'), 'scan', text);
}

it("shares a link with the user's number and server", async () => {
  const { services } = await renderSettings();
  await pressButton('My QR code');

  await pressButton('Share link');

  expect(services.sharing.shareText).toHaveBeenCalledWith(
    expect.stringContaining('allone://contact/48210937?server=chat.test'),
  );
});

it("copies the user's number", async () => {
  const { services } = await renderSettings();
  await pressButton('My QR code');

  await pressButton('Copy number');

  expect(services.clipboard.copyText).toHaveBeenCalledWith('4821 0937');
});

it('opens the conversation with the contact of a scanned code', async () => {
  await openScanner();

  await scanCode(CONTACT_CODE);

  expect(await screen.findByLabelText('Message')).toBeOnTheScreen();
});

it.each([
  ['https://example.org/menu', /This isn't an All One QR code/],
  ['allone://contact/73015526?server=family.test', /This person uses family.test/],
])('refuses the code %s', async (text, expectedMessage) => {
  await openScanner();

  await scanCode(text);

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

it('does not repeat a failed request while the code stays in view', async () => {
  await openScanner();
  const addContact = mockRoute('POST /v1/contacts', () => createErrorResponse('not_found'));
  await scanCode(CONTACT_CODE);
  await screen.findByRole('alert');

  await scanCode(CONTACT_CODE);

  await screen.findByRole('alert');
  expect(addContact).toHaveBeenCalledTimes(1);
});

it('accepts the same code after Scan again', async () => {
  const { services } = await openScanner();
  await act(async () => services.network.setOnline(false));
  await scanCode(CONTACT_CODE);
  await pressButton('Scan again');
  await act(async () => services.network.setOnline(true));

  await scanCode(CONTACT_CODE);

  expect(await screen.findByLabelText('Message')).toBeOnTheScreen();
});

it('starts the camera once the permission is granted', async () => {
  await openScanner('undetermined');

  await pressButton('Continue');

  expect(await screen.findByTestId('scanner')).toBeOnTheScreen();
});

it('offers the system settings when the permission is denied', async () => {
  const { services } = await openScanner('denied');

  await pressButton('Open Settings');

  expect(services.links.openSystemSettings).toHaveBeenCalledTimes(1);
});

it('starts the camera on return from the system settings', async () => {
  const { services } = await openScanner('denied');
  setAppState('background');
  services.qrScanner.getPermission.mockResolvedValue('granted');

  setAppState('active');

  expect(await screen.findByTestId('scanner')).toBeOnTheScreen();
});
