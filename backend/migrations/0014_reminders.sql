-- start_at is part of the key, so that an edited start time gets reminders of its own.
CREATE TABLE sent_reminders (
  start_at timestamptz NOT NULL,
  target_id uuid NOT NULL,
  user_id uuid NOT NULL REFERENCES users,
  lead_hours integer NOT NULL,
  PRIMARY KEY (start_at, target_id, user_id, lead_hours)
);

CREATE INDEX sessions_reminder_index ON sessions (start_at) WHERE status = 'scheduled';
