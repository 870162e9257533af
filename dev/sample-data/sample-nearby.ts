import { startPeriodicTask, type StopTask } from '@all-one/node-service';
import { getDestination, METERS_PER_KM, MINUTE_MS } from '@all-one/protocol';
import { saveNearbyPing } from '@all-one/server/features/nearby/nearby-pings';
import { snapToCell } from '@all-one/server/features/nearby/snap-to-cell';
import { findOrCreateUser, getCurrentUser } from '@all-one/server/features/users/user-repository';
import { updateUser } from '@all-one/server/features/users/user-service';
import type { ServerContext } from '@all-one/server/infrastructure/server-context';

const HELSINKI_CENTER = { lat: 60.1699, lng: 24.9441 };
const INLAND_BEARING_DEGREES = 340;

interface SampleNeighbor {
  username: string;
  displayName: string;
  bio: string;
  distanceKm: number;
}

const SAMPLE_NEIGHBORS: SampleNeighbor[] = [
  { username: 'noor', displayName: 'Noor Haddad', bio: 'Climbing partner wanted', distanceKm: 0.6 },
  { username: 'eero', displayName: 'Eero Laine', bio: 'Sauna, then the sea', distanceKm: 2 },
  { username: 'aiko', displayName: 'Aiko Kato', bio: 'Runs by the river at seven', distanceKm: 4 },
  { username: 'tomas', displayName: 'Tomás Melo', bio: 'Bass player, no band yet', distanceKm: 9 },
  { username: 'ines', displayName: 'Ines Sole', bio: 'Learning Swedish', distanceKm: 12 },
  { username: 'ravi', displayName: 'Ravi Desai', bio: 'Two dogs, one kayak', distanceKm: 18 },
  { username: 'sanna', displayName: 'Sanna Virta', bio: 'Board games on Fridays', distanceKm: 19 },
  { username: 'kofi', displayName: 'Kofi Mensah', bio: '', distanceKm: 22 },
  { username: 'lena', displayName: 'Lena Holm', bio: 'Knows the mushroom spots', distanceKm: 23 },
  { username: 'mika', displayName: 'Mika Salo', bio: 'Restores old bicycles', distanceKm: 46 },
  { username: 'zofia', displayName: 'Zofia Nowak', bio: 'Skis all winter', distanceKm: 85 },
];

/** Creates the account on the first run. A neighbour who has since opted out stays hidden. */
async function refreshNeighbor(
  { clock, database }: ServerContext,
  { username, displayName, bio, distanceKm }: SampleNeighbor,
): Promise<void> {
  const { id, isSuspended } = await database
    .transaction()
    .execute((transaction) =>
      findOrCreateUser(transaction, `${username}@example.com`, clock.now()),
    );
  let user = await getCurrentUser(database, id);
  if (user.displayName === null) {
    user = await updateUser(database, id, { displayName, bio, discoverable: true });
  }
  if (!user.discoverable || isSuspended) return;

  const position = getDestination(
    HELSINKI_CENTER,
    distanceKm * METERS_PER_KM,
    INLAND_BEARING_DEGREES,
  );
  await saveNearbyPing(database, id, snapToCell(position), clock.now());
}

/** Renews the sample users' nearby pings, as if each of them had the screen open. */
export async function startSampleNeighbors(context: ServerContext): Promise<StopTask> {
  async function refreshNeighbors(): Promise<void> {
    for (const neighbor of SAMPLE_NEIGHBORS) await refreshNeighbor(context, neighbor);
  }
  await refreshNeighbors();
  return startPeriodicTask(context.logger, 'refreshNeighbors', MINUTE_MS, refreshNeighbors);
}
