import { createSecretKey, hkdfSync, type KeyObject } from 'node:crypto';

const KEY_SIZE_BYTES = 32;

/** Keys for different purposes are independent: a token for one is invalid for another. */
export function deriveKey(secret: string, purpose: string): KeyObject {
  return createSecretKey(Buffer.from(hkdfSync('sha256', secret, '', purpose, KEY_SIZE_BYTES)));
}
