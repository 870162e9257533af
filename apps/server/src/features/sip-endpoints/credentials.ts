import { createHash, randomInt, timingSafeEqual } from 'node:crypto';
import { SIP_REALM, type SipDigest } from '@all-one/protocol';
import { decryptSecret, encryptSecret } from '../../infrastructure/secret-encryption';
import type { SecretKeys } from '../../infrastructure/secret-keys';

// People type credentials into desk phones, so the alphabets omit look-alikes and punctuation.
const USERNAME_ALPHABET = 'abcdefghjkmnpqrstuvwxyz23456789';
const PASSWORD_ALPHABET = `${USERNAME_ALPHABET}ABCDEFGHJKLMNPQRSTUVWXYZ`;
const USERNAME_RANDOM_LENGTH = 10;
/** 115 bits, so that a captured digest cannot be attacked offline. */
const PASSWORD_LENGTH = 20;

export interface SipCredentials {
  sipUsername: string;
  password: string;
}

function generateText(alphabet: string, length: number): string {
  return Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join('');
}

export function generatePassword(): string {
  return generateText(PASSWORD_ALPHABET, PASSWORD_LENGTH);
}

export function generateCredentials(): SipCredentials {
  return {
    sipUsername: `ep${generateText(USERNAME_ALPHABET, USERNAME_RANDOM_LENGTH)}`,
    password: generatePassword(),
  };
}

function hashFields(...fields: string[]): string {
  return createHash('md5').update(fields.join(':')).digest('hex');
}

/** Returns the encrypted HA1 of RFC 2617, section 3.2.2.2. */
export function createSecretHash(
  keys: SecretKeys,
  { sipUsername, password }: SipCredentials,
): Promise<string> {
  return encryptSecret(keys.storedSecret, hashFields(sipUsername, SIP_REALM, password));
}

/** The request-digest of RFC 2617, section 3.2.2.1. */
export function computeDigestResponse(
  ha1: string,
  { method, uri, nonce, qop }: Omit<SipDigest, 'username' | 'response'>,
): string {
  const qopFields = qop ? [qop.nonceCount, qop.clientNonce, 'auth'] : [];
  return hashFields(ha1, nonce, ...qopFields, hashFields(method, uri));
}

export async function isDigestValid(
  keys: SecretKeys,
  secretHash: string,
  digest: SipDigest,
): Promise<boolean> {
  const ha1 = await decryptSecret(keys.storedSecret, secretHash);
  if (ha1 === null) return false;
  const expected = Buffer.from(computeDigestResponse(ha1, digest));
  const actual = Buffer.from(digest.response.toLowerCase());
  return actual.length === expected.length && timingSafeEqual(actual, expected);
}
