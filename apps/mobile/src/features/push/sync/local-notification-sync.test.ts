import { act, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { createFakeServices } from '../../../../test/fake-services';
import {
  CONVERSATION,
  expectNotifications,
  MESSAGE,
  MESSAGE_DATA,
  receiveCall,
  receiveFrame,
  receiveMessage,
} from '../../../../test/notification-support';
import { pressButton } from '../../../../test/press-button';
import { renderSignedInApp } from '../../../../test/render-app';
import { renderLiveCall } from '../../../../test/render-calls';
import { renderSettings } from '../../../../test/render-settings';
import { setAppState } from '../../../../test/set-app-state';
import { createMessage, MAYA } from '../../conversations/conversation.fixtures';

const NEXT_MESSAGE = createMessage(CONVERSATION, MAYA, 'Or tea?', { sequence: 2 });

beforeEach(() => {
  AppState.currentState = 'background';
});

async function renderWithNotification() {
  const app = await renderSettings({ conversations: [CONVERSATION], messages: [MESSAGE] });
  await expectNotifications(app.services, [{ title: 'Maya Lind', body: MESSAGE.body }]);
  return app;
}

it('adds a new message to the notification, with a sound', async () => {
  const app = await renderWithNotification();

  await receiveMessage(app, NEXT_MESSAGE);

  await expectNotifications(app.services, [
    { lines: [{ text: MESSAGE.body }, { text: 'Or tea?' }] },
  ]);
  expect(app.services.notifications.showNotification).toHaveBeenLastCalledWith(
    expect.anything(),
    true,
  );
});

it('applies an edit without a sound', async () => {
  const app = await renderWithNotification();

  await receiveMessage(app, { revision: 2, body: 'Edited' });

  await expectNotifications(app.services, [{ body: 'Edited' }]);
  expect(app.services.notifications.showNotification).toHaveBeenLastCalledWith(
    expect.anything(),
    false,
  );
});

it('hides the text when previews are switched off on another device', async () => {
  const { account, services } = await renderWithNotification();
  account.user.hasMessagePreviews = false;

  await receiveFrame(services, { type: 'me.changed' });

  await expectNotifications(services, [{ lines: [{ text: 'New message' }] }]);
});

it('omits a message that arrived while the app was in the foreground', async () => {
  AppState.currentState = 'active';
  const app = await renderSignedInApp({ conversations: [CONVERSATION], messages: [MESSAGE] });
  await waitFor(() => expect(app.services.notifications.setServiceMode).toHaveBeenCalled());

  setAppState('background');
  await receiveMessage(app, NEXT_MESSAGE);

  await expectNotifications(app.services, [{ lines: [{ text: 'Or tea?' }] }]);
});

it('clears an obsolete notification that an earlier process left', async () => {
  const services = createFakeServices();
  services.notifications.displayedById.set('earlier', { id: 'earlier', data: MESSAGE_DATA });

  await renderSignedInApp({ conversations: [CONVERSATION] }, services);

  await expectNotifications(services, []);
});

it('clears every notification at a sign-out with no network', async () => {
  const { services } = await renderWithNotification();
  act(() => services.network.setOnline(false));

  await pressButton('Sign out');
  await pressButton('Sign out and erase');

  await expectNotifications(services, []);
});

it('starts the service, and shows nothing, without the permission', async () => {
  const services = createFakeServices();
  const { getPermission, setServiceMode, showNotification } = services.notifications;
  getPermission.mockResolvedValue('denied');

  await renderSignedInApp({ conversations: [CONVERSATION], messages: [MESSAGE] }, services);

  await waitFor(() => expect(setServiceMode).toHaveBeenCalledWith('connection'));
  expect(showNotification).not.toHaveBeenCalled();
});

it('keeps the microphone when a call moves to the background', async () => {
  AppState.currentState = 'active';
  const { services } = await renderLiveCall();

  setAppState('background');
  await services.notifications.emitEvent({ type: 'serviceStarted' });

  expect(services.notifications.setServiceMode).toHaveBeenLastCalledWith('call');
});

describe('for a ringing call', () => {
  async function renderRingingApp() {
    const { services } = await renderSettings({ conversations: [CONVERSATION] });
    await receiveCall(services, 'ringing');
    await expectNotifications(services, [{ kind: 'incomingCall', title: 'Maya Lind' }]);
    return services;
  }

  it('leaves nothing when another device answers', async () => {
    const services = await renderRingingApp();

    await receiveCall(services, 'joined');

    await expectNotifications(services, []);
  });

  it('leaves a missed call when nobody answers', async () => {
    const services = await renderRingingApp();

    await receiveCall(services, 'missed');

    await expectNotifications(services, [{ kind: 'missedCall', title: 'Maya Lind' }]);
  });

  it('leaves no missed call if the call is silenced', async () => {
    const services = await renderRingingApp();

    await receiveCall(services, 'missed', true);

    await expectNotifications(services, []);
  });

  it('stops ringing when the app comes to the foreground', async () => {
    const services = await renderRingingApp();

    setAppState('active');

    await expectNotifications(services, []);
  });
});
