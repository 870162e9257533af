import { createPushToTalkDevice } from '@all-one/test-support/push-to-talk-device';
import { startTestMediaServer } from '@all-one/test-support/test-media-server';
import { connectToRoom } from '@all-one/test-support/test-room';
import { startTestServer } from '@all-one/test-support/test-server';
import { createGroupWithSipEndpoint } from '@all-one/test-support/test-sip';
import { afterAll, expect, it } from 'vitest';

const server = await startTestServer();
afterAll(() => server.stop());
const mediaServer = await startTestMediaServer(server);
afterAll(() => mediaServer.stop());

/** Creates a device whose user's own endpoint is in a group's room. */
async function createDeviceAndEndpoint() {
  const { member, endpoint, conversationId, phoneNumber } =
    await createGroupWithSipEndpoint(server);
  const gatewayClient = await connectToRoom(endpoint, (await endpoint.dial(phoneNumber)).room);
  await gatewayClient.startMicrophone();
  return { device: await createPushToTalkDevice(member), endpoint, gatewayClient, conversationId };
}

it("plays and names the user's own endpoint", async () => {
  const { device, endpoint, gatewayClient, conversationId } = await createDeviceAndEndpoint();

  await gatewayClient.requestSpeakerLock();
  await device.audio.waitForAudioFrom(endpoint.id);

  expect(device.pushToTalk.speakers.getSpeakers()).toEqual([
    { conversationId, userId: device.userId, sipEndpointLabel: 'Front desk' },
  ]);
});

it('counts the endpoint as a listener', async () => {
  const { device, conversationId } = await createDeviceAndEndpoint();
  await device.openConversation(conversationId);

  await device.startTransmission(conversationId);

  expect(device.pushToTalk.getHoldState()).toMatchObject({ listenerCount: 1 });
});
