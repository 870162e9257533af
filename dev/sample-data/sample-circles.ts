import { randomUUID } from 'node:crypto';
import type { GeofenceRequest } from '@all-one/protocol';
import { createDevice, revokeDevice } from '@all-one/server/features/auth/device-service';
import { createCircle } from '@all-one/server/features/circles/circle-service';
import { saveGeofence } from '@all-one/server/features/circles/geofence-service';
import {
  acceptCircleInvitation,
  inviteToCircle,
} from '@all-one/server/features/circles/join-circle';
import { setSharingPaused } from '@all-one/server/features/circles/sharing-service';
import type { Caller } from '@all-one/server/infrastructure/caller';
import type { ServerContext } from '@all-one/server/infrastructure/server-context';
import { ALEX, ELENA, JONAS, MAYA, OMAR, PRIYA, SAM, type SampleUser } from './sample-users';

interface SampleCircle {
  name: string;
  owner: SampleUser;
  members: { user: SampleUser; status: 'invited' | 'active' | 'paused' }[];
  geofences: GeofenceRequest[];
}

export const HOME = { name: 'Home', lat: 60.1668, lng: 24.9388, radiusMeters: 100 };
/** The preview's "500 m away" is here, so that one click causes an arrival. */
export const SCHOOL = { name: 'School', lat: 60.1744, lng: 24.9448, radiusMeters: 150 };

const SAMPLE_CIRCLES: SampleCircle[] = [
  {
    name: 'Family',
    owner: ALEX,
    members: [
      { user: JONAS, status: 'active' },
      { user: ELENA, status: 'active' },
      { user: MAYA, status: 'active' },
      { user: SAM, status: 'paused' },
    ],
    geofences: [HOME, SCHOOL],
  },
  {
    name: 'Weekend hikers',
    owner: PRIYA,
    members: [
      { user: OMAR, status: 'active' },
      { user: ALEX, status: 'invited' },
    ],
    geofences: [],
  },
];

/** Signs the device out afterwards, so that the first real one can report the user's location. */
async function runOnTemporaryDevice(
  { clock, database }: ServerContext,
  { email }: SampleUser,
  action: (caller: Caller) => Promise<void>,
): Promise<void> {
  const { id } = await database
    .selectFrom('users')
    .select('id')
    .where('email', '=', email)
    .executeTakeFirstOrThrow();
  const caller = await createDevice(database, id, '', clock.now());
  await action(caller);
  await revokeDevice(database, id, caller.deviceId);
}

async function loadCircle(
  context: ServerContext,
  owner: Caller,
  sample: SampleCircle,
): Promise<void> {
  const { circleId } = await createCircle(context, owner, sample.name);
  const ownerKey = { circleId, userId: owner.userId };
  for (const geofence of sample.geofences) {
    await saveGeofence(context.database, ownerKey, { ...geofence, id: randomUUID() });
  }
  for (const { user, status } of sample.members) {
    await runOnTemporaryDevice(context, user, async (member) => {
      await inviteToCircle(context, ownerKey, member.userId);
      if (status !== 'invited') await acceptCircleInvitation(context, member, circleId);
      if (status === 'paused') await setSharingPaused(context, member, circleId, true);
    });
  }
}

export async function loadSampleCircles(context: ServerContext): Promise<void> {
  for (const sample of SAMPLE_CIRCLES) {
    await runOnTemporaryDevice(context, sample.owner, (owner) =>
      loadCircle(context, owner, sample),
    );
  }
}
