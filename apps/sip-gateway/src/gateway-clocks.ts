import type { Clock } from '@all-one/common';

/** Both are the system clock in production. They are separate because audio cannot skip time. */
export interface GatewayClocks {
  /** Drives transactions, nonces, rate limits, session timers, RTCP reports and call timeouts. */
  signalling: Clock;
  /** Paces packets, and drives the connections to rooms. */
  audio: Clock;
}
