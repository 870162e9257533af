import { randomUUID } from 'node:crypto';
import { createLogger } from '@all-one/node-service';
import { afterAll, expect, it } from 'vitest';
import { createTemporaryDatabase } from '../../../../../dev/database';
import { createDatabase, createPool } from '../../infrastructure/database/database';
import { INFRASTRUCTURE_MIGRATION } from '../../infrastructure/database/migrations/0001-infrastructure';
import { ACCOUNTS_MIGRATION } from '../../infrastructure/database/migrations/0002-accounts';
import { CONVERSATIONS_MIGRATION } from '../../infrastructure/database/migrations/0003-conversations';
import { CALLS_MIGRATION } from '../../infrastructure/database/migrations/0004-calls';
import { PUSH_MIGRATION } from '../../infrastructure/database/migrations/0005-push';
import { PUSH_TO_TALK_MIGRATION } from '../../infrastructure/database/migrations/0006-push-to-talk';
import { NEARBY_MIGRATION } from '../../infrastructure/database/migrations/0007-nearby';
import { CIRCLES_MIGRATION } from '../../infrastructure/database/migrations/0008-circles';
import { SIP_ENDPOINTS_MIGRATION } from '../../infrastructure/database/migrations/0009-sip-endpoints';
import { ASSISTANT_MIGRATION } from '../../infrastructure/database/migrations/0010-assistant';
import { INDEXES_MIGRATION } from '../../infrastructure/database/migrations/0011-indexes';
import { listCalls } from '../calls/call-access';

const [userId, conversationId, callId] = [randomUUID(), randomUUID(), randomUUID()];
const EXISTING_ROWS = `
  INSERT INTO users (id, phone_number, created_at) VALUES ('${userId}', '48210937', now());
  INSERT INTO conversations (id, type, created_at) VALUES ('${conversationId}', 'group', now());
  INSERT INTO memberships
    (conversation_id, user_id, inviter_id, role, joined_sequence, history_start_sequence, is_accepted)
    VALUES ('${conversationId}', '${userId}', '${userId}', 'owner', 0, 0, true);
  INSERT INTO calls
    VALUES ('${callId}', '${conversationId}', '${userId}', 'ended', 'completed', now(), now(), now());
  INSERT INTO call_participants
    VALUES ('${callId}', '${userId}', '${userId}', 'left', NULL, NULL, true, false, false);
`;

const temporaryDatabase = await createTemporaryDatabase();
afterAll(() => temporaryDatabase.drop());
const pool = createPool(temporaryDatabase.url, createLogger('error'));
afterAll(() => pool.end());
await pool.query(
  [
    INFRASTRUCTURE_MIGRATION,
    ACCOUNTS_MIGRATION,
    CONVERSATIONS_MIGRATION,
    CALLS_MIGRATION,
    PUSH_MIGRATION,
    PUSH_TO_TALK_MIGRATION,
    EXISTING_ROWS,
    NEARBY_MIGRATION,
    CIRCLES_MIGRATION,
    SIP_ENDPOINTS_MIGRATION,
    ASSISTANT_MIGRATION,
    INDEXES_MIGRATION,
  ].join(''),
);

it('keeps an existing call as an app call', async () => {
  const calls = await listCalls(createDatabase(pool), { userId, deviceId: randomUUID() });

  expect(calls).toMatchObject([
    { id: callId, conversationId, source: 'app', sipCaller: null, endReason: 'completed' },
  ]);
});

it("reserves an existing user's number", async () => {
  const { rows } = await pool.query('SELECT phone_number FROM phone_numbers');

  expect(rows).toEqual([{ phone_number: '48210937' }]);
});
