import { parseEnvironment } from '@all-one/node-service';
import { expect, it } from 'vitest';
import { environmentSchema } from './config';

function parseSettings(settings: object) {
  return parseEnvironment(environmentSchema, { SIP_SECRET: 'a'.repeat(32), ...settings });
}

it('listens on loopback and trusts no proxy by default', () => {
  expect(parseSettings({})).toMatchObject({ SIP_HOST: '127.0.0.1', SIP_TRUSTED_PROXIES: [] });
});

it('splits SIP_TRUSTED_PROXIES at commas and spaces', () => {
  const config = parseSettings({ SIP_TRUSTED_PROXIES: '10.0.0.1, 10.1.0.0/16 10.0.0.2,' });

  expect(config.SIP_TRUSTED_PROXIES).toEqual(['10.0.0.1', '10.1.0.0/16', '10.0.0.2']);
});

it.each([
  [{ SIP_SECRET: '' }, 'SIP_SECRET'],
  [{ SIP_HOST: '0.0.0.0' }, 'SIP_ANNOUNCED_IP'],
  [{ SIP_TLS_CERTIFICATE_PATH: 'gateway.pem' }, 'SIP_TLS_KEY_PATH'],
  [{ SIP_RTP_MIN_PORT: '10001', SIP_RTP_MAX_PORT: '10002' }, 'SIP_RTP_MAX_PORT'],
  [{ SIP_TRUSTED_PROXIES: 'proxy.example.org' }, 'SIP_TRUSTED_PROXIES'],
])('refuses %j and names %s', (settings, name) => {
  expect(() => parseSettings(settings)).toThrow(name);
});
