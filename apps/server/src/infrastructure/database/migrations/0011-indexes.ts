export const INDEXES_MIGRATION = `
  -- Lets the call history stop at its limit, however many calls the user has had.
  ALTER TABLE call_participants ADD added_at timestamptz NOT NULL DEFAULT now();
  UPDATE call_participants SET added_at = calls.created_at FROM calls WHERE calls.id = call_id;
  CREATE INDEX ON call_participants (user_id, added_at) WHERE NOT is_hidden;

  -- For account deletion.
  CREATE INDEX ON reports (reporter_id);
  CREATE INDEX ON reports (reported_id);
  CREATE INDEX ON circle_events (user_id);
  CREATE INDEX ON call_participants (inviter_id);

  -- For the foreign keys, when a server process or a room ends.
  CREATE INDEX ON assistant_links (process_id) WHERE process_id IS NOT NULL;
  CREATE INDEX ON active_speakers (room_id);

  -- For the periodic deletion of ended windows.
  CREATE INDEX ON rate_limits (expire);
`;
