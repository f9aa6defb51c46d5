CREATE TABLE events (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  creator_id uuid NOT NULL REFERENCES users,
  client_id uuid,
  organiser_kind text NOT NULL CHECK (organiser_kind IN ('store', 'group')),
  -- Both ids are NULL once the organiser is deleted; organiser_name then stands in for its name.
  store_id uuid REFERENCES stores ON DELETE SET NULL,
  group_id uuid REFERENCES groups ON DELETE SET NULL,
  organiser_name text NOT NULL,
  title text NOT NULL,
  kind text NOT NULL CHECK (kind IN ('event', 'competition')),
  description text NOT NULL,
  game_name text,
  game_key text GENERATED ALWAYS AS (normalize_name(game_name)) STORED,
  game_type game_type,
  start_at timestamptz NOT NULL,
  end_at timestamptz NOT NULL CHECK (end_at > start_at),
  start_local text NOT NULL,
  end_local text NOT NULL,
  timezone text NOT NULL,
  timezone_label text NOT NULL,
  address text NOT NULL,
  area_name text NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  point cube GENERATED ALWAYS AS (to_point(lat, lng)) STORED,
  -- NULL means unlimited.
  entry_cap integer,
  status text NOT NULL DEFAULT 'upcoming' CHECK (status IN ('upcoming', 'cancelled', 'past')),
  is_hidden boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL,
  UNIQUE (creator_id, client_id)
);

CREATE INDEX events_point_index ON events USING gist (point) WHERE status = 'upcoming';
CREATE INDEX events_upcoming_start_index ON events (start_at) WHERE status = 'upcoming';
CREATE INDEX events_upcoming_end_index ON events (end_at) WHERE status = 'upcoming';
CREATE INDEX events_store_index ON events (store_id, start_at) WHERE store_id IS NOT NULL;
CREATE INDEX events_group_index ON events (group_id, start_at) WHERE group_id IS NOT NULL;

CREATE TABLE registrations (
  event_id uuid NOT NULL REFERENCES events,
  user_id uuid NOT NULL REFERENCES users,
  state text NOT NULL CHECK (state IN ('registered', 'waitlisted', 'checkedIn', 'dropped', 'removed')),
  -- When the user got the entry, or joined the waitlist.
  registered_at timestamptz NOT NULL,
  -- The order of arrival, which timestamps cannot give when they are equal.
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  PRIMARY KEY (event_id, user_id)
);

CREATE INDEX registrations_user_index ON registrations (user_id, event_id);
