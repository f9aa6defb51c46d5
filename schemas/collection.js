import { z } from 'zod';
import { createTextSchema, gameNameSchema, gameTypeSchema, searchTextSchema } from './common.js';

export const MAX_COLLECTION_SIZE = 10_000;
export const MAX_IMPORT_BYTES = 10 * 1024 * 1024;
export const MAX_PLAYER_COUNT = 999;

export const MAX_NOTE_LENGTH = 200;
const PLAYER_COUNT_MESSAGE = `Choose 1 to ${MAX_PLAYER_COUNT} players`;

const playerCountSchema = z
  .int(PLAYER_COUNT_MESSAGE)
  .min(1, PLAYER_COUNT_MESSAGE)
  .max(MAX_PLAYER_COUNT, PLAYER_COUNT_MESSAGE);

export const collectionItemSchema = z
  .object({
    name: gameNameSchema,
    gameType: gameTypeSchema,
    note: createTextSchema({ max: MAX_NOTE_LENGTH }).nullish(),
    minPlayers: playerCountSchema.nullish(),
    maxPlayers: playerCountSchema.nullish(),
  })
  .refine(({ minPlayers, maxPlayers }) => !minPlayers || !maxPlayers || minPlayers <= maxPlayers, {
    path: ['maxPlayers'],
    error: 'The maximum can’t be below the minimum',
  });

export const importOptionsSchema = z.object({ includeExpansions: z.stringbool().default(false) });

export const gamesQuerySchema = z.object({ q: searchTextSchema.default('') });
