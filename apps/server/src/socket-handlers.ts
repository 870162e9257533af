import type { Command, Message } from '@all-one/protocol';
import { submitAssistantRequest } from './features/assistant/submit-request';
import { verifyAccessToken } from './features/auth/tokens';
import { markConversationRead, publishTyping } from './features/memberships/member-activity';
import { changeMessage } from './features/messages/change-message';
import { executeDeleteCommand } from './features/messages/delete-message';
import { executeSendCommand } from './features/messages/send-message';
import { queueReadPushes } from './features/push/push-queue';
import type { ServerContext } from './infrastructure/server-context';
import { AdmissionQueue } from './infrastructure/socket/admission-queue';
import type { SocketConnection } from './infrastructure/socket/socket-connection';
import type { SocketHandlers } from './infrastructure/socket/socket-session';
import type { Services } from './services';

async function executeCommand(
  context: ServerContext,
  services: Services,
  connection: SocketConnection,
  command: Command,
): Promise<Message | void> {
  const { database, rateLimiter } = context;
  const { userId } = connection;
  const limitName = command.type.startsWith('message.') ? 'messageCommands' : 'statusCommands';
  await rateLimiter.consumeLimit(limitName, userId);

  switch (command.type) {
    case 'message.send':
    case 'message.forward':
      return executeSendCommand(
        context,
        services.messageWriter,
        connection,
        command,
        submitAssistantRequest,
      );
    case 'message.delete':
      return executeDeleteCommand(context, connection, command);
    case 'message.edit':
    case 'message.react':
      return changeMessage(context, connection, command);
    case 'conversation.read':
      await markConversationRead(database, userId, command);
      return queueReadPushes(database, connection, command.conversationId);
    case 'conversation.typing':
      return publishTyping(database, userId, command.conversationId);
    case 'presence.update':
      services.presencePublisher.setConnectionActive(connection, command.isActive);
      return services.presenceSubscriptions.setSubscription(connection, command.conversationId);
  }
}

export function createSocketHandlers(
  context: ServerContext,
  services: Services,
  assertReady: () => void,
): SocketHandlers {
  const admissionQueue = new AdmissionQueue();
  return {
    verifyAccessToken: (accessToken) => verifyAccessToken(context, accessToken),
    authorizeCaller: (connection) =>
      admissionQueue.admitConnection(connection, async () => {
        assertReady();
        await services.deviceChecker.assertDeviceExists(connection);
      }),
    onOpen: (connection) => services.presencePublisher.setConnectionActive(connection, true),
    onClose(connection) {
      services.presencePublisher.setConnectionActive(connection, false);
      services.presenceSubscriptions.removeSubscription(connection);
    },
    executeCommand: (connection, command) => executeCommand(context, services, connection, command),
  };
}
