import { RequestDispatcher } from './features/assistant/request-dispatcher';
import { DeviceChecker } from './features/auth/device-checker';
import { MessageWriter } from './features/messages/message-writer';
import { PresencePublisher } from './features/presence/presence-publisher';
import { PresenceSubscriptions } from './features/presence/presence-subscriptions';
import { ControlSockets } from './features/rooms/control-sockets';
import { SipStatusPolls } from './features/sip-endpoints/sessions/status-polls';
import type { ServerContext } from './infrastructure/server-context';

/** The parts of features that keep state in this process. All other feature code is functions. */
export interface Services {
  assistantRequests: RequestDispatcher;
  deviceChecker: DeviceChecker;
  messageWriter: MessageWriter;
  presencePublisher: PresencePublisher;
  presenceSubscriptions: PresenceSubscriptions;
  controlSockets: ControlSockets;
  sipStatusPolls: SipStatusPolls;
}

export function createServices(context: ServerContext): Services {
  return {
    assistantRequests: new RequestDispatcher(context),
    deviceChecker: new DeviceChecker(context.database),
    messageWriter: new MessageWriter(context),
    presencePublisher: new PresencePublisher(context),
    presenceSubscriptions: new PresenceSubscriptions(context.database),
    controlSockets: new ControlSockets(),
    sipStatusPolls: new SipStatusPolls(context.database),
  };
}
