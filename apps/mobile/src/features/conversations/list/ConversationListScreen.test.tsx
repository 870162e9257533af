import { AuthClient } from '@all-one/client';
import { act, screen, waitFor } from '@testing-library/react-native';
import { mockRoute, SERVER_URL } from '../../../../test/fake-api';
import { createFakeServices } from '../../../../test/fake-services';
import { mockAccount, TEST_SIGN_IN_CODE, TEST_USER } from '../../../../test/mock-account';
import { openSession, renderApp, renderSignedInApp } from '../../../../test/render-app';
import { setAppState } from '../../../../test/set-app-state';
import {
  createDirectConversation,
  createMessage,
  getPastTimestamp,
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
      createMessage(TRAIL_CREW, JONAS, 'Parking is full', { createdAt: getPastTimestamp(1) }),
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

it('leaves a muted conversation out of the tab count', async () => {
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

it.each([
  ['stays first', MAYA_CONVERSATION],
  ['moves to the top', TRAIL_CREW],
])('renders only the row that receives a message and %s', async (_movement, conversation) => {
  const network = await renderList();
  const getRowContent = jest.spyOn(rowContent, 'getRowContent').mockClear();
  const fields = { sequence: 2, createdAt: new Date().toISOString() };
  const message = createMessage(conversation, MAYA, 'Found a spot', fields);

  act(() => network.emitFrame({ type: 'message.changed', message }));
  await screen.findByText('Found a spot');

  const renderedIds = getRowContent.mock.calls.map(([summary]) => summary.conversation.id);
  expect(new Set(renderedIds)).toEqual(new Set([conversation.id]));
});

it('starts with the cached conversations while the server does not respond', async () => {
  const services = createFakeServices();
  const messages = [createMessage(TRAIL_CREW, JONAS, 'Parking is full')];
  mockAccount({ conversations: [TRAIL_CREW], messages });
  await (await openSession(services)).close();
  jest.spyOn(services.network, 'fetch').mockReturnValue(new Promise(() => undefined));
  jest.spyOn(services.network, 'openSocket').mockReturnValue({ send: jest.fn(), close: jest.fn() });

  await renderApp(services);

  expect(await screen.findByText('Parking is full')).toBeOnTheScreen();
});

it('hides only previews with a TTL in the background', async () => {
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

describe('on a new device', () => {
  /** Launches a new device whose first sync waits until the returned function is called. */
  async function renderBeforeFirstSync() {
    const services = createFakeServices();
    let finishSync;
    const snapshot = new Promise((resolve) => {
      finishSync = () => resolve({ syncEpoch: '1', changed: [], unchangedIds: [] });
    });
    mockAccount();
    mockRoute('POST /v1/conversations/syncs', () => snapshot);
    const session = await new AuthClient(services).signIn(
      SERVER_URL,
      TEST_USER.email,
      TEST_SIGN_IN_CODE,
    );
    await session.close();
    await renderApp(services);
    await screen.findByText('Updating…');
    return finishSync;
  }

  it('shows a skeleton, not the empty state, during the first sync', async () => {
    await renderBeforeFirstSync();

    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
    expect(screen.queryByText('No chats yet')).not.toBeOnTheScreen();
  });

  it('shows the empty state once the first sync finds no conversations', async () => {
    const finishSync = await renderBeforeFirstSync();

    finishSync();

    expect(await screen.findByText('No chats yet')).toBeOnTheScreen();
  });
});
