import { drawScene } from '../../dev/sample-data/sample-images';
import { expect, test, type Chat } from './support/chat';

async function sendPhotos({ phone }: Chat, buffers: Buffer[], caption: string) {
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.getButton('Add photos').click();
  await phone.getButton('Choose from library').click();
  const files = buffers.map((buffer, index) => ({
    name: `${index}.jpg`,
    mimeType: 'image/jpeg',
    buffer,
  }));
  await (await fileChooser).setFiles(files);
  await phone.screen.getByRole('textbox', { name: 'Caption' }).fill(caption);
  await phone.screen
    .getByRole('dialog', { name: 'Review photos' })
    .getByRole('button', { name: 'Send' })
    .click();
}

test('several photos and their caption reach the other phone', async ({ openChats }) => {
  const { alex, maya } = openChats;

  await sendPhotos(alex, [await drawScene('sunset'), await drawScene('morning')], 'The cabin');

  await expect(maya.getMessage('Photo')).toHaveCount(2);
  await expect(maya.getMessage('The cabin').locator('img').last()).toHaveJSProperty(
    'naturalWidth',
    800,
  );
});

test('the viewer shares a photo, and closes with a swipe down', async ({ directChat }) => {
  const { chat, phone, peer, conversationId } = directChat;
  const viewer = phone.screen.getByRole('dialog', { name: 'Photo', exact: true });
  await peer.sendMessage(conversationId);
  await chat.open();
  await sendPhotos(chat, [await drawScene('sunset')], 'The cabin');
  await expect(chat.getStatus('The cabin', 'Sent')).toBeVisible();

  await phone.getButton('Open photo').click();
  await phone.getButton('Share').click();
  await chat.swipe(viewer, 0, 220);

  await expect(phone.page.getByText('Shared image/jpeg')).toBeVisible();
  await expect(viewer).toBeHidden();
});
