import type { ReportReason } from '@all-one/protocol';
import type { Generated } from 'kysely';

export interface AccountTables {
  users: {
    id: Generated<string>;
    email: string | null;
    phoneNumber: string;
    displayName: string | null;
    bio: Generated<string>;
    avatarId: string | null;
    discoverable: Generated<boolean>;
    nearbyRadiusKm: Generated<number>;
    defaultTtlSeconds: number | null;
    hasMessageNotifications: Generated<boolean>;
    hasMessagePreviews: Generated<boolean>;
    hasCallNotifications: Generated<boolean>;
    isSilencingUnknownCallers: Generated<boolean>;
    isSuspended: Generated<boolean>;
    isDeleted: Generated<boolean>;
    createdAt: Date;
  };
  signInCodes: { email: string; codeHash: string; attemptCount: number; expiresAt: Date };
  devices: {
    id: Generated<string>;
    userId: string;
    name: string;
    tokenGeneration: Generated<number>;
    createdAt: Date;
    lastActiveAt: Date;
  };
  deviceTokens: {
    pushToken: string;
    isSandbox: boolean;
    deviceId: string;
    userId: string;
    updatedAt: Date;
  };
  contacts: { ownerId: string; contactId: string; isAddedByNumber: boolean };
  blocks: { blockerId: string; blockedId: string };
  reports: {
    id: Generated<string>;
    reporterId: string;
    reportedId: string;
    reason: ReportReason;
    details: string;
    createdAt: Date;
  };
  presences: { userId: string; processId: string };
}
