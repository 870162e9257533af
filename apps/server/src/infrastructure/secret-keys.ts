import { createHmac, type KeyObject } from 'node:crypto';
import { deriveKey } from '@all-one/node-service';

export type SecretKeys = Record<
  'accessToken' | 'refreshToken' | 'signInCode' | 'rateLimit' | 'storedSecret',
  KeyObject
>;

/** Derives an independent key for each purpose from the operator's one secret. */
export function deriveSecretKeys(secretKey: string): SecretKeys {
  return {
    accessToken: deriveKey(secretKey, 'accessToken'),
    refreshToken: deriveKey(secretKey, 'refreshToken'),
    signInCode: deriveKey(secretKey, 'signInCode'),
    rateLimit: deriveKey(secretKey, 'rateLimit'),
    storedSecret: deriveKey(secretKey, 'storedSecret'),
  };
}

export function computeHmac(key: KeyObject, text: string): string {
  return createHmac('sha256', key).update(text).digest('base64url');
}
