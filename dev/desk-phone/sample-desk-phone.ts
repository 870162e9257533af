import type { ServerContext } from '@all-one/server/infrastructure/server-context';
import { type Config, getBindAddress } from '@all-one/sip-gateway/config';
import { getSampleSipCredentials } from '../sample-data/sample-sip-endpoint';
import { PREVIEW_USERS } from '../sample-data/sample-users';
import { DeskPhone } from './desk-phone';
import type { SpeedDial } from './desk-phone-state';

async function listSpeedDials({ database }: ServerContext): Promise<SpeedDial[]> {
  const emails = PREVIEW_USERS.map(({ email }) => email);
  const users = await database
    .selectFrom('users')
    .select(['displayName as name', 'phoneNumber'])
    .where('email', 'in', emails)
    .orderBy('email')
    .execute();
  const groups = await database
    .selectFrom('groupNumbers')
    .innerJoin('conversations', 'conversations.id', 'groupNumbers.conversationId')
    .select(['title as name', 'phoneNumber'])
    .orderBy('title')
    .execute();
  return [...users, ...groups];
}

/** Creates a phone with the credentials of the sample endpoint. */
export async function createSampleDeskPhone(
  context: ServerContext,
  config: Config,
): Promise<DeskPhone> {
  const gateway = { address: getBindAddress(config) ?? '127.0.0.1', port: config.SIP_PORT };
  return new DeskPhone(gateway, getSampleSipCredentials(context), await listSpeedDials(context));
}
