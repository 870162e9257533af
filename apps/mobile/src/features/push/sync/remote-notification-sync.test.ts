import { waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { mockRoute } from '../../../../test/fake-api';
import { createFakeApnsNotifications } from '../../../../test/fake-notifications';
import { createFakeServices } from '../../../../test/fake-services';
import { CONVERSATION, MESSAGE, MESSAGE_DATA } from '../../../../test/notification-support';
import { renderSignedInApp } from '../../../../test/render-app';
import { ALEX, createMember, MAYA } from '../../conversations/conversation.fixtures';

async function renderWithDeliveredPush() {
  AppState.currentState = 'background';
  const registerToken = mockRoute('PUT /v1/push/token');
  const notifications = createFakeApnsNotifications();
  notifications.displayedById.set(MESSAGE.id, { id: MESSAGE.id, data: MESSAGE_DATA });
  const { account } = await renderSignedInApp(
    { conversations: [CONVERSATION], messages: [MESSAGE] },
    { ...createFakeServices(), notifications },
  );
  return { account, notifications, registerToken };
}

it("registers the device's token once it is connected", async () => {
  const { notifications, registerToken } = await renderWithDeliveredPush();

  const body = await notifications.registerWithApns();

  await waitFor(() =>
    expect(registerToken).toHaveBeenCalledWith(expect.objectContaining({ body })),
  );
});

it('sets the badge to the number of unread messages', async () => {
  const { notifications } = await renderWithDeliveredPush();

  await waitFor(() => expect(notifications.setBadgeCount).toHaveBeenLastCalledWith(1));
});

it('keeps the notification of an unread message after a background push', async () => {
  const { notifications } = await renderWithDeliveredPush();

  await notifications.emitEvent({ type: 'backgroundPushReceived' });

  expect(notifications.displayedById.size).toBe(1);
});

it('clears what was read elsewhere before a background push finishes', async () => {
  const { account, notifications } = await renderWithDeliveredPush();
  const members = [createMember(ALEX, { lastReadSequence: 1 }), createMember(MAYA)];
  account.conversations = [{ ...CONVERSATION, members }];

  await notifications.emitEvent({ type: 'backgroundPushReceived' });

  expect(notifications.displayedById.size).toBe(0);
});
