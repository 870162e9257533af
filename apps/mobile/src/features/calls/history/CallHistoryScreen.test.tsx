import { screen, userEvent } from '@testing-library/react-native';
import { pressButton } from '../../../../test/press-button';
import { renderCalls } from '../../../../test/render-calls';
import { CONTACTS, MAYA, TRAIL_CREW } from '../../conversations/conversation.fixtures';

async function openCallsTab(name) {
  await pressButton('Back');
  await userEvent.press(await screen.findByRole('tab', { name }));
}

async function renderMissedCall(accountData) {
  const { endCall } = await renderCalls(accountData);
  endCall('missed', 'missed');
  await openCallsTab('Calls, 1 missed');
  await screen.findByRole('button', { name: /^Maya Lind, Missed call/ });
}

it('clears the badge of a missed call once the history is open', async () => {
  await renderMissedCall();

  expect(await screen.findByLabelText('Calls')).toBeSelected();
});

it('calls back from an entry', async () => {
  await renderMissedCall();

  await pressButton('Call Maya Lind');

  expect(await screen.findByText('Ringing…')).toBeOnTheScreen();
});

it('offers no call to a blocked user', async () => {
  await renderMissedCall({ blockedUsers: [MAYA] });

  expect(screen.queryByRole('button', { name: 'Call Maya Lind' })).toBeNull();
});

it('calls a contact from the empty history', async () => {
  await renderCalls({ contacts: CONTACTS });
  await openCallsTab('Calls');

  await pressButton('Start a call');
  await pressButton('Maya Lind');

  expect(await screen.findByText('Ringing…')).toBeOnTheScreen();
});

it('calls a group from New call', async () => {
  const { startRoute } = await renderCalls({ conversations: [TRAIL_CREW] });
  await openCallsTab('Calls');

  await pressButton('New call');
  await pressButton('Trail crew');
  await screen.findByRole('button', { name: 'End' });

  expect(startRoute).toHaveBeenCalledWith({ params: { id: TRAIL_CREW.id } });
});
