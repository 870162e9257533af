import { getHoldTime, getHoldTitle } from './hold-labels';

it.each([
  [{ phase: 'starting' }, 'Connecting…'],
  [{ phase: 'local' }, 'Recording, not live'],
  [{ phase: 'live', listenerCount: 0 }, 'Live'],
  [{ phase: 'live', listenerCount: 3 }, 'Live · 3 listening'],
])('titles the hold %j "%s"', (hold, expected) => {
  expect(getHoldTitle(hold, false)).toBe(expected);
});

it.each([
  [{ phase: 'local' }, 'Not live'],
  [{ phase: 'live', listenerCount: 3 }, '3 listening'],
  [{ phase: 'local', isAssistantRequest: true }, 'Speak'],
])('titles the hold %j "%s" on a narrow screen', (hold, expected) => {
  expect(getHoldTitle(hold, true)).toBe(expected);
});

it.each([
  [0, '0:00'],
  [54_999, '0:54'],
  [55_000, '5 s left'],
  [59_500, '1 s left'],
])('shows %i ms as "%s"', (durationMs, expected) => {
  expect(getHoldTime({ durationMs })).toBe(expected);
});
