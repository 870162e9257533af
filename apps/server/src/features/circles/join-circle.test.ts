import { MAX_CIRCLE_MEMBERS } from '@all-one/protocol';
import {
  addCircleMember,
  createCircle,
  createCircleWithInvitee,
  createCircleWithMember,
  findCircle,
  inviteToCircle,
  saveGeofence,
  setPaused,
} from '@all-one/test-support/test-circles';
import { listPushPayloads } from '@all-one/test-support/test-push';
import { startTestServer } from '@all-one/test-support/test-server';
import { createTestUsers } from '@all-one/test-support/test-user';
import { afterAll, describe, expect, it } from 'vitest';

const server = await startTestServer();
afterAll(() => server.stop());

it('shows an invitee who is in the circle, but not its code or geofences', async () => {
  const { owner, invitee, circleId } = await createCircleWithInvitee(server);
  await saveGeofence(owner, circleId);

  expect(await findCircle(invitee, circleId)).toMatchObject({
    ownStatus: 'invited',
    inviterId: owner.id,
    members: [
      { displayName: 'Alex', status: 'active' },
      { displayName: 'Maya', status: 'invited' },
    ],
    invite: null,
    geofences: [],
  });
});

it('notifies an invitee once, however often they are invited', async () => {
  const { owner, invitee, circleId } = await createCircleWithInvitee(server);

  await inviteToCircle(owner, circleId, invitee);

  expect(await listPushPayloads(invitee)).toMatchObject([
    { title: 'Family', body: 'Alex invited you to share locations', data: { id: circleId } },
  ]);
});

it('announces a join to the other members', async () => {
  const { owner } = await createCircleWithMember(server);

  expect(await listPushPayloads(owner)).toMatchObject([{ body: 'Maya joined the circle' }]);
});

it('leaves a paused member paused when an acceptance is repeated', async () => {
  const { member, circleId, circlePath } = await createCircleWithMember(server);
  await setPaused(member, circleId, true);

  await member.callApi('POST', `${circlePath}/join`);

  expect((await findCircle(member, circleId)).ownStatus).toBe('paused');
});

it.each([
  ['PUT', 'pause', { isPaused: false }],
  ['PUT', 'sos', undefined],
  ['POST', 'invite-code', undefined],
])('refuses %s %s to an invitee who has not accepted', async (method, resource, body) => {
  const { invitee, circlePath } = await createCircleWithInvitee(server);

  const response = await invitee.sendRequest(method, `${circlePath}/${resource}`, body);

  expect(response.status).toBe(404);
});

it('neither adds nor notifies someone who has blocked the inviter', async () => {
  const [owner, blocker] = await createTestUsers(server, 2);
  const circleId = await createCircle(owner);
  await blocker.callApi('PUT', `/v1/blocks/${owner.id}`);

  await inviteToCircle(owner, circleId, blocker);

  expect((await findCircle(owner, circleId)).members).toHaveLength(1);
  expect(await listPushPayloads(blocker)).toEqual([]);
});

it('hides an invitation once the invitee blocks the inviter', async () => {
  const { owner, invitee, circleId } = await createCircleWithInvitee(server);

  await invitee.callApi('PUT', `/v1/blocks/${owner.id}`);

  expect(await findCircle(invitee, circleId)).toBeUndefined();
});

describe('an invitation that a block hides', () => {
  async function createHiddenInvitation() {
    const { owner, invitee, circleId } = await createCircleWithInvitee(server);
    const member = await addCircleMember(owner, circleId);
    await invitee.callApi('PUT', `/v1/blocks/${owner.id}`);
    return { owner, invitee, member, circleId };
  }

  it('cannot be accepted', async () => {
    const { invitee, circleId } = await createHiddenInvitation();

    const response = await invitee.sendRequest('POST', `/v1/circles/${circleId}/join`);

    expect(response.status).toBe(404);
  });

  it('stays listed for its inviter', async () => {
    const { owner, invitee, circleId } = await createHiddenInvitation();

    const { members } = await findCircle(owner, circleId);

    expect(members.map(({ id }) => id)).toContain(invitee.id);
  });

  it('is not listed for other members', async () => {
    const { owner, member, circleId } = await createHiddenInvitation();

    const { members } = await findCircle(member, circleId);

    expect(members.map(({ id }) => id)).toEqual([owner.id, member.id]);
  });

  it("is replaced by another member's invitation", async () => {
    const { invitee, member, circleId } = await createHiddenInvitation();

    await inviteToCircle(member, circleId, invitee);

    expect(await findCircle(invitee, circleId)).toMatchObject({ inviterId: member.id });
  });
});

it('counts open invitations against the limit', async () => {
  const [owner, lastUser, ...invitees] = await createTestUsers(server, MAX_CIRCLE_MEMBERS + 1);
  const circleId = await createCircle(owner);
  await Promise.all(invitees.map((invitee) => inviteToCircle(owner, circleId, invitee)));

  await expect(inviteToCircle(owner, circleId, lastUser)).rejects.toThrow('circle_full');
});
