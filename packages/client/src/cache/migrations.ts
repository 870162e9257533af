/**
 * One list of statements per schema version. Append to it; never edit a released entry.
 *
 * `conversations` and `messages` hold the server's JSON unchanged, with generated columns for
 * queries. Changes that the server has not acknowledged exist only in `outbox`.
 */
export const MIGRATIONS: string[][] = [
  [
    `CREATE TABLE key_values (key TEXT PRIMARY KEY, json TEXT NOT NULL)`,

    `CREATE TABLE conversations (
      id TEXT PRIMARY KEY,
      revision_cursor INTEGER,
      oldest_loaded_sequence INTEGER NOT NULL DEFAULT 0,
      read_sequence INTEGER NOT NULL DEFAULT 0,
      last_message_at TEXT,
      draft TEXT NOT NULL DEFAULT '',
      has_background_listening INTEGER NOT NULL DEFAULT 0,
      history_start_sequence INTEGER AS (json ->> 'historyStartSequence') STORED,
      json TEXT NOT NULL
    )`,

    `CREATE TABLE messages (
      row_id INTEGER PRIMARY KEY,
      id TEXT NOT NULL UNIQUE,
      conversation_id TEXT NOT NULL REFERENCES conversations ON DELETE CASCADE,
      sender_id TEXT AS (json ->> 'senderId') STORED,
      sequence INTEGER AS (json ->> 'sequence') STORED,
      revision INTEGER AS (json ->> 'revision') STORED,
      kind TEXT AS (json ->> 'kind') STORED,
      attachment_id TEXT AS (json ->> '$.attachment.id') STORED,
      created_at TEXT AS (json ->> 'createdAt') STORED,
      expires_at TEXT AS (json ->> 'expiresAt') STORED,
      deleted_at TEXT AS (json ->> 'deletedAt') STORED,
      search_text TEXT NOT NULL,
      is_played INTEGER NOT NULL DEFAULT 0,
      json TEXT NOT NULL
    )`,
    `CREATE INDEX messages_sequence ON messages (conversation_id, sequence)`,
    `CREATE INDEX messages_created_at ON messages (created_at)`,
    `CREATE INDEX messages_expires_at ON messages (expires_at) WHERE expires_at IS NOT NULL`,
    `CREATE INDEX messages_attachment ON messages (attachment_id) WHERE attachment_id IS NOT NULL`,

    // Trigrams match inside words, so search also works in scripts that have no spaces.
    `CREATE VIRTUAL TABLE message_search USING fts5 (
      search_text, content = messages, content_rowid = row_id, tokenize = 'trigram case_sensitive 1'
    )`,
    // Without secure-delete, FTS5 keeps a deleted row's terms in the index until a merge.
    `INSERT INTO message_search (message_search, rank) VALUES ('secure-delete', 1)`,
    `CREATE TRIGGER messages_after_insert AFTER INSERT ON messages BEGIN
      INSERT INTO message_search (rowid, search_text) VALUES (new.row_id, new.search_text);
    END`,
    `CREATE TRIGGER messages_after_delete AFTER DELETE ON messages BEGIN
      INSERT INTO message_search (message_search, rowid, search_text)
        VALUES ('delete', old.row_id, old.search_text);
    END`,
    `CREATE TRIGGER messages_after_update AFTER UPDATE ON messages
    WHEN old.search_text <> new.search_text BEGIN
      INSERT INTO message_search (message_search, rowid, search_text)
        VALUES ('delete', old.row_id, old.search_text);
      INSERT INTO message_search (rowid, search_text) VALUES (new.row_id, new.search_text);
    END`,

    `CREATE TABLE outbox (
      id INTEGER PRIMARY KEY AUTOINCREMENT,
      conversation_id TEXT NOT NULL REFERENCES conversations ON DELETE CASCADE,
      message_id TEXT NOT NULL,
      command_json TEXT NOT NULL,
      content_json TEXT,
      queued_at TEXT NOT NULL,
      is_attempted INTEGER NOT NULL DEFAULT 0,
      is_transmission INTEGER AS (content_json ->> '$.voice.isOnMediaServer' IS 1),
      failure_code TEXT
    )`,
    `CREATE INDEX outbox_conversation ON outbox (conversation_id)`,
    `CREATE INDEX outbox_message ON outbox (message_id)`,
  ],
  // Messages up to this sequence raise no notification, even while they are unread.
  [`ALTER TABLE conversations ADD dismissed_sequence INTEGER NOT NULL DEFAULT 0`],
  // A cached user needs this field before the first sync after the upgrade.
  [
    `UPDATE key_values SET json = json_insert(json, '$.nearbyRadiusKm', 25) WHERE key = 'currentUser'`,
  ],
  [
    `CREATE TABLE buffered_pings (id INTEGER PRIMARY KEY AUTOINCREMENT, json TEXT NOT NULL)`,
    `CREATE TABLE pending_circle_statuses (
      id INTEGER PRIMARY KEY AUTOINCREMENT,
      circle_id TEXT NOT NULL UNIQUE,
      status TEXT NOT NULL
    )`,
  ],
  [
    // Covering indexes: counting unread messages and scanning for a search term read no table row.
    `CREATE INDEX messages_unread ON messages (conversation_id, sequence, sender_id, expires_at)
    WHERE kind <> 'system' AND deleted_at IS NULL`,
    `DROP INDEX messages_created_at`,
    `CREATE INDEX messages_search_scan ON messages (created_at, search_text)`,
    // The server's hash of `json`, or NULL. A migration that needs a new field in `json` clears it.
    `ALTER TABLE conversations ADD server_hash TEXT`,
  ],
  // Two trailing spaces make every character of a text the start of a trigram, so that a term of
  // one or two characters can be found as a prefix in `message_trigrams`.
  [
    `DROP TRIGGER messages_after_insert`,
    `DROP TRIGGER messages_after_delete`,
    `DROP TRIGGER messages_after_update`,
    `DROP TABLE message_search`,
    `ALTER TABLE messages ADD padded_text TEXT AS (search_text || '  ')`,
    `CREATE VIRTUAL TABLE message_search USING fts5 (
      padded_text, content = messages, content_rowid = row_id, tokenize = 'trigram case_sensitive 1'
    )`,
    `INSERT INTO message_search (message_search, rank) VALUES ('secure-delete', 1)`,
    `INSERT INTO message_search (message_search) VALUES ('rebuild')`,
    `CREATE VIRTUAL TABLE message_trigrams USING fts5vocab (message_search, instance)`,
    `CREATE TRIGGER messages_after_insert AFTER INSERT ON messages BEGIN
      INSERT INTO message_search (rowid, padded_text) VALUES (new.row_id, new.padded_text);
    END`,
    `CREATE TRIGGER messages_after_delete AFTER DELETE ON messages BEGIN
      INSERT INTO message_search (message_search, rowid, padded_text)
        VALUES ('delete', old.row_id, old.padded_text);
    END`,
    `CREATE TRIGGER messages_after_update AFTER UPDATE ON messages
    WHEN old.search_text <> new.search_text BEGIN
      INSERT INTO message_search (message_search, rowid, padded_text)
        VALUES ('delete', old.row_id, old.padded_text);
      INSERT INTO message_search (rowid, padded_text) VALUES (new.row_id, new.padded_text);
    END`,
  ],
  // Each conversation's photo and avatars, so that deleting unreferenced files parses no conversation.
  [
    `CREATE TABLE conversation_photos (
      conversation_id TEXT NOT NULL REFERENCES conversations ON DELETE CASCADE,
      attachment_id TEXT NOT NULL
    )`,
    `CREATE INDEX conversation_photos_conversation ON conversation_photos (conversation_id)`,
    `CREATE INDEX conversation_photos_attachment ON conversation_photos (attachment_id)`,
    `INSERT INTO conversation_photos
    SELECT conversations.id, atom FROM conversations, json_tree(conversations.json)
    WHERE key IN ('photoId', 'avatarId') AND atom IS NOT NULL`,
    `CREATE TRIGGER conversations_after_insert AFTER INSERT ON conversations BEGIN
      INSERT INTO conversation_photos SELECT new.id, atom FROM json_tree(new.json)
        WHERE key IN ('photoId', 'avatarId') AND atom IS NOT NULL;
    END`,
    `CREATE TRIGGER conversations_after_update AFTER UPDATE OF json ON conversations BEGIN
      DELETE FROM conversation_photos WHERE conversation_id = new.id;
      INSERT INTO conversation_photos SELECT new.id, atom FROM json_tree(new.json)
        WHERE key IN ('photoId', 'avatarId') AND atom IS NOT NULL;
    END`,
  ],
];
