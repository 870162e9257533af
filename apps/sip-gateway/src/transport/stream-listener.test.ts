import { once } from 'node:events';
import { connect } from 'node:net';
import { createDeskPhone } from '@all-one/test-support/desk-phone-calls';
import { startServersForFile, startTestSipGateway } from '@all-one/test-support/test-sip-gateway';
import { expect, it, onTestFinished } from 'vitest';
import {
  ANONYMOUS_CONNECTION_TIMEOUT_MS,
  MAX_CONNECTIONS_PER_ADDRESS,
} from '../access/source-limits';

const { server } = await startServersForFile();

async function openConnection(port: number) {
  const socket = connect(port, '127.0.0.1');
  onTestFinished(() => void socket.destroy());
  await once(socket, 'connect');
  return socket.on('error', () => undefined).resume();
}

async function sendPing(socket) {
  socket.write('\r\n\r\n');
  return String(await once(socket, 'data'));
}

it('answers a keep-alive ping', async () => {
  const { config } = await startTestSipGateway(server);

  expect(await sendPing(await openConnection(config.SIP_PORT))).toBe('\r\n');
});

it('closes a connection whose address does not authenticate', async () => {
  const { config, clock } = await startTestSipGateway(server);
  const socket = await openConnection(config.SIP_PORT);
  await sendPing(socket);

  clock.advanceTime(ANONYMOUS_CONNECTION_TIMEOUT_MS);

  await expect.poll(() => socket.closed).toBe(true);
});

it('keeps a connection that has authenticated', async () => {
  const gateway = await startTestSipGateway(server);
  const { phone } = await createDeskPhone(gateway, { transport: 'TLS' });
  await phone.sendRequest('REGISTER');

  gateway.clock.advanceTime(ANONYMOUS_CONNECTION_TIMEOUT_MS);

  expect(await phone.sendRequest('OPTIONS')).toMatchObject({ status: 200 });
});

it('closes only the connections past the limit of an address', async () => {
  const { config } = await startTestSipGateway(server);

  const sockets = await Promise.all(
    Array.from({ length: MAX_CONNECTIONS_PER_ADDRESS + 2 }, () => openConnection(config.SIP_PORT)),
  );

  await expect.poll(() => sockets.filter((socket) => socket.closed).length).toBe(2);
});

it('frees the slots of connections whose TLS handshake has failed', async () => {
  const { config } = await startTestSipGateway(server);
  const sockets = await Promise.all(
    Array.from({ length: MAX_CONNECTIONS_PER_ADDRESS }, () => openConnection(config.SIP_TLS_PORT)),
  );

  sockets.forEach((socket) => socket.write('OPTIONS sip:a SIP/2.0\r\n\r\n'));
  await expect.poll(() => sockets.every((socket) => socket.closed)).toBe(true);

  expect(await sendPing(await openConnection(config.SIP_PORT))).toBe('\r\n');
});

it.each([
  ['an oversized message', 'INVITE sip:a SIP/2.0\r\nContent-Length: 1000000\r\n\r\n'],
  ['too many messages', 'OPTIONS sip:a SIP/2.0\r\n\r\n'.repeat(201)],
])('closes a connection that sends %s', async (_description, text) => {
  const { config } = await startTestSipGateway(server);
  const socket = await openConnection(config.SIP_PORT);

  socket.write(text);

  await expect.poll(() => socket.closed).toBe(true);
});
