import type { Session, SessionEventMap, Unsubscribe } from '@all-one/client';

export type SessionEventType = keyof SessionEventMap;

export function subscribeToEvents(
  session: Session,
  eventTypes: readonly SessionEventType[],
  listener: () => void,
): Unsubscribe {
  for (const eventType of eventTypes) session.events.on(eventType, listener);
  return () => {
    for (const eventType of eventTypes) session.events.off(eventType, listener);
  };
}

export function subscribeToConversation(
  session: Session,
  conversationId: string,
  listener: () => void,
): Unsubscribe {
  function handleChange(event: SessionEventMap['conversationChanged']): void {
    if (event.conversationId === conversationId) listener();
  }
  session.events.on('conversationChanged', handleChange);
  return () => session.events.off('conversationChanged', handleChange);
}
