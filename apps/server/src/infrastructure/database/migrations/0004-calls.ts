export const CALLS_MIGRATION = `
  CREATE TABLE media_servers (
    id uuid PRIMARY KEY,
    url text NOT NULL,
    registration_id uuid NOT NULL DEFAULT gen_random_uuid(),
    heartbeat_at timestamptz NOT NULL DEFAULT now()
  );

  CREATE TABLE rooms (
    id uuid PRIMARY KEY,
    conversation_id uuid NOT NULL REFERENCES conversations ON DELETE CASCADE,
    media_server_id uuid NOT NULL REFERENCES media_servers ON DELETE CASCADE
  );
  CREATE INDEX ON rooms (conversation_id);
  CREATE INDEX ON rooms (media_server_id);

  CREATE TABLE calls (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    conversation_id uuid NOT NULL REFERENCES conversations ON DELETE CASCADE,
    initiator_id uuid NOT NULL REFERENCES users,
    state text NOT NULL,
    end_reason text,
    created_at timestamptz NOT NULL,
    answered_at timestamptz,
    ended_at timestamptz
  );
  CREATE INDEX ON calls (conversation_id);
  CREATE UNIQUE INDEX calls_one_active_per_conversation ON calls (conversation_id)
    WHERE ended_at IS NULL;

  CREATE TABLE call_participants (
    call_id uuid NOT NULL REFERENCES calls ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users,
    inviter_id uuid NOT NULL REFERENCES users,
    state text NOT NULL,
    device_id uuid REFERENCES devices ON DELETE SET NULL,
    -- When a ringing participant has missed the call, or one without a media connection has left.
    deadline_at timestamptz,
    -- Whether a media server has reported the participant since they last joined.
    has_entered_room boolean NOT NULL,
    is_silenced boolean NOT NULL,
    -- Set under a block: the inviter sees the usual ringing, and the participant sees no call.
    is_hidden boolean NOT NULL,
    PRIMARY KEY (call_id, user_id)
  );
  CREATE INDEX ON call_participants (user_id, state);
  CREATE INDEX ON call_participants (device_id) WHERE device_id IS NOT NULL;
  CREATE UNIQUE INDEX call_participants_one_joined_per_user ON call_participants (user_id)
    WHERE state = 'joined';
`;
