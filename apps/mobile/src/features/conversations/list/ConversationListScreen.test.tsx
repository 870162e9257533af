import { act, screen, waitFor } from '@testing-library/react-native';
import { renderSignedInApp } from '../../../../test/render-app';
import { setAppState } from '../../../../test/set-app-state';
import {
  createDirectConversation,
  createMessage,
  JONAS,
  MAYA,
  TRAIL_CREW,
} from '../conversation.fixtures';
import * as rowContent from './row-content';

const MAYA_CONVERSATION = createDirectConversation(MAYA);

async function renderList({ conversation = {}, message = {} } = {}) {
  const { services } = await renderSignedInApp({
    conversations: [{ ...MAYA_CONVERSATION, ...conversation }, TRAIL_CREW],
    messages: [
      createMessage(MAYA_CONVERSATION, MAYA, 'See you at the gate', message),
      createMessage(TRAIL_CREW, JONAS, 'Parking is full'),
    ],
  });
  await waitFor(() => {
    expect(screen.getByText('See you at the gate')).toBeOnTheScreen();
    // The first command shows that the socket is ready for frames.
    expect(services.network.commands).not.toEqual([]);
  });
  return services.network;
}

function createTtlFields(ttlSeconds) {
  return { ttlSeconds, expiresAt: new Date(Date.now() + ttlSeconds * 1000).toISOString() };
}

it('counts unread messages on the tab', async () => {
  await renderList();

  expect(await screen.findByRole('tab', { name: 'Chats, 2 unread' })).toBeOnTheScreen();
});

it('leaves a muted chat out of the tab count', async () => {
  await renderList({ conversation: { isMuted: true } });

  expect(await screen.findByRole('tab', { name: 'Chats, 1 unread' })).toBeOnTheScreen();
});

it('marks a request', async () => {
  await renderList({ conversation: { isAccepted: false } });

  expect(screen.getByText('Request')).toBeOnTheScreen();
});

it('shows who is typing', async () => {
  const network = await renderList();

  act(() =>
    network.emitFrame({
      type: 'conversation.typing',
      conversationId: TRAIL_CREW.id,
      userId: MAYA.id,
    }),
  );

  expect(await screen.findByText('Maya is typing…')).toBeOnTheScreen();
});

it('reports that there is no network', async () => {
  const network = await renderList();

  await act(async () => network.setOnline(false));

  expect(screen.getByText('Waiting for network…')).toBeOnTheScreen();
});

it('renders only the row that receives a message', async () => {
  const network = await renderList();
  const getRowContent = jest.spyOn(rowContent, 'getRowContent');
  const message = createMessage(TRAIL_CREW, JONAS, 'Found a spot', { sequence: 2 });

  act(() => network.emitFrame({ type: 'message.changed', message }));
  await screen.findByText('Found a spot');

  const renderedIds = getRowContent.mock.calls.map(([summary]) => summary.conversation.id);
  expect(new Set(renderedIds)).toEqual(new Set([TRAIL_CREW.id]));
});

it('covers only previews with a lifetime in the background', async () => {
  await renderList({ message: createTtlFields(300) });

  setAppState('background');

  expect(screen.queryByText('See you at the gate')).not.toBeOnTheScreen();
  expect(screen.getByText('Parking is full')).toBeOnTheScreen();
});

it('omits a preview that expired in the background from the first render after resuming', async () => {
  const network = await renderList({ message: createTtlFields(300) });
  await act(async () => network.setOnline(false));
  setAppState('background');
  const getNow = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 301_000);

  setAppState('active');
  getNow.mockRestore();

  expect(screen.getByLabelText(/^Maya Lind/)).toHaveTextContent(/No messages/);
  // The purge that follows would otherwise render outside act.
  screen.unmount();
});
