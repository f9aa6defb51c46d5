import { z } from 'zod';
import { idSchema } from './common.js';

export const MAX_PLAYER_COUNT = 512;
export const MAX_ROUND_COUNT = 32;
export const MAX_GAME_COUNT = 9;

const GAME_COUNT_MESSAGE = `Choose 0 to ${MAX_GAME_COUNT} games`;
const ROUND_NUMBER_MESSAGE = `A competition has 1 to ${MAX_ROUND_COUNT} rounds`;

const gameCountSchema = z.int(GAME_COUNT_MESSAGE).min(0, GAME_COUNT_MESSAGE).max(MAX_GAME_COUNT, GAME_COUNT_MESSAGE);

export const playerStateSchema = z.object({
  state: z.enum(['registered', 'checkedIn', 'dropped'], 'Check the player in or drop them'),
});

export const roundParamsSchema = z.object({
  roundNumber: z.coerce
    .number(ROUND_NUMBER_MESSAGE)
    .int(ROUND_NUMBER_MESSAGE)
    .min(1, ROUND_NUMBER_MESSAGE)
    .max(MAX_ROUND_COUNT, ROUND_NUMBER_MESSAGE),
});

export const pairRoundSchema = z
  .object({
    pairings: z
      .array(z.object({ playerAId: idSchema, playerBId: idSchema.nullable().default(null) }))
      .max(MAX_PLAYER_COUNT / 2, `Use at most ${MAX_PLAYER_COUNT / 2} tables`)
      .optional(),
  })
  .default({});

export const matchResultSchema = z
  .object({ winsA: gameCountSchema, winsB: gameCountSchema, draws: gameCountSchema.default(0) })
  .refine(({ winsA, winsB, draws }) => winsA + winsB + draws > 0, {
    path: ['winsA'],
    error: 'Enter at least one game',
  });

export const watchCompetitionSchema = z.object({ eventId: idSchema });
