import { decryptSecret, encryptSecret } from '../../infrastructure/secret-encryption';
import type { SecretKeys } from '../../infrastructure/secret-keys';

/**
 * Binds `code` to its authorization. Any app can register the `allone` scheme, and one that
 * intercepts the result must not be able to use it in an authorization of its own.
 */
export function encryptAuthorizationCode(
  keys: SecretKeys,
  authorizationId: string,
  code: string,
): Promise<string> {
  return encryptSecret(keys.storedSecret, authorizationId + code);
}

export async function decryptAuthorizationCode(
  keys: SecretKeys,
  authorizationId: string,
  encryptedCode: string,
): Promise<string> {
  const plaintext = await decryptSecret(keys.storedSecret, encryptedCode);
  if (plaintext?.startsWith(authorizationId)) return plaintext.slice(authorizationId.length);
  throw new Error(`encryptedCode was not issued for authorizationId=${authorizationId}`);
}
