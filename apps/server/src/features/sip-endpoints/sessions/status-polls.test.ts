import { CALL_RING_TIMEOUT_MS } from '@all-one/protocol';
import { advanceCallTime, joinCall, leaveCall } from '@all-one/test-support/test-calls';
import { startTestMediaServer } from '@all-one/test-support/test-media-server';
import { connectToRoom } from '@all-one/test-support/test-room';
import { startTestServer } from '@all-one/test-support/test-server';
import {
  createRingingSipCall,
  getSessionStatus,
  sendGatewayRequest,
} from '@all-one/test-support/test-sip';
import { afterAll, expect, it, onTestFinished, vi } from 'vitest';
import { SipStatusPolls } from './status-polls';

const server = await startTestServer();
afterAll(() => server.stop());
const mediaServer = await startTestMediaServer(server);
afterAll(() => mediaServer.stop());

it('reports an answer to a poll on another server process, by event', async () => {
  const otherProcess = await server.startProcess();
  onTestFinished(() => otherProcess.stop());
  const { callee, callId, sessionId } = await createRingingSipCall(server);
  const path = `/sessions/${sessionId}?knownState=ringing`;
  const poll = sendGatewayRequest(server, 'GET', path, undefined, otherProcess.url);
  await callee.waitForPendingEvents();
  const answerPolls = vi.spyOn(SipStatusPolls.prototype, 'answerPolls');

  await joinCall(callee, callId);

  expect((await poll).body).toEqual({ state: 'live', endReason: null });
  await expect.poll(() => answerPolls).toHaveBeenCalledWith(sessionId);
});

it('reports a decline', async () => {
  const { callee, callId, sessionId } = await createRingingSipCall(server);
  const poll = getSessionStatus(server, sessionId, 'ringing');

  await leaveCall(callee, callId);

  expect(await poll).toEqual({ state: 'ended', endReason: 'declined' });
});

it("reports the callee's hang-up", async () => {
  const { callee, callId, sessionId } = await createRingingSipCall(server);
  await joinCall(callee, callId);
  const poll = getSessionStatus(server, sessionId, 'live');

  await leaveCall(callee, callId);

  expect(await poll).toEqual({ state: 'ended', endReason: 'completed' });
});

it('keeps waiting after a late event for the known state', async () => {
  const { callee, callId, sessionId } = await createRingingSipCall(server);
  const statusPolls = new SipStatusPolls(server.context.database);
  const poll = statusPolls.waitForStatus(sessionId, 'ringing');

  statusPolls.answerPolls(sessionId);
  await leaveCall(callee, callId);
  statusPolls.answerPolls(sessionId);

  expect(await poll).toEqual({ state: 'ended', endReason: 'declined' });
});

it.each([
  [CALL_RING_TIMEOUT_MS - 1, null],
  [CALL_RING_TIMEOUT_MS, 'missed'],
])('after %i ms of ringing, reports endReason=%s', async (durationMs, endReason) => {
  const { endpoint, room, sessionId } = await createRingingSipCall(server);
  await connectToRoom(endpoint, room);

  await advanceCallTime(server, durationMs);

  expect(await getSessionStatus(server, sessionId)).toMatchObject({ endReason });
});
