import { expect, longPress, test } from './support/chat';

const TTL_MS = 30_000;
const TOLERANCE_MS = 5000;
const SERVER_PURGE_TIMEOUT_MS = 60_000;

test('acceptance 2: a 30 s message disappears from both phones and the server', async ({
  openChats,
  server,
}) => {
  const { alex, maya, conversationId } = openChats;
  const listRows = () =>
    server.queryRows("SELECT id FROM messages WHERE conversation_id = $1 AND body = 'hi'", [
      conversationId,
    ]);
  await alex.phone.getButton('Disappearing messages: Off').click();
  await alex.phone.screen.getByRole('radio', { name: '30 seconds' }).click();
  await expect(alex.phone.getButton('Disappearing messages: 30 seconds')).toBeVisible();
  const sendTime = Date.now();

  await alex.sendMessage('hi');
  await expect(maya.getMessage('hi').getByRole('timer')).toHaveText(/^\d+ s$/);
  expect(await listRows()).toHaveLength(1);

  await expect(alex.getMessage('hi')).toBeHidden({ timeout: TTL_MS + TOLERANCE_MS });
  await expect(maya.getMessage('hi')).toBeHidden({ timeout: TOLERANCE_MS });
  expect(Date.now() - sendTime).toBeGreaterThanOrEqual(TTL_MS);
  await expect.poll(listRows, { timeout: SERVER_PURGE_TIMEOUT_MS }).toEqual([]);
});

test('a long press on Send gives one message a lifetime', async ({ directChat }) => {
  const { chat, phone, peer, conversationId } = directChat;
  await peer.sendMessage(conversationId);
  await chat.open();
  await chat.input.fill('The code is 4821');

  await longPress(phone.getButton('Send'));
  await phone.screen.getByRole('radio', { name: '5 minutes' }).click();
  await chat.sendMessage('Got it?');

  await expect
    .poll(() => peer.listMessages(conversationId))
    .toMatchObject([
      { body: 'Hello' },
      { body: 'The code is 4821', ttlSeconds: 300 },
      { body: 'Got it?', ttlSeconds: null },
    ]);
});
