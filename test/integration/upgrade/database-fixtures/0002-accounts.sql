INSERT INTO users VALUES
  ('aaaaaaaa-0000-4000-8000-000000000001', 'alex@example.com', '48210937', 'Alex Novák',
    'Keeps bees 🐝', NULL, true, 3600, false, false, '2026-01-01 09:00Z'),
  ('aaaaaaaa-0000-4000-8000-000000000002', 'maya@example.com', '59321048', 'Maya',
    '', NULL, true, NULL, false, false, '2026-01-02 09:00Z'),
  ('aaaaaaaa-0000-4000-8000-000000000003', 'sam@example.com', '60432159', 'Sam',
    '', NULL, false, NULL, true, false, '2026-01-03 09:00Z'),
  ('aaaaaaaa-0000-4000-8000-000000000004', NULL, '71543260', NULL,
    '', NULL, false, NULL, false, true, '2026-01-04 09:00Z');

INSERT INTO attachments VALUES
  ('ffffffff-0000-4000-8000-000000000001', 'aaaaaaaa-0000-4000-8000-000000000001', 640, 640, 'YXZhdGFy'),
  ('ffffffff-0000-4000-8000-000000000002', 'aaaaaaaa-0000-4000-8000-000000000002', 2560, 1920, 'cGhvdG8=');
UPDATE users SET avatar_id = 'ffffffff-0000-4000-8000-000000000001' WHERE email = 'alex@example.com';

INSERT INTO sign_in_codes VALUES ('maya@example.com', 'hash', 2, '2026-01-10 12:05Z');
INSERT INTO devices VALUES
  ('dddddddd-0000-4000-8000-000000000001', 'aaaaaaaa-0000-4000-8000-000000000001', 'Pixel 8', 7,
    '2026-01-01 09:00Z', '2026-01-10 11:50Z');
INSERT INTO contacts VALUES
  ('aaaaaaaa-0000-4000-8000-000000000001', 'aaaaaaaa-0000-4000-8000-000000000002', true);
INSERT INTO blocks VALUES
  ('aaaaaaaa-0000-4000-8000-000000000001', 'aaaaaaaa-0000-4000-8000-000000000003');
INSERT INTO reports VALUES
  ('22222222-0000-4000-8000-000000000001', 'aaaaaaaa-0000-4000-8000-000000000001',
    'aaaaaaaa-0000-4000-8000-000000000003', 'spam', 'Sends adverts', '2026-01-05 09:00Z');
INSERT INTO presences VALUES
  ('aaaaaaaa-0000-4000-8000-000000000002', '11111111-0000-4000-8000-000000000001');
