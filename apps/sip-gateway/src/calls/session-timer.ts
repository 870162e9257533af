import type { CancelTimer, Clock } from '@all-one/common';
import { SECOND_MS } from '@all-one/protocol';
import { findParameter, parseSeconds, parseTokenList } from '../sip/header-values';
import type { SipHeaders, SipRequest } from '../sip/message';

// The values of RFC 4028 sections 4 and 10.
export const MIN_SESSION_SECONDS = 90;
export const DEFAULT_SESSION_SECONDS = 1800;
const MAX_EXPIRY_MARGIN_SECONDS = 32;
/** Keeps a caller's Min-SE within the range of a timer. */
const MAX_SESSION_SECONDS = 86_400;

export interface SessionTimerListeners {
  /** The gateway is the refresher, and must now send a request. */
  onRefreshDue(): void;
  /** The phone is the refresher, and has sent no request in time. */
  onExpiry(): void;
}

function supportsSessionTimer({ headers }: SipRequest): boolean {
  return [headers.supported, headers.require].some((value) =>
    parseTokenList(value).includes('timer'),
  );
}

export function isSessionIntervalTooShort(request: SipRequest): boolean {
  const seconds = parseSeconds(request.headers['session-expires']) ?? Infinity;
  return supportsSessionTimer(request) && seconds < MIN_SESSION_SECONDS;
}

function selectIntervalSeconds({ headers }: SipRequest): number {
  const requestedSeconds = parseSeconds(headers['session-expires']) ?? Infinity;
  const minSeconds = Math.min(parseSeconds(headers['min-se']) ?? 0, MAX_SESSION_SECONDS);
  const preferredSeconds = Math.min(requestedSeconds, DEFAULT_SESSION_SECONDS);
  return Math.max(preferredSeconds, minSeconds, MIN_SESSION_SECONDS);
}

/**
 * Detects an unreachable phone, even on hold (RFC 4028). Every call has a timer: the gateway
 * refreshes the session itself if the phone cannot.
 */
export class SessionTimer {
  private intervalSeconds = DEFAULT_SESSION_SECONDS;
  private cancelTimer?: CancelTimer;

  constructor(
    private readonly clock: Clock,
    private readonly listeners: SessionTimerListeners,
  ) {}

  /** Restarts the timer for an accepted INVITE or UPDATE. Returns the headers of its response. */
  acceptRefresh(request: SipRequest): Partial<SipHeaders> {
    const isSupported = supportsSessionTimer(request);
    const requestedRefresher = findParameter(request.headers['session-expires'] ?? '', 'refresher');
    const refresher = isSupported && requestedRefresher?.toLowerCase() !== 'uas' ? 'uac' : 'uas';
    this.intervalSeconds = selectIntervalSeconds(request);
    if (refresher === 'uac') this.scheduleExpiry();
    else this.scheduleRefresh();
    return {
      'session-expires': `${this.intervalSeconds};refresher=${refresher}`,
      require: isSupported ? 'timer' : undefined,
    };
  }

  /** Returns the headers of the gateway's own refresh request. */
  createRefreshHeaders(): Partial<SipHeaders> {
    return { supported: 'timer', 'session-expires': `${this.intervalSeconds};refresher=uac` };
  }

  scheduleRefresh(): void {
    this.restartTimer(this.intervalSeconds / 2, () => this.listeners.onRefreshDue());
  }

  stop(): void {
    this.cancelTimer?.();
  }

  private scheduleExpiry(): void {
    const marginSeconds = Math.min(this.intervalSeconds / 3, MAX_EXPIRY_MARGIN_SECONDS);
    this.restartTimer(this.intervalSeconds - marginSeconds, () => this.listeners.onExpiry());
  }

  private restartTimer(delaySeconds: number, callback: () => void): void {
    this.stop();
    this.cancelTimer = this.clock.startTimer(delaySeconds * SECOND_MS, callback);
  }
}
