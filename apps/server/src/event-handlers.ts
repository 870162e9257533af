import {
  deliverMessage,
  type MessageDelivery,
  readMessageDeliveries,
} from './features/messages/deliver-messages';
import type { EventHandlers } from './infrastructure/events/event-listener';
import type { ServerEvent } from './infrastructure/events/publish-event';
import type { ServerContext } from './infrastructure/server-context';
import type { Services } from './services';

async function handleEvent(
  context: ServerContext,
  services: Services,
  event: ServerEvent,
  deliveriesById: Map<string, MessageDelivery>,
): Promise<void> {
  switch (event.type) {
    case 'frame':
      return context.connections.sendFrame(event.userIds, event.frame);
    case 'messagesChanged':
      for (const messageId of event.messageIds) {
        const delivery = deliveriesById.get(messageId);
        if (delivery) deliverMessage(context.connections, delivery, event);
      }
      return;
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

/** One query reads the messages of all `events`, so a backlog lowers the cost per event. */
async function handleEvents(
  context: ServerContext,
  services: Services,
  events: ServerEvent[],
): Promise<void> {
  const unhandledEvents = events.filter(
    (event) => event.type !== 'messagesChanged' || event.deliveredByProcessId !== context.processId,
  );
  const deliveriesById = await readMessageDeliveries(
    context,
    unhandledEvents.flatMap((event) => (event.type === 'messagesChanged' ? event.messageIds : [])),
  );
  for (const event of unhandledEvents) await handleEvent(context, services, event, deliveriesById);
}

export function createEventHandlers(context: ServerContext, services: Services): EventHandlers {
  return {
    onEvents: (events) => handleEvents(context, services, events),
    onEventsLost() {
      context.connections.closeAllConnections();
      services.controlSockets.closeAllSockets();
    },
  };
}
