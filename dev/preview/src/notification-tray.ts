import type { LocalNotification, ServiceMode } from '@all-one/mobile/src/platform/notifications';
import { getDeviceKey } from './parameters';
import { subscribeToStorageKey } from './subscribe-to-storage-key';

const STORAGE_KEY = getDeviceKey('notificationTray');

/** Kept in localStorage: like a phone's notifications, it outlives the app's process. */
export interface Tray {
  /** Newest first. */
  notifications: LocalNotification[];
  serviceMode: ServiceMode | null;
  isSharingLocation: boolean;
}

export const EMPTY_TRAY: Tray = { notifications: [], serviceMode: null, isSharingLocation: false };

export function loadTray(): Tray {
  const json = localStorage.getItem(STORAGE_KEY);
  return json === null ? EMPTY_TRAY : (JSON.parse(json) as Tray);
}

export function updateTray(changes: Partial<Tray>): Promise<void> {
  localStorage.setItem(STORAGE_KEY, JSON.stringify({ ...loadTray(), ...changes }));
  return Promise.resolve();
}

/** Calls `listener` when another frame, which is the phone's screen, changes the tray. */
export function subscribeToTray(listener: (tray: Tray) => void): () => void {
  return subscribeToStorageKey(STORAGE_KEY, () => listener(loadTray()));
}
