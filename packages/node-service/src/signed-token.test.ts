import { expect, it } from 'vitest';
import { deriveKey } from './derive-key';
import { signToken, verifyToken } from './signed-token';

const KEY = deriveKey('secret', 'refreshToken');
/** Phones store refresh tokens in this form, which has no `typ` header. */
const STORED_TOKEN =
  'eyJhbGciOiJIUzI1NiJ9.eyJnZW5lcmF0aW9uIjozfQ.7-aSrVjogUOtlB2Nq2UbLFYHHnStDrU2_sH_jDocrDw';

it('accepts a token that an earlier release signed', async () => {
  expect(await verifyToken(STORED_TOKEN, KEY, new Date())).toEqual({ generation: 3 });
});

it('refuses a token from its expiry time on', async () => {
  const expiresAt = new Date();
  const token = await signToken({}, KEY, expiresAt);

  await expect(verifyToken(token, KEY, expiresAt)).rejects.toMatchObject({ code: 'unauthorized' });
});
