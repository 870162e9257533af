import { deriveKey } from '@all-one/node-service';
import { describe, expect, it } from 'vitest';
import { decryptSecret, encryptSecret } from './secret-encryption';

const KEY = deriveKey('first secret key', 'storedSecret');

describe('secret encryption', () => {
  it('decrypts a secret with the key that encrypted it', async () => {
    const encryptedSecret = await encryptSecret(KEY, 'Atzr|token');

    expect(await decryptSecret(KEY, encryptedSecret)).toBe('Atzr|token');
  });

  it('returns null for another key', async () => {
    const encryptedSecret = await encryptSecret(KEY, 'Atzr|token');
    const otherKey = deriveKey('second secret key', 'storedSecret');

    expect(await decryptSecret(otherKey, encryptedSecret)).toBeNull();
  });

  it('encrypts equal secrets to different values', async () => {
    const firstValue = await encryptSecret(KEY, 'Atzr|token');
    const secondValue = await encryptSecret(KEY, 'Atzr|token');

    expect(firstValue).not.toBe(secondValue);
  });
});
