CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  host_id uuid NOT NULL REFERENCES users,
  client_id uuid,
  game_name text NOT NULL,
  game_key text GENERATED ALWAYS AS (normalize_name(game_name)) STORED,
  game_type game_type NOT NULL,
  description text NOT NULL,
  experience_level text NOT NULL CHECK (experience_level IN ('any', 'beginners', 'experienced')),
  start_at timestamptz NOT NULL,
  end_at timestamptz NOT NULL CHECK (end_at > start_at),
  start_local text NOT NULL,
  end_local text NOT NULL,
  timezone text NOT NULL,
  timezone_label text NOT NULL,
  place_kind text NOT NULL CHECK (place_kind IN ('store', 'address', 'private')),
  address text,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  -- The position that every viewer may see: offset for a private place, otherwise equal to lat and lng.
  pin_lat double precision NOT NULL,
  pin_lng double precision NOT NULL,
  point cube GENERATED ALWAYS AS (to_point(pin_lat, pin_lng)) STORED,
  area_name text NOT NULL,
  visibility text NOT NULL CHECK (visibility IN ('private', 'friends', 'public')),
  max_seats integer NOT NULL,
  requires_approval boolean NOT NULL,
  status text NOT NULL DEFAULT 'scheduled' CHECK (status IN ('scheduled', 'cancelled', 'awaitingResults', 'final')),
  results_saved_at timestamptz,
  is_hidden boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL,
  UNIQUE (host_id, client_id)
);

CREATE INDEX sessions_point_index ON sessions USING gist (point) WHERE status = 'scheduled';

CREATE TABLE attendances (
  session_id uuid NOT NULL REFERENCES sessions,
  user_id uuid NOT NULL REFERENCES users,
  rsvp text NOT NULL CHECK (rsvp IN ('going', 'invited', 'requested', 'waitlisted', 'left', 'removed')),
  rsvp_at timestamptz NOT NULL,
  PRIMARY KEY (session_id, user_id)
);

-- An index on user_id always ends in the other key column. The planner may choose it for a lookup of one row, which
-- would otherwise read all of a heavy user's rows.
CREATE INDEX attendances_user_index ON attendances (user_id, session_id);

-- Offsets are reused, because the mean of several random offsets would reveal the true point.
CREATE TABLE private_place_pins (
  host_id uuid NOT NULL REFERENCES users,
  point cube NOT NULL,
  pin_lat double precision NOT NULL,
  pin_lng double precision NOT NULL
);

CREATE INDEX private_place_pins_host_index ON private_place_pins (host_id);
