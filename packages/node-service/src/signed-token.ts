import type { KeyObject } from 'node:crypto';
import { ApiError } from '@all-one/protocol';
import { jwtVerify, SignJWT } from 'jose';

const ALGORITHM = 'HS256';

export function signToken(claims: object, key: KeyObject, expiresAt?: Date): Promise<string> {
  const token = new SignJWT({ ...claims }).setProtectedHeader({ alg: ALGORITHM });
  return (expiresAt ? token.setExpirationTime(expiresAt) : token).sign(key);
}

/** Returns the claims that `signToken` signed with `key`, or throws `unauthorized`. */
export async function verifyToken<Claims>(
  token: string,
  key: KeyObject,
  now: Date,
): Promise<Claims> {
  try {
    const { payload } = await jwtVerify<Claims>(token, key, {
      algorithms: [ALGORITHM],
      currentDate: now,
    });
    return payload;
  } catch {
    throw new ApiError('unauthorized', 'The token is missing, invalid or expired');
  }
}
