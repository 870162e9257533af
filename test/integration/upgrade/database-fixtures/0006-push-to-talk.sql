INSERT INTO attachments (id, owner_id, kind, duration_ms, waveform) VALUES
  ('ffffffff-0000-4000-8000-000000000003', 'aaaaaaaa-0000-4000-8000-000000000002', 'voice', 5000,
    '{0,50,100}');
INSERT INTO messages (id, conversation_id, sender_id, sequence, revision, kind, body, attachment_id,
  is_forwarded, is_sender_only, created_at) VALUES
  ('bbbbbbbb-0000-4000-8000-000000000006', 'cccccccc-0000-4000-8000-000000000002',
    'aaaaaaaa-0000-4000-8000-000000000002', 1, 1, 'voice', NULL,
    'ffffffff-0000-4000-8000-000000000003', true, false, '2026-01-10 10:00Z');
UPDATE conversations SET revision = 1 WHERE type = 'direct';

INSERT INTO active_speakers VALUES
  ('cccccccc-0000-4000-8000-000000000001', 'aaaaaaaa-0000-4000-8000-000000000002',
    '{aaaaaaaa-0000-4000-8000-000000000001}', 'cccccccc-0000-4000-8000-000000000001');
