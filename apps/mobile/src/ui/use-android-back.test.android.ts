import { renderHook } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { useAndroidBack } from './use-android-back';

function renderBackHandler(initialProps = { onBack: jest.fn() }) {
  return renderHook(({ onBack }) => useAndroidBack(true, onBack), { initialProps });
}

it('calls the handler that was enabled last, although an earlier one has rendered since', () => {
  const onBack = jest.fn();
  const earlierHandler = renderBackHandler();
  renderBackHandler({ onBack });
  earlierHandler.rerender({ onBack: jest.fn() });

  DeviceEventEmitter.emit('hardwareBackPress');

  expect(onBack).toHaveBeenCalledTimes(1);
});

it('calls the onBack of the latest render', () => {
  const onBack = jest.fn();
  renderBackHandler().rerender({ onBack });

  DeviceEventEmitter.emit('hardwareBackPress');

  expect(onBack).toHaveBeenCalledTimes(1);
});
