import { MAX_MESSAGE_LENGTH } from '@all-one/protocol';
import { createDirectConversation } from '@all-one/test-support/test-conversations';
import { expect, it } from 'vitest';
import { startProductionServer } from './support/production-server';

/** 40 kB in UTF-8. */
const LARGEST_BODY = '😀'.repeat(MAX_MESSAGE_LENGTH);
const BATCH_SIZE = 25;
/** The server's limit of 4 MiB, and what the kernel buffers on both sides of the proxy. */
const MAX_UNREAD_BYTES = 32e6;

it('disconnects a client that stops reading, before its unread output grows large', async () => {
  const server = await startProductionServer();
  const { sender, recipient, conversationId } = await createDirectConversation(server);
  const sendLargestMessage = () => sender.sendMessage(conversationId, { body: LARGEST_BODY });
  recipient.socket.webSocket.pause();

  let sentBytes = 0;
  await expect
    .poll(async () => {
      await Promise.all(Array.from({ length: BATCH_SIZE }, sendLargestMessage));
      sentBytes += BATCH_SIZE * Buffer.byteLength(LARGEST_BODY);
      return server.readMetric('all_one_socket_connections');
    })
    .toBe(1);

  expect(sentBytes).toBeLessThan(MAX_UNREAD_BYTES);
});
