import { MAX_SIP_SESSIONS_PER_GROUP } from '@all-one/protocol';
import { createDirectConversation } from '@all-one/test-support/test-conversations';
import { startTestMediaServer } from '@all-one/test-support/test-media-server';
import { startTestServer } from '@all-one/test-support/test-server';
import {
  createGroupWithSipEndpoint,
  createSipEndpoint,
  createUserWithSipEndpoint,
} from '@all-one/test-support/test-sip';
import { afterAll, expect, it } from 'vitest';

const server = await startTestServer();
afterAll(() => server.stop());
const mediaServer = await startTestMediaServer(server);
afterAll(() => mediaServer.stop());

function addMember(owner, conversationId: string, userId: string) {
  return owner.callApi('POST', `/v1/conversations/${conversationId}/members`, {
    memberIds: [userId],
  });
}

it('keeps the number of a group that is given one twice', async () => {
  const { owner, phoneNumber, sipPath } = await createGroupWithSipEndpoint(server);

  expect(await owner.callApi('PUT', `${sipPath}/number`)).toMatchObject({ phoneNumber });
});

it('gives a direct conversation no number', async () => {
  const { sender, conversationId } = await createDirectConversation(server);

  const response = await sender.sendRequest(
    'PUT',
    `/v1/conversations/${conversationId}/sip/number`,
  );

  expect(response.status).toBe(403);
});

it.each([
  ['PUT', 'number', ({ sipPath }) => `${sipPath}/number`],
  ['DELETE', 'number', ({ sipPath }) => `${sipPath}/number`],
  ['PUT', 'permission', ({ permissionPath }) => permissionPath],
  ['DELETE', 'permission', ({ permissionPath }) => permissionPath],
])('refuses %s of a %s to a member who does not own the group', async (method, _name, getPath) => {
  const group = await createGroupWithSipEndpoint(server);

  expect((await group.member.sendRequest(method, getPath(group))).status).toBe(403);
});

it("shows the group's owner every member's endpoint", async () => {
  const { owner, member, otherMember, endpoint, sipPath } =
    await createGroupWithSipEndpoint(server);
  const { id } = await createSipEndpoint(otherMember, { label: 'Workshop' });

  const { endpoints } = await owner.callApi('GET', sipPath);

  expect(endpoints).toEqual([
    {
      id: endpoint.id,
      label: 'Front desk',
      ownerId: member.id,
      isPermitted: true,
      isConnected: false,
    },
    { id, label: 'Workshop', ownerId: otherMember.id, isPermitted: false, isConnected: false },
  ]);
});

it('shows other members only the permitted endpoints', async () => {
  const { owner, otherMember, endpoint, sipPath } = await createGroupWithSipEndpoint(server);
  await createSipEndpoint(owner);

  const { endpoints } = await otherMember.callApi('GET', sipPath);

  expect(endpoints).toMatchObject([{ id: endpoint.id }]);
});

it('keeps the endpoint of a member who has not accepted the group from its owner', async () => {
  const { owner, endpoint, conversationId, sipPath } = await createGroupWithSipEndpoint(server);
  const inviteeEndpoint = await createUserWithSipEndpoint(server);
  await addMember(owner, conversationId, inviteeEndpoint.owner.id);

  const response = await owner.sendRequest('PUT', `${sipPath}/endpoints/${inviteeEndpoint.id}`);

  expect(response.status).toBe(404);
  expect((await owner.callApi('GET', sipPath)).endpoints).toMatchObject([{ id: endpoint.id }]);
});

it("refuses to permit a non-member's endpoint", async () => {
  const { owner, sipPath } = await createGroupWithSipEndpoint(server);
  const { id } = await createUserWithSipEndpoint(server);

  expect((await owner.sendRequest('PUT', `${sipPath}/endpoints/${id}`)).status).toBe(404);
});

it("refuses a member's endpoint that is not permitted", async () => {
  const { member, phoneNumber } = await createGroupWithSipEndpoint(server);
  const endpoint = await createSipEndpoint(member);

  expect(await endpoint.dial(phoneNumber)).toEqual({ state: 'refused', reason: 'not_permitted' });
});

it("treats the number as unknown for a non-member's endpoint", async () => {
  const { phoneNumber } = await createGroupWithSipEndpoint(server);
  const endpoint = await createUserWithSipEndpoint(server);

  expect(await endpoint.dial(phoneNumber)).toEqual({ state: 'refused', reason: 'unknown_number' });
});

it('does not restore a permission when a removed member is added again', async () => {
  const { owner, member, endpoint, conversationId, phoneNumber } =
    await createGroupWithSipEndpoint(server);

  await owner.callApi('DELETE', `/v1/conversations/${conversationId}/members/${member.id}`);
  await addMember(owner, conversationId, member.id);

  expect(await endpoint.dial(phoneNumber)).toEqual({ state: 'refused', reason: 'not_permitted' });
});

it("limits a group's sessions when many dial at once", async () => {
  const { endpoint, phoneNumber } = await createGroupWithSipEndpoint(server);

  const responses = await Promise.all(
    Array.from({ length: MAX_SIP_SESSIONS_PER_GROUP + 1 }, () => endpoint.dial(phoneNumber)),
  );

  expect(responses.flatMap(({ reason }) => reason ?? [])).toEqual(['busy']);
});
