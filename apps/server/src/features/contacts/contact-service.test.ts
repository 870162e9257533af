import {
  createDirectConversation,
  createDirectRequest,
} from '@all-one/test-support/test-conversations';
import { startTestServer } from '@all-one/test-support/test-server';
import { createTestUser, createTestUsers } from '@all-one/test-support/test-user';
import { afterAll, expect, it } from 'vitest';
import { setUserSuspended } from '../reports/report-service';

const server = await startTestServer();
afterAll(() => server.stop());

it.each(['$1$2', '$1 $2', ' $1-$2 '])(
  'adds a contact by a number in the format "%s"',
  async (format) => {
    const [user, contact] = await createTestUsers(server, 2);

    await user.callApi('POST', '/v1/contacts', {
      phoneNumber: contact.phoneNumber.replace(/(\d{4})(\d{4})/, format),
    });

    expect(await user.callApi('GET', '/v1/contacts')).toMatchObject({
      contacts: [{ id: contact.id, phoneNumber: contact.phoneNumber }],
    });
  },
);

it("refuses the caller's own number", async () => {
  const user = await createTestUser(server);

  const response = await user.sendRequest('POST', '/v1/contacts', {
    phoneNumber: user.phoneNumber,
  });

  expect(response.body.code).toBe('own_phone_number');
});

it("treats a suspended user's number as unknown", async () => {
  const [user, { phoneNumber }] = await createTestUsers(server, 2);
  await setUserSuspended(server.context.database, phoneNumber, true);

  const response = await user.sendRequest('POST', '/v1/contacts', { phoneNumber });

  expect(response.status).toBe(404);
});

it('withholds the number of a contact who was added from a profile', async () => {
  const [user, contact] = await createTestUsers(server, 2);

  await user.callApi('PUT', `/v1/contacts/${contact.id}`);

  expect(await user.callApi('GET', '/v1/contacts')).toMatchObject({
    contacts: [{ id: contact.id, phoneNumber: null }],
  });
});

it('lists the peer of an accepted direct conversation', async () => {
  const { sender, recipient } = await createDirectConversation(server);

  expect(await recipient.callApi('GET', '/v1/contacts')).toMatchObject({
    contacts: [{ id: sender.id }],
  });
});

it('does not list the sender of a request', async () => {
  const { recipient } = await createDirectRequest(server);

  expect(await recipient.callApi('GET', '/v1/contacts')).toMatchObject({ contacts: [] });
});

it('removes a contact', async () => {
  const { sender, recipient } = await createDirectConversation(server);

  await sender.callApi('DELETE', `/v1/contacts/${recipient.id}`);

  expect(await sender.callApi('GET', '/v1/contacts')).toMatchObject({ contacts: [] });
});
