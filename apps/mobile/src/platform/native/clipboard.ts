import { getStringAsync, setStringAsync } from 'expo-clipboard';
import type { Clipboard } from '../clipboard';

export const nativeClipboard: Clipboard = {
  async copyText(text) {
    await setStringAsync(text);
  },
  readText: () => getStringAsync(),
};
