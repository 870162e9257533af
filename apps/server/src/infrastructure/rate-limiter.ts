import type { KeyObject } from 'node:crypto';
import { ApiError, DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@all-one/protocol';
import type pg from 'pg';
import { RateLimiterMemory, RateLimiterPostgres } from 'rate-limiter-flexible';
import { computeHmac } from './secret-keys';

interface RateLimit {
  maxCount: number;
  windowMs: number;
  /** `database` counts across server processes. `memory` counts per process, without a query. */
  store: 'database' | 'memory';
}

/** Every rate limit of the server. A limit counts per user unless its name gives another key. */
export const RATE_LIMITS = {
  signInCodesPerEmailAndIp: { maxCount: 5, windowMs: HOUR_MS, store: 'database' },
  signInCodesPerIp: { maxCount: 100, windowMs: HOUR_MS, store: 'database' },
  signInCodesPerEmail: { maxCount: 20, windowMs: HOUR_MS, store: 'database' },
  unknownNumbers: { maxCount: 30, windowMs: HOUR_MS, store: 'database' },
  // Never refuses: it records the values that `limitFailedLookups` exempts.
  successfulLookups: { maxCount: 1, windowMs: 90 * DAY_MS, store: 'database' },
  conversationRequests: { maxCount: 30, windowMs: DAY_MS, store: 'database' },
  reports: { maxCount: 30, windowMs: DAY_MS, store: 'database' },
  unknownInviteCodes: { maxCount: 30, windowMs: HOUR_MS, store: 'database' },
  newCircles: { maxCount: 20, windowMs: DAY_MS, store: 'database' },
  circleInvitations: { maxCount: 60, windowMs: DAY_MS, store: 'database' },
  callInvitations: { maxCount: 120, windowMs: HOUR_MS, store: 'database' },
  nearbySearches: { maxCount: 60, windowMs: MINUTE_MS, store: 'database' },
  nearbyCells: { maxCount: 60, windowMs: HOUR_MS, store: 'database' },
  sipEndpointCreations: { maxCount: 20, windowMs: DAY_MS, store: 'database' },
  sipCallsPerEndpointAndCallee: { maxCount: 120, windowMs: HOUR_MS, store: 'database' },
  groupNumbers: { maxCount: 20, windowMs: DAY_MS, store: 'database' },
  uploads: { maxCount: 600, windowMs: HOUR_MS, store: 'database' },
  messageCommands: { maxCount: 600, windowMs: MINUTE_MS, store: 'memory' },
  assistantRequests: { maxCount: 30, windowMs: MINUTE_MS, store: 'memory' },
  statusCommands: { maxCount: 1200, windowMs: MINUTE_MS, store: 'memory' },
  writeRequests: { maxCount: 300, windowMs: MINUTE_MS, store: 'memory' },
} satisfies Record<string, RateLimit>;

export type RateLimitName = keyof typeof RATE_LIMITS;

type Counter = RateLimiterMemory | RateLimiterPostgres;

export class RateLimiter {
  private readonly counters = new Map<RateLimitName, Counter>();

  /** `multiplier` scales every `maxCount`. */
  constructor(
    private readonly pool: pg.Pool,
    private readonly hashKey: KeyObject,
    private readonly multiplier: number,
  ) {}

  /** Counts one use, and throws `rate_limited` if it is past the limit. */
  async consumeLimit(name: RateLimitName, key: string): Promise<void> {
    const counter = this.getCounter(name);
    const { consumedPoints, msBeforeNext } = await counter.penalty(this.getStoredKey(name, key));
    if (consumedPoints <= counter.points) return;
    const message = `Rate limit ${name} allows ${counter.points} uses in ${counter.duration} s`;
    const limit = { name, maxCount: counter.points, windowMs: RATE_LIMITS[name].windowMs };
    throw new ApiError('rate_limited', message, msBeforeNext, limit);
  }

  /** Reverses one call of `consumeLimit`. */
  async refundLimit(name: RateLimitName, key: string): Promise<void> {
    await this.getCounter(name).reward(this.getStoredKey(name, key));
  }

  /** For a limit on distinct values: refunds one use if `value` was counted in this window. */
  async refundRepeatedValue(name: RateLimitName, key: string, value: string): Promise<void> {
    const valueKey = this.getStoredKey(name, `${key} ${value}`);
    const { consumedPoints } = await this.getCounter(name).penalty(valueKey);
    if (consumedPoints > 1) await this.refundLimit(name, key);
  }

  /** Counts `value` once per window. A value that was counted is allowed even past the limit. */
  async consumeDistinctValue(name: RateLimitName, key: string, value: string): Promise<void> {
    if (await this.getCounter(name).get(this.getStoredKey(name, `${key} ${value}`))) return;
    await this.consumeLimit(name, key);
    await this.refundRepeatedValue(name, key, value);
  }

  /**
   * Counts each distinct `value` for which `findResult` finds nothing. The use is counted before
   * the lookup and refunded after it, so that a refusal reveals nothing about the value. A
   * value that `key` has found before is allowed even past the limit.
   */
  async limitFailedLookups<Result>(
    name: RateLimitName,
    key: string,
    value: string,
    findResult: () => Promise<Result | undefined>,
  ): Promise<Result | undefined> {
    const successCounter = this.getCounter('successfulLookups');
    const successKey = this.getStoredKey('successfulLookups', `${name} ${key} ${value}`);
    if (await successCounter.get(successKey)) return findResult();

    await this.consumeLimit(name, key);
    const result = await findResult();
    if (result) {
      await Promise.all([this.refundLimit(name, key), successCounter.penalty(successKey)]);
    } else {
      await this.refundRepeatedValue(name, key, value);
    }
    return result;
  }

  /** Keys contain email and IP addresses, so the database stores only their hashes. */
  private getStoredKey(name: RateLimitName, key: string): string {
    return RATE_LIMITS[name].store === 'database' ? computeHmac(this.hashKey, key) : key;
  }

  private getCounter(name: RateLimitName): Counter {
    const counter = this.counters.get(name) ?? this.createCounter(name);
    this.counters.set(name, counter);
    return counter;
  }

  private createCounter(name: RateLimitName): Counter {
    const { maxCount, windowMs, store } = RATE_LIMITS[name];
    const options = {
      keyPrefix: name,
      points: Math.ceil(maxCount * this.multiplier),
      duration: windowMs / SECOND_MS,
    };
    if (store === 'memory') return new RateLimiterMemory(options);
    return new RateLimiterPostgres({
      ...options,
      storeClient: this.pool,
      storeType: 'pool',
      tableName: 'rate_limits',
      tableCreated: true,
    });
  }
}
