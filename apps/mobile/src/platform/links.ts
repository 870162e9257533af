import type { Unsubscribe } from '@all-one/client';

export interface Links {
  /** Rejects if no installed app handles `url`. */
  openUrl(url: string): Promise<void>;
  /** Opens this app's page in the system settings. */
  openSystemSettings(): Promise<void>;
  /** Returns the `allone://` link that arrived before the app mounted, or null. */
  getInitialUrl(): Promise<string | null>;
  /** Calls `listener` with each link that arrives while the app is mounted. */
  subscribe(listener: (url: string) => void): Unsubscribe;
}
