import { idSchema, instantSchema } from '@tablemoot/schemas/common';
import { z } from 'zod';
import { listScheduledSessions } from '../models/schedule.js';
import { buildPage, decodeCursor } from '../utils/pagination.js';

const cursorSchema = z.tuple([instantSchema, idSchema]);

export async function getSchedule({ database, clock }, { viewerId, view, cursor, limit }) {
  const after = decodeCursor(cursor, cursorSchema);
  const rows = await listScheduledSessions(database, { viewerId, view, now: clock.getNow(), after, limit: limit + 1 });
  return buildPage(rows, { limit, getCursorValues: (item) => [item.startAt, item.id] });
}
