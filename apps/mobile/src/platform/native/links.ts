import * as Linking from 'expo-linking';
import type { Links } from '../links';

export const nativeLinks: Links = {
  async openUrl(url) {
    await Linking.openURL(url);
  },
  openSystemSettings: () => Linking.openSettings(),
  // Linking.getInitialURL misses a link that opens a screen in a running iOS process, or that
  // restores an Android task. Expo stores the last link until it is cleared.
  getInitialUrl: () => Promise.resolve(Linking.getLinkingURL()),
  subscribe(listener) {
    const initialUrl = Linking.getLinkingURL();
    const subscription = Linking.addEventListener('url', ({ url }) => {
      Linking.clearInitialURL();
      listener(url);
    });
    return () => {
      subscription.remove();
      // The next mount in this process must not open the same link again.
      if (Linking.getLinkingURL() === initialUrl) Linking.clearInitialURL();
    };
  },
};
