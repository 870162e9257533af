import type { KeyObject } from 'node:crypto';
import { promisify } from 'node:util';
import { ApiError, SECOND_MS } from '@all-one/protocol';
import jwt from 'jsonwebtoken';

const ALGORITHM = 'HS256';

// Every request checks a token. This library uses node:crypto, which is much faster than Web Crypto.
const signJwt = promisify<object, KeyObject, jwt.SignOptions, string>(jwt.sign);
const verifyJwt = promisify<string, KeyObject, jwt.VerifyOptions, unknown>(jwt.verify);

function convertToSeconds(time: Date): number {
  return Math.floor(time.getTime() / SECOND_MS);
}

export function signToken(claims: object, key: KeyObject, expiresAt?: Date): Promise<string> {
  const payload = expiresAt ? { ...claims, exp: convertToSeconds(expiresAt) } : { ...claims };
  return signJwt(payload, key, { algorithm: ALGORITHM, noTimestamp: true });
}

/** Returns the claims that `signToken` signed with `key`, or throws `unauthorized`. */
export async function verifyToken<Claims>(
  token: string,
  key: KeyObject,
  now: Date,
): Promise<Claims> {
  const clockTimestamp = convertToSeconds(now);
  try {
    return (await verifyJwt(token, key, { algorithms: [ALGORITHM], clockTimestamp })) as Claims;
  } catch {
    throw new ApiError('unauthorized', 'The token is missing, invalid or expired');
  }
}
