import { parseEnvironment } from '@all-one/node-service';
import { expect, it } from 'vitest';
import { alexaEnvironmentSchema, createAlexaSettings } from './alexa-settings';

const CREDENTIALS = {
  ALEXA_CLIENT_ID: 'client',
  ALEXA_CLIENT_SECRET: 'secret',
  ALEXA_PRODUCT_ID: 'product',
  ALEXA_RETURN_URL: 'https://chat.example.org/v1/assistant/callback',
};

function readSettings(environment: NodeJS.ProcessEnv) {
  return createAlexaSettings(parseEnvironment(alexaEnvironmentSchema, environment));
}

it('has no settings without credentials', () => {
  expect(readSettings({})).toBeNull();
});

it("defaults to Amazon's URLs", () => {
  expect(readSettings(CREDENTIALS)).toMatchObject({
    authorizationUrl: 'https://www.amazon.com/ap/oa',
    tokenUrl: 'https://api.amazon.com/auth/o2/token',
    gatewayUrl: 'https://alexa.na.gateway.devices.a2z.com',
  });
});

it.each([
  [{ ALEXA_PRODUCT_ID: '' }, 'Set all of'],
  [{ ALEXA_RETURN_URL: 'https://chat.example.org' }, 'plus /v1/assistant/callback'],
  [{ ALEXA_TOKEN_URL: 'http://example.org/token' }, 'ALEXA_TOKEN_URL: expected an https:// URL'],
  [{ ALEXA_GATEWAY_URL: 'gateway' }, 'ALEXA_GATEWAY_URL: expected an https:// URL'],
])('refuses %j', (variables, expected) => {
  expect(() => readSettings({ ...CREDENTIALS, ...variables })).toThrow(expected);
});
