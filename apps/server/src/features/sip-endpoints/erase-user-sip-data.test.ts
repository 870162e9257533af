import { locateOnServer } from '@all-one/test-support/locate-content';
import { startTestMediaServer } from '@all-one/test-support/test-media-server';
import { startTestServer } from '@all-one/test-support/test-server';
import {
  createGroupWithSipEndpoint,
  createRingingSipCall,
  endSession,
} from '@all-one/test-support/test-sip';
import { afterAll, expect, it } from 'vitest';

const server = await startTestServer();
afterAll(() => server.stop());
const mediaServer = await startTestMediaServer(server);
afterAll(() => mediaServer.stop());

it("leaves nothing of a deleted account's endpoint and its calls", async () => {
  const { owner, member, endpoint, phoneNumber } = await createGroupWithSipEndpoint(server);
  await endpoint.update({ label: 'Attic phone' });
  await endpoint.authenticate();
  await endpoint.dial(phoneNumber);
  await endpoint.dial(owner.phoneNumber, { callerName: 'Room 12' });

  await member.callApi('DELETE', '/v1/me');
  await server.runDueJobs();

  expect(await locateOnServer(server, [endpoint.id, 'Attic phone', 'Room 12'])).toEqual([]);
});

it('deletes the SIP calls that a deleted account received', async () => {
  const { callee, callId, sessionId } = await createRingingSipCall(server);
  await endSession(server, sessionId);

  await callee.callApi('DELETE', '/v1/me');
  await server.runDueJobs();

  expect(await locateOnServer(server, [callId])).toEqual([]);
});
