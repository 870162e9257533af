import type { KeyObject } from 'node:crypto';
import { compactDecrypt, CompactEncrypt } from 'jose';

/** Encrypts a secret for storage, as a compact JWE (RFC 7516) under AES-256-GCM. */
export function encryptSecret(key: KeyObject, secret: string): Promise<string> {
  return new CompactEncrypt(Buffer.from(secret))
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .encrypt(key);
}

/** Returns null if `key` does not match, which happens after the operator changes `SECRET_KEY`. */
export function decryptSecret(key: KeyObject, encryptedSecret: string): Promise<string | null> {
  return compactDecrypt(encryptedSecret, key).then(
    ({ plaintext }) => Buffer.from(plaintext).toString(),
    () => null,
  );
}
