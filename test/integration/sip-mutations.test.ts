import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';
import { createRequest } from '@all-one/sip-gateway/sip/dialog';
import { serializeMessage } from '@all-one/sip-gateway/sip/message';
import {
  createConnectedDeskCall,
  createDeskPhone,
  expectTwoWayAudio,
  UNKNOWN_NUMBER,
  waitForDelivery,
  waitForFinalStatus,
} from '@all-one/test-support/desk-phone-calls';
import { generateMutations } from '@all-one/test-support/mutate-data';
import { startServersForFile, startTestSipGateway } from '@all-one/test-support/test-sip-gateway';
import { expect, it } from 'vitest';
import { createSdpContent } from '../../dev/fakes/sip-phone/fake-sip-call';

// Each test also fails on an uncaught exception, and if the gateway logs an error.

const { server } = await startServersForFile();
/** Small enough for a socket's receive buffer, so that the gateway sees every message. */
const BATCH_SIZE = 10;
const MESSAGE_COUNT = 5000;
const MAX_GROWTH_BYTES_PER_MESSAGE = 400;
const MEDIA_PACKETS = [
  // Audio, audio with a header extension, a key press, and a sender report with a source name.
  `8060000100000001000000aa${'f8fffe'.repeat(4)}`,
  `9060000200000002000000aabede000110ff0000f8fffe`,
  '80e1000300000003000000aa0a8000a0',
  `80c80006000000aa${'00'.repeat(20)}81ca0002000000aa01016100`,
].map((hex) => Buffer.from(hex, 'hex'));

function measureMemoryBytes() {
  setFlagsFromString('--expose-gc');
  const collectGarbage = runInNewContext('gc');
  // The second collection waits until the buffers that the first one found have been freed.
  collectGarbage();
  collectGarbage();
  const { heapUsed, arrayBuffers } = process.memoryUsage();
  return heapUsed + arrayBuffers;
}

async function startGatewayWithLiveCall() {
  const gateway = await startTestSipGateway(server, { SIP_MAX_MESSAGES_PER_SECOND: 1e6 });
  const { call, device } = await createConnectedDeskCall(gateway);
  return { gateway, expectLiveAudio: () => expectTwoWayAudio(call, device) };
}

/** Returns the messages of both sides of a registration and a refused call. */
async function captureMessages(phone) {
  const messages: Buffer[] = [];
  phone.userAgent.filterMessage = (text) => messages.push(Buffer.from(text)) > 0;
  await phone.sendRequest('REGISTER');
  await waitForFinalStatus(await phone.dialNumber(UNKNOWN_NUMBER));
  phone.userAgent.filterMessage = () => true;
  return messages;
}

/** Has an unlisted address, so that a mutated port cannot direct audio to another socket. */
function createOffer(call) {
  return call.audio.createSdp().replaceAll('127.0.0.1', '0.0.0.0');
}

/** The gateway must answer `phone` after each batch, so a stall makes the test time out. */
async function sendMutations(phone, seed: number, mutationCount: number, sendMutation) {
  for (const [index, mutateData] of generateMutations(seed, mutationCount).entries()) {
    await sendMutation(mutateData, index);
    if (index % BATCH_SIZE === 0) await waitForDelivery(phone);
  }
}

it('retains no memory for mutated messages, and keeps the audio of a call', async () => {
  const { gateway, expectLiveAudio } = await startGatewayWithLiveCall();
  const { phone } = await createDeskPhone(gateway);
  const messages = await captureMessages(phone);
  const sendMutation = (mutateData, index) =>
    phone.userAgent.getFlow().sendData(mutateData(messages[index % messages.length]));
  await sendMutations(phone, 1, MESSAGE_COUNT / 3, sendMutation);
  const initialBytes = measureMemoryBytes();

  await sendMutations(phone, 2, MESSAGE_COUNT, sendMutation);

  const growthBytes = measureMemoryBytes() - initialBytes;
  expect(growthBytes).toBeLessThan(MESSAGE_COUNT * MAX_GROWTH_BYTES_PER_MESSAGE);
  await expectLiveAudio();
});

it('keeps the audio of a call during mutated requests within another', async () => {
  const { gateway, expectLiveAudio } = await startGatewayWithLiveCall();
  const { phone, call } = await createConnectedDeskCall(gateway);
  const content = createSdpContent(createOffer(call), {
    supported: 'timer',
    'session-expires': '600;refresher=uas',
  });

  await sendMutations(phone, 3, 500, (mutateData) =>
    call.dialog.flow.sendData(
      mutateData(serializeMessage(createRequest(call.dialog, 'UPDATE', content))),
    ),
  );

  await expectLiveAudio();
});

it('accepts or refuses each mutated offer', async () => {
  const { gateway, expectLiveAudio } = await startGatewayWithLiveCall();
  const { phone, call } = await createConnectedDeskCall(gateway, {
    transport: 'TCP',
    isEncrypted: true,
  });
  const offer = Buffer.from(`${createOffer(call)}m=video 0 RTP/AVP 96\r\n`);
  const statuses = new Set();

  await sendMutations(phone, 4, 500, async (mutateData) => {
    const sdp = mutateData(offer).toString('ascii');
    statuses.add((await call.sendRequest('UPDATE', createSdpContent(sdp))).status);
  });

  expect([200, 413, 488]).toEqual(expect.arrayContaining([...statuses]));
  expect([...statuses]).toEqual(expect.arrayContaining([200, 488]));
  await expectLiveAudio();
});

it('keeps the audio of a call during mutated RTP and RTCP in another', async () => {
  const { gateway, expectLiveAudio } = await startGatewayWithLiveCall();
  const { phone, call } = await createConnectedDeskCall(gateway, { codecName: 'OPUS' });

  await sendMutations(phone, 5, 500, (mutateData, index) =>
    call.audio.sendData(mutateData(MEDIA_PACKETS[index % MEDIA_PACKETS.length])),
  );

  await expectLiveAudio();
});

it('does not stall on an RTP header that claims the largest extension', async () => {
  const { call, device } = await createConnectedDeskCall(await startTestSipGateway(server));

  call.audio.sendData(Buffer.from('9000000100000001000000aabedeffff', 'hex'));

  await expectTwoWayAudio(call, device);
});

it('does not answer a datagram with a 60 kB header, and answers the next', async () => {
  const { phone } = await createDeskPhone(await startTestSipGateway(server));
  const oversizedRequest = phone.sendRequest('OPTIONS', {
    headers: { accept: 'a'.repeat(60_000) },
  });

  const response = await Promise.race([oversizedRequest, phone.sendRequest('SUBSCRIBE')]);

  expect(response.headers.cseq.method).toBe('SUBSCRIBE');
});
