import type { Coordinates } from '@all-one/protocol';
import type { PermissionSource } from './permission';

export interface Position extends Coordinates {
  accuracyMeters: number;
}

/** The device's position while the app is in use. */
export interface Location extends PermissionSource {
  /** Reads the system-wide location switch. */
  areServicesEnabled(): Promise<boolean>;
  /** Opens the system settings as near to that switch as the operating system allows. */
  openServicesSettings(): Promise<void>;
  /** Requires the permission. Resolves to null if the device finds no position in time. */
  findPosition(): Promise<Position | null>;
}
