-- A moderator is granted the `moderation` schema only. Its views and procedures run with their owner's privileges.
-- The tables and helper routines are in `public`, where the moderator has none.
CREATE SCHEMA moderation;

CREATE TABLE moderation_actions (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  performed_at timestamptz NOT NULL DEFAULT now(),
  moderator text NOT NULL DEFAULT session_user,
  action text NOT NULL,
  target_kind text NOT NULL,
  target_id uuid NOT NULL,
  reason text NOT NULL
);

CREATE VIEW moderation.reports AS
SELECT id AS report_id, created_at, state, closed_at, target_kind, target_id, author_id, reason, snapshot, snapshot_image
FROM public.reports;

CREATE VIEW moderation.open_reports AS
SELECT report.id AS report_id, report.created_at, report.target_kind, report.target_id, report.reason, report.snapshot,
  report.snapshot_image IS NOT NULL AS has_image, report.author_id, author.handle AS author_handle,
  author.status AS author_status, earlier.report_count AS earlier_report_count, earlier.reports AS earlier_reports
FROM public.reports AS report
JOIN public.users AS author ON author.id = report.author_id
CROSS JOIN LATERAL (
  SELECT count(*) AS report_count, coalesce(jsonb_agg(jsonb_build_object(
    'report_id', id, 'created_at', created_at, 'target_kind', target_kind, 'reason', reason, 'state', state
  ) ORDER BY created_at DESC), '[]') AS reports
  FROM public.reports WHERE author_id = report.author_id AND created_at < report.created_at
) AS earlier
WHERE report.state = 'open'
ORDER BY report.created_at;

CREATE VIEW moderation.stores AS
SELECT id AS store_id, name, address, area_name, owner_id, is_verified, is_hidden, created_at FROM public.stores;

CREATE VIEW moderation.audit_log AS
SELECT id, performed_at, moderator, action, target_kind, target_id, reason FROM public.moderation_actions ORDER BY id DESC;

-- Running backend processes receive the notification when the transaction commits.
CREATE PROCEDURE record_moderation_action(action text, target_kind text, target_id uuid, reason text)
LANGUAGE plpgsql AS $$
BEGIN
  IF coalesce(reason, '') !~ '\S' THEN
    RAISE EXCEPTION 'reason must not be empty';
  END IF;
  INSERT INTO moderation_actions (action, target_kind, target_id, reason) VALUES (action, target_kind, target_id, reason);
  PERFORM pg_notify('moderation', json_build_object('targetKind', target_kind, 'targetId', target_id)::text);
END $$;

CREATE PROCEDURE set_content_hidden(target_kind text, target_id uuid, is_hidden boolean) LANGUAGE plpgsql AS $$
DECLARE
  updated_count integer;
BEGIN
  IF target_kind IS NULL OR target_kind NOT IN ('session', 'group', 'message', 'store', 'event') THEN
    RAISE EXCEPTION 'target_kind must be session, group, message, store or event, received %', target_kind;
  END IF;
  EXECUTE format('UPDATE %I SET is_hidden = $1 WHERE id = $2', target_kind || 's') USING is_hidden, target_id;
  GET DIAGNOSTICS updated_count = ROW_COUNT;
  IF updated_count = 0 THEN
    RAISE EXCEPTION 'no % has target_id %', target_kind, target_id;
  END IF;
END $$;

CREATE PROCEDURE change_user_status(user_id uuid, expected_status text, new_status text) LANGUAGE plpgsql AS $$
BEGIN
  UPDATE users SET status = new_status WHERE id = user_id AND status = expected_status;
  IF NOT FOUND THEN
    RAISE EXCEPTION 'no % account has user_id %', expected_status, user_id;
  END IF;
END $$;

CREATE PROCEDURE moderation.dismiss_report(report_id uuid, reason text)
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  UPDATE reports SET state = 'dismissed', closed_at = now() WHERE id = report_id AND state = 'open';
  IF NOT FOUND THEN
    RAISE EXCEPTION 'no open report has report_id %', report_id;
  END IF;
  CALL record_moderation_action('dismiss_report', 'report', report_id, reason);
END $$;

CREATE PROCEDURE moderation.hide_content(target_kind text, target_id uuid, reason text)
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
#variable_conflict use_variable
BEGIN
  CALL set_content_hidden(target_kind, target_id, true);
  UPDATE reports SET state = 'actioned', closed_at = now() WHERE reports.target_id = target_id AND state = 'open';

  -- Notifications show the content's name, or a preview of a message in its chat.
  DELETE FROM notifications WHERE notifications.target_id = target_id AND kind <> 'message';
  DELETE FROM notifications USING conversation_members AS members
  WHERE members.conversation_id = target_id AND notifications.user_id = members.user_id
    AND notifications.key = 'message:' || target_id;

  CALL record_moderation_action('hide_content', target_kind, target_id, reason);
END $$;

CREATE PROCEDURE moderation.restore_content(target_kind text, target_id uuid, reason text)
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  CALL set_content_hidden(target_kind, target_id, false);
  CALL record_moderation_action('restore_content', target_kind, target_id, reason);
END $$;

CREATE PROCEDURE moderation.suspend_account(user_id uuid, reason text)
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  CALL change_user_status(user_id, 'active', 'suspended');
  UPDATE reports SET state = 'actioned', closed_at = now() WHERE author_id = user_id AND state = 'open';
  CALL record_moderation_action('suspend_account', 'user', user_id, reason);
END $$;

CREATE PROCEDURE moderation.reinstate_account(user_id uuid, reason text)
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  CALL change_user_status(user_id, 'suspended', 'active');
  CALL record_moderation_action('reinstate_account', 'user', user_id, reason);
END $$;

CREATE PROCEDURE moderation.verify_store(store_id uuid, reason text, is_verified boolean DEFAULT true)
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
#variable_conflict use_variable
BEGIN
  UPDATE stores SET is_verified = is_verified WHERE id = store_id;
  IF NOT FOUND THEN
    RAISE EXCEPTION 'no store has store_id %', store_id;
  END IF;
  CALL record_moderation_action(
    CASE WHEN is_verified THEN 'verify_store' ELSE 'unverify_store' END, 'store', store_id, reason);
END $$;

REVOKE ALL ON ALL PROCEDURES IN SCHEMA moderation FROM PUBLIC;
REVOKE ALL ON PROCEDURE record_moderation_action, set_content_hidden, change_user_status FROM PUBLIC;
