CREATE TABLE notifications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  -- One row per key and user: a repeat replaces the row instead of adding one.
  key text NOT NULL,
  kind text NOT NULL,
  target_kind text NOT NULL,
  target_id uuid NOT NULL,
  -- Names are joined when read, so that a deleted account leaves none behind.
  actor_id uuid REFERENCES users,
  subject text,
  detail text,
  is_read boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL,
  -- The transaction that last wrote the content. A device's sync cursor is a snapshot that is compared with it.
  transaction_id xid8 NOT NULL DEFAULT pg_current_xact_id(),
  UNIQUE (user_id, key)
);

CREATE INDEX notifications_user_index ON notifications (user_id, created_at, id);
CREATE INDEX notifications_age_index ON notifications (created_at);
