import { MAX_ALLOWED_IPS } from '@all-one/protocol';
import { fireEvent, screen } from '@testing-library/react-native';
import { createErrorResponse, mockRoute } from '../../../../test/fake-api';
import { pressButton } from '../../../../test/press-button';
import { renderSipEndpoints } from '../../../../test/render-sip-endpoints';
import { EXAMPLE_PASSWORD } from '../endpoint.fixtures';

const TOO_MANY_ADDRESSES = Array.from(
  { length: MAX_ALLOWED_IPS + 1 },
  (_, index) => `10.0.0.${index}`,
);

async function submitNewEndpoint(allowedIps: string) {
  await pressButton('Add endpoint');
  fireEvent.changeText(await screen.findByLabelText('Label'), 'Front desk');
  fireEvent.changeText(screen.getByLabelText('Allowed addresses'), allowedIps);
  await pressButton('Create endpoint');
}

it('lets the user copy the password of a new endpoint', async () => {
  const { endpoint, services } = await renderSipEndpoints();
  mockRoute('POST /v1/sip-endpoints', () => ({ ...endpoint, password: EXAMPLE_PASSWORD }));
  await submitNewEndpoint('10.0.0.1');

  await pressButton(/^Copy password/);

  expect(services.clipboard.copyText).toHaveBeenCalledWith(EXAMPLE_PASSWORD);
});

it.each([
  [/^"10.0.0.300" isn't an IP address/, '10.0.0.1, 10.0.0.300'],
  [/^Use up to 20 addresses/, TOO_MANY_ADDRESSES.join()],
])('refuses addresses with the message %s', async (message, allowedIps) => {
  await renderSipEndpoints();

  await submitNewEndpoint(allowedIps);

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

it('keeps the input when the server refuses it', async () => {
  await renderSipEndpoints();
  mockRoute('POST /v1/sip-endpoints', () => createErrorResponse('sip_endpoint_limit'));

  await submitNewEndpoint('10.0.0.1');

  expect(await screen.findByText(/^You can have up to 5 endpoints/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Allowed addresses')).toHaveDisplayValue('10.0.0.1');
});

it('shows the new label after a rename', async () => {
  await renderSipEndpoints();
  await pressButton(/^Front desk/);
  await pressButton('Rename endpoint');

  fireEvent.changeText(await screen.findByLabelText('Label'), 'Lobby');
  await pressButton('Save');

  expect(await screen.findByRole('heading', { name: 'Lobby' })).toBeOnTheScreen();
});

it('adds pasted addresses to the saved ones, without repeats', async () => {
  const { endpoint } = await renderSipEndpoints({ allowedIps: ['10.0.0.1'] });
  await pressButton(/^Front desk/);
  await pressButton('Add address');

  fireEvent.changeText(await screen.findByLabelText('Address or range'), '10.0.0.2 10.0.0.1/32');
  await pressButton('Save');

  await screen.findByRole('button', { name: 'Remove 10.0.0.2' });
  expect(endpoint.allowedIps).toEqual(['10.0.0.1', '10.0.0.2']);
});

it('requires an address in Add address', async () => {
  await renderSipEndpoints();
  await pressButton(/^Front desk/);
  await pressButton('Add address');

  await pressButton('Save');

  expect(await screen.findByText('Enter an address or range')).toBeOnTheScreen();
});
