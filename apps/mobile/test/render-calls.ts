import { CALL_RING_TIMEOUT_MS, type Call } from '@all-one/protocol';
import { act, screen } from '@testing-library/react-native';
import {
  createCall,
  createOwnParticipation,
  createRoomParticipant,
  DIRECT_CONVERSATION,
  OUTGOING_CALL,
} from '../src/features/calls/call.fixtures';
import { ALEX, createMessage, MAYA } from '../src/features/conversations/conversation.fixtures';
import { mockRoute } from './fake-api';
import { ROOM_URL } from './fake-room';
import type { AccountData } from './mock-account';
import { pressButton } from './press-button';
import { renderConversation } from './render-conversation';

const ROOM_ACCESS = { mode: 'call', url: ROOM_URL, token: 'token', iceServers: [] };

/** Launches the app in the first conversation, on a server whose one call the test controls. */
export async function renderCalls(accountData: AccountData = {}) {
  const { conversations = [DIRECT_CONVERSATION] } = accountData;
  const { messages = [createMessage(conversations[0], MAYA, 'Hello')] } = accountData;
  const { services } = await renderConversation(messages, { ...accountData, conversations });
  let call = createCall({ conversationId: conversations[0].id });

  function joinCall(changes: Partial<Call>) {
    call = { ...call, ...changes, ownParticipation: createOwnParticipation('joined') };
    return { callId: call.id, room: ROOM_ACCESS };
  }

  function updateCall(changes: Partial<Call>) {
    call = { ...call, ...changes };
    act(() => services.network.emitFrame({ type: 'call.changed', callId: call.id }));
  }

  mockRoute('GET /v1/calls/:callId', () => call);
  services.network.room.setParticipants([createRoomParticipant(ALEX), createRoomParticipant(MAYA)]);
  return {
    services,
    startRoute: mockRoute('POST /v1/conversations/:id/calls', () => joinCall(OUTGOING_CALL)),
    joinRoute: mockRoute('POST /v1/calls/:callId/join', () =>
      joinCall({ state: 'live', answeredAt: new Date().toISOString() }),
    ),
    leaveRoute: mockRoute('POST /v1/calls/:callId/leave'),
    updateCall,
    async ringDevice(changes: Partial<Call> = {}) {
      const deadlineAt = new Date(Date.now() + CALL_RING_TIMEOUT_MS).toISOString();
      updateCall({
        ...changes,
        state: 'ringing',
        ownParticipation: createOwnParticipation('ringing', { deadlineAt }),
      });
      await screen.findByRole('button', { name: 'Accept' });
    },
    endCall(endReason: Call['endReason'], ownState: 'left' | 'missed' = 'left') {
      const ownParticipation = createOwnParticipation(ownState);
      updateCall({
        state: 'ended',
        endReason,
        endedAt: new Date().toISOString(),
        ownParticipation,
      });
    },
  };
}

/** Launches the app, and answers a call from Maya. */
export async function renderLiveCall(accountData?: AccountData) {
  const app = await renderCalls(accountData);
  await app.ringDevice();
  await pressButton('Accept');
  await findCallDuration();
  return app;
}

export function findCallDuration() {
  return screen.findByText(/^0:\d\d$/);
}
