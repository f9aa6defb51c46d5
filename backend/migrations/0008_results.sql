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
