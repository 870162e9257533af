import { sql } from 'kysely';
import type { Database } from '../../infrastructure/database/database';

/** Prevents a late send from creating a message with any of `ids`. */
export async function retireMessageIds(database: Database, ids: string[]): Promise<void> {
  await database
    .insertInto('retiredMessageIds')
    .expression(sql`SELECT unnest(${ids}::uuid[])`)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function isMessageIdRetired(database: Database, id: string): Promise<boolean> {
  const row = await database
    .selectFrom('retiredMessageIds')
    .select('id')
    .where('id', '=', id)
    .executeTakeFirst();
  return row !== undefined;
}
