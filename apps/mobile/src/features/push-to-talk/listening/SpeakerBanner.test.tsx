import { act, screen } from '@testing-library/react-native';
import { mockRoute } from '../../../../test/fake-api';
import { pressButton } from '../../../../test/press-button';
import { renderSignedInApp } from '../../../../test/render-app';
import { OMAR, TRAIL_CREW } from '../../conversations/conversation.fixtures';

const SPEAKER = { conversationId: TRAIL_CREW.id, userId: OMAR.id };
const BANNER_NAME = 'Omar is talking, Trail crew';

async function renderChatsWithSpeaker(conversation = TRAIL_CREW) {
  const { services } = await renderSignedInApp({ conversations: [conversation] });
  mockRoute('GET /v1/speakers', () => ({ speakers: [SPEAKER] }));
  act(() => services.network.setOnline(true));
  await screen.findByRole('button', { name: /^Trail crew, Omar is talking/ });
  return services;
}

it("leads from another screen to the speaker's chat", async () => {
  await renderChatsWithSpeaker();

  await pressButton(BANNER_NAME);

  expect(await screen.findByRole('button', { name: 'Talk' })).toBeOnTheScreen();
});

it('silences the speaker', async () => {
  const { audioState } = await renderChatsWithSpeaker();

  await pressButton('Silence');

  await screen.findByRole('button', { name: 'Listen' });
  expect(audioState.activeUse).toBeNull();
});

it('names the speaker of a muted chat only in its row', async () => {
  await renderChatsWithSpeaker({ ...TRAIL_CREW, isMuted: true });

  expect(screen.queryByRole('button', { name: BANNER_NAME })).toBeNull();
});

it('disappears when the speaker ends', async () => {
  const { network } = await renderChatsWithSpeaker();
  await screen.findByRole('button', { name: BANNER_NAME });

  await act(async () => network.emitFrame({ type: 'speaker.changed', ...SPEAKER, userId: null }));

  expect(screen.queryByText('Omar is talking')).toBeNull();
});
