CREATE TABLE collection_items (
  user_id uuid NOT NULL REFERENCES users,
  -- Chosen by the client, so that a queued edit can repeat.
  id uuid NOT NULL,
  name text NOT NULL,
  name_key text GENERATED ALWAYS AS (normalize_name(name)) STORED,
  game_type game_type NOT NULL,
  note text,
  min_players integer,
  max_players integer,
  added_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, id),
  UNIQUE (user_id, name_key)
);

CREATE INDEX collection_items_type_index ON collection_items (user_id, game_type);
