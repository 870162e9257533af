UPDATE users SET nearby_radius_km = 60 WHERE email = 'alex@example.com';
INSERT INTO nearby_cells VALUES
  (60.171, 24.943, convert_to_unit_vector(60.171, 24.943), '2026-01-10 11:50Z');
INSERT INTO nearby_pings VALUES
  ('aaaaaaaa-0000-4000-8000-000000000002', 60.171, 24.943, '2026-01-10 11:50Z');
