import { atom } from 'jotai';

export type NotificationTarget =
  | { screen: 'Conversation'; conversationId: string }
  | { screen: 'CallHistory' }
  | { screen: 'Call'; acceptedCallId?: string }
  | { screen: 'Circle'; circleId: string; userId: string };

/** The screen that a pressed notification opens. After a cold start it waits for the navigator. */
export const notificationTargetAtom = atom<NotificationTarget | null>(null);
