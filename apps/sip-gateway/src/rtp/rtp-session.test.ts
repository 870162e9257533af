import { Socket } from 'node:dgram';
import { MINUTE_MS } from '@all-one/protocol';
import {
  createConnectedDeskCall,
  expectTwoWayAudio,
  openUdpSocket,
  waitForCallState,
  waitForDelivery,
  waitForTone,
} from '@all-one/test-support/desk-phone-calls';
import { listCalls } from '@all-one/test-support/test-calls';
import { startServersForFile, startTestSipGateway } from '@all-one/test-support/test-sip-gateway';
import { waitUntil } from '@all-one/test-support/wait-until';
import { expect, it, onTestFinished, vi } from 'vitest';
import { RtcpPacketConverter } from 'werift-rtp';
import { DESK_PHONE_TONE_HZ } from '../../../../dev/fakes/sip-phone/fake-phone-audio';
import { INACTIVITY_TIMEOUT_MS, REPORT_INTERVAL_MS } from './rtp-session';

const { server } = await startServersForFile();

function advanceReportIntervals({ clock }, durationMs: number) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += REPORT_INTERVAL_MS) {
    clock.advanceTime(REPORT_INTERVAL_MS);
  }
}

/** Collects what this process sends to `address`. On macOS, no socket can bind 127.0.0.2. */
function interceptDatagrams(address: string) {
  const datagrams = [];
  const { send } = Socket.prototype;
  const spy = vi.spyOn(Socket.prototype, 'send').mockImplementation(function (data, ...options) {
    if (options.includes(address)) datagrams.push(data);
    else send.call(this, data, ...options);
  });
  onTestFinished(() => spy.mockRestore());
  return datagrams;
}

it.each([
  { codecName: 'PCMU', isEncrypted: false },
  { codecName: 'PCMA', isEncrypted: false },
  { codecName: 'OPUS', isEncrypted: false },
  { codecName: 'PCMU', isEncrypted: true },
  { codecName: 'OPUS', isEncrypted: true },
])('carries a tone both ways in $codecName with isEncrypted=$isEncrypted', async (options) => {
  const { call, device } = await createConnectedDeskCall(
    await startTestSipGateway(server),
    options,
  );

  await expectTwoWayAudio(call, device);
});

it('sends audio to the port that the phone sends from, not the one that it advertises', async () => {
  const advertisedAddress = (await openUdpSocket()).socket.address();

  const { call, device } = await createConnectedDeskCall(await startTestSipGateway(server), {
    advertisedAddress,
  });

  await expectTwoWayAudio(call, device);
});

it.each([
  ['is not listed', ['127.0.0.1']],
  ['is listed, but has sent nothing', ['127.0.0.0/24']],
])('sends nothing to an advertised address that %s', async (_description, allowedIps) => {
  const advertisedAddress = { address: '127.0.0.2', port: 4000 };
  const datagrams = interceptDatagrams(advertisedAddress.address);

  const { call, device } = await createConnectedDeskCall(await startTestSipGateway(server), {
    allowedIps,
    advertisedAddress,
  });

  await expectTwoWayAudio(call, device);
  expect(datagrams).toEqual([]);
});

it('sends the first packet to a phone that advertises its own address', async () => {
  const { socket, datagrams } = await openUdpSocket();

  await createConnectedDeskCall(await startTestSipGateway(server), {
    advertisedAddress: socket.address(),
  });

  await expect.poll(() => datagrams).not.toEqual([]);
});

it('sends no audio to a phone on hold', async () => {
  const { call, device } = await createConnectedDeskCall(await startTestSipGateway(server));
  await call.setDirection('sendonly');
  await waitForTone(device, DESK_PHONE_TONE_HZ);
  const onPacket = vi.fn();

  call.audio.socket.on('message', onPacket);
  await waitForTone(device, DESK_PHONE_TONE_HZ);

  expect(onPacket).not.toHaveBeenCalled();
});

it('sends silence while the user is muted', async () => {
  const { call, device } = await createConnectedDeskCall(await startTestSipGateway(server));
  await expectTwoWayAudio(call, device);

  device.calls.setMuted(true);

  await expect.poll(() => call.audio.toneDetector.currentToneHz).toBeNull();
});

it('reports what it has sent and received to the RTCP port', async () => {
  const gateway = await startTestSipGateway(server);
  const { socket, datagrams } = await openUdpSocket();
  const { call, device } = await createConnectedDeskCall(gateway, {
    createBody: (sdp) => sdp.replace('rtcp-mux', `rtcp:${socket.address().port}`),
  });
  await expectTwoWayAudio(call, device);

  gateway.clock.advanceTime(REPORT_INTERVAL_MS);

  const [report, description] = RtcpPacketConverter.deSerialize(
    await waitUntil(() => datagrams[0]),
  );
  expect(report.senderInfo.octetCount).toBe(160 * report.senderInfo.packetCount);
  expect(report.reports).toMatchObject([{ packetsLost: 0 }]);
  expect(description.chunks).toMatchObject([{ source: report.ssrc }]);
});

it('ends a call after a minute without packets', async () => {
  const gateway = await startTestSipGateway(server);
  const { endpoint, call } = await createConnectedDeskCall(gateway);

  advanceReportIntervals(gateway, INACTIVITY_TIMEOUT_MS + REPORT_INTERVAL_MS);

  await waitForCallState(call, 'ended');
  await expect.poll(() => endpoint.listOutcomes()).toEqual(['no_audio']);
});

it('restarts the inactivity timeout at each packet', async () => {
  const gateway = await startTestSipGateway(server);
  const { call, device } = await createConnectedDeskCall(gateway);

  advanceReportIntervals(gateway, INACTIVITY_TIMEOUT_MS);
  await expectTwoWayAudio(call, device);
  advanceReportIntervals(gateway, INACTIVITY_TIMEOUT_MS);

  expect(await call.sendRequest('OPTIONS')).toMatchObject({ status: 200 });
});

it('resumes the same call after two minutes on hold', async () => {
  const gateway = await startTestSipGateway(server);
  const { phone, call, device, callee } = await createConnectedDeskCall(gateway, {
    isEncrypted: true,
  });
  await call.setDirection('sendonly');
  await waitForDelivery(phone);

  advanceReportIntervals(gateway, 2 * MINUTE_MS);
  await call.setDirection('sendrecv');

  await expectTwoWayAudio(call, device);
  expect(await listCalls(callee)).toMatchObject([{ state: 'live' }]);
});
