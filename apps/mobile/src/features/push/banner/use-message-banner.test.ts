import { screen, userEvent, waitForElementToBeRemoved } from '@testing-library/react-native';
import {
  CONVERSATION,
  MESSAGE,
  MESSAGE_DATA,
  receiveFrame,
  receiveMessage,
} from '../../../../test/notification-support';
import { pressButton } from '../../../../test/press-button';
import { renderSignedInApp } from '../../../../test/render-app';
import { renderSettings } from '../../../../test/render-settings';
import { ALEX } from '../../conversations/conversation.fixtures';

const BANNER_NAME = `Notification from Maya Lind: ${MESSAGE.body}`;
const PUSH_FRAME = {
  type: 'push',
  payload: { to: ALEX.id, title: 'Maya Lind', body: MESSAGE.body, data: MESSAGE_DATA },
};

async function receivePush(app) {
  await receiveFrame(app.services, PUSH_FRAME);
  await receiveMessage(app);
}

function queryBanner() {
  return screen.queryByRole('button', { name: BANNER_NAME });
}

it('opens the conversation when pressed', async () => {
  await receivePush(await renderSettings({ conversations: [CONVERSATION] }));

  await pressButton(BANNER_NAME);

  expect(await screen.findByRole('button', { name: 'Chat info' })).toBeOnTheScreen();
});

it('closes as soon as its message is deleted', async () => {
  const app = await renderSettings({ conversations: [CONVERSATION] });
  await receivePush(app);
  await screen.findByRole('button', { name: BANNER_NAME });
  const removal = waitForElementToBeRemoved(queryBanner, { timeout: 3000 });

  app.services.network.emitFrame({
    type: 'message.changed',
    message: { ...MESSAGE, revision: 2, body: null, deletedAt: MESSAGE.createdAt },
  });

  await removal;
  expect(queryBanner()).toBeNull();
});

describe('while its message is not read', () => {
  /** The message itself never arrives, so no read state can close the banner. */
  async function renderBanner() {
    const { services } = await renderSettings({ conversations: [CONVERSATION] });
    await receiveFrame(services, PUSH_FRAME);
    await screen.findByRole('button', { name: BANNER_NAME });
    return services;
  }

  it('closes when the conversation opens', async () => {
    const { notifications } = await renderBanner();

    await notifications.emitEvent({ type: 'open', data: MESSAGE_DATA });

    expect(queryBanner()).toBeNull();
  });

  it('closes when the conversation list opens', async () => {
    await renderBanner();

    await userEvent.press(screen.getByRole('tab', { name: 'Chats' }));

    expect(queryBanner()).toBeNull();
  });
});

it('stays closed over the conversation list, which shows the message', async () => {
  const app = await renderSignedInApp({ conversations: [CONVERSATION] });
  await screen.findByText('No chats yet');

  await receivePush(app);

  await screen.findByRole('button', { name: /^Maya Lind/ });
  expect(queryBanner()).toBeNull();
});

it("stays closed over the message's conversation", async () => {
  const app = await renderSignedInApp({ conversations: [CONVERSATION] });
  await app.services.notifications.emitEvent({ type: 'open', data: MESSAGE_DATA });
  await screen.findByRole('button', { name: 'Chat info' });

  await receivePush(app);

  expect(queryBanner()).toBeNull();
});
