import { act, screen } from '@testing-library/react-native';
import { mockRoute } from '../../../../test/fake-api';
import { pressButton } from '../../../../test/press-button';
import { renderSettings } from '../../../../test/render-settings';
import { SAM } from '../../conversations/conversation.fixtures';

it('shows the empty state after the last user is unblocked', async () => {
  const { account } = await renderSettings({ blockedUsers: [SAM] });
  mockRoute(`DELETE /v1/blocks/${SAM.id}`, () => void (account.blockedUsers = []));
  await pressButton(/^Blocked users/);

  await pressButton('Unblock Sam Weber');

  expect(await screen.findByText('No blocked users')).toBeOnTheScreen();
});

it('keeps the user listed when unblocking fails', async () => {
  const { services } = await renderSettings({ blockedUsers: [SAM] });
  await act(async () => services.network.setOnline(false));
  await pressButton(/^Blocked users/);

  await pressButton('Unblock Sam Weber');

  expect(await screen.findByText(/Can't reach the server/)).toBeOnTheScreen();
  expect(screen.getByText('Sam Weber')).toBeOnTheScreen();
});
