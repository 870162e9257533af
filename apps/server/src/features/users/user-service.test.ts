import {
  MAX_BIO_LENGTH,
  MAX_DISPLAY_NAME_LENGTH,
  MIN_DISPLAY_NAME_LENGTH,
} from '@all-one/protocol';
import { createDirectConversation } from '@all-one/test-support/test-conversations';
import { uploadImage } from '@all-one/test-support/test-images';
import { startTestServer } from '@all-one/test-support/test-server';
import { createTestUser, generateEmail } from '@all-one/test-support/test-user';
import { afterAll, expect, it } from 'vitest';

const server = await startTestServer();
afterAll(() => server.stop());

it.each([
  ['displayName', MIN_DISPLAY_NAME_LENGTH - 1, 400],
  ['displayName', MIN_DISPLAY_NAME_LENGTH, 200],
  ['displayName', MAX_DISPLAY_NAME_LENGTH, 200],
  ['displayName', MAX_DISPLAY_NAME_LENGTH + 1, 400],
  ['bio', MAX_BIO_LENGTH, 200],
  ['bio', MAX_BIO_LENGTH + 1, 400],
])('answers a %s of %i code points with status %i', async (field, length, status) => {
  const user = await createTestUser(server);

  expect(await user.sendRequest('PATCH', '/v1/me', { [field]: '😀'.repeat(length) })).toMatchObject(
    { status },
  );
});

it('ignores the fields that a user cannot change', async () => {
  const user = await createTestUser(server);

  const actual = await user.callApi('PATCH', '/v1/me', {
    phoneNumber: '11111111',
    email: generateEmail(),
  });

  expect(actual).toMatchObject({ phoneNumber: user.phoneNumber, email: user.email });
});

it('shows another user neither the email address nor the number', async () => {
  const { sender, recipient, conversationId } = await createDirectConversation(server);

  const responses = [
    await recipient.callApi('GET', `/v1/users/${sender.id}`),
    await recipient.callApi('GET', '/v1/contacts'),
    await recipient.getConversation(conversationId),
  ];

  expect(JSON.stringify(responses)).not.toMatch(
    new RegExp(`${sender.email}|${sender.phoneNumber}`),
  );
});

it('tells the members of a shared conversation about a profile change', async () => {
  const { sender, recipient } = await createDirectConversation(server);
  const earlierEvents = await recipient.listEvents('conversation.changed');

  await sender.callApi('PATCH', '/v1/me', { displayName: 'Maya' });

  expect(await recipient.listEvents('conversation.changed')).toHaveLength(earlierEvents.length + 1);
});

it('deletes the files of a removed avatar', async () => {
  const user = await createTestUser(server);
  const { id } = await uploadImage(user);
  await user.callApi('PATCH', '/v1/me', { avatarId: id });

  await user.callApi('PATCH', '/v1/me', { avatarId: null });
  await server.runDueJobs();

  expect(await server.listStoredFileNames()).not.toContain(`${id}-full`);
});
