import type {
  CircleEventType,
  CircleMemberStatus,
  CirclePing,
  Geofence,
  GeofenceSide,
} from '@all-one/protocol';
import type { Generated, GeneratedAlways } from 'kysely';

export interface CircleTables {
  circles: {
    id: Generated<string>;
    name: string;
    ownerId: string;
    inviteCode: string;
    inviteCodeExpiresAt: Date;
    createdAt: Date;
  };
  circleMembers: {
    circleId: string;
    userId: string;
    status: CircleMemberStatus;
    inviterId: string | null;
    joinOrder: GeneratedAlways<string>;
    joinedAt: Date | null;
    sharingSince: Date | null;
    sosStartedAt: Date | null;
    isMuted: Generated<boolean>;
  };
  locationReporters: { userId: string; deviceId: string; isLocationOff: boolean };
  circlePings: Omit<CirclePing, 'recordedAt'> & { userId: string; recordedAt: Date };
  geofences: Geofence & { circleId: string };
  geofenceSides: { circleId: string; userId: string; geofenceId: string; side: GeofenceSide };
  circleEvents: {
    id: Generated<string>;
    sequence: GeneratedAlways<string>;
    circleId: string;
    userId: string;
    type: CircleEventType;
    geofenceId: string | null;
    recipientIds: string[];
    createdAt: Date;
  };
}
