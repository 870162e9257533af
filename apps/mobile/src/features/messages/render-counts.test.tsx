import { screen, waitFor } from '@testing-library/react-native';
import { findBubble, renderConversation, typeMessage } from '../../../test/render-conversation';
import {
  ALEX,
  createMessage,
  JONAS,
  MAYA,
  TRAIL_CREW,
} from '../conversations/conversation.fixtures';
import * as rowContentModule from '../conversations/list/row-content';
import * as bubbleModule from './bubble/MessageBubble';
import { MAYA_CONVERSATION } from './message.fixtures';
import * as dateSeparatorModule from './timeline/DateSeparator';
import * as timelineModule from './timeline/TimelineList';

const renderTimeline = jest.spyOn(timelineModule, 'TimelineList');
const renderBubble = jest.spyOn(bubbleModule, 'MessageBubble');
const renderDateSeparator = jest.spyOn(dateSeparatorModule, 'DateSeparator');
const renderListRow = jest.spyOn(rowContentModule, 'getRowContent');

const NO_RENDERS = { timelineCount: 0, bubbleBodies: [], dateSeparatorCount: 0, listRowIds: [] };

/** Opens Maya's conversation, which is read, above the conversation list. Counts renders from then on. */
async function renderReadConversation(messageFields = {}) {
  const members = MAYA_CONVERSATION.members.map((member) => ({ ...member, lastReadSequence: 1 }));
  const conversation = await renderConversation(
    [
      createMessage(MAYA_CONVERSATION, ALEX, 'Hello', messageFields),
      createMessage(TRAIL_CREW, JONAS, 'Parking is full'),
    ],
    { conversations: [{ ...MAYA_CONVERSATION, members }, TRAIL_CREW] },
  );
  await findBubble('Hello');
  for (const spy of [renderTimeline, renderBubble, renderDateSeparator, renderListRow]) {
    expect(spy).toHaveBeenCalled();
    spy.mockClear();
  }
  return conversation;
}

function getRenders() {
  return {
    timelineCount: renderTimeline.mock.calls.length,
    bubbleBodies: renderBubble.mock.calls.map(([{ item }]) => item.message.body),
    dateSeparatorCount: renderDateSeparator.mock.calls.length,
    listRowIds: renderListRow.mock.calls.map(([summary]) => summary.conversation.id),
  };
}

function findPreview(text: RegExp) {
  return screen.findByText(text, { includeHiddenElements: true });
}

it("renders only the conversation list's row with the draft for a keystroke", async () => {
  await renderReadConversation();

  typeMessage('Soon');
  await findPreview(/Soon/);

  expect(getRenders()).toEqual({ ...NO_RENDERS, listRowIds: [MAYA_CONVERSATION.id] });
});

it("renders only the conversation list's row for a message in another conversation", async () => {
  const { receiveMessage } = await renderReadConversation();

  receiveMessage(createMessage(TRAIL_CREW, JONAS, 'Found a spot', { sequence: 2 }));
  await findPreview(/Found a spot/);

  expect(getRenders()).toEqual({ ...NO_RENDERS, listRowIds: [TRAIL_CREW.id] });
});

it.each([
  ['only its own bubble', MAYA, ['Soon']],
  ['the previous bubble too if it joins that group', ALEX, ['Hello', 'Soon']],
])('for a new message, renders %s', async (_name, sender, bubbleBodies) => {
  const { receiveMessage } = await renderReadConversation();

  receiveMessage(createMessage(MAYA_CONVERSATION, sender, 'Soon', { sequence: 2 }));
  await findBubble('Soon');

  expect(getRenders()).toMatchObject({ bubbleBodies, dateSeparatorCount: 0 });
});

it('renders no bubble for marking a new message as read', async () => {
  const { receiveMessage, waitForCommand } = await renderReadConversation();
  receiveMessage(createMessage(MAYA_CONVERSATION, MAYA, 'Soon', { sequence: 2 }));
  await findBubble('Soon');
  renderBubble.mockClear();

  await waitForCommand('conversation.read', { sequence: 2 });
  await waitFor(() => expect(renderTimeline.mock.lastCall[0].unreadCount).toBe(0));

  expect(getRenders()).toMatchObject({ bubbleBodies: [], dateSeparatorCount: 0 });
});

it('renders no row for a countdown tick', async () => {
  const expiresAt = new Date(Date.now() + 60_000).toISOString();
  await renderReadConversation({ ttlSeconds: 300, expiresAt });
  const timer = screen.getByRole('timer');
  const initialText = timer.props.children;

  await waitFor(() => expect(timer).not.toHaveTextContent(initialText));

  expect(getRenders()).toEqual(NO_RENDERS);
});
