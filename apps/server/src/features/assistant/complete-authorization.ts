import type { AuthorizationOutcome } from '@all-one/protocol';
import type { Selectable } from 'kysely';
import { z } from 'zod';
import type { Database } from '../../infrastructure/database/database';
import type { Tables } from '../../infrastructure/database/tables';
import { encryptSecret } from '../../infrastructure/secret-encryption';
import type { ServerContext } from '../../infrastructure/server-context';
import { exchangeAuthorizationCode } from './alexa/login-with-amazon';
import { requireAlexaSettings, publishStatusChange } from './assistant-status';
import { saveLink } from './link-service';
import { hashState } from './start-authorization';

/** A browser shows the response, so a missing or repeated parameter counts as empty. */
const parameterSchema = z.string().catch('');

export const callbackQuerySchema = z.object({
  state: parameterSchema,
  code: parameterSchema,
  error: parameterSchema,
});

type Authorization = Selectable<Tables['assistantAuthorizations']>;
type FinalOutcome = Exclude<AuthorizationOutcome, 'pending' | 'cancelled'>;
export type CallbackResult = FinalOutcome | 'unknown_state';

/** Returns the authorization of `state` to one caller only. */
function consumeState(database: Database, state: string): Promise<Authorization | undefined> {
  return database
    .updateTable('assistantAuthorizations')
    .set({ stateHash: null })
    .where('stateHash', '=', hashState(state))
    .returningAll()
    .executeTakeFirst();
}

async function recordOutcome(
  database: Database,
  { id, userId }: Authorization,
  outcome: FinalOutcome,
): Promise<FinalOutcome> {
  await database
    .updateTable('assistantAuthorizations')
    .set({ outcome })
    .where('userId', '=', userId)
    .where('id', '=', id)
    .execute();
  await publishStatusChange(database, userId);
  return outcome;
}

async function linkAccount(
  context: ServerContext,
  authorization: Authorization,
  code: string,
): Promise<FinalOutcome> {
  const { clock, database, keys } = context;
  const { refreshToken } = await exchangeAuthorizationCode(requireAlexaSettings(context), code);
  const grant = {
    authorizationId: authorization.id,
    refreshTokenEncrypted: await encryptSecret(keys.storedSecret, refreshToken),
    linkedAt: clock.now(),
  };
  return database.transaction().execute(async (transaction) => {
    await saveLink(transaction, authorization.userId, grant);
    return recordOutcome(transaction, authorization, 'linked');
  });
}

/** Handles Amazon's redirect. It carries no access token: `state` alone identifies the user. */
export async function completeAuthorization(
  context: ServerContext,
  query: z.infer<typeof callbackQuerySchema>,
): Promise<CallbackResult> {
  const { clock, database, logger } = context;
  const authorization = await consumeState(database, query.state);
  if (!authorization) return 'unknown_state';
  if (authorization.expiresAt <= clock.now()) {
    return recordOutcome(database, authorization, 'timed_out');
  }
  if (query.error === 'access_denied') return recordOutcome(database, authorization, 'denied');

  try {
    if (!query.code) throw new Error(`Login with Amazon returned no code; error=${query.error}`);
    return await linkAccount(context, authorization, query.code);
  } catch (error) {
    logger.warn({ err: error, userId: authorization.userId }, 'Assistant authorization failed');
    return recordOutcome(database, authorization, 'failed');
  }
}
