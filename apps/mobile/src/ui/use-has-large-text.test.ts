import { renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { useHasLargeText } from './use-has-large-text';

it.each([
  { width: 320, fontScale: 1, expected: false },
  { width: 320, fontScale: 1.3, expected: true },
  { width: 390, fontScale: 1.3, expected: false },
  { width: 390, fontScale: 2, expected: true },
])('is $expected for width=$width and fontScale=$fontScale', ({ expected, ...dimensions }) => {
  Dimensions.set({ window: { ...Dimensions.get('window'), ...dimensions } });

  const { result } = renderHook(useHasLargeText);

  expect(result.current).toBe(expected);
});
