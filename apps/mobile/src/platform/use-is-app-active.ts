import type { Unsubscribe } from '@all-one/client';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { isForeground } from './foreground';

/** Stricter than `isForeground`: also false while iOS shows the app in its app switcher. */
export function useIsAppActive(): boolean {
  return useSyncExternalStore(
    subscribeToAppState,
    () => isForeground() && AppState.currentState !== 'inactive',
  );
}

function subscribeToAppState(listener: () => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}
