import { act, screen } from '@testing-library/react-native';
import { mockRoute } from '../../../../test/fake-api';
import { ROOM_URL } from '../../../../test/fake-room';
import { pressButton } from '../../../../test/press-button';
import { renderSignedInApp } from '../../../../test/render-app';
import { createRoomParticipant } from '../../calls/call.fixtures';
import { ALEX, OMAR, TRAIL_CREW } from '../../conversations/conversation.fixtures';

const SPEAKER = { conversationId: TRAIL_CREW.id, userId: OMAR.id };
const ROOM_ACCESS = { mode: 'push-to-talk', url: ROOM_URL, token: 'token', iceServers: [] };
const BANNER_NAME = 'Omar is talking, Trail crew';

async function renderListWithSpeaker(conversation = TRAIL_CREW) {
  const { services } = await renderSignedInApp({ conversations: [conversation] });
  mockRoute('GET /v1/speakers', () => ({ speakers: [SPEAKER] }));
  act(() => services.network.setOnline(true));
  await screen.findByRole('button', { name: /^Trail crew, Omar is talking/ });
  return services;
}

it("navigates from another screen to the speaker's conversation", async () => {
  await renderListWithSpeaker();

  await pressButton(BANNER_NAME);

  expect(await screen.findByRole('button', { name: 'Talk' })).toBeOnTheScreen();
});

it('silences the speaker', async () => {
  const { audioState } = await renderListWithSpeaker();

  await pressButton('Silence');

  await screen.findByRole('button', { name: 'Listen' });
  expect(audioState.activeUse).toBeNull();
});

it('names the speaker of a muted conversation only in its row', async () => {
  await renderListWithSpeaker({ ...TRAIL_CREW, isMuted: true });

  expect(screen.queryByRole('button', { name: BANNER_NAME })).toBeNull();
});

it('hides the banner when the transmission ends', async () => {
  const { network } = await renderListWithSpeaker();
  await screen.findByRole('button', { name: BANNER_NAME });

  await act(async () => network.emitFrame({ type: 'speaker.changed', ...SPEAKER, userId: null }));

  expect(screen.queryByText('Omar is talking')).toBeNull();
});

it.each([
  [['Front desk'], 'Front desk is listening'],
  [['Front desk', 'Cabin'], '2 desk phones are listening'],
])('shows the connected endpoints %j as "%s"', async (labels, expected) => {
  const { services } = await renderSignedInApp({ conversations: [TRAIL_CREW] });
  mockRoute('POST /v1/conversations/:id/room', () => ROOM_ACCESS);
  services.network.room.setParticipants(
    labels.map((sipEndpointLabel) => createRoomParticipant(ALEX, { sipEndpointLabel })),
  );

  await pressButton(/^Trail crew/);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});
