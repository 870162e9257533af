import { atom, createStore } from 'jotai';
import { BUILT_IN_AUDIO_ROUTES, type AudioRoutes, type AudioRouting } from './audio-routing';

export interface AudioRouteStore extends Omit<AudioRouting, 'selectRoute'> {
  updateRoutes: (changes: Partial<AudioRoutes>) => void;
}

/** Holds the state of an `AudioRouting` implementation. */
export function createAudioRouteStore(): AudioRouteStore {
  const store = createStore();
  const routesAtom = atom(BUILT_IN_AUDIO_ROUTES);
  return {
    getRoutes: () => store.get(routesAtom),
    updateRoutes: (changes) => store.set(routesAtom, (routes) => ({ ...routes, ...changes })),
    subscribe: (listener) => store.sub(routesAtom, listener),
  };
}
