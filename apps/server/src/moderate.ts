import {
  createLogger,
  exitWithError,
  loadEnvironmentFile,
  parseEnvironment,
  StartupError,
} from '@all-one/node-service';
import { phoneNumberSchema } from '@all-one/protocol';
import { environmentSchema } from './config';
import { listReports, setUserSuspended } from './features/reports/report-service';
import { checkDatabaseConnection } from './infrastructure/database/connect-client';
import { createDatabase, createPool, type Database } from './infrastructure/database/database';

const USAGE =
  'Usage: npm run moderate -- reports | suspend <8-digit number> | restore <8-digit number>';

async function printReports(database: Database): Promise<void> {
  const reports = await listReports(database);
  // console.table escapes control characters, so a report cannot send commands to the terminal.
  if (reports.length > 0) console.table(reports);
  else console.log('No reports.');
}

async function changeSuspension(
  database: Database,
  input: string,
  isSuspended: boolean,
): Promise<void> {
  const phoneNumber = phoneNumberSchema.safeParse(input).data;
  if (!phoneNumber) throw new StartupError(USAGE);
  if (!(await setUserSuspended(database, phoneNumber, isSuspended))) {
    throw new StartupError(`No account has the number ${phoneNumber}.`);
  }
  console.log(`${isSuspended ? 'Suspended' : 'Restored'} ${phoneNumber}.`);
}

async function main(): Promise<void> {
  const [command = '', ...numberParts] = process.argv.slice(2);
  if (!['reports', 'suspend', 'restore'].includes(command)) throw new StartupError(USAGE);

  loadEnvironmentFile();
  const { DATABASE_URL } = parseEnvironment(
    environmentSchema.pick({ DATABASE_URL: true }),
    process.env,
  );
  await checkDatabaseConnection(DATABASE_URL);
  const database = createDatabase(createPool(DATABASE_URL, createLogger('warn')));

  if (command === 'reports') await printReports(database);
  else await changeSuspension(database, numberParts.join(''), command === 'suspend');
  await database.destroy();
}

await main().catch(exitWithError);
