import type { CancelTimer } from '@all-one/common';
import {
  ApiError,
  type Coordinates,
  NEARBY_REFRESH_INTERVAL_MS,
  type NearbySearch,
  nearbySearchResponseSchema,
  type NearbyUser,
} from '@all-one/protocol';
import type { Unsubscribe } from '../platform';
import type { SessionContext } from '../session-context';

export interface Locator {
  areServicesEnabled(): Promise<boolean>;
  findPosition(): Promise<Coordinates | null>;
}

export interface NearbyResult {
  search: NearbySearch;
  users: NearbyUser[];
}

export type NearbyFailure =
  { type: 'servicesDisabled' } | { type: 'positionNotFound' } | { type: 'error'; error: unknown };

export interface NearbyState {
  /** From the latest search that succeeded. A failure does not clear it. */
  result: NearbyResult | null;
  failure: NearbyFailure | null;
  /** False during the timer's searches, which the user is not waiting for. */
  isSearching: boolean;
}

function getRepeatDelayMs(failure: NearbyFailure | null): number {
  const error = failure?.type === 'error' ? failure.error : null;
  const retryAfterMs = error instanceof ApiError ? error.retryAfterMs : undefined;
  return Math.max(NEARBY_REFRESH_INTERVAL_MS, retryAfterMs ?? 0);
}

/**
 * Repeats a search between `start` and `stop`, and is shaped for `useSyncExternalStore`. Neither
 * the origin nor the results are stored on the device.
 */
export class NearbyPoller {
  private state: NearbyState = { result: null, failure: null, isSearching: false };
  private listener: (() => void) | null = null;
  private origin: Coordinates | null = null;
  /** Incremented to discard the search in progress. */
  private generation = 0;
  private cancelRepeat: CancelTimer | null = null;

  constructor(
    private readonly context: SessionContext,
    private readonly locator: Locator,
  ) {}

  readonly getState = (): NearbyState => this.state;

  /** A poller has one subscriber at a time. */
  readonly subscribe = (listener: () => void): Unsubscribe => {
    this.listener = listener;
    return () => (this.listener = null);
  };

  /** Locates the device and searches, replacing any earlier start. Failures go to the state. */
  start(radiusKm: number): Promise<void> {
    this.origin = null;
    this.updateState({ failure: null, isSearching: true });
    return this.runSearch(radiusKm);
  }

  stop(): void {
    this.generation++;
    this.cancelRepeat?.();
  }

  private async runSearch(radiusKm: number): Promise<void> {
    this.stop();
    const { generation } = this;
    let { result } = this.state;
    let failure: NearbyFailure | null = null;
    try {
      const originOrFailure = await this.findOrigin();
      // Locating can take seconds, and the app may have left the foreground since.
      if (generation !== this.generation) return;
      if ('type' in originOrFailure) {
        failure = originOrFailure;
      } else {
        this.origin = originOrFailure;
        result = await this.fetchResult({ ...this.origin, radiusKm });
      }
    } catch (error) {
      failure = { type: 'error', error };
    }
    if (generation !== this.generation) return;
    this.scheduleRepeat(radiusKm, failure);
    this.updateState({ result, failure, isSearching: false });
  }

  private async findOrigin(): Promise<Coordinates | NearbyFailure> {
    // Checked first, so that turning location off also ends the reuse of the last origin.
    if (!(await this.locator.areServicesEnabled())) return { type: 'servicesDisabled' };
    if (this.origin) return this.origin;
    const position = await this.locator.findPosition();
    return position ? { lat: position.lat, lng: position.lng } : { type: 'positionNotFound' };
  }

  private async fetchResult(search: NearbySearch): Promise<NearbyResult> {
    const { users } = await this.context.api.fetchJson(nearbySearchResponseSchema, {
      method: 'POST',
      path: '/v1/nearby/searches',
      body: search,
    });
    return { search, users };
  }

  /** A failed search is also repeated as soon as the connection returns. */
  private scheduleRepeat(radiusKm: number, failure: NearbyFailure | null): void {
    const { clock, connection, events } = this.context;
    const repeatSearch = (): void => void this.runSearch(radiusKm);
    const handleConnectionChange = (): void => {
      if (failure && connection.getState() === 'online') repeatSearch();
    };

    const cancelTimer = clock.startTimer(getRepeatDelayMs(failure), repeatSearch);
    events.on('connectionChanged', handleConnectionChange);
    this.cancelRepeat = () => {
      cancelTimer();
      events.off('connectionChanged', handleConnectionChange);
    };
  }

  private updateState(changes: Partial<NearbyState>): void {
    this.state = { ...this.state, ...changes };
    this.listener?.();
  }
}
