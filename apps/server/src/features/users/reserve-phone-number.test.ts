import { startTestServer } from '@all-one/test-support/test-server';
import { createGroupWithSipEndpoint } from '@all-one/test-support/test-sip';
import { createTestUser } from '@all-one/test-support/test-user';
import { afterAll, expect, it } from 'vitest';
import { reservePhoneNumber } from './reserve-phone-number';

const server = await startTestServer();
afterAll(() => server.stop());

function reserveFirstFreeNumber(candidates: string[]) {
  return server.context.database
    .transaction()
    .execute((transaction) => reservePhoneNumber(transaction, () => candidates.shift()));
}

it("skips a user's number", async () => {
  const { phoneNumber } = await createTestUser(server);

  expect(await reserveFirstFreeNumber([phoneNumber, '00000001'])).toBe('00000001');
});

it('skips the removed number of a group', async () => {
  const { owner, phoneNumber, sipPath } = await createGroupWithSipEndpoint(server);
  await owner.callApi('DELETE', `${sipPath}/number`);

  expect(await reserveFirstFreeNumber([phoneNumber, '00000002'])).toBe('00000002');
});
