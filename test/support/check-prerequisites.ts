import { exitWithError } from '@all-one/node-service';
import { createTemporaryDatabase } from '../../dev/database';

/** Ends the run with one line, instead of one failure per file, if PostgreSQL is not usable. */
export default async function checkPrerequisites() {
  const database = await createTemporaryDatabase().catch(exitWithError);
  await database.drop();
}
