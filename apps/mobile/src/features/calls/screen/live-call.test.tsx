import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { mockRoute } from '../../../../test/fake-api';
import { pressButton } from '../../../../test/press-button';
import { renderLiveCall } from '../../../../test/render-calls';
import { MAYA, OMAR, TRAIL_CREW } from '../../conversations/conversation.fixtures';
import { createRoomParticipant } from '../call.fixtures';

it('disables the microphone on Mute', async () => {
  const { services } = await renderLiveCall();

  await userEvent.press(screen.getByRole('switch', { name: 'Mute' }));

  expect(await screen.findByRole('switch', { name: 'Mute', checked: true })).toBeOnTheScreen();
  expect(services.webRtc.microphone.enabled).toBe(false);
});

it.each([
  ['earpiece', ['earpiece', 'speaker'], 'speaker'],
  ['speaker', ['earpiece', 'speaker', 'wired'], 'wired'],
])(
  'switches Speaker from %s among %j to %s',
  async (selectedRoute, availableRoutes, expectedRoute) => {
    const { audioRouting } = (await renderLiveCall()).services;
    act(() => audioRouting.updateRoutes({ selectedRoute, availableRoutes }));

    await userEvent.press(screen.getByRole('switch', { name: 'Speaker' }));

    expect(audioRouting.getRoutes().selectedRoute).toBe(expectedRoute);
  },
);

it('offers every route while a Bluetooth device is connected', async () => {
  const { audioRouting } = (await renderLiveCall()).services;
  act(() => audioRouting.updateRoutes({ availableRoutes: ['earpiece', 'speaker', 'bluetooth'] }));

  await pressButton('Audio output: Phone');
  await userEvent.press(await screen.findByRole('radio', { name: 'Bluetooth' }));

  expect(audioRouting.getRoutes().selectedRoute).toBe('bluetooth');
});

it('shows Reconnecting when the peer disconnects from the room', async () => {
  const { services } = await renderLiveCall();

  act(() => services.network.room.setParticipants([]));

  expect(await screen.findByText('Reconnecting…')).toBeOnTheScreen();
});

it('closes automatically after End, with the microphone and the audio session released', async () => {
  const { services } = await renderLiveCall();

  await pressButton('End');
  await screen.findByRole('button', { name: 'Chat info' });

  expect(services.webRtc.microphone.stop).toHaveBeenCalled();
  expect(services.audioState.activeUse).toBeNull();
});

it.each(['Return to call', 'Call'])('returns to a minimized call with "%s"', async (buttonName) => {
  await renderLiveCall();
  await pressButton('Minimize');

  await pressButton(buttonName);

  expect(await screen.findByRole('button', { name: 'End' })).toBeOnTheScreen();
});

it('removes the call bar when the peer hangs up', async () => {
  const { endCall } = await renderLiveCall();
  await pressButton('Minimize');
  const bar = await screen.findByRole('button', { name: 'Return to call' });

  endCall('completed');

  await waitFor(() => expect(bar).not.toBeOnTheScreen());
});

it.each([
  [{ isSpeaking: true }, 'Maya, speaking'],
  [{ isMuted: true }, 'Maya, muted'],
])('labels the tile of a member with %j as "%s"', async (state, expectedLabel) => {
  const { services } = await renderLiveCall({ conversations: [TRAIL_CREW] });

  act(() => services.network.room.setParticipants([createRoomParticipant(MAYA, state)]));

  expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
});

it('rings another member into a group call', async () => {
  await renderLiveCall({ conversations: [TRAIL_CREW] });
  const inviteRoute = mockRoute('POST /v1/calls/:callId/invitations');

  await pressButton('Ring a member');
  await pressButton('Ring Omar Haddad');

  await waitFor(() =>
    expect(inviteRoute).toHaveBeenCalledWith(
      expect.objectContaining({ body: { userId: OMAR.id } }),
    ),
  );
});
