import { act, screen, userEvent } from '@testing-library/react-native';
import { mockRoute } from '../../../../test/fake-api';
import { pressButton } from '../../../../test/press-button';
import { renderSettings } from '../../../../test/render-settings';

const FIELD_LABEL = 'Type your number to confirm';

async function submitDeletion(confirmationText) {
  await pressButton('Delete account');
  await userEvent.paste(screen.getByLabelText(FIELD_LABEL), confirmationText);
  await pressButton('Delete my account');
}

it("deletes the account when the user's number is typed with separators", async () => {
  await renderSettings();
  const deleteAccount = mockRoute('DELETE /v1/me');

  await submitDeletion(' 4821-0937');

  expect(await screen.findByLabelText('Email address')).toBeOnTheScreen();
  expect(deleteAccount).toHaveBeenCalledTimes(1);
});

it.each(['', '4821 0973'])('refuses the confirmation %j', async (confirmationText) => {
  await renderSettings();
  const deleteAccount = mockRoute('DELETE /v1/me');

  await submitDeletion(confirmationText);

  expect(screen.getByRole('alert')).toHaveTextContent(/That doesn't match/);
  expect(deleteAccount).not.toHaveBeenCalled();
});

it('stays signed in when the server is unreachable', async () => {
  const { services } = await renderSettings();
  await act(async () => services.network.setOnline(false));

  await submitDeletion('48210937');

  expect(await screen.findByText(/Can't reach the server/)).toBeOnTheScreen();
  expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue('48210937');
});
