import { randomUUID } from 'node:crypto';
import { AlexaConnection } from '@all-one/server/features/assistant/alexa/alexa-connection';
import {
  createRecognizeEvent,
  SYNCHRONIZE_STATE_EVENT,
} from '@all-one/server/features/assistant/alexa/alexa-events';
import {
  buildAuthorizationUrl,
  exchangeAuthorizationCode,
} from '@all-one/server/features/assistant/alexa/login-with-amazon';
import { createAlexaSettings } from '@all-one/server/infrastructure/alexa-settings';
import { afterAll, expect, it } from 'vitest';
import { startFakeAmazon, submitConsent } from '../../dev/fakes/amazon/fake-amazon';

// The other tests show that the client is right only as far as this fake refuses what is wrong.

const RECOGNIZE_EVENT = createRecognizeEvent(randomUUID(), undefined, Buffer.alloc(320));

const amazon = await startFakeAmazon('http://127.0.0.1');
const settings = createAlexaSettings(amazon.environment);
afterAll(() => amazon.stop());

async function requestCode() {
  const callbackUrl = await submitConsent(buildAuthorizationUrl(settings, randomUUID(), 'state'));
  return new URL(callbackUrl).searchParams.get('code');
}

async function createConnection() {
  const { accessToken } = await exchangeAuthorizationCode(settings, await requestCode());
  return new AlexaConnection(settings.gatewayUrl, accessToken);
}

it.each(['clientId', 'productId', 'returnUrl'])(
  'shows no consent page for another %s',
  async (name) => {
    const response = await fetch(
      buildAuthorizationUrl({ ...settings, [name]: 'other' }, 'serial', 'state'),
    );

    expect(response.status).toBe(400);
  },
);

it('refuses another client secret', async () => {
  const exchange = exchangeAuthorizationCode(
    { ...settings, clientSecret: 'other' },
    await requestCode(),
  );

  await expect(exchange).rejects.toThrow('status=401 error=invalid_client');
});

it('refuses a code that was used', async () => {
  const code = await requestCode();
  await exchangeAuthorizationCode(settings, code);

  await expect(exchangeAuthorizationCode(settings, code)).rejects.toThrow('error=invalid_grant');
});

it('refuses an unknown access token', async () => {
  const connection = new AlexaConnection(settings.gatewayUrl, 'Atza|unknown');

  await expect(connection.openDownchannel()).rejects.toThrow('status=403');
});

it('refuses an event before the downchannel', async () => {
  const connection = await createConnection();

  await expect(connection.sendEvent(SYNCHRONIZE_STATE_EVENT)).rejects.toThrow('status=400');
});

it.each([
  ['no audio', { audio: undefined }],
  ['half a sample', { audio: Buffer.alloc(1) }],
  ['no context', { context: undefined }],
  ['no dialogRequestId', { header: { namespace: 'SpeechRecognizer', name: 'Recognize' } }],
  ['an unknown format', { payload: { profile: 'CLOSE_TALK', format: 'AUDIO_MPEG' } }],
])('refuses Recognize with %s', async (_name, changes) => {
  const connection = await createConnection();
  await connection.openDownchannel();

  await expect(connection.sendEvent({ ...RECOGNIZE_EVENT, ...changes })).rejects.toThrow(
    'INVALID_REQUEST_EXCEPTION',
  );
});
