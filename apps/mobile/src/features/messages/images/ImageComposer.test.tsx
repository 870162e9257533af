import { MAX_IMAGE_BYTES } from '@all-one/protocol';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { createErrorResponse, mockRoute } from '../../../../test/fake-api';
import { PICKED_IMAGE } from '../../../../test/fake-services';
import { pressButton } from '../../../../test/press-button';
import { findBubble, renderConversation } from '../../../../test/render-conversation';
import { createMessage, MAYA } from '../../conversations/conversation.fixtures';
import { MAYA_CONVERSATION } from '../message.fixtures';

async function renderWithPickedImages(images = [PICKED_IMAGE]) {
  const { services } = await renderConversation([createMessage(MAYA_CONVERSATION, MAYA, 'Hello')]);
  services.imagePicker.pickFromLibrary.mockResolvedValue({ status: 'picked', images });
  fireEvent.press(screen.getByLabelText('Add photos'));
  await pressButton('Choose from library');
  return services;
}

async function pressReviewButton(label) {
  fireEvent.press(within(await screen.findByLabelText('Review photos')).getByLabelText(label));
}

it.each([
  [{ width: 0, height: 0 }, /damaged or isn't a photo/],
  [{ sizeBytes: MAX_IMAGE_BYTES + 1 }, /too large. The limit is 30 MB/],
  [{ width: 20_000, height: 20_000 }, /110 megapixels/],
])('refuses a file with %j', async (overrides, expected) => {
  await renderWithPickedImages([{ ...PICKED_IMAGE, ...overrides }]);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Review photos')).not.toBeOnTheScreen();
});

it("shows the server's reason for refusing an image", async () => {
  await renderWithPickedImages();
  mockRoute('POST /v1/attachments', () => createErrorResponse('invalid_image'));

  await pressReviewButton('Send');

  expect(await screen.findByText("This file is damaged or isn't a photo.")).toBeOnTheScreen();
});

it("deletes the picker's files of both sent and removed images", async () => {
  const removedImage = { ...PICKED_IMAGE, uri: 'file:///removed.jpg' };
  const { imagePicker, network } = await renderWithPickedImages([removedImage, PICKED_IMAGE]);
  act(() => network.setOnline(false));

  await pressReviewButton('Remove this photo');
  await pressReviewButton('Send');

  await findBubble('Photo');
  await waitFor(() =>
    expect(imagePicker.releaseImage.mock.calls).toEqual([[removedImage], [PICKED_IMAGE]]),
  );
});

it('cancels an upload', async () => {
  const { network } = await renderWithPickedImages();
  act(() => network.setOnline(false));
  await pressReviewButton('Send');

  fireEvent.press(await screen.findByLabelText('Cancel upload'));

  await waitFor(() => expect(screen.queryByLabelText('Open photo')).not.toBeOnTheScreen());
});

it('asks before discarding a caption', async () => {
  await renderWithPickedImages();
  fireEvent.changeText(await screen.findByLabelText('Caption'), 'The cabin');

  await pressReviewButton('Back');

  expect(await screen.findByText('Discard this photo?')).toBeOnTheScreen();
});
