import { screen, waitFor } from '@testing-library/react-native';
import { createErrorResponse, mockRoute } from '../../../../test/fake-api';
import { pressButton } from '../../../../test/press-button';
import { renderSipEndpoints } from '../../../../test/render-sip-endpoints';
import { createAttempt, EXAMPLE_PASSWORD, REFUSED_ADDRESS_ATTEMPT } from '../endpoint.fixtures';

it('discards a reset password when the screen closes', async () => {
  const { endpoint } = await renderSipEndpoints();
  mockRoute('POST /v1/sip-endpoints/:id/password', () => ({
    ...endpoint,
    password: EXAMPLE_PASSWORD,
  }));
  await pressButton(/^Front desk/);
  await pressButton('Reset password');
  await pressButton('Get new password');
  await screen.findByText(EXAMPLE_PASSWORD);

  await pressButton('Back');
  await pressButton(/^Front desk/);

  await screen.findByText(endpoint.sipUsername);
  expect(screen.queryByText(EXAMPLE_PASSWORD)).toBeNull();
});

it('removes one address and keeps the others', async () => {
  await renderSipEndpoints({ allowedIps: ['10.0.0.1', '10.0.0.2'] });
  await pressButton(/^Front desk/);

  await pressButton('Remove 10.0.0.1');
  await pressButton('Remove address');

  await waitFor(() => expect(screen.queryByText('10.0.0.1')).not.toBeOnTheScreen());
  expect(await screen.findByText('10.0.0.2')).toBeOnTheScreen();
});

it('allows the address of the latest refused attempt from the notice', async () => {
  const { endpoint } = await renderSipEndpoints({
    allowedIps: ['10.0.0.1'],
    attempts: [REFUSED_ADDRESS_ATTEMPT],
  });
  await pressButton(/^Front desk/);

  await pressButton('Allow');

  await screen.findByRole('button', { name: 'Remove 198.51.100.24' });
  expect(endpoint.allowedIps).toEqual(['10.0.0.1', '198.51.100.24']);
});

it('shows the attempts after the third on request', async () => {
  const attempts = [1, 2, 3, 4, 5].map((ageMinutes) => createAttempt('busy', ageMinutes));
  await renderSipEndpoints({ attempts });
  await pressButton(/^Front desk/);

  await pressButton('Show 2 more');

  expect(screen.getAllByText('Busy')).toHaveLength(5);
});

it('shows why disabling failed', async () => {
  const { updateRoute } = await renderSipEndpoints();
  updateRoute.mockImplementation(() => createErrorResponse('internal_error'));
  await pressButton(/^Front desk/);

  await pressButton('Disable');
  await pressButton('Disable endpoint');

  expect(await screen.findByText(/^The server ran into a problem/)).toBeOnTheScreen();
});

it('says that another device has deleted the endpoint', async () => {
  await renderSipEndpoints();
  mockRoute('GET /v1/sip-endpoints/:id', () => createErrorResponse('not_found'));

  await pressButton(/^Front desk/);

  expect(await screen.findByText('This endpoint was deleted')).toBeOnTheScreen();
});
