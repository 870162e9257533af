import {
  createConnectedDeskCall,
  createDeskPhone,
  createRingingDeskCall,
  expectTwoWayAudio,
  UNKNOWN_NUMBER,
  waitForCallState,
  waitForFinalStatus,
} from '@all-one/test-support/desk-phone-calls';
import { createConnectedCall, listCalls } from '@all-one/test-support/test-calls';
import { startServersForFile, startTestSipGateway } from '@all-one/test-support/test-sip-gateway';
import { createTestUser } from '@all-one/test-support/test-user';
import { expect, it } from 'vitest';

const { server, mediaServer } = await startServersForFile();

it("rings the user with the endpoint's label and the caller's name", async () => {
  const gateway = await startTestSipGateway(server);

  const { device } = await createRingingDeskCall(gateway, { displayName: 'Zoë "Z" Müller' });

  expect(device.calls.getIncomingCall().sipCaller).toMatchObject({
    endpointLabel: 'Front desk',
    callerName: 'Zoë "Z" Müller',
  });
});

it('accepts a number that is dialled with a space', async () => {
  const { phone } = await createDeskPhone(await startTestSipGateway(server));
  const { phoneNumber } = await createTestUser(server);

  const call = await phone.dialNumber(`${phoneNumber.slice(0, 4)} ${phoneNumber.slice(4)}`);

  await waitForCallState(call, 'ringing');
});

it.each([UNKNOWN_NUMBER, 'alice', '\0', '1'.repeat(400)])(
  'responds 404 for unknown number %#',
  async (number) => {
    const { phone } = await createDeskPhone(await startTestSipGateway(server));

    expect(await waitForFinalStatus(await phone.dialNumber(number))).toBe(404);
  },
);

it('responds 486 for a user who is in a call', async () => {
  const { phone } = await createDeskPhone(await startTestSipGateway(server));
  const { callee } = await createConnectedCall(server);

  expect(await waitForFinalStatus(await phone.dialNumber(callee.phoneNumber))).toBe(486);
});

it.each([
  ['no_common_codec', (sdp) => sdp.replace('PCMU', 'G722')],
  ['unsupported_encryption', (sdp) => sdp.replace('RTP/AVP', 'UDP/TLS/RTP/SAVPF')],
])('responds 488 without ringing, and records %s', async (outcome, createBody) => {
  const { endpoint, phone } = await createDeskPhone(await startTestSipGateway(server));
  const callee = await createTestUser(server);

  const call = await phone.dialNumber(callee.phoneNumber, { createBody });

  expect(await waitForFinalStatus(call)).toBe(488);
  await expect.poll(() => endpoint.listOutcomes()).toEqual([outcome]);
  expect(await listCalls(callee)).toEqual([]);
});

it('responds 503 while no media server runs', async () => {
  const { phone } = await createDeskPhone(await startTestSipGateway(server));
  const callee = await createTestUser(server);
  let status;

  await mediaServer.restart(async () => {
    status = await waitForFinalStatus(await phone.dialNumber(callee.phoneNumber));
  });

  expect(status).toBe(503);
});

it('finds the offer in a multipart body', async () => {
  const { call, device } = await createConnectedDeskCall(await startTestSipGateway(server), {
    headers: { 'content-type': 'multipart/mixed; boundary="next part"' },
    createBody: (sdp) =>
      '--next part\r\nContent-Type: application/isup\r\n\r\n\x01\x00\r\n' +
      `--next part\r\nContent-Type: application/sdp\r\n\r\n${sdp}\r\n--next part--\r\n`,
  });

  await expectTwoWayAudio(call, device);
});

it.each(['SIP_MAX_CALLS', 'SIP_MAX_CALLS_PER_ENDPOINT'])('responds 503 at %s', async (name) => {
  const gateway = await startTestSipGateway(server, { [name]: 1 });
  const { endpoint, phone } = await createRingingDeskCall(gateway);

  expect(await waitForFinalStatus(await phone.dialNumber(UNKNOWN_NUMBER))).toBe(503);
  await expect.poll(() => endpoint.listOutcomes()).toContain('gateway_full');
});

it("does not count another endpoint's calls toward SIP_MAX_CALLS_PER_ENDPOINT", async () => {
  const gateway = await startTestSipGateway(server, { SIP_MAX_CALLS_PER_ENDPOINT: 1 });
  await createRingingDeskCall(gateway);
  const { phone } = await createDeskPhone(gateway);

  expect(await waitForFinalStatus(await phone.dialNumber(UNKNOWN_NUMBER))).toBe(404);
});

it('counts neither ended nor refused calls toward SIP_MAX_CALLS', async () => {
  const gateway = await startTestSipGateway(server, { SIP_MAX_CALLS: 1 });
  const { phone, call } = await createConnectedDeskCall(gateway);
  await call.hangUp();
  await waitForFinalStatus(await phone.dialNumber(UNKNOWN_NUMBER));

  expect(await waitForFinalStatus(await phone.dialNumber(UNKNOWN_NUMBER))).toBe(404);
});
