import type { Coordinates } from '@all-one/protocol';

export interface LocationFix extends Coordinates {
  accuracyMeters: number;
}

/** `whileInUse` is enough to share. Only `always` lets sharing resume after a restart. */
export type LocationAccess = 'undetermined' | 'denied' | 'servicesOff' | 'whileInUse' | 'always';

/** `sos` spends more battery on frequent fixes from satellites. */
export type LocationUpdateMode = 'normal' | 'sos';

/** Location updates that continue while the app is not on screen. */
export interface BackgroundLocation {
  getAccess(): Promise<LocationAccess>;
  /** Asks the user to raise `whileInUse` to `always`, in a prompt or in the system settings. */
  requestAlwaysAccess(): Promise<void>;
  /**
   * Starts the updates and the system's indicator, unless they are running in `mode`. The client
   * repeats the call every minute, so the platform can tell the user when the app has stopped.
   */
  startUpdates(mode: LocationUpdateMode): Promise<void>;
  /** Also stops the updates that an earlier process started. */
  stopUpdates(): Promise<void>;
  /** Measures the position now. Returns null if the device cannot. */
  findCurrentFix(): Promise<LocationFix | null>;
  /**
   * Call it once, while the bundle loads: a fix can be what started the process. The system lets
   * the app run until the handler's promise settles.
   */
  setFixHandler(handleFix: (fix: LocationFix) => Promise<void>): void;
}

export interface Battery {
  /** A whole number from 0 to 100, or null if the device does not report one. */
  getPercent(): Promise<number | null>;
}
