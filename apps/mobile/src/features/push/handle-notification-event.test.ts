import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { mockRoute } from '../../../test/fake-api';
import {
  CALL_DATA,
  CONVERSATION,
  expectNotifications,
  MESSAGE,
  MESSAGE_DATA,
  receiveCall,
} from '../../../test/notification-support';
import { pressButton } from '../../../test/press-button';
import { renderApp, renderSignedInApp } from '../../../test/render-app';
import { renderSettings } from '../../../test/render-settings';

async function renderInBackground() {
  AppState.currentState = 'background';
  const { services } = await renderSignedInApp({
    conversations: [CONVERSATION],
    messages: [MESSAGE],
  });
  return services;
}

it.each([
  [{ type: 'markRead' }, { type: 'conversation.read', sequence: MESSAGE.sequence }],
  [
    { type: 'reply', text: 'Yes' },
    { type: 'message.send', body: 'Yes' },
  ],
])('answers the action %j with the command %j', async (event, expectedCommand) => {
  const { network, notifications } = await renderInBackground();

  await notifications.emitEvent({ ...event, data: MESSAGE_DATA });

  await waitFor(() =>
    expect(network.commands).toContainEqual(expect.objectContaining(expectedCommand)),
  );
});

it('does not show a dismissed notification again after a restart', async () => {
  const services = await renderInBackground();
  await services.notifications.emitEvent({ type: 'dismiss', data: MESSAGE_DATA });

  screen.unmount();
  await renderApp(services);
  await services.notifications.emitEvent({ type: 'serviceStarted' });

  await expectNotifications(services, []);
});

it('declines a call', async () => {
  const services = await renderInBackground();
  const leaveCall = mockRoute('POST /v1/calls/:id/leave');
  await receiveCall(services, 'ringing');

  await services.notifications.emitEvent({ type: 'decline', data: CALL_DATA });

  expect(leaveCall).toHaveBeenCalledTimes(1);
});

it('does not answer a call other than the accepted one', async () => {
  const services = await renderInBackground();
  await receiveCall(services, 'ringing');

  await services.notifications.emitEvent({
    type: 'accept',
    data: { ...CALL_DATA, id: MESSAGE.id },
  });

  expect(services.webRtc.openMicrophone).not.toHaveBeenCalled();
});

it('opens the conversation of a missed call', async () => {
  const services = await renderInBackground();
  await receiveCall(services, 'missed');

  await services.notifications.emitEvent({ type: 'open', data: CALL_DATA });

  expect(await screen.findByRole('button', { name: 'Chat info' })).toBeOnTheScreen();
});

it('opens the conversation after the user discards an unsaved form', async () => {
  const { services } = await renderSettings({ conversations: [CONVERSATION] });
  await pressButton(/^Edit profile/);
  await userEvent.paste(screen.getByLabelText('Bio'), 'Two dogs, one kayak');

  await services.notifications.emitEvent({ type: 'open', data: MESSAGE_DATA });
  await pressButton('Discard');

  expect(await screen.findByRole('button', { name: 'Chat info' })).toBeOnTheScreen();
});

it('returns to Chats from a conversation that opened over another tab', async () => {
  const { services } = await renderSettings({ conversations: [CONVERSATION] });
  await services.notifications.emitEvent({ type: 'open', data: MESSAGE_DATA });
  await screen.findByRole('button', { name: 'Chat info' });

  await pressButton('Back');

  expect(screen.getByRole('tab', { name: 'Chats' })).toBeSelected();
});
