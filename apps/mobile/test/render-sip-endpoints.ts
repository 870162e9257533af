import type { SipEndpointDetail } from '@all-one/protocol';
import { screen, userEvent } from '@testing-library/react-native';
import { createEndpoint, SIP_DOMAIN } from '../src/features/sip-endpoints/endpoint.fixtures';
import { mockRoute } from './fake-api';
import { pressButton } from './press-button';
import { renderSignedInApp } from './render-app';

/** Launches the app on a server with one endpoint, and opens the list. */
export async function renderSipEndpoints(overrides: Partial<SipEndpointDetail> = {}) {
  const { services } = await renderSignedInApp();
  const endpoint = createEndpoint(overrides);
  mockRoute('GET /v1/sip-endpoints', () => ({ sipDomain: SIP_DOMAIN, endpoints: [endpoint] }));
  mockRoute('GET /v1/sip-endpoints/:id', () => endpoint);
  const updateRoute = mockRoute('PATCH /v1/sip-endpoints/:id', ({ body }) =>
    Object.assign(endpoint, body),
  );
  await userEvent.press(screen.getByRole('tab', { name: 'Settings' }));
  await pressButton(/^SIP endpoints/);
  return { services, endpoint, updateRoute };
}
