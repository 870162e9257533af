import type { SipCredentials } from '@all-one/server/features/sip-endpoints/credentials';
import { createEndpoint } from '@all-one/server/features/sip-endpoints/endpoint-service';
import { assignGroupNumber } from '@all-one/server/features/sip-endpoints/groups/group-numbers';
import { grantPermission } from '@all-one/server/features/sip-endpoints/groups/group-permissions';
import { computeHmac } from '@all-one/server/infrastructure/secret-keys';
import type { ServerContext } from '@all-one/server/infrastructure/server-context';

/** The password follows from the generated development key, so it is neither committed nor stored. */
export function getSampleSipCredentials({ keys }: ServerContext): SipCredentials {
  const sipUsername = 'epfrontdesk';
  return { sipUsername, password: computeHmac(keys.storedSecret, sipUsername).slice(0, 20) };
}

/** Gives the user an endpoint for the preview's fake phone, which may dial the user's groups. */
export async function loadSampleSipEndpoint(context: ServerContext, userId: string): Promise<void> {
  const { database } = context;
  const request = { label: 'Front desk', allowedIps: ['127.0.0.1'] };
  const credentials = getSampleSipCredentials(context);
  const { id: endpointId } = await createEndpoint(context, userId, request, credentials);

  const groups = await database
    .selectFrom('memberships as member')
    .innerJoin('memberships as owner', 'owner.conversationId', 'member.conversationId')
    .select(['owner.conversationId', 'owner.userId as ownerId'])
    .where('member.userId', '=', userId)
    .where('member.isAccepted', '=', true)
    .where('owner.role', '=', 'owner')
    .execute();
  for (const { conversationId, ownerId } of groups) {
    await assignGroupNumber(context, conversationId, ownerId);
    await grantPermission(database, ownerId, { conversationId, endpointId });
  }
}
