import type { KeyObject } from 'node:crypto';
import { ACCESS_TOKEN_TTL_MS, ApiError, type Tokens } from '@all-one/protocol';
import { jwtVerify, SignJWT } from 'jose';
import type { Caller } from '../../infrastructure/caller';
import { addMilliseconds } from '../../infrastructure/clock';
import type { ServerContext } from '../../infrastructure/server-context';

const ALGORITHM = 'HS256';

export interface RefreshClaims extends Caller {
  /** Increases by one with each rotation of the device's refresh token. */
  generation: number;
}

export async function issueTokens(
  { clock, keys }: ServerContext,
  { userId, deviceId, generation }: RefreshClaims,
): Promise<Tokens> {
  return {
    accessToken: await new SignJWT({ userId, deviceId })
      .setProtectedHeader({ alg: ALGORITHM })
      .setExpirationTime(addMilliseconds(clock.now(), ACCESS_TOKEN_TTL_MS))
      .sign(keys.accessToken),
    refreshToken: await new SignJWT({ userId, deviceId, generation })
      .setProtectedHeader({ alg: ALGORITHM })
      .sign(keys.refreshToken),
  };
}

async function verifyToken<Claims>(token: string, key: KeyObject, now: Date): Promise<Claims> {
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

/** Checks the signature and expiry only. `assertDeviceExists` checks for revocation. */
export function verifyAccessToken({ clock, keys }: ServerContext, token: string): Promise<Caller> {
  return verifyToken(token, keys.accessToken, clock.now());
}

export function verifyRefreshToken(
  { clock, keys }: ServerContext,
  token: string,
): Promise<RefreshClaims> {
  return verifyToken(token, keys.refreshToken, clock.now());
}
