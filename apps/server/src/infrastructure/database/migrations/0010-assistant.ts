export const ASSISTANT_MIGRATION = `
  -- The sequence of the last request that the assistant answered.
  ALTER TABLE conversations ADD assistant_read_sequence integer;
  -- NULL for an image, and for AAC in M4A.
  ALTER TABLE attachments ADD format text;

  -- Each user's latest attempt to link an Amazon account.
  CREATE TABLE assistant_authorizations (
    user_id uuid PRIMARY KEY REFERENCES users,
    id uuid NOT NULL,
    -- The hash of the OAuth state parameter. NULL once that is used or cancelled.
    state_hash text UNIQUE,
    outcome text NOT NULL,
    expires_at timestamptz NOT NULL
  );

  CREATE TABLE assistant_links (
    user_id uuid PRIMARY KEY REFERENCES users,
    conversation_id uuid NOT NULL UNIQUE REFERENCES conversations ON DELETE CASCADE,
    -- The authorization that produced the token. Reconnecting changes it.
    authorization_id uuid NOT NULL,
    -- NULL once the link has expired.
    refresh_token_encrypted text,
    registration jsonb,
    -- The one process that may connect to Alexa for this link. Becomes NULL when that process ends.
    process_id uuid REFERENCES server_processes ON DELETE SET NULL,
    linked_at timestamptz NOT NULL
  );

  -- The requests that have neither a reply nor a failure notice yet.
  CREATE TABLE assistant_requests (
    message_id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES assistant_links ON DELETE CASCADE,
    conversation_id uuid NOT NULL,
    sequence integer NOT NULL,
    is_started boolean NOT NULL DEFAULT false,
    deadline_at timestamptz NOT NULL
  );
  CREATE INDEX ON assistant_requests (user_id, sequence);
`;
