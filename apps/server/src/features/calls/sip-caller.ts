import type { SipCaller } from '@all-one/protocol';
import { expressionBuilder, sql } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Tables } from '../../infrastructure/database/tables';
import { PROFILE_COLUMNS } from '../users/user-repository';

const OWNER_JSON = jsonObjectFrom(
  expressionBuilder<Tables, 'calls'>()
    .selectFrom('users')
    .select(PROFILE_COLUMNS)
    .whereRef('users.id', '=', 'calls.initiatorId'),
);

/** The `sipCaller` of a row of `calls`. */
export const SIP_CALLER_JSON =
  sql<SipCaller | null>`CASE WHEN source = 'sip' THEN json_build_object(
  'endpointLabel', sip_endpoint_label, 'callerName', sip_caller_name, 'owner', ${OWNER_JSON}
) END`.as('sipCaller');
