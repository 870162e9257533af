import { locateOnServer } from '@all-one/test-support/locate-content';
import {
  createConnectedGroupCall,
  createRingingCall,
  createRingingGroupCall,
  getCall,
  joinCall,
  leaveCall,
  listCalls,
} from '@all-one/test-support/test-calls';
import { startTestMediaServer } from '@all-one/test-support/test-media-server';
import { startTestServer } from '@all-one/test-support/test-server';
import { afterAll, expect, it } from 'vitest';

const server = await startTestServer();
afterAll(() => server.stop());
const mediaServer = await startTestMediaServer(server);
afterAll(() => mediaServer.stop());

async function deleteAccount(user) {
  await user.callApi('DELETE', '/v1/me');
  await server.runDueJobs();
}

async function listCallTablesWithUser(user) {
  const locations = await locateOnServer(server, [user.id]);
  return locations.filter((location) => location.startsWith('public.call'));
}

it.each([
  ['caller', 'callee'],
  ['callee', 'caller'],
])("deletes a direct call with its %s's account", async (deletedRole, remainingRole) => {
  const call = await createRingingCall(server);

  await deleteAccount(call[deletedRole]);

  expect(await listCalls(call[remainingRole])).toEqual([]);
  expect(await listCallTablesWithUser(call[deletedRole])).toEqual([]);
});

it('deletes the ended group calls that the user started', async () => {
  const { owner, member, callId } = await createRingingGroupCall(server);
  await leaveCall(owner, callId);

  await deleteAccount(owner);

  expect(await listCalls(member)).toEqual([]);
});

it("removes the user, as participant and inviter, from another member's group call", async () => {
  const { owner, member, otherMember, callId } = await createRingingGroupCall(server);
  await joinCall(member, callId);
  await leaveCall(otherMember, callId);
  await member.callApi('POST', `/v1/calls/${callId}/invitations`, { userId: otherMember.id });

  await deleteAccount(member);

  expect(await listCalls(owner)).toMatchObject([{ id: callId }]);
  expect(await listCallTablesWithUser(member)).toEqual([]);
});

it('continues a group call whose initiator deletes their account', async () => {
  const { owner, member, callId } = await createConnectedGroupCall(server);

  await deleteAccount(owner);

  expect(await getCall(member, callId)).toMatchObject({ state: 'live' });
  expect(await listCallTablesWithUser(owner)).toEqual([]);
});
