import { act, fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { mockRoute } from '../../../../test/fake-api';
import { findBubble, renderConversation } from '../../../../test/render-conversation';
import { renderView } from '../../../../test/render-view';
import { setAppState } from '../../../../test/set-app-state';
import { ALEX, createMessage, MAYA } from '../../conversations/conversation.fixtures';
import { createExampleTimeline } from '../ExampleConversation.fixtures';
import { MAYA_CONVERSATION } from '../message.fixtures';
import { TimelineList } from './TimelineList';

const HELLO = createMessage(MAYA_CONVERSATION, MAYA, 'Hello');
const LATER_MESSAGE = createMessage(MAYA_CONVERSATION, MAYA, 'Still there', { sequence: 2 });

function createExpiringMessage() {
  const expiresAt = new Date(Date.now() + 300_000).toISOString();
  return createMessage(MAYA_CONVERSATION, MAYA, 'Secret', { ttlSeconds: 300, expiresAt });
}

/** Longer than the interval at which visible messages are marked as read. */
function waitForReadInterval() {
  return act(() => new Promise((resolve) => setTimeout(resolve, 800)));
}

it('marks a message on screen as read', async () => {
  const { waitForCommand } = await renderConversation([HELLO]);

  await waitForCommand('conversation.read', { sequence: 1 });
});

it.each([
  ['the app is in the background', () => setAppState('background')],
  [
    'another screen covers the conversation',
    () => fireEvent.press(screen.getByLabelText('Chat info')),
  ],
])('does not mark a message as read while %s', async (_name, hideConversation) => {
  const { listCommands, receiveMessage, waitForCommand } = await renderConversation([HELLO]);
  await waitForCommand('conversation.read');
  mockRoute('GET /v1/users/:id', () => MAYA);
  hideConversation();

  receiveMessage(LATER_MESSAGE);
  await screen.findByLabelText(/^Maya Lind, Still there, [^,]+$/, { includeHiddenElements: true });
  await waitForReadInterval();

  expect(listCommands('conversation.read').at(-1)).toMatchObject({ sequence: 1 });
});

it('covers a message with a TTL in the app switcher', async () => {
  await renderConversation([createExpiringMessage(), LATER_MESSAGE]);
  await findBubble('Secret');

  setAppState('inactive');

  expect(screen.getByText('Secret')).not.toBeVisible();
  expect(screen.getByText('Still there')).toBeVisible();
});

it('covers the reactions to a message with a TTL in the app switcher', async () => {
  const reactions = [{ userId: ALEX.id, emoji: '😍' }];
  await renderConversation([{ ...createExpiringMessage(), reactions }]);
  await findBubble('Secret');

  setAppState('inactive');

  expect(screen.getByText('😍')).not.toBeVisible();
});

it('omits a message that expired in the background from the first frame after resuming', async () => {
  const { services } = await renderConversation([createExpiringMessage()]);
  await findBubble('Secret');
  act(() => services.network.setOnline(false));
  setAppState('background');
  const wallClock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 3600_000);

  setAppState('active');
  wallClock.mockRestore();

  expect(screen.queryByText('Secret')).not.toBeOnTheScreen();
  expect(await screen.findByText('No messages yet')).toBeOnTheScreen();
});

it('opens a link', async () => {
  const { services } = await renderConversation([{ ...HELLO, body: 'See example.org' }]);

  fireEvent.press(await screen.findByRole('link', { name: 'example.org' }));

  expect(services.links.openUrl).toHaveBeenCalledWith('https://example.org');
});

describe('a list that was scrolled to its end', () => {
  const VIEWPORT_HEIGHT = 844;
  const CONTENT_HEIGHT = 1800;
  const END_OFFSET = CONTENT_HEIGHT - VIEWPORT_HEIGHT;
  const { scrollToEnd } = ScrollView.prototype;
  const listRef = { current: null };

  /** The test setup measures every row as 60 high. */
  function createList(contentHeight: number, props = {}) {
    const items = Array.from({ length: contentHeight / 60 }, (_, index) => ({
      type: 'date',
      key: String(index),
      text: 'Today',
    }));
    const timeline = createExampleTimeline({ conversation: MAYA_CONVERSATION });
    return <TimelineList {...timeline} {...props} items={items} listRef={listRef} />;
  }

  function waitForFrame() {
    return act(() => new Promise(requestAnimationFrame));
  }

  function scrollTo(offset: number, contentHeight = CONTENT_HEIGHT) {
    fireEvent.scroll(screen.getByTestId('timeline'), {
      nativeEvent: {
        contentOffset: { y: offset },
        contentSize: { height: contentHeight },
        layoutMeasurement: { height: VIEWPORT_HEIGHT },
      },
    });
  }

  async function renderAtEnd(props = {}) {
    renderView(createList(CONTENT_HEIGHT, props));
    await waitForFrame();
    scrollTo(END_OFFSET);
  }

  async function resizeContent(contentHeight: number) {
    screen.rerender(createList(contentHeight));
    fireEvent(screen.getByTestId('timeline'), 'contentSizeChange', 390, contentHeight);
    await waitForFrame();
  }

  it('follows rows that arrive during the previous scroll', async () => {
    await renderAtEnd();
    await resizeContent(CONTENT_HEIGHT + 300);
    scrollTo(END_OFFSET + 20, CONTENT_HEIGHT + 300);

    await resizeContent(CONTENT_HEIGHT + 600);

    expect(scrollToEnd).toHaveBeenCalledTimes(2);
    expect(screen.queryByLabelText('Scroll to bottom')).not.toBeOnTheScreen();
  });

  it.each([
    ['the user has scrolled up', () => scrollTo(END_OFFSET - 41)],
    ['the app is in the background', () => setAppState('background')],
  ])('holds its position and offers to scroll when %s', async (_name, stopFollowing) => {
    await renderAtEnd();
    stopFollowing();

    await resizeContent(CONTENT_HEIGHT + 300);

    expect(scrollToEnd).not.toHaveBeenCalled();
    expect(screen.getByLabelText('Scroll to bottom')).toBeOnTheScreen();
  });

  it('holds its position when the newest page loads', async () => {
    await renderAtEnd({ hasNewer: true });

    await resizeContent(CONTENT_HEIGHT + 300);

    expect(scrollToEnd).not.toHaveBeenCalled();
  });

  it('stops offering to scroll when the rows below the viewport expire', async () => {
    await renderAtEnd();
    scrollTo(END_OFFSET - 300);

    await resizeContent(CONTENT_HEIGHT - 300);

    expect(screen.queryByLabelText('Scroll to bottom')).not.toBeOnTheScreen();
  });
});
