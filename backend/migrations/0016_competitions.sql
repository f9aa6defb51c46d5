-- A round is the set of matches that share a round_number.
CREATE TABLE matches (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  event_id uuid NOT NULL REFERENCES events,
  round_number integer NOT NULL CHECK (round_number > 0),
  table_number integer NOT NULL,
  player_a_id uuid NOT NULL REFERENCES users,
  -- NULL is a bye, which never has a result.
  player_b_id uuid REFERENCES users CHECK (player_b_id <> player_a_id),
  wins_a integer,
  wins_b integer,
  draws integer,
  CHECK (num_nulls(wins_a, wins_b, draws) IN (0, 3)),
  CHECK (player_b_id IS NOT NULL OR wins_a IS NULL),
  UNIQUE (event_id, round_number, table_number)
);

-- Written once, by finishing: a competition is finished when it has placings.
CREATE TABLE placings (
  event_id uuid NOT NULL REFERENCES events,
  user_id uuid NOT NULL REFERENCES users,
  rank integer NOT NULL,
  player_count integer NOT NULL,
  -- The match record, without byes.
  wins integer NOT NULL,
  losses integer NOT NULL,
  draws integer NOT NULL,
  PRIMARY KEY (event_id, user_id)
);

CREATE INDEX placings_user_index ON placings (user_id);
