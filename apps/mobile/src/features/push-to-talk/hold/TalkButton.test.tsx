import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import {
  renderConversation,
  selectAction,
  typeMessage,
} from '../../../../test/render-conversation';
import { createMessage, MAYA } from '../../conversations/conversation.fixtures';
import { MAYA_CONVERSATION } from '../../messages/message.fixtures';
import { DISCARD_DISTANCE, RELEASE_DISCARD_DISTANCE } from './talk-control';

const HELLO = createMessage(MAYA_CONVERSATION, MAYA, 'Hello');

/** Sends one event, because `fireGestureHandler` always completes the gesture. */
function fireTalkGesture(handlerName: string, event = {}) {
  return act(async () => getByGestureTestId('talk').handlers[handlerName](event));
}

async function startRecording(pressButton = () => fireTalkGesture('onBegin')) {
  const { services } = await renderOfflineConversation();
  await pressButton();
  await screen.findByRole('timer', { name: /^0:0[1-9]$/ });
  services.audioRecorder.emitAudio(1000);
  return services;
}

async function renderOfflineConversation() {
  const result = await renderConversation([HELLO]);
  await act(async () => result.services.network.setOnline(false));
  return result;
}

function findQueuedVoiceMessage() {
  return screen.findByRole('article', { name: /^You, Voice message.*Sending$/ });
}

it('becomes Send when there is text', async () => {
  await renderOfflineConversation();

  typeMessage('Hi');

  expect(screen.queryByRole('button', { name: 'Talk' })).toBeNull();
  expect(screen.getByRole('button', { name: 'Send' })).toBeEnabled();
});

it('queues a voice message on release, with a haptic at the start and the end', async () => {
  const { haptics } = await startRecording();

  await fireTalkGesture('onFinalize', { state: State.FAILED });

  expect(await findQueuedVoiceMessage()).toBeOnTheScreen();
  await waitFor(() => expect(haptics.playEffect.mock.calls).toEqual([['impact'], ['success']]));
});

it('quotes the message of a reply that was started before the press', async () => {
  await startRecording(async () => {
    await selectAction('Hello', 'Reply');
    await fireTalkGesture('onBegin');
  });

  await fireTalkGesture('onFinalize', { state: State.FAILED });

  const name = /^You, Reply to Maya Lind: Hello, Voice message/;
  expect(await screen.findByRole('article', { name })).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryByLabelText('Cancel reply')).not.toBeOnTheScreen());
});

it('closes the microphone when the touch is cancelled', async () => {
  const { audioRecorder } = await startRecording();

  await fireTalkGesture('onFinalize', { state: State.CANCELLED });

  await waitFor(() => expect(audioRecorder.isRecording).toBe(false));
});

it('discards the recording on a slide', async () => {
  await startRecording();

  await fireTalkGesture('onUpdate', { translationX: -DISCARD_DISTANCE });

  expect(await screen.findByText('Recording discarded')).toBeOnTheScreen();
  expect(screen.queryByRole('article', { name: /Voice message/ })).toBeNull();
});

it('discards the recording on a release at the discard icon', async () => {
  await startRecording();
  await fireTalkGesture('onUpdate', { translationX: -RELEASE_DISCARD_DISTANCE });

  await fireTalkGesture('onFinalize', { state: State.END });

  expect(await screen.findByText('Recording discarded')).toBeOnTheScreen();
});

it('shows a hint after a short tap', async () => {
  await renderOfflineConversation();

  act(() => fireGestureHandler(getByGestureTestId('talk')));

  expect(await screen.findByText('Hold to talk, release to send')).toBeOnTheScreen();
});

it('works as a toggle for a screen reader', async () => {
  const activateButton = async (name: string) =>
    fireEvent(screen.getByRole('button', { name }), 'accessibilityTap');
  await startRecording(() => activateButton('Talk'));

  await activateButton('Stop talking');

  expect(await findQueuedVoiceMessage()).toBeOnTheScreen();
});

it('refuses with a dialog and a haptic if the microphone is denied', async () => {
  const { services } = await renderOfflineConversation();
  services.audioRecorder.isAllowed = false;

  await fireTalkGesture('onBegin');

  expect(await screen.findByText('Microphone is turned off')).toBeOnTheScreen();
  expect(services.haptics.playEffect.mock.calls).toEqual([['error']]);
});
