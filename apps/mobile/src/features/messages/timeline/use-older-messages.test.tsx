import { act, fireEvent, screen } from '@testing-library/react-native';
import { HttpResponse } from 'msw';
import { createErrorResponse, mockRoute } from '../../../../test/fake-api';
import { createFakeServices } from '../../../../test/fake-services';
import { mockAccount } from '../../../../test/mock-account';
import { openSession, renderApp } from '../../../../test/render-app';
import { findBubble } from '../../../../test/render-conversation';
import { ALEX, createMember, createMessage, MAYA } from '../../conversations/conversation.fixtures';
import { MAYA_CONVERSATION } from '../message.fixtures';

const HISTORY_ROUTE = 'GET /v1/conversations/:id/messages';

function mockPage(body, sequence) {
  const messages = [createMessage(MAYA_CONVERSATION, MAYA, body, { sequence })];
  mockRoute(HISTORY_ROUTE, () => ({ messages, revision: 2, hasMore: sequence > 1 }));
}

/** Opens a conversation whose newest page is cached, and whose older page gets `createResponse`. */
async function renderPartialHistory(createResponse) {
  const services = createFakeServices();
  const members = [createMember(ALEX, { lastReadSequence: 2 }), createMember(MAYA)];
  mockAccount({ conversations: [{ ...MAYA_CONVERSATION, revision: 2, members }] });
  mockPage('Newer', 2);
  await (await openSession(services)).close();
  mockRoute(HISTORY_ROUTE, createResponse);
  await renderApp(services);
  fireEvent.press(await screen.findByRole('button', { name: /^Maya Lind/ }));
  return services;
}

it('loads history on Retry after a server error', async () => {
  await renderPartialHistory(() => createErrorResponse('internal_error'));
  await screen.findByText("Couldn't load older messages.");
  mockPage('Older', 1);

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await findBubble('Older')).toBeOnTheScreen();
});

it('loads history automatically when the network returns', async () => {
  const { network } = await renderPartialHistory(() => HttpResponse.error());
  act(() => network.setOnline(false));
  await screen.findByText('Connect to see older messages.');
  mockPage('Older', 1);

  act(() => network.setOnline(true));

  expect(await findBubble('Older')).toBeOnTheScreen();
});
