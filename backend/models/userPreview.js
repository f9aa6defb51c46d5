import sql from 'sql-template-tag';
import { USER_SUMMARY } from './users.js';
import { canSeeUser } from './visibility.js';

/**
 * A JSON array of the first three users that the viewer can see. `candidates` selects `user_id` and `position`.
 * OFFSET 0 makes the sort come first, so that a long list costs three user lookups.
 */
export function selectUserPreview({ viewerId, candidates }) {
  return sql`to_json(ARRAY(
    SELECT summary FROM (${candidates} ORDER BY position OFFSET 0) candidates,
      LATERAL (SELECT ${USER_SUMMARY} AS summary FROM users WHERE id = user_id AND ${canSeeUser(viewerId)} OFFSET 0) users
    ORDER BY position LIMIT 3
  ))`;
}
