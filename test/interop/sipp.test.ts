import { systemClock } from '@all-one/common';
import { CALL_RING_TIMEOUT_MS, MAX_SIP_SESSIONS_PER_GROUP } from '@all-one/protocol';
import { UNKNOWN_NUMBER } from '@all-one/test-support/desk-phone-calls';
import { advanceCallTime, createConnectedCall } from '@all-one/test-support/test-calls';
import { createUserWithSipEndpoint, type TestSipEndpoint } from '@all-one/test-support/test-sip';
import { startServersForFile, startTestSipGateway } from '@all-one/test-support/test-sip-gateway';
import { createTestUser, type TestUser } from '@all-one/test-support/test-user';
import { createToneDevice } from '@all-one/test-support/tone-device';
import { expect, it } from 'vitest';
import { startLossyRelay } from './lossy-relay';
import { runSipp } from './run-sipp';
import {
  CALL_SCENARIO,
  CANCEL_SCENARIO,
  createRefusalScenario,
  createSdp,
  LATE_OFFER_AND_HOLD_SCENARIO,
  REGISTRATION_SCENARIO,
} from './sipp-scenarios';

const { server } = await startServersForFile();
const G722_PAYLOAD_TYPE = 9;

async function startGatewayWithEndpoint() {
  const { config } = await startTestSipGateway(server, {}, systemClock);
  return { port: config.SIP_PORT, endpoint: await createUserWithSipEndpoint(server) };
}

async function createGroupNumber({ id, owner }: TestSipEndpoint, member: TestUser) {
  const request = { type: 'group', title: 'Warehouse', memberIds: [member.id] };
  const group = await owner.callApi('POST', '/v1/conversations', request);
  const { phoneNumber } = await owner.callApi('PUT', `/v1/conversations/${group.id}/sip/number`);
  await owner.callApi('PUT', `/v1/conversations/${group.id}/sip/endpoints/${id}`);
  return phoneNumber;
}

it.each([
  ['200 for REGISTER and OPTIONS', 'UDP', REGISTRATION_SCENARIO],
  ['200 for REGISTER and OPTIONS', 'TCP', REGISTRATION_SCENARIO],
  ['404 for an unknown number', 'UDP', createRefusalScenario(404)],
  ['488 for G.722 alone', 'TCP', createRefusalScenario(488, createSdp(G722_PAYLOAD_TYPE))],
])('gets %s over %s', async (_description, transport, scenario) => {
  const target = await startGatewayWithEndpoint();

  expect(await runSipp({ ...target, scenario, transport, numbers: [UNKNOWN_NUMBER] })).toBe(1);
});

it('gets 486 from a user who is in a call', async () => {
  const target = await startGatewayWithEndpoint();
  const { callee } = await createConnectedCall(server);

  expect(
    await runSipp({
      ...target,
      scenario: createRefusalScenario(486),
      numbers: [callee.phoneNumber],
    }),
  ).toBe(1);
});

it('gets 487 after CANCEL', async () => {
  const target = await startGatewayWithEndpoint();
  const { phoneNumber } = await createTestUser(server);

  expect(await runSipp({ ...target, scenario: CANCEL_SCENARIO, numbers: [phoneNumber] })).toBe(1);
});

it.each([
  [
    'gets 603 when the user declines',
    createRefusalScenario(603),
    (device, { id }) => device.calls.declineCall(id),
  ],
  [
    'gets 480 when nobody answers',
    createRefusalScenario(480),
    () => advanceCallTime(server, CALL_RING_TIMEOUT_MS),
  ],
  [
    'completes a late offer, a hold and an UPDATE',
    LATE_OFFER_AND_HOLD_SCENARIO,
    (device) => device.acceptIncomingCall(),
  ],
])('%s', async (_description, scenario, respondInApp) => {
  const target = await startGatewayWithEndpoint();
  const callee = await createTestUser(server);
  const device = await createToneDevice(callee);

  const result = runSipp({ ...target, scenario, numbers: [callee.phoneNumber] });
  await respondInApp(device, await device.waitForIncomingCall());

  expect(await result).toBe(1);
});

it('gets 503 while the server is stopped', async () => {
  const target = await startGatewayWithEndpoint();
  let callCount;

  await server.restart(async () => {
    callCount = await runSipp({
      ...target,
      scenario: createRefusalScenario(503),
      numbers: [UNKNOWN_NUMBER],
    });
  });

  expect(callCount).toBe(1);
});

it('completes 200 calls while a tenth of the signalling is lost', async () => {
  const { port, endpoint } = await startGatewayWithEndpoint();
  const relay = await startLossyRelay(port, 10);
  const member = await createTestUser(server);
  const numbers = await Promise.all(
    Array.from({ length: 200 / MAX_SIP_SESSIONS_PER_GROUP }, () =>
      createGroupNumber(endpoint, member),
    ),
  );

  const callCount = await runSipp({
    port: relay.port,
    endpoint,
    scenario: CALL_SCENARIO,
    numbers,
    callCount: 200,
  });

  expect(callCount).toBe(200);
  expect(relay.getLossPercent()).toBeGreaterThan(9);
});
