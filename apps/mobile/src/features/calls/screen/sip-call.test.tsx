import { screen, userEvent } from '@testing-library/react-native';
import { mockRoute } from '../../../../test/fake-api';
import { pressButton } from '../../../../test/press-button';
import { findCallDuration, renderCalls } from '../../../../test/render-calls';
import { renderView } from '../../../../test/render-view';
import { SAM } from '../../conversations/conversation.fixtures';
import { createDisplayedSipCall, createSipCall, SIP_ROOM_PARTICIPANTS } from '../sip-call.fixtures';
import { ExampleCall } from './ExampleCall.fixtures';

async function renderRingingSipCall() {
  const app = await renderCalls();
  app.services.network.room.setParticipants(SIP_ROOM_PARTICIPANTS);
  await app.ringDevice(createSipCall({ callerName: 'Room 12' }));
  return app;
}

it('shows the label, the owner and the caller name while it rings', async () => {
  await renderRingingSipCall();

  expect(screen.getByRole('heading', { name: 'Front desk' })).toBeOnTheScreen();
  expect(screen.getByText('Desk phone call · added by Sam Weber')).toBeOnTheScreen();
  expect(screen.getByText('Caller ID: Room 12')).toBeOnTheScreen();
});

it('minimizes to a bar with the label', async () => {
  await renderRingingSipCall();
  await pressButton('Accept');
  await findCallDuration();

  await pressButton(/^Minimize/);

  const bar = await screen.findByRole('button', { name: 'Return to call' });
  expect(bar).toHaveTextContent(/^Front desk/);
});

it("opens the owner's profile from a missed call", async () => {
  const { endCall } = await renderRingingSipCall();
  mockRoute('GET /v1/users/:userId', () => SAM);
  endCall('missed', 'missed');
  await pressButton('Back');
  await userEvent.press(await screen.findByRole('tab', { name: 'Calls, 1 missed' }));

  await pressButton(/^Front desk, desk phone, Missed call, Added by Sam Weber · Room 12/);

  expect(await screen.findByRole('button', { name: /^Block/ })).toBeOnTheScreen();
});

it('offers only Close after a failure', async () => {
  renderView(<ExampleCall call={createDisplayedSipCall({ endReason: 'connection_lost' })} />);

  expect(await screen.findByRole('button')).toHaveAccessibleName('Close');
});

it('is reconnecting while the endpoint is outside the room', () => {
  const call = createDisplayedSipCall({ roomParticipants: SIP_ROOM_PARTICIPANTS.slice(0, 1) });

  expect(call.status).toBe('reconnecting');
});
