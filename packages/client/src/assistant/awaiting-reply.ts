import type { LocalMessage } from '../messages/local-message';

/**
 * Whether the server has a request that it has neither answered nor failed. It ends requests in
 * order, so only the newest one matters.
 */
export function isAwaitingReply(messages: LocalMessage[]): boolean {
  const request = messages.findLast(
    ({ isOwn, sequence, deletedAt }) => isOwn && sequence !== null && deletedAt === null,
  );
  if (request?.status !== 'sent') return false;
  return !messages.some(
    ({ systemEvent }) =>
      systemEvent?.type === 'assistant_failed' && systemEvent.requestId === request.id,
  );
}
