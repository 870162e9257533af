import { screen, userEvent } from '@testing-library/react-native';
import { createErrorResponse, mockRoute } from '../../../../test/fake-api';
import { pressButton } from '../../../../test/press-button';
import { renderSignedInApp } from '../../../../test/render-app';
import { BOOK_CLUB, TRAIL_CREW } from '../../conversations/conversation.fixtures';
import { GROUP_SETTINGS } from '../endpoint.fixtures';

async function openGroupSipSettings(group = TRAIL_CREW) {
  await renderSignedInApp({ conversations: [group] });
  const settings = { ...GROUP_SETTINGS };
  mockRoute('GET /v1/conversations/:id/sip', () => settings);
  await pressButton(new RegExp(`^${group.title}`));
  await pressButton(/^Chat info/);
  await pressButton(/^Desk phones/);
  await screen.findByText('Cabin');
  return settings;
}

it('gives a member who does not own the group no controls', async () => {
  await openGroupSipSettings(BOOK_CLUB);

  expect(screen.queryByRole('switch')).toBeNull();
  expect(screen.queryByText('Remove group number')).toBeNull();
});

it('turns a switch back when the server refuses', async () => {
  await openGroupSipSettings();
  mockRoute('PUT /v1/conversations/:id/sip/endpoints/:endpointId', () =>
    createErrorResponse('not_found'),
  );

  await userEvent.press(screen.getByRole('switch', { name: /^Workshop/ }));

  await screen.findByText('This is no longer available.');
  expect(screen.getByRole('switch', { name: /^Workshop/ })).not.toBeChecked();
});

it('offers a new number after the owner removes it', async () => {
  const settings = await openGroupSipSettings();
  mockRoute('DELETE /v1/conversations/:id/sip/number', () =>
    Object.assign(settings, { phoneNumber: null, endpoints: [] }),
  );

  await pressButton('Remove group number');
  await pressButton('Remove number');

  expect(await screen.findByRole('button', { name: 'Get a group number' })).toBeOnTheScreen();
});
