import {
  createCircleWithInvitee,
  createCircleWithMember,
  findCircle,
  listLocations,
  reportPosition,
  setPaused,
} from '@all-one/test-support/test-circles';
import { SCHOOL } from '@all-one/test-support/test-positions';
import {
  listPushPayloads,
  registerPushToken,
  startServerWithApns,
} from '@all-one/test-support/test-push';
import { createTestUser, type TestUser } from '@all-one/test-support/test-user';
import { describe, expect, it } from 'vitest';
import { setUserSuspended } from '../reports/report-service';

const { server, listApnsPushes } = await startServerWithApns();

async function listSosTexts(user: TestUser) {
  const texts = (await listPushPayloads(user)).map(({ body }) => body);
  return texts.filter((text) => text.includes('SOS'));
}

async function findMember(viewer: TestUser, circleId: string, userId: string) {
  return (await findCircle(viewer, circleId)).members.find(({ id }) => id === userId);
}

it('shows a paused member as paused', async () => {
  const { owner, member, circleId } = await createCircleWithMember(server);

  await setPaused(member, circleId, true);

  expect((await findMember(owner, circleId, member.id)).status).toBe('paused');
});

it('alerts a member who has muted, paused and turned off message notifications', async () => {
  const { owner, member, circleId, circlePath } = await createCircleWithMember(server);
  await owner.callApi('PUT', `${circlePath}/mute`, { isMuted: true });
  await owner.callApi('PATCH', '/v1/me', { hasMessageNotifications: false });
  await setPaused(owner, circleId, true);

  await member.callApi('PUT', `${circlePath}/sos`);

  expect(await listSosTexts(owner)).toEqual(['Maya sent an SOS']);
});

it('sends an SOS to APNs as time-sensitive', async () => {
  const { owner, member, circlePath } = await createCircleWithMember(server);
  const pushToken = await registerPushToken(owner);

  await member.callApi('PUT', `${circlePath}/sos`);

  expect(await listApnsPushes(pushToken)).toMatchObject([
    { payload: { aps: { sound: 'default', 'interruption-level': 'time-sensitive' } } },
  ]);
});

it('announces the start and the end once, however often each is requested', async () => {
  const { owner, member, circlePath } = await createCircleWithMember(server);

  await member.callApi('PUT', `${circlePath}/sos`);
  await member.callApi('PUT', `${circlePath}/sos`);
  await member.callApi('DELETE', `${circlePath}/sos`);
  await member.callApi('DELETE', `${circlePath}/sos`);

  expect(await listSosTexts(owner)).toEqual(['Maya sent an SOS', 'Maya ended the SOS']);
});

it("does not let the owner end a member's SOS", async () => {
  const { owner, member, circleId, circlePath } = await createCircleWithMember(server);
  await member.callApi('PUT', `${circlePath}/sos`);

  await owner.callApi('DELETE', `${circlePath}/sos`);

  const { sosStartedAt } = await findMember(owner, circleId, member.id);
  expect(sosStartedAt).toBe(server.getTime().toISOString());
});

it('shares the position of a paused member, from the device that sends the SOS', async () => {
  const { owner, member, circleId, circlePath } = await createCircleWithMember(server);
  await setPaused(member, circleId, true);
  const tablet = await createTestUser(server, member.email);

  await tablet.callApi('PUT', `${circlePath}/sos`);
  await reportPosition(tablet, SCHOOL);

  expect(await listLocations(owner, circleId)).toMatchObject([SCHOOL]);
});

it('ends an SOS when its sender pauses', async () => {
  const { owner, member, circleId, circlePath } = await createCircleWithMember(server);
  await member.callApi('PUT', `${circlePath}/sos`);

  await setPaused(member, circleId, true);

  expect((await findMember(owner, circleId, member.id)).sosStartedAt).toBeNull();
});

describe('suspending the sender of an SOS', () => {
  async function createCircleWithSos() {
    const circle = await createCircleWithMember(server);
    await circle.member.callApi('PUT', `${circle.circlePath}/sos`);
    return circle;
  }

  function suspendUser({ phoneNumber }: TestUser) {
    return setUserSuspended(server.context.database, phoneNumber, true);
  }

  it('ends the SOS', async () => {
    const { owner, member, circleId } = await createCircleWithSos();

    await suspendUser(member);

    expect((await findMember(owner, circleId, member.id)).sosStartedAt).toBeNull();
  });

  it('tells the members to fetch the circle', async () => {
    const { owner, member } = await createCircleWithSos();
    const previousCount = (await owner.listEvents('circles.changed')).length;

    await suspendUser(member);

    expect(await owner.listEvents('circles.changed')).toHaveLength(previousCount + 1);
  });

  it('does not announce that the sender ended it', async () => {
    const { owner, member } = await createCircleWithSos();

    await suspendUser(member);

    expect(await listSosTexts(owner)).toEqual(['Maya sent an SOS']);
  });
});

it('hides an SOS from a member whom its sender has blocked', async () => {
  const { owner, member, circleId, circlePath } = await createCircleWithMember(server);
  await member.callApi('PUT', `/v1/blocks/${owner.id}`);

  await member.callApi('PUT', `${circlePath}/sos`);

  expect(await listSosTexts(owner)).toEqual([]);
  expect((await findMember(owner, circleId, member.id)).sosStartedAt).toBeNull();
});

it('hides an SOS from an invitee', async () => {
  const { owner, invitee, circleId, circlePath } = await createCircleWithInvitee(server);

  await owner.callApi('PUT', `${circlePath}/sos`);

  expect(await listSosTexts(invitee)).toEqual([]);
  expect((await findMember(invitee, circleId, owner.id)).sosStartedAt).toBeNull();
});
