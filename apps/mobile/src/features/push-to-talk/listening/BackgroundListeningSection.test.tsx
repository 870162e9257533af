import { screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { pressButton } from '../../../../test/press-button';
import { renderConversation } from '../../../../test/render-conversation';
import { createMessage, OMAR, TRAIL_CREW } from '../../conversations/conversation.fixtures';

const SWITCH_NAME = 'Listen in background';

async function renderGroupInfo() {
  await renderConversation([createMessage(TRAIL_CREW, OMAR, 'Hello')], {
    conversations: [TRAIL_CREW],
  });
  await pressButton('Chat info');
}

it('is off until the user turns it on', async () => {
  await renderGroupInfo();

  await userEvent.press(await screen.findByRole('switch', { name: SWITCH_NAME, checked: false }));

  expect(await screen.findByRole('switch', { name: SWITCH_NAME, checked: true })).toBeOnTheScreen();
});

it("describes the platform's limit", async () => {
  await renderGroupInfo();

  const expectedText = Platform.select({ ios: /iOS pauses the app/, android: /Android lets/ });
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
