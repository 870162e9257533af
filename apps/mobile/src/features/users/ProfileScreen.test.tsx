import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { createErrorResponse, mockRoute } from '../../../test/fake-api';
import { pressButton } from '../../../test/press-button';
import { renderSettings } from '../../../test/render-settings';

const ATTACHMENT = {
  id: 'a77ac400-0000-4000-8000-000000000001',
  width: 512,
  height: 512,
  thumbhash: '',
};

async function openProfile(user) {
  const app = await renderSettings({ user });
  await pressButton(/^Edit profile/);
  return app;
}

it('returns to Settings after saving', async () => {
  const { account } = await openProfile();

  await userEvent.paste(screen.getByLabelText('Bio'), 'Two dogs, one kayak');
  await pressButton('Save');

  await waitFor(() => expect(screen.queryByLabelText('Bio')).not.toBeOnTheScreen());
  expect(account.user.bio).toBe('Two dogs, one kayak');
});

it('keeps the typed text when saving fails', async () => {
  const { services } = await openProfile();
  await act(async () => services.network.setOnline(false));

  await userEvent.paste(screen.getByLabelText('Bio'), 'Two dogs, one kayak');
  await pressButton('Save');

  expect(await screen.findByText(/Can't reach the server/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Bio')).toHaveDisplayValue('Two dogs, one kayak');
});

it('uploads a picked photo as the avatar', async () => {
  const { account } = await openProfile();
  mockRoute('POST /v1/attachments', () => ATTACHMENT);

  await pressButton('Add photo');
  await pressButton('Choose from library');
  await pressButton('Save');

  await screen.findByText('Profile saved');
  expect(account.user.avatarId).toBe(ATTACHMENT.id);
});

it('gives the reason for a refused photo', async () => {
  await openProfile();
  mockRoute('POST /v1/attachments', () => createErrorResponse('invalid_image'));

  await pressButton('Add photo');
  await pressButton('Take a photo');
  await pressButton('Save');

  expect(await screen.findByText("This file is damaged or isn't a photo.")).toBeOnTheScreen();
});

it('removes the saved avatar', async () => {
  const { account } = await openProfile({ avatarId: ATTACHMENT.id });

  await pressButton('Change photo');
  await pressButton('Remove photo');
  await pressButton('Save');

  await screen.findByText('Profile saved');
  expect(account.user.avatarId).toBeNull();
});

it('offers the system settings when the camera permission is refused', async () => {
  const { services } = await openProfile();
  services.imagePicker.takePhoto.mockResolvedValue({ status: 'permissionDenied' });

  await pressButton('Add photo');
  await pressButton('Take a photo');
  await pressButton('Open Settings');

  expect(services.links.openSystemSettings).toHaveBeenCalledTimes(1);
});

it('discards unsaved changes only after a confirmation', async () => {
  await openProfile();
  await userEvent.paste(screen.getByLabelText('Bio'), 'Two dogs, one kayak');

  await pressButton('Back');
  await pressButton('Discard');

  expect(screen.queryByLabelText('Bio')).not.toBeOnTheScreen();
});

it("copies the user's number", async () => {
  const { services } = await openProfile();

  await pressButton(/^Copy your number/);

  expect(services.clipboard.copyText).toHaveBeenCalledWith('4821 0937');
});

it("keeps another device's opt-out when the switch is untouched", async () => {
  const { account } = await openProfile({ discoverable: true });
  account.user = { ...account.user, discoverable: false };

  await pressButton('Save');

  await screen.findByText('Profile saved');
  expect(account.user.discoverable).toBe(false);
});
