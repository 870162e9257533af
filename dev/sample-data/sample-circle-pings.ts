import { startPeriodicTask, type StopTask } from '@all-one/node-service';
import { type Coordinates, getDestination, SECOND_MS } from '@all-one/protocol';
import { findReporterDeviceId } from '@all-one/server/features/circles/location-reporter';
import { sharePings } from '@all-one/server/features/circles/report-location';
import type { ServerContext } from '@all-one/server/infrastructure/server-context';
import { HOME, SCHOOL } from './sample-circles';
import { ALEX, ELENA, JONAS, MAYA, OMAR, PRIYA, type SampleUser } from './sample-users';

const PING_INTERVAL_MS = 10 * SECOND_MS;
const ESPLANADE = { start: { lat: 60.1673, lng: 24.9446 }, lengthMeters: 380, bearingDegrees: 86 };
const WALKING_METERS_PER_SECOND = 1.5;

interface SamplePhone {
  user: SampleUser;
  getPosition: (now: Date) => Coordinates;
  accuracyMeters: number;
  batteryPercent: number;
}

/** Moves back and forth along `ESPLANADE`. */
function getMovingPosition(now: Date): Coordinates {
  const { start, lengthMeters, bearingDegrees } = ESPLANADE;
  const walkedMeters = (now.getTime() / SECOND_MS) * WALKING_METERS_PER_SECOND;
  const offsetMeters = Math.abs((walkedMeters % (2 * lengthMeters)) - lengthMeters);
  return getDestination(start, offsetMeters, bearingDegrees);
}

const SAMPLE_PHONES: SamplePhone[] = [
  { user: ALEX, getPosition: () => HOME, accuracyMeters: 15, batteryPercent: 82 },
  { user: JONAS, getPosition: () => SCHOOL, accuracyMeters: 20, batteryPercent: 64 },
  { user: ELENA, getPosition: getMovingPosition, accuracyMeters: 10, batteryPercent: 9 },
  {
    user: MAYA,
    getPosition: () => ({ lat: 60.1719, lng: 24.9368 }),
    accuracyMeters: 95,
    batteryPercent: 47,
  },
  {
    user: PRIYA,
    getPosition: () => ({ lat: 60.1752, lng: 24.9496 }),
    accuracyMeters: 25,
    batteryPercent: 91,
  },
  {
    user: OMAR,
    getPosition: () => ({ lat: 60.1695, lng: 24.9522 }),
    accuracyMeters: 30,
    batteryPercent: 35,
  },
];

/** Skips a user who has a reporting device. */
async function sendPing(
  { clock, database }: ServerContext,
  { user, getPosition, ...readings }: SamplePhone,
): Promise<void> {
  const account = await database
    .selectFrom('users')
    .select('id')
    .where('email', '=', user.email)
    .executeTakeFirst();
  if (!account || (await findReporterDeviceId(database, account.id))) return;

  const now = clock.now();
  const { lat, lng } = getPosition(now);
  const ping = { ...readings, lat, lng, recordedAt: now.toISOString() };
  await database
    .transaction()
    .execute((transaction) => sharePings(transaction, account.id, [ping], now));
}

/** Reports the sample users' positions periodically, so that none becomes stale. */
export async function startSampleCirclePings(context: ServerContext): Promise<StopTask> {
  async function sendPings(): Promise<void> {
    for (const phone of SAMPLE_PHONES) await sendPing(context, phone);
  }
  await sendPings();
  return startPeriodicTask(context.logger, 'sendSamplePings', PING_INTERVAL_MS, sendPings);
}
