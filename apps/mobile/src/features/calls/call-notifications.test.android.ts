import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { expectNotifications, receiveCall } from '../../../test/notification-support';
import { renderSignedInApp } from '../../../test/render-app';
import { createSipCall } from './sip-call.fixtures';

it.each([
  ['ringing', 'Incoming call · Desk phone added by Sam Weber'],
  ['missed', 'Missed call · Desk phone added by Sam Weber'],
])('notifies of a SIP call in which the user is %s', async (ownState, body) => {
  AppState.currentState = 'background';
  const { services } = await renderSignedInApp();

  await receiveCall(services, ownState, false, createSipCall());

  await expectNotifications(services, [{ title: 'Front desk', body }]);
});

it("opens the call history from a missed SIP call's notification", async () => {
  const { services } = await renderSignedInApp();
  const data = { type: 'call', id: createSipCall().id };

  await act(() => services.notifications.emitEvent({ type: 'open', data }));

  expect(await screen.findByRole('heading', { name: 'Calls' })).toBeOnTheScreen();
});
