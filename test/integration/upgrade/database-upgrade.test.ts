import { migrateDatabase } from '@all-one/server/infrastructure/database/migrate-database';
import { createTestUser } from '@all-one/test-support/test-user';
import type pg from 'pg';
import { expect, it } from 'vitest';
import { API_EXPECTATIONS } from './api-expectations';
import { createFilledDatabase, DATABASE_VERSIONS, startUpgradedServer } from './fill-database';
import { USER_EMAIL } from './fixtures';

async function readRowsByTable(pool: pg.Pool) {
  const { rows: tables } = await pool.query(
    `SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public' AND tablename !~ '^kysely_'`,
  );
  const rowsByTable = {};
  for (const { name } of tables) {
    rowsByTable[name] = (await pool.query(`SELECT * FROM ${name} ORDER BY ${name}::text`)).rows;
  }
  return rowsByTable;
}

it.each(DATABASE_VERSIONS)('keeps every value in every table of version %s', async (version) => {
  const { pool, database } = await createFilledDatabase(version);
  const expected = await readRowsByTable(pool);
  const tablesWithoutFixture = Object.keys(expected).filter((name) => expected[name].length === 0);

  await migrateDatabase(database);

  expect(tablesWithoutFixture).toEqual([]);
  expect(await readRowsByTable(pool)).toMatchObject(expected);
});

// The first version has no table that the API reads.
it.each(DATABASE_VERSIONS.slice(1))('serves the data of version %s', async (version) => {
  const user = await createTestUser(await startUpgradedServer(version), USER_EMAIL);
  const expectations = API_EXPECTATIONS.filter((expectation) => expectation.version <= version);

  const actual = await Promise.all(
    expectations.map(({ route, body }) => user.callApi(...route.split(' '), body)),
  );

  expect(actual).toMatchObject(expectations.map(({ expected }) => expected));
});

it('reserves the numbers of existing and deleted accounts', async () => {
  const { pool, database } = await createFilledDatabase('0006-push-to-talk');

  await migrateDatabase(database);

  const { rows } = await pool.query('SELECT phone_number FROM phone_numbers ORDER BY 1');
  expect(rows.map((row) => row.phone_number)).toEqual([
    '48210937',
    '59321048',
    '60432159',
    '71543260',
  ]);
});

it("dates existing call participants by their call's start", async () => {
  const { pool, database } = await createFilledDatabase('0004-calls');

  await migrateDatabase(database);

  const { rows } = await pool.query('SELECT DISTINCT added_at FROM call_participants');
  expect(rows).toEqual([{ added_at: new Date('2026-01-08T09:00Z') }]);
});
