import { EventEmitter } from 'node:events';
import { MINUTE_MS } from '@all-one/protocol';
import { act, renderHook } from '@testing-library/react-native';
import { getDefaultStore } from 'jotai';
import { sessionAtom } from './session-atoms';
import { useStartOfToday } from './use-start-of-today';

afterEach(() => jest.useRealTimers());

it('advances to the next day at midnight', () => {
  jest.useFakeTimers({ now: new Date(2026, 5, 12, 23, 59) });
  getDefaultStore().set(sessionAtom, { events: new EventEmitter(), serverClock: Date });
  const { result } = renderHook(useStartOfToday);

  act(() => jest.advanceTimersByTime(MINUTE_MS));

  expect(result.current).toBe(new Date(2026, 5, 13).getTime());
});
