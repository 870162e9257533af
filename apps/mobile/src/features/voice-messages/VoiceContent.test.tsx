import { act, fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { createErrorResponse, mockRoute } from '../../../test/fake-api';
import { pressButton } from '../../../test/press-button';
import { findBubble, renderConversation } from '../../../test/render-conversation';
import { createMessage, MAYA } from '../conversations/conversation.fixtures';
import { MAYA_CONVERSATION } from '../messages/message.fixtures';

const LABEL = 'Voice message · 0:12';
const HELLO = createMessage(MAYA_CONVERSATION, MAYA, 'Hello');
const VOICE_MESSAGE = createMessage(MAYA_CONVERSATION, MAYA, null, {
  sequence: 2,
  kind: 'voice',
  attachment: {
    id: 'a0000000-0000-4000-8000-000000000001',
    durationMs: 12_000,
    waveform: [20, 100],
  },
});

async function playMessage() {
  const { services } = await renderConversation([VOICE_MESSAGE]);
  await pressButton('Play');
  await waitFor(() => expect(services.audioPlayer.playbacks).toHaveLength(1));
  return services.audioPlayer;
}

it.each([
  ['VoiceOver', 'accessibilityTap'],
  ['TalkBack', 'accessibilityAction'],
])('is marked as not played until a double tap in %s plays it', async (_name, eventName) => {
  await renderConversation([VOICE_MESSAGE]);
  const bubble = await findBubble(`${LABEL}, Not played`);

  fireEvent(bubble, eventName, { nativeEvent: { actionName: 'activate' } });

  await waitFor(() => expect(bubble).not.toHaveAccessibleName(/Not played/));
});

it('changes the speed', async () => {
  const audioPlayer = await playMessage();

  await pressButton('Playback speed 1×');

  expect(audioPlayer.playbacks).toMatchObject([{ rate: 1.5 }]);
});

it('seeks to a tapped position of the waveform', async () => {
  const audioPlayer = await playMessage();
  await fireEventAsync(screen.getByTestId('seek-bar'), 'layout', {
    nativeEvent: { layout: { width: 180 } },
  });

  act(() => fireGestureHandler(getByGestureTestId('seek'), [{ state: State.ACTIVE, x: 45 }]));

  await waitFor(() => expect(audioPlayer.playbacks).toMatchObject([{ positionMs: 3000 }]));
});

it('stops when the conversation is closed', async () => {
  const audioPlayer = await playMessage();

  await pressButton('Back');
  await screen.findByText(LABEL);

  expect(audioPlayer.playbacks).toEqual([]);
});

it('offers a retry after a failed download', async () => {
  const { receiveMessage, services } = await renderConversation([HELLO]);
  mockRoute('GET /v1/attachments/:id', () => createErrorResponse('internal_error'));
  receiveMessage(VOICE_MESSAGE);
  await pressButton('Play');
  await screen.findByText("Couldn't load");
  mockRoute('GET /v1/attachments/:id', () => new Response('audio bytes'));

  await pressButton('Retry download');

  await waitFor(() => expect(services.audioPlayer.playbacks).toHaveLength(1));
});

it('refuses to play during a call', async () => {
  const { services } = await renderConversation([VOICE_MESSAGE]);
  services.audioSession.claimAudio('call', jest.fn());

  await pressButton('Play');

  expect(await screen.findByText("Voice messages can't play during a call.")).toBeOnTheScreen();
  expect(services.audioPlayer.playbacks).toEqual([]);
});
