import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { renderLiveCall } from '../../../../test/render-calls';

it('minimizes the call', async () => {
  await renderLiveCall();

  act(() => DeviceEventEmitter.emit('hardwareBackPress'));

  expect(await screen.findByRole('button', { name: 'Return to call' })).toBeOnTheScreen();
});
