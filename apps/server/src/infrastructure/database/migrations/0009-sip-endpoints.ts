export const SIP_ENDPOINTS_MIGRATION = `
  -- Every number that a user or a group has ever had, so that none is given out twice.
  CREATE TABLE phone_numbers (phone_number text PRIMARY KEY);
  INSERT INTO phone_numbers SELECT phone_number FROM users;

  CREATE TABLE sip_endpoints (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    owner_id uuid NOT NULL REFERENCES users,
    label text NOT NULL,
    sip_username text NOT NULL UNIQUE,
    -- The digest HA1, encrypted. It authenticates as well as the password does.
    secret_hash text NOT NULL,
    allowed_ips inet[] NOT NULL,
    state text NOT NULL DEFAULT 'pending',
    -- The latest wrong digests from allowed addresses, since the last right one.
    failure_times timestamptz[] NOT NULL DEFAULT '{}',
    last_seen_at timestamptz,
    creation_order bigint GENERATED ALWAYS AS IDENTITY
  );
  CREATE INDEX ON sip_endpoints (owner_id);

  CREATE TABLE sip_attempts (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    endpoint_id uuid NOT NULL REFERENCES sip_endpoints ON DELETE CASCADE,
    source_address inet NOT NULL,
    dialled_number text NOT NULL,
    outcome text NOT NULL,
    request_count integer NOT NULL DEFAULT 1,
    last_occurred_at timestamptz NOT NULL,
    occurrence_order bigint GENERATED ALWAYS AS IDENTITY,
    UNIQUE (endpoint_id, source_address, dialled_number, outcome)
  );

  CREATE TABLE group_numbers (
    conversation_id uuid PRIMARY KEY REFERENCES conversations ON DELETE CASCADE,
    phone_number text NOT NULL UNIQUE REFERENCES phone_numbers
  );

  -- A permission ends with the group's number, the endpoint, or its owner's membership.
  CREATE TABLE group_sip_permissions (
    conversation_id uuid NOT NULL REFERENCES group_numbers ON DELETE CASCADE,
    endpoint_id uuid NOT NULL REFERENCES sip_endpoints ON DELETE CASCADE,
    member_id uuid NOT NULL,
    PRIMARY KEY (conversation_id, endpoint_id),
    FOREIGN KEY (conversation_id, member_id) REFERENCES memberships ON DELETE CASCADE
  );
  CREATE INDEX ON group_sip_permissions (endpoint_id);

  -- A gateway's part in a call or in a group's push-to-talk room, until it ends.
  CREATE TABLE sip_sessions (
    id uuid PRIMARY KEY,
    endpoint_id uuid NOT NULL REFERENCES sip_endpoints,
    -- A call's session, its room and the call share one id.
    room_id uuid NOT NULL,
    room_mode text NOT NULL,
    source_address inet NOT NULL,
    dialled_number text NOT NULL,
    -- When the session ends unless the gateway enters the room. NULL while it is in the room.
    deadline_at timestamptz
  );
  CREATE INDEX ON sip_sessions (endpoint_id);
  CREATE INDEX ON sip_sessions (room_id);

  ALTER TABLE calls
    ALTER conversation_id DROP NOT NULL,
    ADD source text NOT NULL DEFAULT 'app',
    ADD sip_endpoint_id uuid REFERENCES sip_endpoints ON DELETE SET NULL,
    ADD sip_endpoint_label text,
    ADD sip_caller_name text,
    ADD CHECK ((source = 'sip') = (conversation_id IS NULL)),
    ADD CHECK ((source = 'sip') = (sip_endpoint_label IS NOT NULL));
  CREATE INDEX ON calls (sip_endpoint_id) WHERE sip_endpoint_id IS NOT NULL;
  CREATE INDEX ON calls (initiator_id) WHERE source = 'sip';

  ALTER TABLE rooms ALTER conversation_id DROP NOT NULL;
  ALTER TABLE active_speakers ADD sip_endpoint_label text;
  ALTER TABLE attachments ADD sip_endpoint_label text;
`;
