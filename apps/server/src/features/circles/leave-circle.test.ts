import {
  addCircleMember,
  createCircleWithInvitee,
  createCircleWithMember,
  findCircle,
  inviteToCircle,
} from '@all-one/test-support/test-circles';
import { startTestServer } from '@all-one/test-support/test-server';
import { createTestUser } from '@all-one/test-support/test-user';
import { afterAll, expect, it } from 'vitest';

const server = await startTestServer();
afterAll(() => server.stop());

it('removes a declined invitation', async () => {
  const { owner, invitee, circleId, circlePath } = await createCircleWithInvitee(server);

  await invitee.callApi('DELETE', `${circlePath}/members/${invitee.id}`);

  expect((await findCircle(owner, circleId)).members).toMatchObject([{ id: owner.id }]);
});

it('lets only the owner remove someone else', async () => {
  const { owner, member, circlePath } = await createCircleWithMember(server);

  const response = await member.sendRequest('DELETE', `${circlePath}/members/${owner.id}`);

  expect(response.body.code).toBe('forbidden');
});

it("withdraws a removed member's open invitations", async () => {
  const { owner, member, circleId, circlePath } = await createCircleWithMember(server);
  const invitee = await createTestUser(server);
  await inviteToCircle(member, circleId, invitee);

  await owner.callApi('DELETE', `${circlePath}/members/${member.id}`);

  expect(await findCircle(invitee, circleId)).toBeUndefined();
});

it('transfers ownership when the owner leaves', async () => {
  const { owner, member, circleId, circlePath } = await createCircleWithMember(server);

  await owner.callApi('DELETE', `${circlePath}/members/${owner.id}`);

  expect((await findCircle(member, circleId)).ownerId).toBe(member.id);
});

it("passes a deleted account's circle to the member who joined first", async () => {
  const { owner, invitee, circleId, circlePath } = await createCircleWithInvitee(server);
  const firstMember = await addCircleMember(owner, circleId);
  await invitee.callApi('POST', `${circlePath}/join`);

  await owner.callApi('DELETE', '/v1/me');
  await server.runDueJobs();

  expect(await findCircle(invitee, circleId)).toMatchObject({
    ownerId: firstMember.id,
    members: [{ id: firstMember.id }, { id: invitee.id }],
  });
});

it('deletes a circle whose last member leaves, although an invitation is open', async () => {
  const { owner, circleId, circlePath } = await createCircleWithInvitee(server);

  await owner.callApi('DELETE', `${circlePath}/members/${owner.id}`);

  expect(await server.queryRows('SELECT FROM circles WHERE id = $1', [circleId])).toEqual([]);
});
