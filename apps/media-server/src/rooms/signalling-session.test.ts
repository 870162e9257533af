import { once } from 'node:events';
import { deriveMediaKeys, signToken } from '@all-one/node-service';
import { ROOM_TOKEN_TTL_MS } from '@all-one/server/features/rooms/room-access';
import {
  connectToCall,
  createConnectedCall,
  createRingingCall,
} from '@all-one/test-support/test-calls';
import { startTestMediaServer } from '@all-one/test-support/test-media-server';
import { connectToRoom, TestRoomClient } from '@all-one/test-support/test-room';
import { startTestServer } from '@all-one/test-support/test-server';
import { afterAll, expect, it } from 'vitest';
import { WebSocket } from 'ws';
import { MAX_COMMANDS_PER_HEARTBEAT } from './signalling-session';

const server = await startTestServer();
afterAll(() => server.stop());
const mediaServer = await startTestMediaServer(server);
afterAll(() => mediaServer.stop());

async function joinWithEditedOffer(pattern: RegExp, replacement: string) {
  const { caller, room } = await createRingingCall(server);
  const { connection } = new TestRoomClient(caller, room);
  const offerSdp = await connection.peer.createOffer();
  connection.peer.createOffer = async () => offerSdp.replace(pattern, replacement);
  return connection.open();
}

function sendMuteCommands({ connection }: TestRoomClient, commandCount: number) {
  for (let index = 0; index < commandCount; index++) {
    connection.sendCommand({ type: 'mute', isMuted: true });
  }
}

it.each([
  ['a malformed token', () => 'not a token'],
  ['an access token', ({ caller }) => caller.accessToken],
  [
    "a media server's token",
    () => signToken({}, deriveMediaKeys(server.config.MEDIA_SECRET).mediaServerToken),
  ],
])('refuses %s', async (_description, getToken) => {
  const call = await createRingingCall(server);

  const result = connectToRoom(call.caller, { ...call.room, token: await getToken(call) });

  await expect(result).rejects.toMatchObject({ code: 'unauthorized' });
});

it('refuses an expired token', async () => {
  const { caller, room } = await createRingingCall(server);

  server.advanceTime(ROOM_TOKEN_TTL_MS);

  await expect(connectToRoom(caller, room)).rejects.toMatchObject({ code: 'unauthorized' });
});

it.each([
  ['no SDP', /^.*$/s, 'hello'],
  ['a video section', /m=audio/, 'm=video'],
  ['a repeated mid', /a=mid:1/, 'a=mid:0'],
  ['a section without a mid', /a=mid:0/, ''],
  ['no Opus', /opus/gi, 'PCMU'],
  ['a payload type out of range', /a=rtpmap:111/g, 'a=rtpmap:1111'],
  ['no ICE password', /a=ice-pwd:.*/g, ''],
  ['a truncated fingerprint', /(a=fingerprint:.{20}).*/g, '$1'],
  [
    'an extension id out of range',
    /a=mid:0/,
    '$&\r\na=extmap:99999999999999999999 urn:ietf:params:rtp-hdrext:ssrc-audio-level',
  ],
])('refuses an offer with %s', async (_description, pattern, replacement) => {
  const result = joinWithEditedOffer(pattern, replacement);

  await expect(result).rejects.toMatchObject({ code: 'invalid_request' });
});

it("keeps another room's audio flowing after a malformed offer", async () => {
  const { caller, calleeClient } = await createConnectedCall(server);

  await joinWithEditedOffer(/opus/gi, 'PCMU').catch(() => undefined);

  expect(await calleeClient.audio.listUserIdsHeardWith(caller.id)).toEqual([caller.id]);
});

it('refuses a first frame that is not a join', async () => {
  const socket = new WebSocket(mediaServer.config.MEDIA_PUBLIC_URL);
  await once(socket, 'open');

  socket.send('not JSON');

  const [data] = await once(socket, 'message');
  expect(JSON.parse(data)).toMatchObject({ type: 'error', code: 'invalid_request' });
});

it('disconnects a client that sends an unknown command', async () => {
  const { callerClient } = await createConnectedCall(server);

  callerClient.connection.sendCommand({ type: 'unknown' });

  expect(await callerClient.waitForDisconnectError()).toMatchObject({ code: 'invalid_request' });
});

it('disconnects a client that exceeds the command limit', async () => {
  const { callerClient } = await createConnectedCall(server);

  // The commands can span two intervals.
  sendMuteCommands(callerClient, 2 * MAX_COMMANDS_PER_HEARTBEAT + 1);

  expect(await callerClient.waitForDisconnectError()).toMatchObject({ code: 'rate_limited' });
});

it("replaces a device's earlier connection", async () => {
  const { caller, callerClient, callId } = await createConnectedCall(server);

  const newClient = await connectToCall(caller, callId);

  expect(await callerClient.waitForDisconnectError()).toMatchObject({ name: 'NetworkError' });
  expect(newClient.listParticipants()).toHaveLength(2);
});
