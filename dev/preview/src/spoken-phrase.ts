import { getDeviceKey } from './parameters';

const STORAGE_KEY = getDeviceKey('spokenPhrase');

/** What this device's recordings say, or an empty string if they use its microphone. */
export function getSpokenPhrase(): string {
  return localStorage.getItem(STORAGE_KEY) ?? '';
}

export function setSpokenPhrase(phrase: string): void {
  localStorage.setItem(STORAGE_KEY, phrase);
}
