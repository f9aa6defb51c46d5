CREATE TABLE places (
  id integer PRIMARY KEY,
  name text NOT NULL,
  region text,
  country text NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  timezone text NOT NULL,
  population integer NOT NULL,
  point cube GENERATED ALWAYS AS (to_point(lat, lng)) STORED,
  -- The words that may follow the name in a query: county, region and country names, codes and initials.
  qualifier_words text[] NOT NULL
);

CREATE INDEX places_point_index ON places USING gist (point);

-- One row for each name of a place. No foreign key: only the loader writes, and a check per row would slow it.
CREATE TABLE place_names (
  -- Byte order makes a prefix a contiguous index range in every database locale.
  search_key text COLLATE "C" NOT NULL,
  place_id integer NOT NULL,
  weight integer NOT NULL
);

CREATE INDEX place_names_search_key_index ON place_names (search_key) INCLUDE (place_id, weight);

-- Serves prefixes of up to three characters, which match too many rows of the full index.
CREATE INDEX place_names_prominent_index ON place_names (search_key) INCLUDE (place_id, weight) WHERE weight >= 30000;
