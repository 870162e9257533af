import { AuthClient } from '@all-one/client';
import { FakeClock } from '@all-one/test-support/fake-clock';
import { FakeNetwork } from '@all-one/test-support/fake-network';
import { createFakePlatform } from '@all-one/test-support/fake-platform';
import { createTestUser } from '@all-one/test-support/test-user';
import { describe, expect, it, onTestFinished } from 'vitest';
import { Cache } from '../../../packages/client/src/cache/cache';
import { MIGRATIONS } from '../../../packages/client/src/cache/migrations';
import { startUpgradedServer } from './fill-database';
import { DIRECT_CONVERSATION_ID, FIXTURE_TIME, readFixture, USER_EMAIL, USER_ID } from './fixtures';

const OFFLINE_CREDENTIALS = { serverUrl: 'http://127.0.0.1', accessToken: '', refreshToken: '' };

function listVersionsFrom(firstVersion: number) {
  return MIGRATIONS.map((_, index) => index + 1).filter((version) => version >= firstVersion);
}

/** Creates an offline phone whose cache has the schema and the fixtures up to `version`. */
async function createFilledPlatform(version: number) {
  const platform = createFakePlatform(new FakeNetwork());
  platform.network.setOnline(false);
  await platform.sqlite.openDatabase();
  for (const [index, statements] of MIGRATIONS.slice(0, version).entries()) {
    platform.sqlite.queryRows(statements.join(';'));
    platform.sqlite.queryRows(await readFixture('cache', index + 1));
  }
  platform.sqlite.queryRows(`PRAGMA user_version = ${version}`);
  return platform;
}

/** Starts the current client on a phone that was filled at `version`. */
async function restoreSession(version: number, credentials = OFFLINE_CREDENTIALS) {
  const platform = await createFilledPlatform(version);
  const receivedAt = FIXTURE_TIME.getTime();
  await platform.secureStorage.setItem(
    'credentials',
    JSON.stringify({ ...credentials, userId: USER_ID, receivedAt }),
  );
  const session = await new AuthClient(platform, new FakeClock(receivedAt)).restoreSession();
  onTestFinished(() => session.close());
  return { session, network: platform.network };
}

/** Parses the `json` columns, so that a migration may add a field to them. */
function readRowsByTable(sqlite) {
  const tables = sqlite.queryRows(
    `SELECT name FROM pragma_table_list WHERE type = 'table' AND name NOT LIKE 'sqlite%'`,
  );
  const parseRow = (row) => ({ ...row, json: row.json && JSON.parse(row.json) });
  return Object.fromEntries(
    tables.map(({ name }) => [
      name,
      sqlite.queryRows(`SELECT * FROM ${name} ORDER BY 1`).map(parseRow),
    ]),
  );
}

describe.each(listVersionsFrom(1))('a cache of version %i', (version) => {
  it('keeps every value in every table', async () => {
    const { sqlite } = await createFilledPlatform(version);
    const expected = readRowsByTable(sqlite);
    const tablesWithoutFixture = Object.keys(expected).filter(
      (name) => expected[name].length === 0,
    );

    await Cache.open(sqlite);

    expect(tablesWithoutFixture).toEqual([]);
    expect(readRowsByTable(sqlite)).toMatchObject(expected);
  });

  it('shows the contacts', async () => {
    const { session } = await restoreSession(version);

    expect(await session.contacts.getContactList()).toMatchObject({
      contacts: [{ displayName: 'Maya', phoneNumber: '59321048' }],
      blockedUsers: [{ displayName: 'Sam' }],
    });
  });

  it('shows the conversation with its draft and unread count', async () => {
    const { session } = await restoreSession(version);

    expect(await session.conversations.listSummaries()).toMatchObject([
      { conversation: { isPinned: true }, draft: 'See you th', unreadCount: 2, lastSequence: 3 },
    ]);
  });

  it('shows the messages with the changes in the outbox', async () => {
    const { session } = await restoreSession(version);

    const timeline = session.messages.createTimeline(DIRECT_CONVERSATION_ID);
    onTestFinished(timeline.subscribe(() => undefined));

    await expect
      .poll(() => timeline.getState().messages)
      .toMatchObject([
        { body: 'Café at nine?', status: 'read' },
        { image: { width: 2560 }, reactions: [{ emoji: '👍' }] },
        { voice: { durationMs: 5000 } },
        { body: 'Failed before the upgrade', status: 'failed' },
        { body: 'Queued before the upgrade', status: 'sending' },
      ]);
  });

  it('finds a message by its text', async () => {
    const { session } = await restoreSession(version);

    expect(await session.messages.searchMessages('cafe')).toMatchObject([
      { message: { body: 'Café at nine?' } },
    ]);
  });

  it('shows the call history', async () => {
    const { session } = await restoreSession(version);

    expect(await session.calls.history.listEntries()).toMatchObject([
      { direction: 'outgoing', call: { endReason: 'completed' } },
    ]);
  });
});

it.each(listVersionsFrom(2))(
  'repeats no notification that version %i dismissed',
  async (version) => {
    const { session } = await restoreSession(version);

    expect(await session.push.listUnreadConversations()).toMatchObject([
      { messages: [{ kind: 'voice' }] },
    ]);
  },
);

it.each([[1, 25], [2, 25], ...listVersionsFrom(3).map((version) => [version, 60])])(
  'shows the user of version %i with a nearby radius of %i km',
  async (version, nearbyRadiusKm) => {
    const { session } = await restoreSession(version);

    expect(await session.account.getCurrentUser()).toMatchObject({
      email: USER_EMAIL,
      nearbyRadiusKm,
    });
  },
);

it.each(listVersionsFrom(4))(
  'shows the circle that version %i resumed offline',
  async (version) => {
    const { session } = await restoreSession(version);

    expect(await session.circles.findCircles()).toMatchObject([
      { name: 'Family', ownStatus: 'active' },
    ]);
  },
);

it('sends a message that was queued before both the app and the server were upgraded', async () => {
  const server = await startUpgradedServer('0006-push-to-talk');
  const { accessToken, refreshToken, socket } = await createTestUser(server, USER_EMAIL);
  const { network } = await restoreSession(2, { serverUrl: server.url, accessToken, refreshToken });

  network.setOnline(true);

  expect((await socket.waitForFrame('message.changed')).message).toMatchObject({
    body: 'Queued before the upgrade',
    sequence: 2,
  });
});
