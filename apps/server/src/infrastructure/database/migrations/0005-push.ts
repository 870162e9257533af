export const PUSH_MIGRATION = `
  ALTER TABLE users
    ADD has_message_notifications boolean NOT NULL DEFAULT true,
    ADD has_message_previews boolean NOT NULL DEFAULT true,
    ADD has_call_notifications boolean NOT NULL DEFAULT true,
    ADD is_silencing_unknown_callers boolean NOT NULL DEFAULT false;

  CREATE TABLE device_tokens (
    push_token text PRIMARY KEY,
    is_sandbox boolean NOT NULL,
    device_id uuid NOT NULL UNIQUE REFERENCES devices ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users,
    updated_at timestamptz NOT NULL
  );
  CREATE INDEX ON device_tokens (user_id);
`;
