import { act, screen, userEvent } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { renderSignedInApp } from '../../../../test/render-app';
import { TRAIL_CREW } from '../conversation.fixtures';

it('closes on the back action', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderSignedInApp({ conversations: [TRAIL_CREW] });
  await screen.findByText('Trail crew');
  await userEvent.paste(screen.getByLabelText('Search'), 'zebra');
  const [, handleBack] = addListener.mock.lastCall;

  await act(async () => handleBack());

  expect(screen.getByLabelText('Search')).toHaveDisplayValue('');
});
