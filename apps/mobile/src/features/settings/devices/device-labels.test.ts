import { DAY_MS, HOUR_MS, MINUTE_MS } from '@all-one/protocol';
import { formatDeviceActivity } from './device-labels';
import { OTHER_DEVICE } from './device.fixtures';

it.each([
  [-MINUTE_MS, 'Active recently'],
  [14 * MINUTE_MS, 'Active recently'],
  [3 * HOUR_MS, 'Active 3 hours ago'],
  [DAY_MS, 'Active 1 day ago'],
])('describes an inactivity of %d ms as "%s"', (elapsedMs, expectedText) => {
  const nowMs = Date.parse(OTHER_DEVICE.lastActiveAt) + elapsedMs;

  expect(formatDeviceActivity(OTHER_DEVICE, nowMs)).toBe(expectedText);
});
