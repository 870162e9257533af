import type { Unsubscribe } from '@all-one/client';
import { AppState } from 'react-native';

/** iOS is `inactive` under a system prompt. The app is still on screen and keeps its socket. */
export function isForeground(): boolean {
  return AppState.currentState !== 'background';
}

export function subscribeToForeground(listener: (isForeground: boolean) => void): Unsubscribe {
  let previousValue = isForeground();
  const subscription = AppState.addEventListener('change', (state) => {
    const value = state !== 'background';
    if (value === previousValue) return;
    previousValue = value;
    listener(value);
  });
  return () => subscription.remove();
}
