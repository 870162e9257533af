export const CIRCLES_MIGRATION = `
  CREATE TABLE circles (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    name text NOT NULL,
    owner_id uuid NOT NULL REFERENCES users,
    invite_code text NOT NULL UNIQUE,
    invite_code_expires_at timestamptz NOT NULL,
    created_at timestamptz NOT NULL
  );

  -- Leaving deletes the row, and with it the member's events and unanswered invitations.
  CREATE TABLE circle_members (
    circle_id uuid NOT NULL REFERENCES circles ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users,
    status text NOT NULL,
    inviter_id uuid,
    join_order bigint GENERATED ALWAYS AS IDENTITY,
    joined_at timestamptz,
    sharing_since timestamptz,
    sos_started_at timestamptz,
    is_muted boolean NOT NULL DEFAULT false,
    PRIMARY KEY (circle_id, user_id),
    FOREIGN KEY (circle_id, inviter_id) REFERENCES circle_members ON DELETE CASCADE,
    CHECK ((status = 'invited') = (joined_at IS NULL)),
    CHECK ((status = 'active') = (sharing_since IS NOT NULL)),
    CHECK (status = 'active' OR sos_started_at IS NULL)
  );
  CREATE INDEX ON circle_members (user_id);

  CREATE TABLE location_reporters (
    user_id uuid PRIMARY KEY REFERENCES users,
    device_id uuid NOT NULL UNIQUE REFERENCES devices ON DELETE CASCADE,
    is_location_off boolean NOT NULL
  );

  CREATE TABLE circle_pings (
    user_id uuid NOT NULL REFERENCES users,
    recorded_at timestamptz NOT NULL,
    lat double precision NOT NULL,
    lng double precision NOT NULL,
    accuracy_meters double precision NOT NULL,
    battery_percent smallint,
    PRIMARY KEY (user_id, recorded_at)
  );
  CREATE INDEX ON circle_pings (recorded_at);

  CREATE TABLE geofences (
    id uuid PRIMARY KEY,
    circle_id uuid NOT NULL REFERENCES circles ON DELETE CASCADE,
    name text NOT NULL,
    lat double precision NOT NULL,
    lng double precision NOT NULL,
    radius_meters integer NOT NULL
  );
  CREATE INDEX ON geofences (circle_id);

  CREATE TABLE geofence_sides (
    circle_id uuid NOT NULL,
    user_id uuid NOT NULL,
    geofence_id uuid NOT NULL REFERENCES geofences ON DELETE CASCADE,
    side text NOT NULL,
    PRIMARY KEY (user_id, geofence_id),
    FOREIGN KEY (circle_id, user_id) REFERENCES circle_members ON DELETE CASCADE
  );
  CREATE INDEX ON geofence_sides (geofence_id);

  CREATE TABLE circle_events (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    sequence bigint GENERATED ALWAYS AS IDENTITY,
    circle_id uuid NOT NULL,
    user_id uuid NOT NULL,
    type text NOT NULL,
    geofence_id uuid REFERENCES geofences ON DELETE CASCADE,
    recipient_ids uuid[] NOT NULL,
    created_at timestamptz NOT NULL,
    FOREIGN KEY (circle_id, user_id) REFERENCES circle_members ON DELETE CASCADE
  );
  CREATE INDEX ON circle_events (circle_id, user_id);
  CREATE INDEX ON circle_events (geofence_id) WHERE geofence_id IS NOT NULL;
  CREATE INDEX ON circle_events (created_at);
`;
