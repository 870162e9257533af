import { renderHook } from '@testing-library/react-native';
import { createFakeServices } from '../../../../test/fake-services';
import { ServicesContext } from '../../../platform/services';
import { useHoldFeedback } from './use-hold-feedback';

function renderFeedback(...holds: object[]) {
  const services = createFakeServices();
  const { rerender } = renderHook(useHoldFeedback, {
    initialProps: null,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  holds.forEach((hold) => rerender(hold));
  return {
    sounds: services.sounds.playSound.mock.calls.flat(),
    effects: services.haptics.playEffect.mock.calls.flat(),
  };
}

it.each([
  ['starting', { sounds: [], effects: [] }],
  ['live', { sounds: ['talkReady'], effects: ['impact'] }],
  ['local', { sounds: [], effects: ['impact'] }],
])('gives phase=%s the ready cue %j', (phase, expected) => {
  expect(renderFeedback({ phase, durationMs: 0 }, { phase, durationMs: 54_900 })).toEqual(expected);
});

it('warns once at 55 s', () => {
  const { effects } = renderFeedback(
    ...[0, 55_000, 55_100].map((durationMs) => ({ phase: 'live', durationMs })),
  );

  expect(effects).toEqual(['impact', 'error']);
});
