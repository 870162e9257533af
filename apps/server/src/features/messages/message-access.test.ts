import { MESSAGE_PAGE_SIZE } from '@all-one/protocol';
import {
  createDirectConversation,
  sendNumberedMessages,
} from '@all-one/test-support/test-conversations';
import { startTestServer } from '@all-one/test-support/test-server';
import { afterAll, expect, it } from 'vitest';

const MESSAGE_COUNT = MESSAGE_PAGE_SIZE + 2;

const server = await startTestServer();
afterAll(() => server.stop());

const { sender, recipient, conversationId } = await createDirectConversation(server);
const [firstMessage, ...laterMessages] = await sendNumberedMessages(
  sender,
  conversationId,
  MESSAGE_COUNT,
);
const { message: tombstone } = await sender.changeMessage(firstMessage, { type: 'message.delete' });

function requestPage(query: string) {
  return recipient.sendRequest('GET', `/v1/conversations/${conversationId}/messages?${query}`);
}

it("serves the newest page in display order, with the conversation's revision", async () => {
  const { body } = await requestPage('');

  expect(body).toEqual({
    messages: laterMessages.slice(1),
    hasMore: true,
    revision: tombstone.revision,
  });
});

it('serves the messages before a sequence', async () => {
  const { body } = await requestPage('beforeSequence=3');

  expect(body).toMatchObject({ messages: [tombstone, laterMessages[0]], hasMore: false });
});

it("reports the last row's revision while more changes follow", async () => {
  const { body } = await requestPage('afterRevision=0');

  expect(body).toEqual({
    messages: laterMessages.slice(0, -1),
    hasMore: true,
    revision: MESSAGE_COUNT - 1,
  });
});

it('includes the deletion of an old message in a catch-up', async () => {
  const { body } = await requestPage(`afterRevision=${MESSAGE_COUNT}`);

  expect(body).toEqual({ messages: [tombstone], hasMore: false, revision: tombstone.revision });
});

it.each([
  'afterRevision=-1',
  'afterRevision=1.5',
  'afterRevision=2147483648',
  'beforeSequence=x',
  'afterRevision=1&beforeSequence=1',
])('refuses the query %s', async (query) => {
  expect(await requestPage(query)).toMatchObject({ status: 400 });
});
