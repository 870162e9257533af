INSERT INTO conversations VALUES
  ('cccccccc-0000-4000-8000-000000000001', 'group', NULL, 'Trail crew', NULL, 86400, 7,
    '2026-01-06 09:00Z'),
  ('cccccccc-0000-4000-8000-000000000002', 'direct',
    'aaaaaaaa-0000-4000-8000-000000000001 aaaaaaaa-0000-4000-8000-000000000002', NULL, NULL, NULL, 0,
    '2026-01-07 09:00Z');

INSERT INTO memberships VALUES
  ('cccccccc-0000-4000-8000-000000000001', 'aaaaaaaa-0000-4000-8000-000000000001',
    'aaaaaaaa-0000-4000-8000-000000000001', 'owner', DEFAULT, 0, 0, 2, 2, true, true, true),
  ('cccccccc-0000-4000-8000-000000000001', 'aaaaaaaa-0000-4000-8000-000000000002',
    'aaaaaaaa-0000-4000-8000-000000000001', 'member', DEFAULT, 0, 0, 4, 4, true, false, false),
  ('cccccccc-0000-4000-8000-000000000002', 'aaaaaaaa-0000-4000-8000-000000000001',
    'aaaaaaaa-0000-4000-8000-000000000001', 'member', DEFAULT, 0, 0, 0, 0, true, false, false),
  ('cccccccc-0000-4000-8000-000000000002', 'aaaaaaaa-0000-4000-8000-000000000002',
    'aaaaaaaa-0000-4000-8000-000000000001', 'member', DEFAULT, 0, 0, 0, 0, true, false, false);
INSERT INTO former_members VALUES
  ('cccccccc-0000-4000-8000-000000000001', 'aaaaaaaa-0000-4000-8000-000000000003', 1);

INSERT INTO messages VALUES
  ('bbbbbbbb-0000-4000-8000-000000000001', 'cccccccc-0000-4000-8000-000000000001',
    'aaaaaaaa-0000-4000-8000-000000000001', 1, 1, 'system', NULL, NULL, '{"type": "group_created"}',
    NULL, false, '[]', false, NULL, '2026-01-06 09:00Z', NULL, NULL, NULL),
  ('bbbbbbbb-0000-4000-8000-000000000002', 'cccccccc-0000-4000-8000-000000000001',
    'aaaaaaaa-0000-4000-8000-000000000001', 2, 6, 'text', 'Café at nine?', NULL, NULL,
    NULL, false, '[{"userId": "aaaaaaaa-0000-4000-8000-000000000002", "emoji": "👍"}]', false,
    NULL, '2026-01-10 09:00Z', NULL, '2026-01-10 09:03Z', NULL),
  ('bbbbbbbb-0000-4000-8000-000000000003', 'cccccccc-0000-4000-8000-000000000001',
    'aaaaaaaa-0000-4000-8000-000000000002', 3, 3, 'image', 'The view',
    'ffffffff-0000-4000-8000-000000000002', NULL, 'bbbbbbbb-0000-4000-8000-000000000002', false, '[]',
    false, 86400, '2026-01-10 09:01Z', '2026-01-11 09:01Z', NULL, NULL),
  ('bbbbbbbb-0000-4000-8000-000000000004', 'cccccccc-0000-4000-8000-000000000001',
    'aaaaaaaa-0000-4000-8000-000000000002', 4, 7, 'text', NULL, NULL, NULL,
    NULL, false, '[]', false, NULL, '2026-01-10 09:02Z', NULL, NULL, '2026-01-10 09:04Z');
INSERT INTO retired_message_ids VALUES ('bbbbbbbb-0000-4000-8000-000000000005');
