INSERT INTO key_values VALUES ('currentUser',
  json('{"id": "aaaaaaaa-0000-4000-8000-000000000001", "displayName": "Alex Novák", "bio": "",
    "avatarId": null, "isDeleted": false, "email": "alex@example.com", "phoneNumber": "48210937",
    "discoverable": true, "defaultTtlSeconds": 3600, "hasMessageNotifications": true,
    "hasMessagePreviews": false, "hasCallNotifications": true, "isSilencingUnknownCallers": true}'));
INSERT INTO key_values VALUES ('contactList',
  json('{"contacts": [{"id": "aaaaaaaa-0000-4000-8000-000000000002", "displayName": "Maya",
    "bio": "", "avatarId": null, "isDeleted": false, "phoneNumber": "59321048"}],
    "blockedUsers": [{"id": "aaaaaaaa-0000-4000-8000-000000000003", "displayName": "Sam",
    "bio": "", "avatarId": null, "isDeleted": false}]}'));
INSERT INTO key_values VALUES ('endedCalls',
  json('[{"id": "33333333-0000-4000-8000-000000000001",
    "conversationId": "cccccccc-0000-4000-8000-000000000002",
    "initiatorId": "aaaaaaaa-0000-4000-8000-000000000001", "state": "ended",
    "endReason": "completed", "createdAt": "2026-01-10T08:00:00.000Z",
    "answeredAt": "2026-01-10T08:00:00.000Z", "endedAt": "2026-01-10T08:10:00.000Z",
    "participants": [{"userId": "aaaaaaaa-0000-4000-8000-000000000001",
    "state": "left"}, {"userId": "aaaaaaaa-0000-4000-8000-000000000002", "state": "left"}],
    "ownParticipation": {"state": "left", "inviterId": "aaaaaaaa-0000-4000-8000-000000000001",
    "isSilenced": false, "isOnThisDevice": true, "deadlineAt": null}}]'));
INSERT INTO key_values VALUES ('callHistorySeenAt', '"2026-01-10T08:30:00.000Z"');
INSERT INTO key_values VALUES ('dismissedCallIds',
  json('["33333333-0000-4000-8000-000000000001"]'));
INSERT INTO key_values VALUES ('isPermissionPromptDismissed', 'true');
INSERT INTO key_values VALUES ('syncEpoch', '"epoch"');
INSERT INTO key_values VALUES ('serverTimeOffsetMs', '250');
INSERT INTO key_values VALUES ('latestPurgedExpiresAt', '"2026-01-10T07:00:00.000Z"');

INSERT INTO conversations
  (id, revision_cursor, read_sequence, last_message_at, draft, has_background_listening, json)
  VALUES ('cccccccc-0000-4000-8000-000000000002', 3, 1, '2026-01-10T09:03:00.000Z', 'See you th', 1,
  json('{"id": "cccccccc-0000-4000-8000-000000000002", "type": "direct", "title": null,
    "photoId": null, "defaultTtlSeconds": null, "revision": 3,
    "createdAt": "2026-01-07T09:00:00.000Z",
    "members": [{"id": "aaaaaaaa-0000-4000-8000-000000000001", "displayName": "Alex Novák",
    "bio": "", "avatarId": null, "isDeleted": false, "role": "member", "joinedSequence": 0,
    "lastReadSequence": 1}, {"id": "aaaaaaaa-0000-4000-8000-000000000002", "displayName": "Maya",
    "bio": "", "avatarId": null, "isDeleted": false, "role": "member", "joinedSequence": 0,
    "lastReadSequence": 3}], "formerMembers": [],
    "inviterId": "aaaaaaaa-0000-4000-8000-000000000001", "isAccepted": true, "isMuted": false,
    "isPinned": true, "historyStartSequence": 0}'));

INSERT INTO messages (id, conversation_id, search_text, is_played, json) VALUES
  ('bbbbbbbb-0000-4000-8000-000000000011', 'cccccccc-0000-4000-8000-000000000002', 'cafe at nine?', 0,
  json('{"id": "bbbbbbbb-0000-4000-8000-000000000011",
    "conversationId": "cccccccc-0000-4000-8000-000000000002",
    "senderId": "aaaaaaaa-0000-4000-8000-000000000001", "sequence": 1, "revision": 1,
    "kind": "text", "body": "Café at nine?", "attachment": null, "systemEvent": null,
    "replyToId": null, "isForwarded": false, "reactions": [], "ttlSeconds": null,
    "createdAt": "2026-01-10T09:01:00.000Z", "expiresAt": null, "editedAt": null,
    "deletedAt": null}'));
INSERT INTO messages (id, conversation_id, search_text, is_played, json) VALUES
  ('bbbbbbbb-0000-4000-8000-000000000012', 'cccccccc-0000-4000-8000-000000000002', 'the view', 0,
  json('{"id": "bbbbbbbb-0000-4000-8000-000000000012",
    "conversationId": "cccccccc-0000-4000-8000-000000000002",
    "senderId": "aaaaaaaa-0000-4000-8000-000000000002", "sequence": 2, "revision": 2,
    "kind": "image", "body": "The view",
    "attachment": {"id": "ffffffff-0000-4000-8000-000000000002", "width": 2560, "height": 1920,
    "thumbhash": "cGhvdG8="}, "systemEvent": null,
    "replyToId": "bbbbbbbb-0000-4000-8000-000000000011", "isForwarded": false, "reactions": [],
    "ttlSeconds": 86400, "createdAt": "2026-01-10T09:02:00.000Z",
    "expiresAt": "2026-01-11T09:02:00.000Z", "editedAt": null, "deletedAt": null}'));
INSERT INTO messages (id, conversation_id, search_text, is_played, json) VALUES
  ('bbbbbbbb-0000-4000-8000-000000000013', 'cccccccc-0000-4000-8000-000000000002', '', 1,
  json('{"id": "bbbbbbbb-0000-4000-8000-000000000013",
    "conversationId": "cccccccc-0000-4000-8000-000000000002",
    "senderId": "aaaaaaaa-0000-4000-8000-000000000002", "sequence": 3, "revision": 3,
    "kind": "voice", "body": null, "attachment": {"id": "ffffffff-0000-4000-8000-000000000003",
    "durationMs": 5000, "waveform": [0, 50, 100]}, "systemEvent": null, "replyToId": null,
    "isForwarded": false, "reactions": [], "ttlSeconds": null,
    "createdAt": "2026-01-10T09:03:00.000Z", "expiresAt": null, "editedAt": null,
    "deletedAt": null}'));

INSERT INTO outbox
  (conversation_id, message_id, queued_at, is_attempted, failure_code, command_json, content_json)
  VALUES ('cccccccc-0000-4000-8000-000000000002', 'bbbbbbbb-0000-4000-8000-000000000014',
  '2026-01-10T11:00:00.000Z', 1, 'send_timeout',
  json('{"type": "message.send", "conversationId": "cccccccc-0000-4000-8000-000000000002",
    "messageId": "bbbbbbbb-0000-4000-8000-000000000014", "ttlSeconds": null, "kind": "text",
    "body": "Failed before the upgrade", "replyToId": null}'),
  json('{"body": "Failed before the upgrade", "image": null, "voice": null, "replyToId": null,
    "ttlSeconds": null}'));
INSERT INTO outbox
  (conversation_id, message_id, queued_at, is_attempted, failure_code, command_json, content_json)
  VALUES ('cccccccc-0000-4000-8000-000000000002', 'bbbbbbbb-0000-4000-8000-000000000015',
  '2026-01-10T11:00:00.000Z', 0, NULL,
  json('{"type": "message.send", "conversationId": "cccccccc-0000-4000-8000-000000000002",
    "messageId": "bbbbbbbb-0000-4000-8000-000000000015", "ttlSeconds": null, "kind": "text",
    "body": "Queued before the upgrade", "replyToId": null}'),
  json('{"body": "Queued before the upgrade", "image": null, "voice": null, "replyToId": null,
    "ttlSeconds": null}'));
INSERT INTO outbox
  (conversation_id, message_id, queued_at, is_attempted, failure_code, command_json, content_json)
  VALUES ('cccccccc-0000-4000-8000-000000000002', 'bbbbbbbb-0000-4000-8000-000000000012',
  '2026-01-10T11:00:00.000Z', 0, NULL,
  json('{"type": "message.react", "conversationId": "cccccccc-0000-4000-8000-000000000002",
    "messageId": "bbbbbbbb-0000-4000-8000-000000000012", "emoji": "👍"}'), NULL);
