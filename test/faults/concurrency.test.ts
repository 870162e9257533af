import { sendRequest } from '@all-one/test-support/send-request';
import { startCall } from '@all-one/test-support/test-calls';
import { createCircle, findCircle, inviteToCircle } from '@all-one/test-support/test-circles';
import { createLargeGroup } from '@all-one/test-support/test-conversations';
import { createTestUser, createTestUsers, generateEmail } from '@all-one/test-support/test-user';
import { expect, it } from 'vitest';
import { startProductionMediaServer } from './support/production-media-server';
import { startProductionServerForFile } from './support/production-server';
import { runConcurrently } from './support/run-concurrently';

const server = await startProductionServerForFile();
await startProductionMediaServer(server);

function listErrorCodes(responses) {
  return responses.flatMap(({ body }) => body.code ?? []);
}

it('admits 50 group members when more are added at once', async () => {
  const {
    users: [owner],
    conversationId,
  } = await createLargeGroup(server, 45);
  const path = `/v1/conversations/${conversationId}/members`;
  const users = await createTestUsers(server, 12);

  const responses = await Promise.all(
    users.map(({ id }) => owner.sendRequest('POST', path, { memberIds: [id] })),
  );

  expect((await owner.getConversation(conversationId)).members).toHaveLength(50);
  expect(listErrorCodes(responses)).toEqual(Array(7).fill('group_full'));
});

it('admits 20 circle members when more join by code and by invitation at once', async () => {
  const owner = await createTestUser(server);
  const circleId = await createCircle(owner);
  const inviteCode = (await findCircle(owner, circleId)).invite.code;
  const codeHolders = await createTestUsers(server, 13);
  const invitees = await createTestUsers(server, 13);
  await Promise.all(invitees.map((invitee) => inviteToCircle(owner, circleId, invitee)));

  const responses = await Promise.all([
    ...codeHolders.map((user) => user.sendRequest('POST', '/v1/invite-codes/join', { inviteCode })),
    ...invitees.map((user) => user.sendRequest('POST', `/v1/circles/${circleId}/join`)),
  ]);

  const { members } = await findCircle(owner, circleId);
  expect(members.filter(({ status }) => status !== 'invited')).toHaveLength(20);
  expect(listErrorCodes(responses)).toEqual(Array(7).fill('circle_full'));
});

it('admits 8 call participants when 12 join at once', async () => {
  const { users, conversationId } = await createLargeGroup(server, 12);
  const { callId } = await startCall(users[0], conversationId);

  const responses = await Promise.all(
    users.map((user) => user.sendRequest('POST', `/v1/calls/${callId}/join`)),
  );

  expect(listErrorCodes(responses)).toEqual(Array(4).fill('call_full'));
});

it('creates 5 SIP endpoints when 12 are requested at once', async () => {
  const user = await createTestUser(server);

  const responses = await runConcurrently(12, () =>
    user.sendRequest('POST', '/v1/sip-endpoints', { label: 'Front desk', allowedIps: [] }),
  );

  expect((await user.callApi('GET', '/v1/sip-endpoints')).endpoints).toHaveLength(5);
  expect(listErrorCodes(responses)).toEqual(Array(7).fill('sip_endpoint_limit'));
});

it('ends a sign-in code after 5 of 30 concurrent attempts', async () => {
  const email = generateEmail();
  const validCode = await server.issueSignInCode(email);
  const signIn = (code: string) =>
    sendRequest(server.url, 'POST', '/v1/auth/sessions', { body: { email, code } });

  const responses = await runConcurrently(30, () => signIn('999999'));

  // The fifth attempt already answers code_expired.
  expect(listErrorCodes(responses).filter((code) => code === 'invalid_code')).toHaveLength(4);
  expect((await signIn(validCode)).body.code).toBe('code_expired');
});

it('creates one direct conversation when both users start it at once', async () => {
  const [first, second] = await createTestUsers(server, 2);
  const startConversation = (creator, peer) =>
    creator.callApi('POST', '/v1/conversations', { type: 'direct', memberIds: [peer.id] });

  const conversations = await runConcurrently(5, () =>
    Promise.all([startConversation(first, second), startConversation(second, first)]),
  );

  expect(new Set(conversations.flat().map(({ id }) => id)).size).toBe(1);
});
