import { ApiError, phoneNumberSchema, type SipInvite } from '@all-one/protocol';
import type { Database } from '../../../infrastructure/database/database';
import type { ServerContext } from '../../../infrastructure/server-context';
import { lookUpPhoneNumber } from '../../contacts/contact-service';
import { findProfileByPhoneNumber } from '../../users/user-repository';

export type DialTarget = { calleeId: string } | { conversationId: string };

/** To the endpoints of non-members, a group's number is like any unknown number. */
function findGroupOfOwner(
  database: Database,
  { endpointId, dialledNumber }: SipInvite,
): Promise<{ conversationId: string } | undefined> {
  return database
    .selectFrom('groupNumbers')
    .innerJoin('memberships', 'memberships.conversationId', 'groupNumbers.conversationId')
    .innerJoin('sipEndpoints', 'sipEndpoints.ownerId', 'memberships.userId')
    .select('groupNumbers.conversationId')
    .where('phoneNumber', '=', dialledNumber)
    .where('sipEndpoints.id', '=', endpointId)
    .executeTakeFirst();
}

async function findEarlierCalleeId(
  database: Database,
  { endpointId, dialledNumber }: SipInvite,
): Promise<string | undefined> {
  const profile = await findProfileByPhoneNumber(database, dialledNumber);
  if (!profile) return undefined;
  const earlierCall = await database
    .selectFrom('calls')
    .innerJoin('callParticipants', 'callId', 'calls.id')
    .select('userId')
    .where('sipEndpointId', '=', endpointId)
    .where('userId', '=', profile.id)
    .limit(1)
    .executeTakeFirst();
  return earlierCall?.userId;
}

/** Throws `not_found` or `rate_limited`. An earlier callee is exempt from `unknownNumbers`. */
export async function resolveNumber(
  context: ServerContext,
  invite: SipInvite,
): Promise<DialTarget> {
  const { database, rateLimiter } = context;
  const { endpointId, dialledNumber } = invite;
  if (!phoneNumberSchema.safeParse(dialledNumber).success) {
    throw new ApiError('not_found', 'dialledNumber is not a phone number');
  }
  const group = await findGroupOfOwner(database, invite);
  if (group) return group;

  const calleeId =
    (await findEarlierCalleeId(database, invite)) ??
    (await lookUpPhoneNumber(context, endpointId, dialledNumber)).id;
  await rateLimiter.consumeLimit('sipCallsPerEndpointAndCallee', `${endpointId} ${calleeId}`);
  return { calleeId };
}
