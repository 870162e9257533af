import { screen } from '@testing-library/react-native';
import { mockRoute } from '../../../../test/fake-api';
import { ROOM_URL } from '../../../../test/fake-room';
import { pressButton } from '../../../../test/press-button';
import { renderSignedInApp } from '../../../../test/render-app';
import { createRoomParticipant } from '../../calls/call.fixtures';
import { ALEX, TRAIL_CREW } from '../../conversations/conversation.fixtures';

const ROOM_ACCESS = { mode: 'push-to-talk', url: ROOM_URL, token: 'token', iceServers: [] };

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
