import { locateOnServer } from '@all-one/test-support/locate-content';
import { createDirectConversation, createGroup } from '@all-one/test-support/test-conversations';
import { registerPushToken, startServerWithApns } from '@all-one/test-support/test-push';
import { expect, it } from 'vitest';

const { server, apns, listApnsPushes, retryPushJobs, runDuringApnsOutage, waitForPushJobs } =
  await startServerWithApns();

it.each([
  ['Unregistered', []],
  ['BadDeviceToken', []],
  ['DeviceTokenNotForTopic', ['public.device_tokens']],
])('after the refusal %s, leaves the token in the tables %j', async (reason, expectedTables) => {
  const { sender, recipient, conversationId } = await createDirectConversation(server);
  const pushToken = await registerPushToken(recipient);
  apns.failureReasonByToken.set(pushToken, reason);

  await sender.sendMessage(conversationId);
  await waitForPushJobs();

  expect(await locateOnServer(server, [pushToken])).toEqual(expectedTables);
});

it('sends a push once APNs is reachable again', async () => {
  const { sender, recipient, conversationId } = await createDirectConversation(server);
  const pushToken = await registerPushToken(recipient);

  await runDuringApnsOutage(() => sender.sendMessage(conversationId));

  expect(await listApnsPushes(pushToken)).toHaveLength(1);
});

it('retries only the device whose push failed', async () => {
  const { owner, member, otherMember, conversationId } = await createGroup(server);
  const failingToken = await registerPushToken(member);
  const otherToken = await registerPushToken(otherMember);
  apns.failureReasonByToken.set(failingToken, 'ServiceUnavailable');
  await owner.sendMessage(conversationId);
  await waitForPushJobs();

  apns.failureReasonByToken.delete(failingToken);
  await retryPushJobs();

  expect(await listApnsPushes(failingToken)).toHaveLength(1);
  expect(await listApnsPushes(otherToken)).toHaveLength(1);
});

it('keeps no content in a job that waits for its retry', async () => {
  const { sender, recipient, conversationId } = await createDirectConversation(server);
  await registerPushToken(recipient);

  await runDuringApnsOutage(async () => {
    await sender.sendMessage(conversationId, { body: 'The safe code is 4711' });
    await waitForPushJobs();

    expect(await locateOnServer(server, ['safe code'])).toEqual(['public.messages']);
  });
});
