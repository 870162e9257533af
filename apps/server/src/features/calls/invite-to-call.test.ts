import {
  createRingingGroupCall,
  getCall,
  joinCall,
  leaveCall,
  listCalls,
} from '@all-one/test-support/test-calls';
import { startTestMediaServer } from '@all-one/test-support/test-media-server';
import { startTestServer } from '@all-one/test-support/test-server';
import { createTestUser } from '@all-one/test-support/test-user';
import { afterAll, expect, it } from 'vitest';

const server = await startTestServer();
afterAll(() => server.stop());
const mediaServer = await startTestMediaServer(server);
afterAll(() => mediaServer.stop());

function inviteUser(inviter, callId: string, invitee) {
  return inviter.sendRequest('POST', `/v1/calls/${callId}/invitations`, { userId: invitee.id });
}

it('rings a member who had declined', async () => {
  const { member, otherMember, callId } = await createRingingGroupCall(server);
  await joinCall(member, callId);
  await leaveCall(otherMember, callId);

  await inviteUser(member, callId, otherMember);

  expect(await getCall(otherMember, callId)).toMatchObject({
    ownParticipation: { state: 'ringing', inviterId: member.id },
  });
});

it('leaves a member who has already joined in the call', async () => {
  const { owner, member, callId } = await createRingingGroupCall(server);
  await joinCall(member, callId);

  await inviteUser(owner, callId, member);

  expect(await getCall(member, callId)).toMatchObject({ ownParticipation: { state: 'joined' } });
});

it('refuses an invitation from a member who has not joined', async () => {
  const { member, otherMember, callId } = await createRingingGroupCall(server);

  const response = await inviteUser(member, callId, otherMember);

  expect(response).toMatchObject({ status: 403, body: { code: 'forbidden' } });
});

it('does not ring a user who is not a member', async () => {
  const { owner, callId } = await createRingingGroupCall(server);
  const outsider = await createTestUser(server);

  await inviteUser(owner, callId, outsider);

  expect(await outsider.listEvents('call.changed')).toEqual([]);
  expect(await listCalls(outsider)).toEqual([]);
});
