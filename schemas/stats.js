import { z } from 'zod';
import { gameNameSchema, instantSchema, pageQuerySchema } from './common.js';

const endOfDaySchema = z.iso.date().transform((date) => `${date}T23:59:59.999Z`);

/** `from` and `to` are both inclusive, so a date as `to` covers that whole day. */
export const statsQuerySchema = z
  .object({
    from: instantSchema.optional(),
    to: z.union([endOfDaySchema, z.string()], 'Choose a date').pipe(instantSchema).optional(),
    gameName: gameNameSchema.optional(),
  })
  .refine(({ from, to }) => !(from > to), { path: ['to'], error: 'The end must be after the start' });

export const historyQuerySchema = statsQuerySchema.safeExtend(pageQuerySchema.shape);
