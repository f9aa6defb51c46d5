-- A session's conversation has the session's id, and a group page's has the group's id.
CREATE TABLE conversations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  kind text NOT NULL CHECK (kind IN ('direct', 'group', 'session')),
  -- Set for an ad hoc group only. Other titles come from the session, the group or the other user.
  title text,
  -- The ordered pair of user ids of a direct conversation.
  direct_key text UNIQUE,
  -- creator_id and created_at are NULL for the conversation of a session or a group page.
  creator_id uuid REFERENCES users,
  created_at timestamptz,
  last_sequence integer NOT NULL DEFAULT 0,
  last_message_at timestamptz
);

CREATE TABLE conversation_members (
  conversation_id uuid NOT NULL REFERENCES conversations ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users,
  read_sequence integer NOT NULL DEFAULT 0,
  is_muted boolean NOT NULL DEFAULT false,
  PRIMARY KEY (conversation_id, user_id)
);

CREATE INDEX conversation_members_user_index ON conversation_members (user_id, conversation_id);

CREATE TABLE messages (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  conversation_id uuid NOT NULL REFERENCES conversations ON DELETE CASCADE,
  sequence integer NOT NULL,
  sender_id uuid NOT NULL REFERENCES users,
  client_id uuid NOT NULL,
  -- A deleted message keeps its row, with text and media_id both NULL.
  text text,
  media_id uuid REFERENCES media ON DELETE SET NULL,
  is_hidden boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL,
  edited_at timestamptz,
  UNIQUE (conversation_id, sequence),
  UNIQUE (sender_id, client_id)
);

CREATE INDEX messages_media_index ON messages (media_id) WHERE media_id IS NOT NULL;

-- A `message` notification names its message instead of copying the text, so that edits and deletions reach it.
ALTER TABLE notifications ADD COLUMN message_sequence integer;

-- Creates the conversation when it is missing. A new member can read earlier messages, which do not count as unread.
CREATE FUNCTION set_conversation_membership(
  conversation_id uuid, conversation_kind text, user_id uuid, is_member boolean
) RETURNS void LANGUAGE plpgsql AS $$
#variable_conflict use_variable
BEGIN
  IF is_member THEN
    INSERT INTO conversations (id, kind) VALUES (conversation_id, conversation_kind) ON CONFLICT DO NOTHING;
    INSERT INTO conversation_members (conversation_id, user_id, read_sequence)
    SELECT id, user_id, last_sequence FROM conversations WHERE id = conversation_id
    ON CONFLICT DO NOTHING;
  ELSE
    DELETE FROM conversation_members AS members
    WHERE members.conversation_id = conversation_id AND members.user_id = user_id;
  END IF;
END;
$$;

CREATE FUNCTION sync_session_conversation() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_OP = 'DELETE' THEN
    PERFORM set_conversation_membership(OLD.session_id, 'session', OLD.user_id, false);
  ELSE
    PERFORM set_conversation_membership(NEW.session_id, 'session', NEW.user_id, NEW.rsvp = 'going');
  END IF;
  RETURN NULL;
END;
$$;

CREATE TRIGGER attendances_conversation_trigger AFTER INSERT OR UPDATE OF rsvp OR DELETE ON attendances
  FOR EACH ROW EXECUTE FUNCTION sync_session_conversation();

CREATE FUNCTION delete_message_notification() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM notifications WHERE user_id = OLD.user_id AND key = 'message:' || OLD.conversation_id;
  RETURN NULL;
END;
$$;

CREATE TRIGGER conversation_members_notification_trigger AFTER DELETE ON conversation_members
  FOR EACH ROW EXECUTE FUNCTION delete_message_notification();

-- The layout that @socket.io/postgres-adapter requires, for payloads above the size limit of NOTIFY.
CREATE UNLOGGED TABLE socket_io_attachments (
  id bigserial UNIQUE,
  created_at timestamptz DEFAULT now(),
  payload bytea
);
