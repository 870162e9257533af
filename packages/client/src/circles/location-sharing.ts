import { type CancelTimer, coalesceRuns } from '@all-one/common';
import { type CircleList, MINUTE_MS } from '@all-one/protocol';
import { dequal } from 'dequal/lite';
import { runInBackground, type SessionContext } from '../session-context';
import { getCircleList } from './circle-store';
import type { CircleSync } from './circle-sync';
import type { LocationAccess, LocationFix } from './location-devices';
import { deleteAllPings } from './ping-buffer';
import { recordDuePing, recordFix } from './ping-recorder';
import { listSosTimestamps } from './ping-schedule';
import { PingUploader } from './ping-uploader';

export const SHARING_CHECK_INTERVAL_MS = MINUTE_MS;

export interface SharingState {
  /** `inactive` means that the user is active in no circle. */
  status: 'inactive' | 'otherDevice' | 'locationOff' | 'sharing';
  access: LocationAccess;
}

function getSharingStatus(list: CircleList, access: LocationAccess): SharingState['status'] {
  if (!list.circles.some((circle) => circle.ownStatus === 'active')) return 'inactive';
  if (list.isOtherDeviceReporting) return 'otherDevice';
  return access === 'whileInUse' || access === 'always' ? 'sharing' : 'locationOff';
}

/** Runs the device's location updates exactly while a circle needs them, with or without a screen. */
export class LocationSharing {
  private state: SharingState = { status: 'inactive', access: 'undetermined' };
  private readonly uploader: PingUploader;
  private cancelTimer?: CancelTimer;
  private isStopped = false;
  private hasSessionEnded = false;

  constructor(
    private readonly context: SessionContext,
    sync: CircleSync,
  ) {
    this.uploader = new PingUploader(context, sync);
    context.events.on('circlesChanged', () => this.checkSharing());
    context.events.on('ended', () => {
      this.hasSessionEnded = true;
      runInBackground(context, this.syncUpdates());
    });
  }

  getState(): SharingState {
    return this.state;
  }

  /** Starts or stops the updates and sends what is due. Call it when the permission may differ. */
  checkSharing(): void {
    runInBackground(this.context, this.syncUpdates().finally(this.reportPosition));
  }

  /** Resolves once the fix is uploaded, buffered or ignored. */
  async receiveFix(fix: LocationFix): Promise<void> {
    if (!(await recordFix(this.context, fix))) return;
    // After a reboot, this shows the system's indicator before anything is uploaded.
    const upload = this.syncUpdates().then(this.uploader.flushPings);
    runInBackground(this.context, upload);
    await Promise.allSettled([upload]);
  }

  /** Leaves the device's updates running, so that the next fix starts the app again. */
  stop(): void {
    this.isStopped = true;
    this.cancelTimer?.();
  }

  /** Runs never overlap, so one that is in progress at sign-out cannot start updates afterwards. */
  private readonly syncUpdates = coalesceRuns(async () => {
    const { cache, platform, userId } = this.context;
    const { backgroundLocation } = platform;
    if (this.hasSessionEnded) return backgroundLocation.stopUpdates();

    const access = await backgroundLocation.getAccess();
    const { status, hasSos } = await cache.runTransaction(async (sql) => {
      const list = await getCircleList(sql, userId);
      const newStatus = getSharingStatus(list, access);
      if (newStatus === 'inactive' || newStatus === 'otherDevice') await deleteAllPings(sql);
      return { status: newStatus, hasSos: listSosTimestamps(list.circles, userId).length > 0 };
    });
    this.setState({ status, access });
    await (status === 'sharing'
      ? backgroundLocation.startUpdates(hasSos ? 'sos' : 'normal')
      : backgroundLocation.stopUpdates());
  });

  /** Separate from `syncUpdates`, so that a pause never waits for a fix or for the network. */
  private readonly reportPosition = coalesceRuns(async () => {
    if (this.isStopped) return;
    if (this.state.status === 'sharing') await recordDuePing(this.context);
    await this.uploader.flushPings();
  });

  private setState(state: SharingState): void {
    const { clock, events } = this.context;
    const isReporting = state.status === 'sharing' || state.status === 'locationOff';
    this.cancelTimer?.();
    if (isReporting && !this.isStopped) {
      this.uploader.startReporting(state.status === 'locationOff');
      this.cancelTimer = clock.startTimer(SHARING_CHECK_INTERVAL_MS, () => this.checkSharing());
    } else {
      this.uploader.stopReporting();
    }

    if (dequal(state, this.state)) return;
    this.state = state;
    events.emit('locationSharingChanged');
  }
}
