import { type Call, callSchema } from '@all-one/protocol';
import type { Sql } from '../cache/cache';
import { findValue } from '../cache/value-store';

/** Returns the newest call first. Parsing adds the fields that older versions did not store. */
export async function listEndedCalls(sql: Sql): Promise<Call[]> {
  return callSchema.array().parse((await findValue(sql, 'endedCalls')) ?? []);
}
