CREATE TABLE places (
  id integer PRIMARY KEY,
  name text NOT NULL,
  region text,
  country text NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  timezone text NOT NULL,
  population integer NOT NULL,
  point cube GENERATED ALWAYS AS (to_point(lat, lng)) STORED
);

CREATE INDEX places_point_index ON places USING gist (point);
