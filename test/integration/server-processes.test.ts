import { randomUUID } from 'node:crypto';
import { UNAUTHORIZED_CLOSE_CODE } from '@all-one/protocol';
import {
  PROCESS_TIMEOUT_SECONDS,
  savePresences,
} from '@all-one/server/features/presence/presence-repository';
import { LISTENER_APPLICATION_NAME } from '@all-one/server/infrastructure/events/event-listener';
import { RETRY_CLOSE_CODE } from '@all-one/server/infrastructure/socket/connection-registry';
import { createDirectConversation } from '@all-one/test-support/test-conversations';
import { sendImage } from '@all-one/test-support/test-images';
import { startTestServer } from '@all-one/test-support/test-server';
import { TestSocket } from '@all-one/test-support/test-socket';
import { createTestUser } from '@all-one/test-support/test-user';
import { waitUntil } from '@all-one/test-support/wait-until';
import { afterAll, describe, expect, it, onTestFinished } from 'vitest';

const server = await startTestServer();
const otherProcess = await server.startProcess();
afterAll(async () => {
  await otherProcess.stop();
  await server.stop();
});

/** The recipient's only socket, `remoteSocket`, is on the other process. */
async function createSplitConversation() {
  const conversation = await createDirectConversation(server);
  await conversation.recipient.socket.close();
  const remoteSocket = await TestSocket.connect(
    otherProcess.url,
    conversation.recipient.accessToken,
  );
  return { ...conversation, remoteSocket };
}

it('delivers a message to a socket on another process', async () => {
  const { sender, remoteSocket, conversationId } = await createSplitConversation();

  const message = await sendImage(sender, conversationId);

  expect(await remoteSocket.waitForFrame('message.changed')).toMatchObject({ message });
});

it('delivers a deletion to a socket on another process', async () => {
  const { sender, remoteSocket, conversationId } = await createSplitConversation();

  const { message } = await sender.changeMessage(await sender.sendMessage(conversationId), {
    type: 'message.delete',
  });

  await expect.poll(() => remoteSocket.frames).toContainEqual({ type: 'message.changed', message });
});

it('relays typing to a socket on another process', async () => {
  const { sender, remoteSocket, conversationId } = await createSplitConversation();

  await sender.executeCommand({ type: 'conversation.typing', conversationId });

  expect(await remoteSocket.waitForFrame('conversation.typing')).toMatchObject({
    userId: sender.id,
  });
});

it.each([
  ['closes', (socket) => socket.close()],
  [
    'becomes inactive',
    (socket) =>
      socket.executeCommand({ type: 'presence.update', isActive: false, conversationId: null }),
  ],
])(
  'shows a user as online until their socket on another process %s',
  async (_name, endPresence) => {
    const { sender, recipient, remoteSocket, conversationId } = await createSplitConversation();
    const getOnlineUserIds = await sender.watchPresence(conversationId);
    await expect.poll(getOnlineUserIds).toEqual([recipient.id]);

    await endPresence(remoteSocket);

    await expect.poll(getOnlineUserIds).toEqual([]);
  },
);

it("closes a revoked device's socket on another process", async () => {
  const { recipient, remoteSocket } = await createSplitConversation();

  await recipient.callApi('POST', '/v1/auth/revocations', { refreshToken: recipient.refreshToken });

  expect(await remoteSocket.waitForCloseCode()).toBe(UNAUTHORIZED_CLOSE_CODE);
});

it('removes the online state that a crashed process left behind', async () => {
  const { sender, recipient, conversationId } = await createDirectConversation(server);
  await recipient.socket.close();
  const crashedId = randomUUID();
  await server.queryRows('INSERT INTO server_processes (id) VALUES ($1)', [crashedId]);
  await savePresences(server.context.database, crashedId, [recipient.id], [recipient.id]);
  const getOnlineUserIds = await sender.watchPresence(conversationId);
  await expect.poll(getOnlineUserIds).toEqual([recipient.id]);

  await server.queryRows(
    'UPDATE server_processes SET heartbeat_at = now() - make_interval(secs => $2) WHERE id = $1',
    [crashedId, PROCESS_TIMEOUT_SECONDS],
  );
  const replacement = await server.startProcess();
  onTestFinished(() => replacement.stop());

  await expect.poll(getOnlineUserIds).toEqual([]);
});

describe('when the processes lose their event listeners', () => {
  async function terminateListeners(socket: TestSocket) {
    await server.queryRows(
      'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND application_name = $1',
      [LISTENER_APPLICATION_NAME],
    );
    await socket.waitForCloseCode();
    for (const { url } of [server, otherProcess]) {
      await waitUntil(async () => (await fetch(`${url}/health`)).ok);
    }
  }

  it('closes the sockets, so that clients catch up', async () => {
    const { remoteSocket } = await createSplitConversation();

    await terminateListeners(remoteSocket);

    expect(remoteSocket.closeCode).toBe(RETRY_CLOSE_CODE);
  });

  it('delivers events again once they report ready', async () => {
    await terminateListeners((await createTestUser(server)).socket);
    const { sender, remoteSocket, conversationId } = await createSplitConversation();

    const message = await sender.sendMessage(conversationId);

    expect(await remoteSocket.waitForFrame('message.changed')).toMatchObject({ message });
  });
});
