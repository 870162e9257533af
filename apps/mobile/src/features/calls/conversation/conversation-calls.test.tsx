import { screen } from '@testing-library/react-native';
import { mockRoute } from '../../../../test/fake-api';
import { pressButton } from '../../../../test/press-button';
import { findCallDuration, renderCalls } from '../../../../test/render-calls';
import {
  createDirectConversation,
  createMessage,
  MAYA,
  TRAIL_CREW,
} from '../../conversations/conversation.fixtures';
import { DIRECT_CONVERSATION } from '../call.fixtures';

it('calls back from a missed call in the conversation', async () => {
  const systemEvent = { type: 'call_ended', endReason: 'missed', durationSeconds: null };
  await renderCalls({
    messages: [createMessage(DIRECT_CONVERSATION, MAYA, null, { kind: 'system', systemEvent })],
  });

  await pressButton('Call back');

  expect(await screen.findByText('Ringing…')).toBeOnTheScreen();
});

it('joins a group call in progress', async () => {
  const { updateCall } = await renderCalls({ conversations: [TRAIL_CREW] });
  updateCall({ ownParticipation: null });

  await pressButton('Join');

  expect(await findCallDuration()).toBeOnTheScreen();
});

it.each([
  ['is blocked', { blockedUsers: [MAYA] }],
  [
    'has deleted their account',
    { conversations: [createDirectConversation({ ...MAYA, isDeleted: true })] },
  ],
])('has no call button if the peer %s', async (_condition, accountData) => {
  await renderCalls(accountData);

  expect(screen.queryByRole('button', { name: 'Call' })).toBeNull();
});

it('calls from Public Profile', async () => {
  await renderCalls();
  mockRoute('GET /v1/users/:userId', () => MAYA);
  await pressButton('Chat info');
  await screen.findByText(MAYA.bio);

  await pressButton('Call');

  expect(await screen.findByText('Ringing…')).toBeOnTheScreen();
});

it("calls one member, not the group, from the member's sheet", async () => {
  const { startRoute } = await renderCalls({ conversations: [TRAIL_CREW, DIRECT_CONVERSATION] });
  await pressButton('Chat info');
  await pressButton(/^Maya Lind/);

  await pressButton('Call');
  await screen.findByText('Ringing…');

  expect(startRoute).toHaveBeenCalledWith({ params: { id: DIRECT_CONVERSATION.id } });
});
