import { subDays } from 'date-fns';
import { listPendingResults } from '../../models/results.js';

const MAX_PENDING_COUNT = 30;
// A host may choose never to record a session. It stays recordable after the prompt expires.
const RECORD_PROMPT_LIFETIME_DAYS = 14;

export async function getPendingResults({ database, clock }, { viewerId }) {
  const now = clock.getNow();
  const endedAfter = subDays(now, RECORD_PROMPT_LIFETIME_DAYS);
  const items = await listPendingResults(database, { viewerId, now, endedAfter, limit: MAX_PENDING_COUNT });
  return { items, nextCursor: null };
}
