import type { ReportReason, ReportRequest } from '@all-one/protocol';
import type { Database } from '../../infrastructure/database/database';
import type { ServerContext } from '../../infrastructure/server-context';
import { revokeAllDevices } from '../auth/device-service';
import { clearSosInAllCircles } from '../circles/sharing-service';
import { getProfile } from '../users/user-repository';

export interface ReportSummary {
  createdAt: Date;
  reportedNumber: string;
  reportedName: string | null;
  isSuspended: boolean;
  reporterNumber: string;
  reason: ReportReason;
  details: string;
}

export async function createReport(
  { clock, database, rateLimiter }: ServerContext,
  reporterId: string,
  { userId, reason, details }: ReportRequest,
): Promise<void> {
  await rateLimiter.consumeLimit('reports', reporterId);
  const reportedUser = await getProfile(database, userId);
  await database
    .insertInto('reports')
    .values({ reporterId, reportedId: reportedUser.id, reason, details, createdAt: clock.now() })
    .execute();
}

/** Returns the oldest report first. */
export function listReports(database: Database): Promise<ReportSummary[]> {
  return database
    .selectFrom('reports')
    .innerJoin('users as reported', 'reported.id', 'reports.reportedId')
    .innerJoin('users as reporter', 'reporter.id', 'reports.reporterId')
    .select([
      'reports.createdAt',
      'reported.phoneNumber as reportedNumber',
      'reported.displayName as reportedName',
      'reported.isSuspended',
      'reporter.phoneNumber as reporterNumber',
      'reason',
      'details',
    ])
    .orderBy('reports.createdAt')
    .execute();
}

/** A suspended user is signed out everywhere and cannot sign in. Returns whether the user exists. */
export async function setUserSuspended(
  database: Database,
  phoneNumber: string,
  isSuspended: boolean,
): Promise<boolean> {
  const userId = await database.transaction().execute(async (transaction) => {
    const user = await transaction
      .updateTable('users')
      .set({ isSuspended })
      .where('phoneNumber', '=', phoneNumber)
      .where('isDeleted', '=', false)
      .returning('id')
      .executeTakeFirst();
    if (user && isSuspended) await revokeAllDevices(transaction, user.id);
    return user?.id;
  });
  // Runs after the commit, because other transactions lock a circle before a user.
  if (userId && isSuspended) await clearSosInAllCircles(database, userId);
  return userId !== undefined;
}
