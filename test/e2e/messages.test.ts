import { sendNumberedMessages } from '../support/test-conversations';
import { expect, test } from './support/chat';

/** Gives the phone `messageCount` messages, of which only the newest page is downloaded. */
async function createHistory({ phone, peer, conversationId }, messageCount, readCount) {
  await phone.setAirplaneMode(true);
  const messages = await sendNumberedMessages(peer, conversationId, messageCount);
  await phone.user.executeCommand({
    type: 'conversation.read',
    conversationId,
    sequence: readCount,
  });
  await phone.setAirplaneMode(false);
  return messages;
}

test('a message reaches the other phone, and is then shown as read', async ({ openChats }) => {
  const { alex, maya } = openChats;

  await alex.sendMessage('Lunch at noon?');

  await expect(maya.getMessage('Lunch at noon?')).toBeInViewport();
  await expect(alex.getStatus('Lunch at noon?', 'Read')).toBeVisible();
});

test('acceptance 12: a message written in airplane mode is sent when the network returns', async ({
  directChat,
}) => {
  const { chat, phone, peer, conversationId } = directChat;
  await peer.sendMessage(conversationId);
  await chat.open();
  await phone.setAirplaneMode(true);
  await chat.sendMessage('Landing soon');
  await expect(chat.getStatus('Landing soon', 'Sending')).toBeVisible();

  await phone.setAirplaneMode(false);

  await expect(chat.getStatus('Landing soon', 'Sent')).toBeVisible();
  expect(await peer.listMessages(conversationId)).toMatchObject([
    { body: 'Hello' },
    { body: 'Landing soon' },
  ]);
});

test('history survives a restart of the app and the server', async ({ directChat, server }) => {
  const { chat, phone, peer, conversationId } = directChat;
  await peer.sendMessage(conversationId, { body: 'Before' });
  await chat.open();

  await server.restart();
  await phone.restartApp();
  await chat.open();
  await chat.sendMessage('After');

  await expect(chat.getMessage('Before')).toBeVisible();
  await expect(chat.getStatus('After', 'Sent')).toBeVisible();
  expect(await peer.listMessages(conversationId)).toMatchObject([
    { body: 'Before' },
    { body: 'After' },
  ]);
});

test('scrolling up pages back to the first message', async ({ directChat }) => {
  const { chat } = directChat;
  await createHistory(directChat, 130, 130);
  await chat.open();
  await expect(chat.getMessage('130')).toBeInViewport();

  await chat.scrollUntilVisible(chat.getMessage('1'), -600);

  await expect(chat.timeline.getByRole('heading', { name: 'Today' })).toBeVisible();
});

test('a chat opens at the unread divider and reads only what is on screen', async ({
  directChat,
}) => {
  const { chat, phone } = directChat;
  await createHistory(directChat, 130, 50);

  await chat.open();

  await expect(chat.timeline.getByText('80 unread messages')).toBeInViewport();
  await expect(chat.getMessage('51')).toBeInViewport();
  await expect(phone.getButton(/^Scroll to bottom, 6\d unread$/)).toBeVisible();
});

test('a new message is counted, and does not move a list that is scrolled up', async ({
  directChat,
}) => {
  const { chat, phone, peer, conversationId } = directChat;
  await createHistory(directChat, 45, 45);
  await chat.open();
  await expect(chat.getMessage('45')).toBeInViewport();
  await chat.scrollUntilVisible(chat.getMessage('20'), -600);
  const expectedBox = await chat.getMessage('20').boundingBox();

  await peer.sendMessage(conversationId);

  await expect(phone.getButton('Scroll to bottom, 1 unread')).toBeVisible();
  expect(await chat.getMessage('20').boundingBox()).toEqual(expectedBox);
});

test('a quote jumps to its original in older history, and the button returns', async ({
  directChat,
}) => {
  const { chat, phone, conversationId } = directChat;
  const messages = await createHistory(directChat, 130, 130);
  await phone.user.sendMessage(conversationId, { body: 'This one', replyToId: messages[9].id });
  await chat.open();

  await chat.getMessage('This one').getByRole('button').click();
  await expect(chat.getMessage('10')).toBeInViewport();
  await phone.getButton('Scroll to bottom').click();

  await expect(chat.getMessage('This one')).toBeInViewport();
});

test('Hebrew with English in it is right-to-left in the composer, bubble and preview', async ({
  directChat,
}) => {
  const { chat, phone, peer, conversationId } = directChat;
  const text = 'שלום Bob 123!';
  await peer.sendMessage(conversationId);
  await chat.open();

  await chat.input.fill(text);
  await expect(chat.input).toHaveCSS('direction', 'rtl');
  await phone.getButton('Send').click();
  await expect(chat.getMessage(text).getByText(text)).toHaveCSS('direction', 'rtl');
  await phone.getButton('Back').click();

  await expect(phone.getButton(/^Maya Lind/).getByText(text)).toHaveCSS('direction', 'rtl');
});
