import {
  addCircleMember,
  createCircle,
  createCircleWithMember,
  createPing,
  findCircle,
  inviteToCircle,
  listLocations,
  reportPings,
  reportPosition,
  saveGeofence,
  setPaused,
} from '@all-one/test-support/test-circles';
import { getPositionNorthOfHome, SCHOOL } from '@all-one/test-support/test-positions';
import { registerPushToken, startServerWithApns } from '@all-one/test-support/test-push';
import type { TestUser } from '@all-one/test-support/test-user';
import { describe, expect, it } from 'vitest';
import { setUserSuspended } from '../reports/report-service';

const { server, listApnsPushes, runDuringApnsOutage } = await startServerWithApns();

/** Inside the geofence, but not its centre, which every member may see. */
const POSITION = getPositionNorthOfHome(20);
const DISCLOSURE_PATTERN = new RegExp(`${POSITION.lat}|arrived|locations\\.changed`, 'g');

/** The subject has a second circle, so the server stores their pings whatever happens in this one. */
async function createSubjectAndViewer() {
  const { owner, member: subject, circleId, circlePath } = await createCircleWithMember(server);
  const viewer = await addCircleMember(owner, circleId);
  await createCircle(subject);
  await saveGeofence(owner, circleId);

  async function removeMember(user: TestUser) {
    await owner.callApi('DELETE', `${circlePath}/members/${user.id}`);
  }
  async function revertToInvitee(user: TestUser) {
    await removeMember(user);
    await inviteToCircle(owner, circleId, user);
  }
  async function reportArrival() {
    await reportPosition(subject, SCHOOL);
    await reportPosition(subject, POSITION);
  }
  function fetchResponses() {
    return Promise.all(
      ['/v1/circles', `${circlePath}/locations`].map((path) => viewer.sendRequest('GET', path)),
    );
  }
  return {
    subject,
    viewer,
    circleId,
    circlePath,
    removeMember,
    revertToInvitee,
    reportArrival,
    fetchResponses,
  };
}

function listDisclosures(data: unknown) {
  return [...new Set(JSON.stringify(data).match(DISCLOSURE_PATTERN))];
}

const RESTRICTIONS = {
  'the subject is only invited': ({ subject, revertToInvitee }) => revertToInvitee(subject),
  'the subject has paused': ({ subject, circleId }) => setPaused(subject, circleId, true),
  'the subject was removed': ({ subject, removeMember }) => removeMember(subject),
  'the subject blocks the viewer': ({ subject, viewer }) =>
    subject.callApi('PUT', `/v1/blocks/${viewer.id}`),
  'the viewer is only invited': ({ viewer, revertToInvitee }) => revertToInvitee(viewer),
  'the viewer has paused': ({ viewer, circleId }) => setPaused(viewer, circleId, true),
  'the viewer was removed': ({ viewer, removeMember }) => removeMember(viewer),
  'the viewer blocks the subject': ({ subject, viewer }) =>
    viewer.callApi('PUT', `/v1/blocks/${subject.id}`),
};

it("discloses an active member's position and arrival to another", async () => {
  const { viewer, reportArrival, fetchResponses } = await createSubjectAndViewer();
  const pushToken = await registerPushToken(viewer);

  await reportArrival();

  await viewer.waitForPendingEvents();
  expect(listDisclosures(await fetchResponses())).toEqual(['arrived', String(POSITION.lat)]);
  expect(listDisclosures(viewer.socket.frames)).toEqual(['locations.changed', 'arrived']);
  expect(listDisclosures(await listApnsPushes(pushToken))).toEqual(['arrived']);
});

describe.each(Object.entries(RESTRICTIONS))('when %s', (_description, applyRestriction) => {
  it('discloses no later position or arrival in any response, event or push', async () => {
    const circle = await createSubjectAndViewer();
    const { viewer, reportArrival, fetchResponses } = circle;
    const pushToken = await registerPushToken(viewer);
    await applyRestriction(circle);

    await reportArrival();

    await viewer.waitForPendingEvents();
    const data = [await fetchResponses(), viewer.socket.frames, await listApnsPushes(pushToken)];
    expect(listDisclosures(data)).toEqual([]);
  });

  it("does not disclose that the subject's location is off", async () => {
    const circle = await createSubjectAndViewer();
    await reportPings(circle.subject, [], true);

    await applyRestriction(circle);

    const { body } = await circle.viewer.sendRequest('GET', `${circle.circlePath}/locations`);
    expect(JSON.stringify(body)).not.toContain(circle.subject.id);
  });

  it('withdraws the earlier position and arrival', async () => {
    const circle = await createSubjectAndViewer();
    await circle.reportArrival();

    await applyRestriction(circle);

    expect(listDisclosures(await circle.fetchResponses())).toEqual([]);
  });
});

it('drops a queued arrival push once the subject has paused', async () => {
  const { subject, viewer, circleId, reportArrival } = await createSubjectAndViewer();
  const pushToken = await registerPushToken(viewer);

  await runDuringApnsOutage(async () => {
    await reportArrival();
    await setPaused(subject, circleId, true);
  });

  expect(await listApnsPushes(pushToken)).toEqual([]);
});

it('hides a ping that was recorded before the member joined', async () => {
  const { subject, viewer, circleId, circlePath, revertToInvitee } = await createSubjectAndViewer();
  await revertToInvitee(subject);
  await reportPosition(subject);

  await subject.callApi('POST', `${circlePath}/join`);

  expect(await listLocations(viewer, circleId)).toEqual([]);
});

it('hides a ping that was recorded during a pause and uploaded after it', async () => {
  const { subject, viewer, circleId } = await createSubjectAndViewer();
  await setPaused(subject, circleId, true);
  const ping = createPing(server);
  server.advanceTime(1);
  await setPaused(subject, circleId, false);

  await reportPings(subject, [ping]);

  expect(await listLocations(viewer, circleId)).toEqual([]);
});

it('hides earlier pings at a resume, although the offline pause never arrived', async () => {
  const { subject, viewer, circleId } = await createSubjectAndViewer();
  const ping = createPing(server);
  server.advanceTime(1);
  await setPaused(subject, circleId, false);

  await reportPings(subject, [ping]);

  expect(await listLocations(viewer, circleId)).toEqual([]);
});

it('shows a new member no earlier arrival', async () => {
  const { viewer, circleId, reportArrival } = await createSubjectAndViewer();
  await reportArrival();

  const newMember = await addCircleMember(viewer, circleId);

  expect((await findCircle(newMember, circleId)).events).toMatchObject([{ type: 'joined' }]);
});

it('keeps sharing with one circle while another is paused', async () => {
  const { subject, viewer, circleId } = await createSubjectAndViewer();
  await setPaused(subject, await createCircle(subject), true);

  await reportPosition(subject, POSITION);

  expect(await listLocations(viewer, circleId)).toMatchObject([POSITION]);
});

it('hides the last position of a suspended member, who can no longer pause', async () => {
  const { subject, viewer, circleId } = await createSubjectAndViewer();
  await reportPosition(subject, POSITION);

  await setUserSuspended(server.context.database, subject.phoneNumber, true);

  expect(await listLocations(viewer, circleId)).toEqual([]);
});
