CREATE EXTENSION IF NOT EXISTS cube WITH SCHEMA public;
CREATE EXTENSION IF NOT EXISTS pg_trgm WITH SCHEMA public;
CREATE EXTENSION IF NOT EXISTS unaccent WITH SCHEMA public;

-- Extension objects are schema-qualified because pg_restore runs with an empty search_path.

-- Earth-centred coordinates in metres. Chord distance orders points as surface distance does, across longitude 180 too.
CREATE FUNCTION to_point(lat double precision, lng double precision) RETURNS public.cube
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
RETURN public.cube(ARRAY[
  6371000 * cos(radians(lat)) * cos(radians(lng)),
  6371000 * cos(radians(lat)) * sin(radians(lng)),
  6371000 * sin(radians(lat))
]);

-- The comparison key of a name: ignores case, accents and repeated or surrounding white space.
CREATE FUNCTION normalize_name(name text) RETURNS text
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
RETURN lower(btrim(regexp_replace(public.unaccent('public.unaccent', normalize(name, NFKC)), '\s+', ' ', 'g')));

CREATE DOMAIN game_type AS text CHECK (VALUE IN ('board', 'card', 'miniature', 'roleplaying', 'other'));

-- The layout that rate-limiter-flexible requires. Counters need not survive a database crash.
CREATE UNLOGGED TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
