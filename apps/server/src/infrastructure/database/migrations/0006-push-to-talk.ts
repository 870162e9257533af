export const PUSH_TO_TALK_MIGRATION = `
  ALTER TABLE attachments
    ALTER width DROP NOT NULL,
    ALTER height DROP NOT NULL,
    ALTER thumbhash DROP NOT NULL,
    ADD kind text NOT NULL DEFAULT 'image',
    ADD duration_ms integer,
    ADD waveform smallint[],
    ADD CHECK (num_nonnulls(width, height, thumbhash) = CASE kind WHEN 'image' THEN 3 ELSE 0 END),
    ADD CHECK (num_nonnulls(duration_ms, waveform) = CASE kind WHEN 'voice' THEN 2 ELSE 0 END);

  CREATE TABLE active_speakers (
    conversation_id uuid PRIMARY KEY REFERENCES conversations ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users,
    -- The members who have been told of the speaker.
    observer_ids uuid[] NOT NULL,
    -- Becomes NULL when the room's media server stops.
    room_id uuid REFERENCES rooms ON DELETE SET NULL
  );
`;
