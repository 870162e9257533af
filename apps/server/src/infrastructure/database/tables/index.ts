import type { AccountTables } from './account-tables';
import type { AssistantTables } from './assistant-tables';
import type { CallTables } from './call-tables';
import type { CircleTables } from './circle-tables';
import type { ConversationTables } from './conversation-tables';
import type { InfrastructureTables } from './infrastructure-tables';
import type { NearbyTables } from './nearby-tables';
import type { SipTables } from './sip-tables';

/** The schema that `migrations/` creates and explains. Kysely converts the names to snake case. */
export interface Tables
  extends
    AccountTables,
    AssistantTables,
    CallTables,
    CircleTables,
    ConversationTables,
    InfrastructureTables,
    NearbyTables,
    SipTables {}
