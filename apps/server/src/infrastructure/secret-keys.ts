import { createHmac, createSecretKey, hkdfSync, type KeyObject } from 'node:crypto';

const KEY_SIZE_BYTES = 32;

export type SecretKeys = Record<
  'accessToken' | 'refreshToken' | 'signInCode' | 'rateLimit',
  KeyObject
>;

/** Derives an independent key for each purpose from the operator's one secret. */
export function deriveSecretKeys(secretKey: string): SecretKeys {
  const deriveKey = (purpose: keyof SecretKeys): KeyObject =>
    createSecretKey(Buffer.from(hkdfSync('sha256', secretKey, '', purpose, KEY_SIZE_BYTES)));
  return {
    accessToken: deriveKey('accessToken'),
    refreshToken: deriveKey('refreshToken'),
    signInCode: deriveKey('signInCode'),
    rateLimit: deriveKey('rateLimit'),
  };
}

export function computeHmac(key: KeyObject, text: string): string {
  return createHmac('sha256', key).update(text).digest('base64url');
}
