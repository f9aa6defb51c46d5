CREATE TABLE stores (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_id uuid NOT NULL UNIQUE REFERENCES users,
  name text NOT NULL,
  address text NOT NULL,
  area_name text NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  point cube GENERATED ALWAYS AS (to_point(lat, lng)) STORED,
  timezone text NOT NULL,
  -- Lists of [open, close] wall-clock times by day, from "mon" to "sun".
  hours jsonb NOT NULL,
  game_types text[] NOT NULL,
  private_phone text,
  is_verified boolean NOT NULL DEFAULT false,
  is_hidden boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL
);

CREATE INDEX stores_point_index ON stores USING gist (point);

CREATE TABLE store_follows (
  store_id uuid NOT NULL REFERENCES stores ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (store_id, user_id)
);

CREATE INDEX store_follows_user_index ON store_follows (user_id, store_id);

ALTER TABLE sessions ADD COLUMN store_id uuid REFERENCES stores ON DELETE SET NULL;
CREATE INDEX sessions_store_index ON sessions (store_id, start_at) WHERE store_id IS NOT NULL;
