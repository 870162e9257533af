import { randomUUID } from 'node:crypto';
import { deriveKey, signToken, verifyToken } from '@all-one/node-service';
import { HOUR_MS, SECOND_MS } from '@all-one/protocol';

export const FAKE_PRODUCT = {
  clientId: 'amzn1.application-oa2-client.fake',
  clientSecret: 'fake-client-secret',
  productId: 'fake_product',
};

const TOKEN_PREFIXES = { access: 'Atza|', refresh: 'Atzr|' };
const ACCESS_TOKEN_TTL_MS = HOUR_MS;

type TokenType = keyof typeof TOKEN_PREFIXES;

/** A user's consent for one device. */
export interface Grant {
  serialNumber: string;
  grantedAtMs: number;
}

export interface TokenResponse {
  access_token: string;
  refresh_token: string;
  token_type: 'bearer';
  expires_in: number;
}

async function createToken(type: TokenType, grant: Grant, expiresAt?: Date): Promise<string> {
  const key = deriveKey(FAKE_PRODUCT.clientSecret, type);
  return TOKEN_PREFIXES[type] + (await signToken({ grant, id: randomUUID() }, key, expiresAt));
}

/** Signs its tokens instead of storing them, so that a link outlives a restart of `npm run dev`. */
export class FakeTokenIssuer {
  /** Oldest first. */
  readonly issuedTokens: (TokenResponse & Grant)[] = [];
  private revokedAtMs = 0;

  async issueTokens(grant: Grant): Promise<TokenResponse> {
    const tokens: TokenResponse = {
      access_token: await createToken('access', grant, new Date(Date.now() + ACCESS_TOKEN_TTL_MS)),
      refresh_token: await createToken('refresh', grant),
      token_type: 'bearer',
      expires_in: ACCESS_TOKEN_TTL_MS / SECOND_MS,
    };
    this.issuedTokens.push({ ...tokens, ...grant });
    return tokens;
  }

  /** Returns null if `token` is invalid, expired or revoked. */
  findGrant(type: TokenType, token: string): Promise<Grant | null> {
    const key = deriveKey(FAKE_PRODUCT.clientSecret, type);
    const signedToken = token.slice(TOKEN_PREFIXES[type].length);
    return verifyToken<{ grant: Grant }>(signedToken, key, new Date()).then(
      ({ grant }) => (grant.grantedAtMs > this.revokedAtMs ? grant : null),
      () => null,
    );
  }

  /** Does what removing the app from every Amazon account would. */
  revokeAllGrants(): void {
    this.revokedAtMs = Date.now();
  }
}
