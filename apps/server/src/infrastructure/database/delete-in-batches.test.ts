import { startTestServer } from '@all-one/test-support/test-server';
import { sql } from 'kysely';
import { afterAll, expect, it } from 'vitest';
import { DELETE_BATCH_SIZE, deleteInBatches } from './delete-in-batches';

const server = await startTestServer();
afterAll(() => server.stop());

it('deletes more matching rows than one batch holds, and no other row', async () => {
  await server.queryRows('INSERT INTO phone_numbers SELECT generate_series(0, $1::integer)', [
    DELETE_BATCH_SIZE + 1,
  ]);

  await deleteInBatches(server.context.database, 'phoneNumbers', sql`phone_number <> '0'`);

  expect(await server.queryRows('SELECT * FROM phone_numbers')).toEqual([{ phone_number: '0' }]);
});
