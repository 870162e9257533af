import { buildCallPush } from './features/calls/call-push';
import { buildCirclePush } from './features/circles/circle-push';
import { buildMessagePush } from './features/messages/message-push';
import type { QueuedPush } from './infrastructure/jobs';
import type { DevicePush } from './infrastructure/push-provider';
import type { ServerContext } from './infrastructure/server-context';

export async function buildDevicePush(
  context: ServerContext,
  queuedPush: QueuedPush,
  userId: string,
): Promise<DevicePush | null> {
  switch (queuedPush.reason) {
    case 'messageCreated':
    case 'messageChanged':
      return buildMessagePush(context, queuedPush, userId);
    case 'callRinging':
    case 'callRingEnded':
      return buildCallPush(context, queuedPush, userId);
    case 'circleEvent':
    case 'sosStarted':
      return buildCirclePush(context, queuedPush, userId);
    case 'conversationRead':
      return { type: 'background' };
  }
}
