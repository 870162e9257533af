import { createDirectRequest } from '@all-one/test-support/test-conversations';
import { createDeviceWithPeer, createTestDevice } from '@all-one/test-support/test-device';
import { startTestServer } from '@all-one/test-support/test-server';
import { afterAll, expect, it } from 'vitest';

const server = await startTestServer();
afterAll(() => server.stop());

async function searchAmong(bodies: string[], query: string) {
  const { sender, recipient, conversationId } = await createDirectRequest(server);
  await Promise.all(bodies.map((body) => sender.sendMessage(conversationId, { body })));
  const { session } = await createTestDevice(server, recipient.email);
  const results = await session.messages.searchMessages(query);
  return results.map(({ message }) => message.body);
}

it.each([
  ['CAFE', 'Meet at the café'],
  ['crème', 'Creme brulee'],
  ['strasse', 'Hauptstraße 5'],
  ['ПРИВЕТ', 'привет, мир'],
  ["don't", 'Don’t forget'],
  ['noon lunch', 'Lunch at noon'],
  ['at lunch', 'Lunch at noon'],
  ['"quoted', 'A "quoted" word'],
  ['(a*b) OR -c:', 'Is (a*b) or -c: right?'],
  ['%', '100% sure'],
  ['東京', '明日東京へ行きます'],
  ['東京へ行', '明日東京へ行きます'],
  ['서울', '내일 서울에 가요'],
  ['🎉', 'Done 🎉'],
  ['❤', 'Thanks ❤️'],
  ['007', '007'],
])('finds %j in %j only', async (query, body) => {
  expect(await searchAmong([body, 'Lunch is ready'], query)).toEqual([body]);
});

it.each(['', ' ', '"', '"""', '***', 'a\0b', '\ud83d', 'lunch OR dinner'])(
  'finds nothing for %j',
  async (query) => {
    expect(await searchAmong(['Lunch is ready'], query)).toEqual([]);
  },
);

it('finds an edited message only by its new body', async () => {
  const { device, conversationId } = await createDeviceWithPeer(server);
  const { messages } = device.session;

  await messages.editMessage(
    await device.sendMessage({ conversationId, body: 'Monday' }),
    'Tuesday',
  );
  await device.waitForEmptyOutbox();

  expect(await messages.searchMessages('Monday')).toHaveLength(0);
  expect(await messages.searchMessages('Tuesday')).toHaveLength(1);
});

it('omits a message whose deletion is queued', async () => {
  const { device, conversationId } = await createDeviceWithPeer(server);
  const message = await device.sendMessage({ conversationId, body: 'Monday' });
  device.goOffline();

  await device.session.messages.deleteMessage(message);

  expect(await device.session.messages.searchMessages('Monday')).toEqual([]);
});
