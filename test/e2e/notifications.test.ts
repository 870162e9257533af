import { getCall, leaveCall, startCall } from '../support/test-calls';
import { startTestMediaServer } from '../support/test-media-server';
import { expect, test } from './support/chat';
import type { Phone } from './support/phone';

async function moveToBackground({ page }: Phone) {
  await page.getByRole('switch', { name: 'App in background' }).check();
  return page.getByRole('list', { name: 'Notification tray' });
}

test('a notification opens its chat and then clears', async ({ directChat }) => {
  const { chat, phone, peer, conversationId } = directChat;
  const tray = await moveToBackground(phone);
  await peer.sendMessage(conversationId, { body: 'Coffee at ten?' });

  await tray.getByRole('button', { name: 'Maya Lind Coffee at ten?' }).click();

  await expect(chat.getMessage('Coffee at ten?')).toBeVisible();
  await expect(tray.getByRole('listitem')).toHaveCount(0);
});

test('a reply from a notification reaches the sender', async ({ directChat }) => {
  const { phone, peer, conversationId } = directChat;
  const tray = await moveToBackground(phone);
  await peer.sendMessage(conversationId, { body: 'Coffee at ten?' });

  await tray.getByLabel('Reply text').fill('On my way');
  await tray.getByRole('button', { name: 'Reply' }).click();

  await expect
    .poll(() => peer.listMessages(conversationId))
    .toMatchObject([{ body: 'Coffee at ten?' }, { body: 'On my way' }]);
});

test('a banner over another screen opens the chat', async ({ directChat }) => {
  const { chat, phone, peer, conversationId } = directChat;
  await phone.screen.getByRole('tab', { name: 'Settings' }).click();
  await peer.sendMessage(conversationId, { body: 'Coffee at ten?' });

  await phone.getButton('Notification from Maya Lind: Coffee at ten?').click();

  await expect(chat.getMessage('Coffee at ten?')).toBeVisible();
});

test('a notification has no text once previews are off', async ({ directChat }) => {
  const { phone, peer, conversationId } = directChat;
  await phone.screen.getByRole('tab', { name: 'Settings' }).click();
  await phone.getButton(/^Notifications/).click();
  await phone.screen.getByRole('switch', { name: 'Show previews' }).click();
  const tray = await moveToBackground(phone);

  await peer.sendMessage(conversationId, { body: 'Coffee at ten?' });

  await expect(tray.getByRole('button', { name: 'Maya Lind New message' })).toBeVisible();
});

test.describe('a call in the background', () => {
  let mediaServer;
  test.beforeAll(async ({ server }) => {
    mediaServer = await startTestMediaServer(server);
  });
  test.afterAll(() => mediaServer.stop());

  test('is accepted and ended from its notifications', async ({ directChat }) => {
    const { phone, peer, conversationId } = directChat;
    const tray = await moveToBackground(phone);
    const { callId } = await startCall(peer, conversationId);

    await tray.getByRole('button', { name: 'Accept' }).click();
    await expect.poll(() => getCall(peer, callId)).toMatchObject({ state: 'live' });
    await tray.getByRole('button', { name: 'Hang up' }).click();

    await expect.poll(() => getCall(peer, callId)).toMatchObject({ endReason: 'completed' });
    await expect(tray.getByRole('listitem')).toHaveCount(0);
  });

  test('leaves a missed call if the caller gives up', async ({ directChat }) => {
    const { phone, peer, conversationId } = directChat;
    const tray = await moveToBackground(phone);
    const { callId } = await startCall(peer, conversationId);
    await expect(tray).toContainText('Incoming call');

    await leaveCall(peer, callId);

    await expect(tray.getByRole('listitem')).toHaveText([/Missed call/]);
  });
});
