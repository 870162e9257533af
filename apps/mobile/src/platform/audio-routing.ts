import type { Unsubscribe } from '@all-one/client';

export type AudioRoute = 'earpiece' | 'speaker' | 'wired' | 'bluetooth';

export interface AudioRoutes {
  selectedRoute: AudioRoute;
  availableRoutes: AudioRoute[];
}

export const BUILT_IN_AUDIO_ROUTES: AudioRoutes = {
  selectedRoute: 'earpiece',
  availableRoutes: ['earpiece', 'speaker'],
};

/** A call's output device. Valid while a `call` claim holds the audio session, which resets it. */
export interface AudioRouting {
  /** Returns the same object until a listener is called. */
  getRoutes: () => AudioRoutes;
  selectRoute: (route: AudioRoute) => void;
  subscribe: (listener: () => void) => Unsubscribe;
}
