import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createErrorResponse, mockRoute } from '../../../../test/fake-api';
import { markDeleted, renderConversation } from '../../../../test/render-conversation';
import { createMessage, MAYA } from '../../conversations/conversation.fixtures';
import { EXAMPLE_IMAGE, MAYA_CONVERSATION } from '../message.fixtures';

const DOWNLOAD_ROUTE = 'GET /v1/attachments/:id';
const HELLO = createMessage(MAYA_CONVERSATION, MAYA, 'Hello');
const IMAGE_MESSAGE = createMessage(MAYA_CONVERSATION, MAYA, null, {
  sequence: 2,
  kind: 'image',
  attachment: { ...EXAMPLE_IMAGE, id: 'a77a0000-0000-4000-8000-000000000001' },
});

it('downloads a thumbnail again after a failure', async () => {
  const { receiveMessage } = await renderConversation([HELLO]);
  mockRoute(DOWNLOAD_ROUTE, () => createErrorResponse('internal_error'));
  receiveMessage(IMAGE_MESSAGE);
  const retryButton = await screen.findByText('Retry download');
  const download = mockRoute(DOWNLOAD_ROUTE, () => new Response('image bytes'));

  fireEvent.press(retryButton);

  await waitFor(() => expect(download).toHaveBeenCalled());
  expect(screen.queryByText('Retry download')).not.toBeOnTheScreen();
});

it('offers Share once a failed full-size download is retried', async () => {
  await renderConversation([HELLO, IMAGE_MESSAGE]);
  mockRoute(DOWNLOAD_ROUTE, () => createErrorResponse('internal_error'));
  fireEvent.press(await screen.findByLabelText('Open photo'));
  await screen.findByText("Couldn't load the full-size photo.");
  mockRoute(DOWNLOAD_ROUTE, () => new Response('image bytes'));

  fireEvent.press(screen.getByLabelText('Retry'));

  expect(await screen.findByLabelText('Share')).toBeOnTheScreen();
});

it('closes the viewer when its message is deleted', async () => {
  const { receiveMessage } = await renderConversation([HELLO, IMAGE_MESSAGE]);
  fireEvent.press(await screen.findByLabelText('Open photo'));
  await screen.findByLabelText('Share');

  receiveMessage(markDeleted(IMAGE_MESSAGE));

  await waitFor(() => expect(screen.queryByLabelText('Close')).not.toBeOnTheScreen());
});
