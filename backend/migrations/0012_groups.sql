CREATE TABLE groups (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  creator_id uuid NOT NULL REFERENCES users,
  client_id uuid,
  name text NOT NULL,
  kind text NOT NULL CHECK (kind IN ('group', 'club')),
  description text NOT NULL,
  area_name text NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  point cube GENERATED ALWAYS AS (to_point(lat, lng)) STORED,
  join_policy text NOT NULL CHECK (join_policy IN ('open', 'approval')),
  game_types text[] NOT NULL,
  game_names text[] NOT NULL,
  -- The normalised name and game names, one per line.
  search_text text NOT NULL,
  is_hidden boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL,
  UNIQUE (creator_id, client_id)
);

CREATE INDEX groups_point_index ON groups USING gist (point);
CREATE INDEX groups_search_index ON groups USING gin (search_text gin_trgm_ops);

CREATE TABLE memberships (
  group_id uuid NOT NULL REFERENCES groups ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users,
  role text NOT NULL CHECK (role IN ('member', 'organiser')),
  state text NOT NULL CHECK (state IN ('requested', 'active', 'removed')),
  -- Makes the user's return subject to approval, in an open group too.
  was_removed boolean NOT NULL DEFAULT false,
  -- When the membership entered its current state.
  joined_at timestamptz NOT NULL,
  PRIMARY KEY (group_id, user_id)
);

CREATE INDEX memberships_user_index ON memberships (user_id, group_id);

ALTER TABLE sessions ADD COLUMN group_id uuid REFERENCES groups ON DELETE SET NULL;
CREATE INDEX sessions_group_index ON sessions (group_id, start_at) WHERE group_id IS NOT NULL;

-- A group's conversation has the group's id, and its members are the group's active members.
CREATE FUNCTION sync_group_conversation_membership() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  IF NEW.state = 'active' AND OLD.state IS DISTINCT FROM 'active' THEN
    PERFORM set_conversation_membership(NEW.group_id, 'group', NEW.user_id, true);
  ELSIF OLD.state = 'active' AND NEW.state IS DISTINCT FROM 'active' THEN
    PERFORM set_conversation_membership(OLD.group_id, 'group', OLD.user_id, false);
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER memberships_sync_conversation AFTER INSERT OR UPDATE OF state OR DELETE ON memberships
FOR EACH ROW EXECUTE FUNCTION sync_group_conversation_membership();
