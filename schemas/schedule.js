import { z } from 'zod';
import { pageQuerySchema } from './common.js';

export const scheduleQuerySchema = pageQuerySchema.extend({
  view: z.enum(['upcoming', 'invites', 'past']).default('upcoming'),
});
