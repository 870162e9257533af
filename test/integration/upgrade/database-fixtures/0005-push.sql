UPDATE users SET has_message_previews = false, is_silencing_unknown_callers = true
  WHERE email = 'alex@example.com';
INSERT INTO device_tokens VALUES
  (repeat('a1', 32), true, 'dddddddd-0000-4000-8000-000000000001',
    'aaaaaaaa-0000-4000-8000-000000000001', '2026-01-09 09:00Z');
