import { createTextSchema } from '@tablemoot/schemas/common';
import { z } from 'zod';
import { ForbiddenError, requireAvailable } from '../../errors.js';
import { listSessionGames } from '../../models/sessionGames.js';
import { findSessionView } from '../../models/sessionViews.js';
import { buildPage, decodeCursor } from '../../utils/pagination.js';

const cursorSchema = z.tuple([z.int().min(0).max(2), createTextSchema({ max: 1000 })]);

export async function getSessionGames({ database }, { sessionId, viewerId, cursor, limit }) {
  const session = await findSessionView(database, { sessionId, viewerId });
  requireAvailable(session?.isVisible);
  if (session.viewerRsvp !== 'going') {
    throw new ForbiddenError('attendees_only', 'Join the session to see everyone’s games');
  }

  const playerCount = session.goingCount;
  const after = decodeCursor(cursor, cursorSchema);
  const rows = await listSessionGames(database, { sessionId, viewerId, playerCount, after, limit: limit + 1 });
  return { ...buildPage(rows, { limit, getCursorValues: (game) => [game.rank, game.nameKey] }), playerCount };
}
