import { fireEvent, screen } from '@testing-library/react-native';
import { renderView } from '../../test/render-view';
import { Slider } from './Slider';

const DEFAULT_PROPS = { label: 'Radius', valueText: '', minValue: 100, maxValue: 500, step: 50 };

it.each([
  { actionName: 'increment', value: 200, expectedValues: [250] },
  { actionName: 'decrement', value: 200, expectedValues: [150] },
  { actionName: 'increment', value: 500, expectedValues: [] },
  { actionName: 'decrement', value: 100, expectedValues: [] },
])(
  'reports $expectedValues for a VoiceOver $actionName from $value',
  ({ actionName, value, expectedValues }) => {
    const onRelease = jest.fn();
    renderView(
      <Slider {...DEFAULT_PROPS} value={value} onChange={jest.fn()} onRelease={onRelease} />,
    );

    fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
      nativeEvent: { actionName },
    });

    expect(onRelease.mock.calls.flat()).toEqual(expectedValues);
  },
);
