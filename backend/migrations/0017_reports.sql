CREATE TABLE reports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- NULL once the reporter's account is deleted.
  reporter_id uuid REFERENCES users,
  target_kind text NOT NULL CHECK (target_kind IN ('user', 'session', 'group', 'message', 'store', 'event')),
  target_id uuid NOT NULL,
  -- The user who is responsible for the content.
  author_id uuid NOT NULL REFERENCES users,
  reason text NOT NULL,
  -- Copies made at the time of the report, which outlive edits and account deletion.
  snapshot jsonb NOT NULL,
  snapshot_image bytea,
  state text NOT NULL DEFAULT 'open' CHECK (state IN ('open', 'actioned', 'dismissed')),
  created_at timestamptz NOT NULL,
  closed_at timestamptz,
  CHECK ((state = 'open') = (closed_at IS NULL))
);

-- Makes a retry after a lost response idempotent.
CREATE UNIQUE INDEX reports_open_index ON reports (target_id, target_kind, reporter_id, md5(reason)) WHERE state = 'open';
CREATE INDEX reports_author_index ON reports (author_id, created_at);
CREATE INDEX reports_reporter_index ON reports (reporter_id);
CREATE INDEX reports_closed_index ON reports (closed_at) WHERE closed_at IS NOT NULL;

-- These serve account deletion and the hiding of content.
CREATE INDEX sent_reminders_user_index ON sent_reminders (user_id);
CREATE INDEX notifications_target_index ON notifications (target_id) WHERE kind <> 'message';
