import { act, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { findBubble, renderConversation } from '../../../../test/render-conversation';
import { createMessage, MAYA } from '../../conversations/conversation.fixtures';
import { MAYA_CONVERSATION } from '../message.fixtures';

const HELLO = createMessage(MAYA_CONVERSATION, MAYA, 'Hello');

it.each([
  [55, 0],
  [56, 1],
])(
  'a swipe of %i points starts %i replies, each with a haptic',
  async (distance, expectedCount) => {
    const { services } = await renderConversation([HELLO]);
    await findBubble('Hello');

    await act(async () =>
      fireGestureHandler(getByGestureTestId(`swipe:${HELLO.id}`), [
        { translationX: 0 },
        { translationX: -20 },
        { translationX: -distance },
      ]),
    );

    expect(screen.queryAllByText('Reply to Maya Lind')).toHaveLength(expectedCount);
    expect(services.haptics.playEffect).toHaveBeenCalledTimes(expectedCount);
  },
);
