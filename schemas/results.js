import { z } from 'zod';
import { createTextSchema, idSchema } from './common.js';
import { MAX_SEATS } from './sessions.js';

export const MAX_DISPUTE_REASON_LENGTH = 500;

const revisionSchema = z.int('Reload the results').min(0, 'Reload the results');

const attendeeResultSchema = z
  .object({
    userId: idSchema,
    attended: z.boolean('Mark each player as attended or no-show'),
    result: z.enum(['win', 'loss', 'draw', 'unranked'], 'Choose a result').nullable().default(null),
  })
  .refine((entry) => !entry.attended || entry.result, { path: ['result'], error: 'Choose a result' })
  .refine((entry) => entry.attended || !entry.result, { path: ['result'], error: 'A no-show has no result' });

export const saveResultsSchema = z.object({
  results: z.array(attendeeResultSchema, 'Mark every player').max(MAX_SEATS, `Mark at most ${MAX_SEATS} players`),
  revision: revisionSchema.optional(),
});

export const confirmResultsSchema = z.object({ revision: revisionSchema });

export const disputeResultsSchema = confirmResultsSchema.extend({
  reason: createTextSchema({ min: 1, max: MAX_DISPUTE_REASON_LENGTH, requiredMessage: 'Say what is wrong' }),
});
