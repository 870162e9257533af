import { type DeleteCommand, hasErrorCode, type Message } from '@all-one/protocol';
import type { ServerContext } from '../../infrastructure/server-context';
import type { SocketConnection } from '../../infrastructure/socket/socket-connection';
import { getMembership } from '../memberships/membership-access';
import { changeMessage } from './change-message';
import { retireMessageIds } from './retired-message-ids';

export async function executeDeleteCommand(
  context: ServerContext,
  connection: SocketConnection,
  command: DeleteCommand,
): Promise<Message> {
  try {
    return await changeMessage(context, connection, command);
  } catch (error) {
    // A cancelled send can still be in flight, on a socket that the client has closed.
    if (hasErrorCode(error, 'not_found')) {
      await getMembership(context.database, command.conversationId, connection.userId);
      await retireMessageIds(context.database, [command.messageId]);
    }
    throw error;
  }
}
