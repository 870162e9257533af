import { pressButton } from '../../../../test/press-button';
import { renderSettings } from '../../../../test/render-settings';

it("shares a link with the user's number and server", async () => {
  const { services } = await renderSettings();
  await pressButton('My QR code');

  await pressButton('Share link');

  expect(services.sharing.shareText).toHaveBeenCalledWith(
    expect.stringContaining('allone://contact/48210937?server=chat.test'),
  );
});

it("copies the user's number", async () => {
  const { services } = await renderSettings();
  await pressButton('My QR code');

  await pressButton('Copy number');

  expect(services.clipboard.copyText).toHaveBeenCalledWith('4821 0937');
});
