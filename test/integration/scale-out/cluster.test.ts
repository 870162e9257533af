import { connectToCall, getCall, leaveCall, startCall } from '@all-one/test-support/test-calls';
import {
  createCircleWithMember,
  listLocations,
  reportPosition,
  setPaused,
} from '@all-one/test-support/test-circles';
import { createDirectConversation } from '@all-one/test-support/test-conversations';
import { startTestMediaServer } from '@all-one/test-support/test-media-server';
import { HOME } from '@all-one/test-support/test-positions';
import { connectToPushToTalkRoom, fetchPushToTalkAccess } from '@all-one/test-support/test-room';
import { afterAll, describe, expect, it } from 'vitest';
import { startTestCluster } from './test-cluster';

const cluster = await startTestCluster();
const { server, mediaUrls } = cluster;
afterAll(() => cluster.stop());

/** `localUser` uses the first process, and `remoteUser` the second. */
async function createSplitConversation() {
  const { sender, recipient, conversationId } = await createDirectConversation(server);
  return {
    localUser: sender,
    remoteUser: await cluster.moveToOtherProcess(recipient),
    conversationId,
  };
}

async function createSplitCall(mediaUrl: string) {
  const { localUser, remoteUser, conversationId } = await createSplitConversation();
  const { callId } = await startCall(localUser, conversationId);
  await cluster.assignRoom(callId, conversationId, mediaUrl);
  const caller = await connectToCall(localUser, callId);
  return { caller, callee: await connectToCall(remoteUser, callId), callId };
}

async function createSplitTransmission(mediaUrl: string) {
  const { localUser, remoteUser, conversationId } = await createSplitConversation();
  await cluster.assignRoom(conversationId, conversationId, mediaUrl);
  const speaker = await connectToPushToTalkRoom(localUser, conversationId);
  const listener = await connectToPushToTalkRoom(remoteUser, conversationId);
  const { messageId } = await speaker.requestSpeakerLock();
  await speaker.startMicrophone();
  return { speaker, listener, messageId };
}

it('rings a callee on another process', async () => {
  const { localUser, remoteUser, conversationId } = await createSplitConversation();

  const { callId } = await startCall(localUser, conversationId);

  expect(await remoteUser.socket.waitForFrame('push')).toMatchObject({
    payload: { data: { type: 'call', id: callId } },
  });
});

it('gives one call and one media server to users who call each other at once', async () => {
  const { localUser, remoteUser, conversationId } = await createSplitConversation();

  const [first, second] = await Promise.all(
    [localUser, remoteUser].map((user) => startCall(user, conversationId)),
  );

  expect(second).toMatchObject({ callId: first.callId, room: { url: first.room.url } });
});

it('gives one media server to users who open a push-to-talk room at once', async () => {
  const { localUser, remoteUser, conversationId } = await createSplitConversation();

  const [first, second] = await Promise.all(
    [localUser, remoteUser].map((user) => fetchPushToTalkAccess(user, conversationId)),
  );

  expect(second.url).toBe(first.url);
});

describe.each([
  ['first', mediaUrls[0]],
  ['second', mediaUrls[1]],
])('on the %s media server', (_name, mediaUrl) => {
  it('carries the audio of a call both ways', async () => {
    const { caller, callee } = await createSplitCall(mediaUrl);

    expect(await callee.audio.listUserIdsHeardWith(caller.user.id)).toEqual([caller.user.id]);
    expect(await caller.audio.listUserIdsHeardWith(callee.user.id)).toEqual([callee.user.id]);
  });

  it('disconnects the caller when the callee hangs up', async () => {
    const { caller, callee, callId } = await createSplitCall(mediaUrl);

    await leaveCall(callee.user, callId);

    await caller.waitForDisconnectError();
    expect(await getCall(caller.user, callId)).toMatchObject({ endReason: 'completed' });
  });

  it('announces a speaker and carries their audio', async () => {
    const { speaker, listener } = await createSplitTransmission(mediaUrl);
    const userId = speaker.user.id;

    expect(await listener.user.socket.waitForFrame('speaker.changed')).toMatchObject({ userId });
    expect(await listener.audio.listUserIdsHeardWith(userId)).toEqual([userId]);
  });

  it('denies the speaker lock to a second user', async () => {
    const { listener } = await createSplitTransmission(mediaUrl);

    expect(await listener.requestSpeakerLock()).toMatchObject({ type: 'transmission.denied' });
  });

  it('delivers a transmission as a voice message', async () => {
    const { speaker, listener, messageId } = await createSplitTransmission(mediaUrl);
    await listener.audio.listUserIdsHeardWith(speaker.user.id);

    await speaker.releaseSpeakerLock(messageId);

    await expect
      .poll(() => listener.user.socket.listFrames('message.changed'), { timeout: 25_000 })
      .toMatchObject([{ message: { id: messageId, kind: 'voice' } }]);
  });

  it('disconnects a revoked device from its room', async () => {
    const { listener } = await createSplitTransmission(mediaUrl);
    const { refreshToken } = listener.user;

    await listener.user.callApi('POST', '/v1/auth/revocations', { refreshToken });

    expect(await listener.waitForDisconnectError()).toMatchObject({ code: 'forbidden' });
  });
});

it('continues a call on another media server when its own stops', async () => {
  const thirdMediaServer = await startTestMediaServer(server);
  const { caller, callee, callId } = await createSplitCall(
    thirdMediaServer.config.MEDIA_PUBLIC_URL,
  );
  await thirdMediaServer.stop();

  await connectToCall(caller.user, callId);
  const { audio } = await connectToCall(callee.user, callId);

  expect(await audio.listUserIdsHeardWith(caller.user.id)).toEqual([caller.user.id]);
});

describe('in a circle with a member on another process', () => {
  async function createSplitCircle() {
    const circle = await createCircleWithMember(server);
    const member = await cluster.moveToOtherProcess(circle.member);
    await member.waitForPendingEvents();
    member.socket.frames.length = 0;
    return { ...circle, member };
  }

  it('announces and shows a new location', async () => {
    const { owner, member, circleId } = await createSplitCircle();

    await reportPosition(owner);

    expect(await member.socket.waitForFrame('locations.changed')).toMatchObject({ circleId });
    expect(await listLocations(member, circleId)).toContainEqual(
      expect.objectContaining({ userId: owner.id, ...HOME }),
    );
  });

  it('announces a pause', async () => {
    const { owner, member, circleId } = await createSplitCircle();

    await setPaused(owner, circleId, true);

    expect(await member.listEvents('circles.changed')).toHaveLength(1);
  });

  it('pushes an SOS', async () => {
    const { owner, member, circlePath } = await createSplitCircle();

    await owner.callApi('PUT', `${circlePath}/sos`);

    expect(await member.socket.waitForFrame('push')).toMatchObject({ payload: { to: member.id } });
  });
});
