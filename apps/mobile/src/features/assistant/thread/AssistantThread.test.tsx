import { ASSISTANT_PROFILE } from '@all-one/protocol';
import { act, screen, waitFor } from '@testing-library/react-native';
import { mockRoute } from '../../../../test/fake-api';
import { pressButton } from '../../../../test/press-button';
import { openMenu, renderConversation, selectAction } from '../../../../test/render-conversation';
import { ALEX, createMessage, TRAIL_CREW } from '../../conversations/conversation.fixtures';
import { ASSISTANT_CONVERSATION, createLinkStatus } from '../assistant.fixtures';

const conversationId = ASSISTANT_CONVERSATION.id;
const QUESTION = 'what time is it';

function renderThread() {
  return renderConversation([createMessage(ASSISTANT_CONVERSATION, ALEX, QUESTION)], {
    conversations: [ASSISTANT_CONVERSATION, TRAIL_CREW],
    assistantStatus: createLinkStatus('linked'),
  });
}

it('plays a reply that arrives, and shows its transcript', async () => {
  const { services, receiveMessage } = await renderThread();
  const attachment = { id: conversationId, durationMs: 1500, waveform: [1], format: 'mp3' };
  const fields = { sequence: 2, kind: 'voice', attachment, createdAt: new Date().toISOString() };

  await receiveMessage(
    createMessage(ASSISTANT_CONVERSATION, ASSISTANT_PROFILE, "It's noon.", fields),
  );

  expect(await screen.findByText(/^It's noon\./)).toBeOnTheScreen();
  await waitFor(() => expect(services.audioPlayer.playbacks).toHaveLength(1));
});

it('has no call, timer or photo button', async () => {
  await renderThread();

  expect(screen.queryByRole('button', { name: /^(Call|Disappearing|Add photos)/ })).toBeNull();
});

it('offers no reply, edit or reaction for a request', async () => {
  await renderThread();

  await openMenu(QUESTION);

  expect(screen.queryByRole('menuitem', { name: /Reply|Edit/ })).toBeNull();
  expect(screen.queryByText('👍')).toBeNull();
});

it('is not a destination for forwarding', async () => {
  await renderThread();

  await selectAction(QUESTION, 'Forward');

  expect(await screen.findByRole('checkbox')).toHaveAccessibleName(/Trail crew/);
});

it('clears the history after a confirmation', async () => {
  await renderThread();
  const clearHistory = mockRoute(`DELETE /v1/conversations/${conversationId}/messages`);

  await pressButton('More');
  await pressButton('Clear history');
  await pressButton('Clear');

  await waitFor(() => expect(screen.queryByText('Clear this chat?')).toBeNull());
  expect(clearHistory).toHaveBeenCalled();
});

it('returns to Chats when another device disconnects Alexa', async () => {
  const { account, services } = await renderThread();
  account.conversations = [TRAIL_CREW];

  act(() => services.network.emitFrame({ type: 'conversation.changed', conversationId }));

  expect(await screen.findByRole('heading', { name: 'Chats' })).toBeOnTheScreen();
});
