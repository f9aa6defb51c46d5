CREATE TABLE accounts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  created_at timestamptz NOT NULL
);

-- Keyed by a hash, so that the address of someone who never signs in is not stored.
CREATE TABLE sign_in_codes (
  email_hash text PRIMARY KEY,
  code_hash text,
  expires_at timestamptz NOT NULL,
  failure_count integer NOT NULL DEFAULT 0,
  locked_until timestamptz
);

CREATE INDEX sign_in_codes_expiry_index ON sign_in_codes (expires_at);

CREATE TABLE devices (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  refresh_token_hash text NOT NULL UNIQUE,
  previous_refresh_token_hash text UNIQUE,
  expires_at timestamptz NOT NULL
);

CREATE INDEX devices_account_index ON devices (account_id);
CREATE INDEX devices_expiry_index ON devices (expires_at);

CREATE TABLE media (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  content_type text NOT NULL,
  data bytea NOT NULL,
  created_at timestamptz NOT NULL,
  -- When the purge job last found the image attached, which keeps it from reading every image on every run.
  checked_at timestamptz
);

ALTER TABLE media ALTER COLUMN data SET STORAGE EXTERNAL;
CREATE INDEX media_owner_index ON media (owner_id);
CREATE INDEX media_check_index ON media (coalesce(checked_at, created_at));

-- id equals the account's id. There is no foreign key, because an emptied row outlives its account in past results.
CREATE TABLE users (
  id uuid PRIMARY KEY,
  handle text UNIQUE,
  display_name text NOT NULL,
  avatar_media_id uuid REFERENCES media ON DELETE SET NULL,
  bio text NOT NULL DEFAULT '',
  account_type text NOT NULL CHECK (account_type IN ('player', 'store')),
  home_lat double precision,
  home_lng double precision,
  home_area_name text,
  location_sharing text NOT NULL DEFAULT 'off' CHECK (location_sharing IN ('off', 'approximate', 'exact')),
  last_lat double precision,
  last_lng double precision,
  -- When an exact position was reported; NULL once last_lat and last_lng are rounded.
  exact_position_at timestamptz,
  -- The position that other users may see.
  point cube GENERATED ALWAYS AS (
    CASE WHEN location_sharing <> 'off' THEN to_point(coalesce(last_lat, home_lat), coalesce(last_lng, home_lng)) END
  ) STORED,
  -- A missing key means that the category is enabled.
  notification_settings jsonb NOT NULL DEFAULT '{}',
  status text NOT NULL DEFAULT 'active' CHECK (status IN ('active', 'suspended', 'deleted')),
  created_at timestamptz NOT NULL
);

CREATE INDEX users_point_index ON users USING gist (point) WHERE point IS NOT NULL;
CREATE INDEX users_avatar_index ON users (avatar_media_id) WHERE avatar_media_id IS NOT NULL;
CREATE INDEX users_exact_position_index ON users (exact_position_at) WHERE exact_position_at IS NOT NULL;
