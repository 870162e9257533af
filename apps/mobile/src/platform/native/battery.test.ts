import { getBatteryLevelAsync } from 'expo-battery';
import { nativeBattery } from './battery';

jest.mock('expo-battery', () => ({ getBatteryLevelAsync: jest.fn() }));

it.each([
  [0.759999, 76],
  [0, 0],
  [-1, null],
])('converts level=%d to percent=%s', async (level, expectedPercent) => {
  getBatteryLevelAsync.mockResolvedValue(level);

  expect(await nativeBattery.getPercent()).toBe(expectedPercent);
});
