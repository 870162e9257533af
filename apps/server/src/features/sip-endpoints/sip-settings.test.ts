import { sendRequest } from '@all-one/test-support/send-request';
import { startTestServer } from '@all-one/test-support/test-server';
import { createTestUser } from '@all-one/test-support/test-user';
import { afterAll, expect, it } from 'vitest';
import { createSipSettings } from './sip-settings';

const server = await startTestServer({ config: { SIP_SECRET: undefined, SIP_DOMAIN: undefined } });
afterAll(() => server.stop());

it('tells the app that no gateway is configured', async () => {
  const user = await createTestUser(server);

  const list = await user.callApi('GET', '/v1/sip-endpoints');

  expect(list).toEqual({ sipDomain: null, endpoints: [] });
});

it('tells a gateway that none is configured', async () => {
  const response = await sendRequest(server.url, 'POST', '/internal/sip/authentications');

  expect(response).toMatchObject({ status: 409, body: { code: 'sip_not_configured' } });
});

it('refuses SIP_DOMAIN without SIP_SECRET', () => {
  expect(() => createSipSettings({ SIP_DOMAIN: 'sip.example.org' })).toThrow('Set both');
});
