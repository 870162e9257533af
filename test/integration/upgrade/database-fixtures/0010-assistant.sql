INSERT INTO conversations (id, type, revision, created_at, assistant_read_sequence) VALUES
  ('cccccccc-0000-4000-8000-000000000003', 'assistant', 3, '2026-01-10 08:00Z', 1);
INSERT INTO memberships VALUES
  ('cccccccc-0000-4000-8000-000000000003', 'aaaaaaaa-0000-4000-8000-000000000001',
    'aaaaaaaa-0000-4000-8000-000000000001', 'member', DEFAULT, 0, 0, 3, 3, true, false, false);
INSERT INTO attachments (id, owner_id, kind, duration_ms, waveform, format) VALUES
  ('ffffffff-0000-4000-8000-000000000005', 'aaaaaaaa-0000-4000-8000-000000000001', 'voice', 1200,
    '{100,0}', 'mp3');
INSERT INTO messages (id, conversation_id, sender_id, sequence, revision, kind, body, attachment_id,
  is_forwarded, is_sender_only, created_at) VALUES
  ('bbbbbbbb-0000-4000-8000-000000000007', 'cccccccc-0000-4000-8000-000000000003',
    'aaaaaaaa-0000-4000-8000-000000000001', 1, 1, 'text', 'What time is it?', NULL,
    false, false, '2026-01-10 08:01Z'),
  ('bbbbbbbb-0000-4000-8000-000000000008', 'cccccccc-0000-4000-8000-000000000003',
    '00000000-0000-4000-8000-000000000000', 2, 2, 'voice', 'It''s 8:01 AM.',
    'ffffffff-0000-4000-8000-000000000005', false, false, '2026-01-10 08:01:02Z'),
  ('bbbbbbbb-0000-4000-8000-000000000009', 'cccccccc-0000-4000-8000-000000000003',
    'aaaaaaaa-0000-4000-8000-000000000001', 3, 3, 'text', 'Flip a coin', NULL,
    false, false, '2026-01-10 11:59:50Z');

INSERT INTO assistant_authorizations VALUES
  ('aaaaaaaa-0000-4000-8000-000000000001', '55555555-0000-4000-8000-000000000001', NULL, 'linked',
    '2026-01-10 08:10Z');
INSERT INTO assistant_links VALUES
  ('aaaaaaaa-0000-4000-8000-000000000001', 'cccccccc-0000-4000-8000-000000000003',
    '55555555-0000-4000-8000-000000000001', 'encrypted', NULL,
    '11111111-0000-4000-8000-000000000001', '2026-01-10 08:00Z');
INSERT INTO assistant_requests VALUES
  ('bbbbbbbb-0000-4000-8000-000000000009', 'aaaaaaaa-0000-4000-8000-000000000001',
    'cccccccc-0000-4000-8000-000000000003', 3, true, '2026-01-10 12:00:05Z');
