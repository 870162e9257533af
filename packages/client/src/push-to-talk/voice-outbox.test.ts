import { createPushToTalkPair } from '@all-one/test-support/push-to-talk-device';
import { startTestMediaServer } from '@all-one/test-support/test-media-server';
import { startTestServer } from '@all-one/test-support/test-server';
import { afterAll, expect, it } from 'vitest';
import { TRANSMISSION_ARRIVAL_TIMEOUT_MS } from './voice-outbox';

const server = await startTestServer();
afterAll(() => server.stop());
const mediaServer = await startTestMediaServer(server);
afterAll(() => mediaServer.stop());

it('reports a transmission whose voice message never arrives', async () => {
  const { speaker, conversationId } = await createPushToTalkPair(server);
  const refusals = [];
  speaker.session.events.on('commandRefused', (refusal) => refusals.push(refusal));
  const { outcome } = await speaker.startTransmission(conversationId);
  const connection = speaker.pushToTalk.liveAudio.rooms
    .findRoom(conversationId)
    .link.findOpenConnection();
  const sendCommand = connection.sendCommand.bind(connection);
  connection.sendCommand = (command) => sendCommand({ ...command, isDiscarded: true });
  speaker.advanceTime(1000);
  await speaker.releaseButton();
  await outcome;

  speaker.advanceTime(TRANSMISSION_ARRIVAL_TIMEOUT_MS);

  await speaker.waitForEmptyOutbox();
  expect(refusals).toEqual([{ code: 'invalid_audio' }]);
});
