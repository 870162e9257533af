import type { Command, Message } from '@all-one/protocol';
import createLimit from 'p-limit';
import { submitAssistantRequest } from './features/assistant/submit-request';
import { verifyAccessToken } from './features/auth/tokens';
import { markConversationRead, publishTyping } from './features/memberships/member-activity';
import { changeMessage } from './features/messages/change-message';
import { executeDeleteCommand } from './features/messages/delete-message';
import { executeSendCommand } from './features/messages/send-message';
import { queueReadPushes } from './features/push/push-queue';
import type { ServerContext } from './infrastructure/server-context';
import type { SocketConnection } from './infrastructure/socket/socket-connection';
import type { SocketHandlers } from './infrastructure/socket/socket-session';
import type { Services } from './services';

/**
 * A client requests its snapshot once it is authorized, and authorization waits for the same
 * connection pool. So with this limit, a mass reconnect advances only as fast as snapshots are
 * served, and the pool's queue stays short for the clients that are online.
 */
const MAX_CONCURRENT_AUTHORIZATIONS = 8;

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
  const limitAuthorizations = createLimit(MAX_CONCURRENT_AUTHORIZATIONS);
  return {
    verifyAccessToken: (accessToken) => verifyAccessToken(context, accessToken),
    async authorizeCaller(caller) {
      assertReady();
      await limitAuthorizations(() => services.deviceChecker.assertDeviceExists(caller));
    },
    onOpen: (connection) => services.presencePublisher.setConnectionActive(connection, true),
    onClose(connection) {
      services.presencePublisher.setConnectionActive(connection, false);
      services.presenceSubscriptions.removeSubscription(connection);
    },
    executeCommand: (connection, command) => executeCommand(context, services, connection, command),
  };
}
