import { CALL_RING_TIMEOUT_MS } from '@all-one/protocol';
import { act, waitFor } from '@testing-library/react-native';
import { createCall, createOwnParticipation } from '../src/features/calls/call.fixtures';
import {
  createDirectConversation,
  createMessage,
  MAYA,
} from '../src/features/conversations/conversation.fixtures';
import { mockRoute } from './fake-api';
import type { FakeServices } from './fake-services';

export const CONVERSATION = createDirectConversation(MAYA, { revision: 0 });
export const MESSAGE = createMessage(CONVERSATION, MAYA, 'Coffee at ten?');
export const MESSAGE_DATA = { type: 'message', id: CONVERSATION.id, sequence: MESSAGE.sequence };
export const CALL_DATA = {
  type: 'call',
  id: createCall().id,
  conversationId: CONVERSATION.id,
};

export function receiveFrame({ network }: FakeServices, frame: object) {
  return act(async () => network.emitFrame(frame));
}

/** Stores MESSAGE, with `changes`, on the mocked server and sends it to the app. */
export function receiveMessage({ account, services }, changes = {}) {
  const message = { ...MESSAGE, ...changes };
  account.messages = [...account.messages.filter(({ id }) => id !== message.id), message];
  return receiveFrame(services, { type: 'message.changed', message });
}

/** Reports a call from MAYA in which the signed-in user has `ownState`. */
export function receiveCall(
  services: FakeServices,
  ownState: string,
  isSilenced = false,
  baseCall = createCall(),
) {
  const deadlineAt = new Date(Date.now() + CALL_RING_TIMEOUT_MS).toISOString();
  const fieldsByState = {
    ringing: { state: 'ringing' },
    joined: { state: 'live' },
    missed: { state: 'ended', endReason: 'missed', endedAt: deadlineAt },
  };
  const ownParticipation = createOwnParticipation(ownState, {
    isSilenced,
    isOnThisDevice: false,
    deadlineAt,
  });
  const call = { ...baseCall, ownParticipation, ...fieldsByState[ownState] };
  mockRoute('GET /v1/calls', () => ({ calls: [call] }));
  mockRoute('GET /v1/calls/:id', () => call);
  return receiveFrame(services, { type: 'call.changed', callId: call.id });
}

export function expectNotifications({ notifications }: FakeServices, expected: object[]) {
  return waitFor(() => expect([...notifications.displayedById.values()]).toMatchObject(expected));
}
