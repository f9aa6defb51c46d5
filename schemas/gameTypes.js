import { z } from 'zod';
import { gameTypeSchema } from './common.js';

/** The game types of a store or group, without repeats. */
export const gameTypesSchema = z
  .array(gameTypeSchema, 'Choose the game types')
  .transform((gameTypes) => [...new Set(gameTypes)]);
