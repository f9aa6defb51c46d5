ALTER TABLE sessions
  -- 0 until results are saved, then raised by each save.
  ADD COLUMN results_revision integer NOT NULL DEFAULT 0,
  ADD COLUMN results_deadline_at timestamptz;

CREATE INDEX sessions_scheduled_end_index ON sessions (end_at) WHERE status = 'scheduled';
CREATE INDEX sessions_results_deadline_index ON sessions (results_deadline_at)
  WHERE results_deadline_at IS NOT NULL AND status <> 'final';

-- Each save resets these columns, so they always describe the current revision.
ALTER TABLE attendances
  ADD COLUMN attended boolean,
  ADD COLUMN result text CHECK (result IN ('win', 'loss', 'draw', 'unranked')),
  ADD COLUMN is_confirmed boolean NOT NULL DEFAULT false,
  ADD COLUMN disputed_at timestamptz,
  ADD COLUMN dispute_reason text,
  ADD CHECK ((attended IS TRUE) = (result IS NOT NULL));

-- A final session never changes, so finalising copies each going attendee's part into `plays` and flags the
-- attendances. Stats then read one table, and queries about open sessions skip a user's history.
CREATE TABLE plays (
  user_id uuid NOT NULL REFERENCES users,
  start_at timestamptz NOT NULL,
  session_id uuid NOT NULL REFERENCES sessions,
  -- The venue's calendar month, such as 2027-03.
  month text NOT NULL,
  game_key text NOT NULL,
  game_name text NOT NULL,
  game_type text NOT NULL,
  attended boolean NOT NULL,
  result text,
  -- Parallel arrays over the other players who attended.
  opponent_ids uuid[] NOT NULL,
  opponent_results text[] NOT NULL,
  PRIMARY KEY (user_id, start_at, session_id)
);

ALTER TABLE attendances ADD COLUMN is_final boolean NOT NULL DEFAULT false;

CREATE INDEX attendances_open_index ON attendances (user_id, session_id) WHERE NOT is_final;
