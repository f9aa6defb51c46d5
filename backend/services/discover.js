import { idSchema } from '@tablemoot/schemas/common';
import { DEFAULT_RADIUS_KM } from '@tablemoot/schemas/map';
import { z } from 'zod';
import {
  findMatchingUserIds,
  listNearestGroups,
  listNearestPlayers,
  listPlayersByExactHandle,
  listPlayersWithoutPosition,
  NO_POSITION_SORT_KEY,
} from '../models/discover.js';
import { findOwnProfile } from '../models/users.js';
import { EARTH_RADIUS_KM } from '../utils/geography.js';
import { buildPage, decodeCursor } from '../utils/pagination.js';

const WORLDWIDE_RADIUS_KM = Math.ceil(Math.PI * EARTH_RADIUS_KM);

// Up to this many matches are sorted by distance. For a more common `q`, it is cheaper to test users in order of
// distance until the page is full.
const MAX_CANDIDATE_COUNT = 5000;

const cursorSchema = z.tuple([z.number(), idSchema]);

async function getCentre(database, { viewerId, lat, lng }) {
  if (lat !== undefined) {
    return { lat, lng };
  }
  const { homeLat, homeLng } = await findOwnProfile(database, viewerId);
  return { lat: homeLat, lng: homeLng };
}

/** An exact handle comes first, then players by distance, then matching players who share no location. */
async function listPlayers(database, { q, after, limit, ...scope }) {
  if (!q) {
    return listNearestPlayers(database, { ...scope, handle: '', after, limit });
  }
  const search = {
    ...scope,
    q,
    handle: q.toLowerCase(),
    candidateIds: await findMatchingUserIds(database, { q, maxCount: MAX_CANDIDATE_COUNT }),
    after,
    limit,
  };
  const rows = after ? [] : await listPlayersByExactHandle(database, search);
  if (after?.[0] !== NO_POSITION_SORT_KEY) {
    rows.push(...(await listNearestPlayers(database, search)));
  }
  if (rows.length < limit) {
    rows.push(...(await listPlayersWithoutPosition(database, search)));
  }
  return rows;
}

export async function searchDiscover({ database }, { viewerId, query }) {
  const { kind, limit } = query;
  const q = query.q.replace(/^@\s*/, '');
  const area = {
    centre: await getCentre(database, { ...query, viewerId }),
    radiusKm: query.radiusKm ?? (q ? WORLDWIDE_RADIUS_KM : DEFAULT_RADIUS_KM),
  };
  const search = { viewerId, kind, q, area, after: decodeCursor(query.cursor, cursorSchema), limit: limit + 1 };
  const rows = kind === 'player' ? await listPlayers(database, search) : await listNearestGroups(database, search);

  const { items, nextCursor } = buildPage(rows, { limit, getCursorValues: (row) => [row.sortKey, row.id] });
  return { items: items.map(({ sortKey, ...item }) => item), nextCursor };
}
