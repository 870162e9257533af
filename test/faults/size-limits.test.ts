import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createRingingCall } from '@all-one/test-support/test-calls';
import { createCircle } from '@all-one/test-support/test-circles';
import { createDirectConversation } from '@all-one/test-support/test-conversations';
import { TestRoomClient } from '@all-one/test-support/test-room';
import { createSendCommand, createTestUser } from '@all-one/test-support/test-user';
import { describe, expect, it, onTestFinished } from 'vitest';
import { WebSocket } from 'ws';
import { startProductionMediaServer } from './support/production-media-server';
import { startProductionServerForFile } from './support/production-server';
import { sendJsonText } from './support/send-json-text';

const MAX_SIZE_BYTES = 128 * 1024;
const MESSAGE_TOO_BIG_CLOSE_CODE = 1009;

const server = await startProductionServerForFile();
await startProductionMediaServer(server);
const { sender: user, recipient, conversationId } = await createDirectConversation(server);
const circleId = await createCircle(user);

/** Each character is one code point, two UTF-16 code units and four bytes. */
function createText(length: number) {
  return '😀'.repeat(length);
}

function createRefusal(limit: number, code = 'invalid_request') {
  return { code, message: expect.stringMatching(`\\b${limit}\\b`) };
}

it('limits a message to 10,000 characters', async () => {
  const sendText = (length: number) =>
    user.socket.executeCommand(createSendCommand(conversationId, { body: createText(length) }));

  expect((await sendText(10_000)).message.body).toBe(createText(10_000));
  expect(await sendText(10_001)).toMatchObject(createRefusal(10_000));
});

it.each([
  {
    resource: 'group',
    method: 'POST',
    path: '/v1/conversations',
    createBody: (title) => ({ type: 'group', title, memberIds: [recipient.id] }),
  },
  { resource: 'circle', method: 'POST', path: '/v1/circles', createBody: (name) => ({ name }) },
  {
    resource: 'geofence',
    method: 'PUT',
    path: `/v1/circles/${circleId}/geofences/${randomUUID()}`,
    createBody: (name) => ({ name, lat: 60, lng: 25, radiusMeters: 100 }),
  },
  {
    resource: 'SIP endpoint',
    method: 'POST',
    path: '/v1/sip-endpoints',
    createBody: (label) => ({ label, allowedIps: [] }),
  },
])('limits the name of a $resource to 60 characters', async ({ method, path, createBody }) => {
  const sendName = (length: number) =>
    user.sendRequest(method, path, createBody(createText(length)));

  expect((await sendName(60)).status).toBeLessThan(300);
  expect((await sendName(61)).body).toEqual(createRefusal(60));
});

it('limits a SIP endpoint to 20 allowed addresses', async () => {
  const createEndpoint = (length: number) =>
    user.sendRequest('POST', '/v1/sip-endpoints', {
      label: 'Front desk',
      allowedIps: Array.from({ length }, (_, index) => `127.0.1.${index}`),
    });

  expect((await createEndpoint(20)).body.allowedIps).toHaveLength(20);
  expect((await createEndpoint(21)).body).toEqual(createRefusal(20));
});

it('limits a JSON body to 128 KiB', async () => {
  const sendBody = (sizeBytes: number) =>
    sendJsonText(user, 'PATCH', '/v1/me', '{}'.padEnd(sizeBytes));

  expect((await sendBody(MAX_SIZE_BYTES)).status).toBe(200);
  expect((await sendBody(MAX_SIZE_BYTES + 1)).body).toEqual(
    createRefusal(MAX_SIZE_BYTES, 'payload_too_large'),
  );
});

async function sendCommandFrame(sizeBytes: number) {
  const { webSocket } = (await createTestUser(server)).socket;
  const command = { type: 'presence.update', isActive: true, conversationId: null, requestId: 1 };
  webSocket.send(JSON.stringify(command).padEnd(sizeBytes));
  return webSocket;
}

/** Sends a real offer to the media server. Its session name pads the frame to `sizeBytes`. */
async function sendOfferFrame(sizeBytes: number) {
  const { caller, room } = await createRingingCall(server);
  const offerSdp = await new TestRoomClient(caller, room).connection.peer.createOffer();
  const frame = JSON.stringify({ type: 'join', token: room.token, offerSdp });
  const webSocket = new WebSocket(room.url);
  onTestFinished(() => webSocket.terminate());
  await once(webSocket, 'open');
  webSocket.send(frame.replace('\\ns=', `$&${'a'.repeat(sizeBytes - frame.length)}`));
  return webSocket;
}

describe.each([
  ['a command', sendCommandFrame, 'ack'],
  ['an SDP offer', sendOfferFrame, 'answer'],
])('the frame of %s', (_name, sendFrame, responseType) => {
  it('is answered at 128 KiB', async () => {
    const frameTypes = [];

    const webSocket = await sendFrame(MAX_SIZE_BYTES);
    webSocket.on('message', (data) => frameTypes.push(JSON.parse(data).type));

    await expect.poll(() => frameTypes).toContain(responseType);
  });

  it('closes the socket above 128 KiB', async () => {
    const webSocket = await sendFrame(MAX_SIZE_BYTES + 1);

    const [closeCode, reason] = await once(webSocket, 'close');

    expect(closeCode).toBe(MESSAGE_TOO_BIG_CLOSE_CODE);
    expect(String(reason)).toContain(MAX_SIZE_BYTES);
  });
});
