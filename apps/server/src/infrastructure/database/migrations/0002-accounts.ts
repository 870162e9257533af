export const ACCOUNTS_MIGRATION = `
  -- A deleted account keeps its row, without personal data, so that its number is never reused.
  CREATE TABLE users (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    email text UNIQUE,
    phone_number text NOT NULL UNIQUE,
    display_name text,
    bio text NOT NULL DEFAULT '',
    avatar_id uuid,
    discoverable boolean NOT NULL DEFAULT false,
    default_ttl_seconds integer,
    is_suspended boolean NOT NULL DEFAULT false,
    is_deleted boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL
  );

  CREATE TABLE attachments (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    owner_id uuid NOT NULL REFERENCES users,
    width integer NOT NULL,
    height integer NOT NULL,
    thumbhash text NOT NULL
  );
  CREATE INDEX ON attachments (owner_id);
  ALTER TABLE users ADD FOREIGN KEY (avatar_id) REFERENCES attachments;
  CREATE INDEX ON users (avatar_id) WHERE avatar_id IS NOT NULL;

  CREATE TABLE sign_in_codes (
    email text NOT NULL,
    code_hash text NOT NULL,
    attempt_count integer NOT NULL,
    expires_at timestamptz NOT NULL
  );
  CREATE INDEX ON sign_in_codes (email);

  CREATE TABLE devices (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL REFERENCES users,
    name text NOT NULL,
    token_generation integer NOT NULL DEFAULT 0,
    created_at timestamptz NOT NULL,
    last_active_at timestamptz NOT NULL
  );
  CREATE INDEX ON devices (user_id);

  CREATE TABLE contacts (
    owner_id uuid NOT NULL REFERENCES users,
    contact_id uuid NOT NULL REFERENCES users,
    is_added_by_number boolean NOT NULL,
    PRIMARY KEY (owner_id, contact_id)
  );
  CREATE INDEX ON contacts (contact_id);

  CREATE TABLE blocks (
    blocker_id uuid NOT NULL REFERENCES users,
    blocked_id uuid NOT NULL REFERENCES users,
    PRIMARY KEY (blocker_id, blocked_id)
  );
  CREATE INDEX ON blocks (blocked_id);

  CREATE TABLE reports (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    reporter_id uuid NOT NULL REFERENCES users,
    reported_id uuid NOT NULL REFERENCES users,
    reason text NOT NULL,
    details text NOT NULL,
    created_at timestamptz NOT NULL
  );

  CREATE TABLE presences (
    user_id uuid NOT NULL REFERENCES users,
    process_id uuid NOT NULL REFERENCES server_processes ON DELETE CASCADE,
    PRIMARY KEY (user_id, process_id)
  );
`;
