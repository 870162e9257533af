INSERT INTO sip_endpoints VALUES
  ('eeeeeeee-0000-4000-8000-000000000001', 'aaaaaaaa-0000-4000-8000-000000000001', 'Front desk',
    'frontdesk', 'encrypted', '{203.0.113.0/28,2001:db8::1}', 'active', '{2026-01-10 11:58Z}',
    '2026-01-10 11:57Z', DEFAULT);
INSERT INTO sip_attempts VALUES
  ('eeeeeeee-0000-4000-8000-000000000002', 'eeeeeeee-0000-4000-8000-000000000001', '203.0.113.7',
    '00000000', 'unknown_number', 2, '2026-01-10 11:00Z', DEFAULT);

INSERT INTO phone_numbers VALUES ('82654371');
INSERT INTO group_numbers VALUES ('cccccccc-0000-4000-8000-000000000001', '82654371');
INSERT INTO group_sip_permissions VALUES
  ('cccccccc-0000-4000-8000-000000000001', 'eeeeeeee-0000-4000-8000-000000000001',
    'aaaaaaaa-0000-4000-8000-000000000001');
INSERT INTO sip_sessions VALUES
  ('eeeeeeee-0000-4000-8000-000000000003', 'eeeeeeee-0000-4000-8000-000000000001',
    'cccccccc-0000-4000-8000-000000000001', 'push-to-talk', '203.0.113.7', '82654371', NULL);

INSERT INTO calls VALUES
  ('33333333-0000-4000-8000-000000000002', NULL, 'aaaaaaaa-0000-4000-8000-000000000001', 'ended',
    'missed', '2026-01-09 09:00Z', NULL, '2026-01-09 09:00:45Z', 'sip',
    'eeeeeeee-0000-4000-8000-000000000001', 'Front desk', 'Reception');
INSERT INTO call_participants VALUES
  ('33333333-0000-4000-8000-000000000002', 'aaaaaaaa-0000-4000-8000-000000000001',
    'aaaaaaaa-0000-4000-8000-000000000001', 'missed', NULL, NULL, false, false, false);
