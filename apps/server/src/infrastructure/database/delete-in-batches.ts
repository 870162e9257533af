import { type Expression, sql, type SqlBool } from 'kysely';
import type { Database } from './database';
import type { Tables } from './tables';

export const DELETE_BATCH_SIZE = 10_000;

/** Deletes the rows that meet `condition`. No statement grows with the backlog after an outage. */
export async function deleteInBatches(
  database: Database,
  tableName: keyof Tables,
  condition: Expression<SqlBool>,
): Promise<void> {
  const table = sql.table(tableName);
  // The outer condition is checked again on a row that a concurrent transaction has updated.
  const statement = sql`
    DELETE FROM ${table}
    WHERE ctid = ANY (ARRAY(SELECT ctid FROM ${table} WHERE ${condition} LIMIT ${DELETE_BATCH_SIZE}))
      AND ${condition}`;
  let deletedCount;
  do {
    deletedCount = Number((await statement.execute(database)).numAffectedRows);
  } while (deletedCount === DELETE_BATCH_SIZE);
}
