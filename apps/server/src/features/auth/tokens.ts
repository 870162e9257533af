import { addMilliseconds, signToken, verifyToken } from '@all-one/node-service';
import { ACCESS_TOKEN_TTL_MS, type Tokens } from '@all-one/protocol';
import type { Caller } from '../../infrastructure/caller';
import type { ServerContext } from '../../infrastructure/server-context';

export interface RefreshClaims extends Caller {
  /** Increases by one with each rotation of the device's refresh token. */
  generation: number;
}

export async function issueTokens(
  { clock, keys }: ServerContext,
  { userId, deviceId, generation }: RefreshClaims,
): Promise<Tokens> {
  const expiresAt = addMilliseconds(clock.now(), ACCESS_TOKEN_TTL_MS);
  return {
    accessToken: await signToken({ userId, deviceId }, keys.accessToken, expiresAt),
    refreshToken: await signToken({ userId, deviceId, generation }, keys.refreshToken),
  };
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
