import { screen, waitFor } from '@testing-library/react-native';
import { pressButton } from '../../../../test/press-button';
import { findCallDuration, renderCalls } from '../../../../test/render-calls';
import { TRAIL_CREW } from '../../conversations/conversation.fixtures';
import { createOwnParticipation } from '../call.fixtures';

it('opens automatically, rings and names the member who calls the group', async () => {
  const { ringDevice, services } = await renderCalls({ conversations: [TRAIL_CREW] });

  await ringDevice();

  expect(screen.getByText('Group call from Maya Lind')).toBeOnTheScreen();
  expect(services.audioState.playingSounds).toContain('ringtone');
});

it('shows the duration after Accept', async () => {
  const { ringDevice } = await renderCalls();
  await ringDevice();

  await pressButton('Accept');

  expect(await findCallDuration()).toBeOnTheScreen();
});

it('tells the server of Decline, and returns to the previous screen', async () => {
  const { ringDevice, leaveRoute } = await renderCalls();
  await ringDevice();

  await pressButton('Decline');

  await waitFor(() => expect(leaveRoute).toHaveBeenCalled());
  expect(await screen.findByRole('button', { name: 'Chat info' })).toBeOnTheScreen();
});

it('closes when another device answers', async () => {
  const { ringDevice, updateCall } = await renderCalls();
  await ringDevice();

  updateCall({
    state: 'live',
    ownParticipation: createOwnParticipation('joined', { isOnThisDevice: false }),
  });

  expect(await screen.findByText('On your other device')).toBeOnTheScreen();
});

it('offers the system settings and does not join if the microphone is denied', async () => {
  const { ringDevice, joinRoute, services } = await renderCalls();
  services.webRtc.openMicrophone.mockResolvedValue(null);
  await ringDevice();

  await pressButton('Accept');
  await pressButton('Open Settings');

  expect(services.links.openSystemSettings).toHaveBeenCalled();
  expect(joinRoute).not.toHaveBeenCalled();
});
