import { createHash, createHmac, randomBytes, timingSafeEqual } from 'node:crypto';
import type { Clock } from '@all-one/common';
import { MINUTE_MS } from '@all-one/protocol';

/** A generation issues nonces for this long, and accepts them for twice as long. */
export const NONCE_GENERATION_MS = 2.5 * MINUTE_MS;
export const MAX_USES_PER_GENERATION = 20_000;
const SALT_LENGTH = 16;
const SIGNATURE_LENGTH = 32;

interface Generation {
  key: Buffer;
  startTimeMs: number;
  uses: Set<string>;
}

function buildNonce({ key }: Generation, salt: string, sourceAddress: string): string {
  const signature = createHmac('sha256', key).update(`${salt} ${sourceAddress}`).digest('hex');
  return salt + signature.slice(0, SIGNATURE_LENGTH);
}

function hasIssuedNonce(generation: Generation, nonce: string, sourceAddress: string): boolean {
  const actual = Buffer.from(nonce);
  const expected = Buffer.from(buildNonce(generation, nonce.slice(0, SALT_LENGTH), sourceAddress));
  return actual.length === expected.length && timingSafeEqual(actual, expected);
}

/**
 * Issues digest nonces, each valid for one source address. They are signed, so a challenge stores
 * nothing. The record of their uses is dropped only together with the key that signed them, so
 * bounding its size never allows a replay.
 */
export class NonceStore {
  /** The current generation, then the previous one. */
  private generations: Generation[] = [];

  constructor(private readonly clock: Clock) {}

  /** Each copy of a request gets the same nonce, because a phone may receive every response. */
  issueNonce(sourceAddress: string, requestId: string): string {
    const [current] = this.generations;
    const isUsable = current && this.getAgeMs(current) < NONCE_GENERATION_MS;
    const salt = createHash('sha256').update(requestId).digest('hex').slice(0, SALT_LENGTH);
    return buildNonce(isUsable ? current : this.startGeneration(), salt, sourceAddress);
  }

  /** Returns true once for each pair of a valid `nonce` and a hexadecimal `nonceCount`. */
  consumeNonce(nonce: string, nonceCount: string, sourceAddress: string): boolean {
    const generation = this.generations.find((item) => hasIssuedNonce(item, nonce, sourceAddress));
    if (!generation || this.getAgeMs(generation) >= 2 * NONCE_GENERATION_MS) return false;
    // Converted, because a substring would keep the text of its whole message in memory.
    const use = BigInt(`0x${nonceCount}${nonce.slice(0, SALT_LENGTH)}`).toString();
    if (generation.uses.has(use)) return false;

    generation.uses.add(use);
    if (generation.uses.size >= MAX_USES_PER_GENERATION) {
      this.generations = this.generations.filter((item) => item !== generation);
    }
    return true;
  }

  private getAgeMs({ startTimeMs }: Generation): number {
    return this.clock.getMonotonicTime() - startTimeMs;
  }

  private startGeneration(): Generation {
    const startTimeMs = this.clock.getMonotonicTime();
    const generation = { key: randomBytes(32), startTimeMs, uses: new Set<string>() };
    this.generations = [generation, ...this.generations.slice(0, 1)];
    return generation;
  }
}
