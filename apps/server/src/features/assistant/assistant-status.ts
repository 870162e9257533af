import { ApiError, type AssistantStatus } from '@all-one/protocol';
import type { AlexaSettings } from '../../infrastructure/alexa-settings';
import type { Database } from '../../infrastructure/database/database';
import { publishFrame } from '../../infrastructure/events/publish-event';
import type { ServerContext } from '../../infrastructure/server-context';
import { findLink } from './link-repository';

/** Throws `assistant_not_configured` if there are none. */
export function getAlexaSettings({ alexa }: ServerContext): AlexaSettings {
  if (!alexa) throw new ApiError('assistant_not_configured', 'The server has no ALEXA_CLIENT_ID');
  return alexa;
}

export async function getAssistantStatus(
  { alexa, database }: ServerContext,
  userId: string,
): Promise<AssistantStatus> {
  // Read first, so that outcome=linked is never returned without its link.
  const authorization = await database
    .selectFrom('assistantAuthorizations')
    .select(['id', 'outcome'])
    .where('userId', '=', userId)
    .executeTakeFirst();
  const link = (await findLink(database, userId)) ?? null;
  return {
    isConfigured: alexa !== null,
    authorization: authorization ?? null,
    link: link && {
      state: link.refreshTokenEncrypted === null ? 'expired' : 'linked',
      conversationId: link.conversationId,
      linkedAt: link.linkedAt.toISOString(),
    },
  };
}

export function publishStatusChange(database: Database, userId: string): Promise<void> {
  return publishFrame(database, [userId], { type: 'assistant.changed' });
}
