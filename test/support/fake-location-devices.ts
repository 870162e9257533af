import type {
  BackgroundLocation,
  Battery,
  LocationAccess,
  LocationFix,
  LocationUpdateMode,
} from '@all-one/client';

export class FakeBackgroundLocation implements BackgroundLocation {
  access: LocationAccess = 'always';
  /** Null while the device has no position fix. */
  fix: LocationFix | null = null;
  isUpdating = false;
  mode?: LocationUpdateMode;
  handleFix?: (fix: LocationFix) => Promise<void>;

  async getAccess() {
    return this.access;
  }

  async requestAlwaysAccess() {
    this.access = 'always';
  }

  async startUpdates(mode: LocationUpdateMode) {
    this.mode = mode;
    this.isUpdating = true;
  }

  async stopUpdates() {
    this.isUpdating = false;
  }

  async findCurrentFix() {
    return this.fix;
  }

  setFixHandler(handleFix: (fix: LocationFix) => Promise<void>) {
    this.handleFix = handleFix;
  }
}

export class FakeBattery implements Battery {
  percent: number | null = 80;

  async getPercent() {
    return this.percent;
  }
}
