import { getDeviceKey, parameters } from './parameters';

/** None is a multiple of another, so that a harmonic is never taken for a tone. */
export const TEST_TONES_HZ = [400, 550, 700, 850, 1000, 1150, 1300, 1450] as const;

const STORAGE_KEY = getDeviceKey('testToneHz');

/** The frequency of this device's test-tone microphone. The default follows from `deviceId`. */
export function getTestToneHz(): number {
  const codeSum = [...parameters.deviceId].reduce((sum, letter) => sum + letter.charCodeAt(0), 0);
  return Number(localStorage.getItem(STORAGE_KEY) ?? TEST_TONES_HZ[codeSum % TEST_TONES_HZ.length]);
}

export function setTestToneHz(frequencyHz: number): void {
  localStorage.setItem(STORAGE_KEY, String(frequencyHz));
}
