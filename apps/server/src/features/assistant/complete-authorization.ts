import type { AuthorizationResponse } from '@all-one/protocol';
import { encryptSecret } from '../../infrastructure/secret-encryption';
import type { ServerContext } from '../../infrastructure/server-context';
import { exchangeAuthorizationCode } from './alexa/login-with-amazon';
import { getAlexaSettings } from './assistant-status';
import { decryptAuthorizationCode } from './authorization-code';
import {
  type Authorization,
  consumeAuthorization,
  recordOutcome,
} from './authorization-repository';
import { saveLink } from './link-service';

async function linkAccount(
  context: ServerContext,
  authorization: Authorization,
  encryptedCode: string,
): Promise<void> {
  const { clock, database, keys } = context;
  const code = await decryptAuthorizationCode(keys, authorization.id, encryptedCode);
  const { refreshToken } = await exchangeAuthorizationCode(getAlexaSettings(context), code);
  const grant = {
    authorizationId: authorization.id,
    refreshTokenEncrypted: await encryptSecret(keys.storedSecret, refreshToken),
    linkedAt: clock.now(),
  };
  await database.transaction().execute(async (transaction) => {
    await saveLink(transaction, authorization.userId, grant);
    await recordOutcome(transaction, authorization, 'linked');
  });
}

/** Does nothing unless `userId` started the authorization and it is pending, so a retry is safe. */
export async function completeAuthorization(
  context: ServerContext,
  userId: string,
  { authorizationId, encryptedCode }: AuthorizationResponse,
): Promise<void> {
  const { clock, database, logger } = context;
  const authorization = await consumeAuthorization(database, { id: authorizationId, userId });
  if (!authorization) return;
  if (authorization.expiresAt <= clock.now()) {
    return recordOutcome(database, authorization, 'timed_out');
  }

  try {
    await linkAccount(context, authorization, encryptedCode);
  } catch (error) {
    logger.warn({ err: error, userId }, 'Assistant authorization failed');
    await recordOutcome(database, authorization, 'failed');
  }
}
