import { screen } from '@testing-library/react-native';
import { createErrorResponse, mockRoute } from '../../../test/fake-api';
import { pressButton } from '../../../test/press-button';
import { renderPublicProfile } from '../../../test/render-public-profile';
import { SAM } from '../conversations/conversation.fixtures';

const BLOCK_ROUTE = `PUT /v1/blocks/${SAM.id}`;

it('blocks the user after a confirmation', async () => {
  const { account } = await renderPublicProfile(SAM);
  mockRoute(BLOCK_ROUTE, () => void account.blockedUsers.push(SAM));

  await pressButton('Block user');
  await pressButton('Block');

  expect(await screen.findByRole('button', { name: 'Unblock' })).toBeOnTheScreen();
});

it('stays open and gives the reason when blocking fails', async () => {
  await renderPublicProfile(SAM);
  mockRoute(BLOCK_ROUTE, () => createErrorResponse('internal_error'));

  await pressButton('Block user');
  await pressButton('Block');

  expect(await screen.findByText(/The server ran into a problem/)).toBeOnTheScreen();
  expect(screen.getByText('Block Sam Weber?')).toBeOnTheScreen();
});
