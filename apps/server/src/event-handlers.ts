import { deliverMessages } from './features/messages/deliver-messages';
import type { EventHandlers } from './infrastructure/events/event-listener';
import type { ServerEvent } from './infrastructure/events/publish-event';
import type { ServerContext } from './infrastructure/server-context';
import type { Services } from './services';

async function handleEvent(
  context: ServerContext,
  services: Services,
  event: ServerEvent,
): Promise<void> {
  switch (event.type) {
    case 'frame':
      return context.connections.sendFrame(event.userIds, event.frame);
    case 'messagesChanged':
      if (event.deliveredByProcessId === context.processId) return;
      return deliverMessages(context, event);
    case 'assistantLinkChanged':
      return services.assistantRequests.scheduleLink(event.userId);
    case 'roomAccessChanged':
      return services.controlSockets.sendAccessChange({ userIds: event.userIds });
    case 'sipSessionChanged':
      return services.sipStatusPolls.answerPolls(event.sessionId);
    case 'devicesRevoked':
      services.controlSockets.sendAccessChange({ userIds: [event.userId] });
      context.connections.closeRevokedConnections(event.userId, event.deviceId);
      // If the device reported the user's location, another can take over.
      return context.connections.sendFrame([event.userId], { type: 'circles.changed' });
    case 'presenceChanged':
      return services.presenceSubscriptions.handlePresenceChange(event.userIds);
  }
}

export function createEventHandlers(context: ServerContext, services: Services): EventHandlers {
  return {
    onEvent: (event) => handleEvent(context, services, event),
    onEventsLost() {
      context.connections.closeAllConnections();
      services.controlSockets.closeAllSockets();
    },
  };
}
