import { parseEnvironment } from '@all-one/node-service';
import { expect, it } from 'vitest';
import { createApnsSettings, environmentSchema, getMailSender } from './config';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://localhost/messenger',
  SMTP_URL: 'smtp://mail.example.com',
  SECRET_KEY: 'k'.repeat(32),
};

function parseConfig(variables: object) {
  return parseEnvironment(environmentSchema, { ...REQUIRED_VARIABLES, ...variables });
}

it('listens on loopback with unscaled rate limits by default', () => {
  expect(parseConfig({})).toMatchObject({
    HOST: '127.0.0.1',
    PORT: 3000,
    RATE_LIMIT_MULTIPLIER: 1,
  });
});

it('treats a blank variable as unset', () => {
  expect(parseConfig({ PORT: ' ' }).PORT).toBe(3000);
});

it('names every missing variable in one line', () => {
  expect(() => parseEnvironment(environmentSchema, {})).toThrow(
    /^Invalid configuration\. DATABASE_URL: .*; SMTP_URL: .*; SECRET_KEY: .*\.$/,
  );
});

it.each([
  [{ SECRET_KEY: 'k'.repeat(31) }, 'SECRET_KEY: expected 32 or more random characters'],
  [{ DATABASE_URL: 'mysql://localhost/messenger' }, 'DATABASE_URL: expected a postgres:// URL'],
  [{ SMTP_URL: 'mail.example.com' }, 'SMTP_URL: expected an smtp:// or smtps:// URL'],
  [{ PORT: '65536' }, /PORT: .*65535/],
  [{ RATE_LIMIT_MULTIPLIER: '0' }, /RATE_LIMIT_MULTIPLIER: .*>0/],
])('explains what is wrong with %j', (variables, message) => {
  expect(() => parseConfig(variables)).toThrow(message);
});

it.each([
  [{}, 'All One Messenger <no-reply@mail.example.com>'],
  [
    { SMTP_URL: 'smtps://team%40example.org:password@mail.example.com' },
    'All One Messenger <team@example.org>',
  ],
  [{ MAIL_FROM: 'chat@example.org' }, 'chat@example.org'],
])('derives the mail sender from %j', (variables, expected) => {
  expect(getMailSender(parseConfig(variables))).toBe(expected);
});

it('refuses an incomplete set of APNs variables', () => {
  const config = parseConfig({ APNS_KEY_ID: 'ABC123DEFG' });

  expect(() => createApnsSettings(config)).toThrow(/Set all of APNS_KEY_FILE/);
});

it('refuses an APNs key file that does not exist', () => {
  expect(() => parseConfig({ APNS_KEY_FILE: 'missing.p8' })).toThrow(/APNS_KEY_FILE/);
});
