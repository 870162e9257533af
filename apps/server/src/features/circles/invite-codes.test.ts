import { formatInviteCode, INVITE_CODE_TTL_MS } from '@all-one/protocol';
import { createCircleWithInvitee, findCircle } from '@all-one/test-support/test-circles';
import { startTestServer } from '@all-one/test-support/test-server';
import { createTestUser, type TestUser } from '@all-one/test-support/test-user';
import { waitUntil } from '@all-one/test-support/wait-until';
import { afterAll, expect, it } from 'vitest';
import { replaceInviteCode } from './invite-codes';

const server = await startTestServer({ config: { RATE_LIMIT_MULTIPLIER: 1 } });
afterAll(() => server.stop());

async function createInviteCode() {
  const circle = await createCircleWithInvitee(server);
  const { invite } = await findCircle(circle.owner, circle.circleId);
  return { ...circle, code: invite.code, user: await createTestUser(server) };
}

function sendCode(user: TestUser, inviteCode: string, action = 'preview') {
  return user.sendRequest('POST', `/v1/invite-codes/${action}`, { inviteCode });
}

async function sendCodesInSequence(user: TestUser, codes: string[]) {
  for (const code of codes) await sendCode(user, code);
}

async function hasLockWaiter() {
  const rows = await server.queryRows(
    `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'transactionid'`,
  );
  return rows.length > 0;
}

it('generates 8 characters without look-alikes', async () => {
  const { code } = await createInviteCode();

  expect(code).toMatch(/^[^0OQ1IL2Z5S6G8BUV]{8}$/);
});

it('previews the joined members without joining', async () => {
  const { user, code, circleId } = await createInviteCode();

  const { body } = await sendCode(user, code);

  expect(body).toMatchObject({ id: circleId, name: 'Family', members: [{ displayName: 'Alex' }] });
  expect(await findCircle(user, circleId)).toBeUndefined();
});

it('joins with a code in lower case and with separators', async () => {
  const { user, code, circleId } = await createInviteCode();

  await sendCode(user, ` ${formatInviteCode(code).toLowerCase()} `, 'join');

  expect((await findCircle(user, circleId)).ownStatus).toBe('active');
});

it.each([
  [INVITE_CODE_TTL_MS - 1, 200],
  [INVITE_CODE_TTL_MS, 404],
])('answers a code that is %d ms old with status %d', async (ageMs, expectedStatus) => {
  const { code } = await createInviteCode();
  server.advanceTime(ageMs);

  const response = await sendCode(await createTestUser(server), code);

  expect(response.status).toBe(expectedStatus);
});

it('renews an expired code', async () => {
  const { owner, circleId, circlePath } = await createInviteCode();
  server.advanceTime(INVITE_CODE_TTL_MS);
  const laterOwner = await createTestUser(server, owner.email);

  await laterOwner.callApi('POST', `${circlePath}/invite-code`);

  const { invite } = await findCircle(laterOwner, circleId);
  expect((await sendCode(await createTestUser(server), invite.code)).status).toBe(200);
});

it('does not let a removed member return with the code', async () => {
  const { owner, user, code, circlePath } = await createInviteCode();
  await sendCode(user, code, 'join');

  await owner.callApi('DELETE', `${circlePath}/members/${user.id}`);

  expect((await sendCode(user, code, 'join')).status).toBe(404);
});

it('refuses a join that waits for the lock while its code is replaced', async () => {
  const { user, code, circleId } = await createInviteCode();
  const transaction = await server.context.database.startTransaction().execute();
  await replaceInviteCode(transaction, circleId, server.getTime());
  const response = sendCode(user, code, 'join');
  await waitUntil(hasLockWaiter);

  await transaction.commit().execute();

  expect((await response).status).toBe(404);
});

it('treats the code as unknown for someone whom the owner has blocked', async () => {
  const { owner, user, code } = await createInviteCode();
  await owner.callApi('PUT', `/v1/blocks/${user.id}`);

  expect(await sendCode(user, code, 'join')).toEqual(await sendCode(user, '00000000', 'join'));
});

it.each(['preview', 'join'])('refuses a %s after 30 distinct unknown codes', async (action) => {
  const { user, code } = await createInviteCode();
  const unknownCodes = Array.from({ length: 30 }, (_, index) => String(index).padStart(8, '0'));
  await sendCodesInSequence(user, unknownCodes);

  expect((await sendCode(user, code, action)).body.code).toBe('rate_limited');
});

it('counts neither a valid code nor the repetition of an unknown one', async () => {
  const { user, code } = await createInviteCode();
  await sendCodesInSequence(user, Array(30).fill(['00000000', code]).flat());

  expect((await sendCode(user, code)).status).toBe(200);
});
