import { randomBytes, randomUUID } from 'node:crypto';
import { addMilliseconds } from '@all-one/node-service';
import { ASSISTANT_AUTHORIZATION_TTL_MS, type AssistantAuthorization } from '@all-one/protocol';
import type { ServerContext } from '../../infrastructure/server-context';
import { buildAuthorizationUrl, listSignInOrigins } from './alexa/login-with-amazon';
import { getAlexaSettings } from './assistant-status';
import { hashState } from './authorization-repository';
import { getDeviceSerialNumber } from './linked-device';

const STATE_SIZE_BYTES = 32;

/** Starts an authorization-code flow (RFC 6749, section 4.1), and ends the user's previous one. */
export async function startAuthorization(
  context: ServerContext,
  userId: string,
): Promise<AssistantAuthorization> {
  const settings = getAlexaSettings(context);
  const state = randomBytes(STATE_SIZE_BYTES).toString('base64url');
  const authorization = {
    id: randomUUID(),
    stateHash: hashState(state),
    outcome: 'pending',
    expiresAt: addMilliseconds(context.clock.now(), ASSISTANT_AUTHORIZATION_TTL_MS),
  } as const;
  await context.database
    .insertInto('assistantAuthorizations')
    .values({ ...authorization, userId })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(authorization))
    .execute();

  return {
    id: authorization.id,
    url: buildAuthorizationUrl(settings, getDeviceSerialNumber(userId), state),
    allowedOrigins: listSignInOrigins(settings),
  };
}
