import { z } from 'zod';
import { createTextSchema, idSchema } from './common.js';

export const MAX_REPORT_REASON_LENGTH = 1000;

export const reportSchema = z.object({
  targetKind: z.enum(['user', 'session', 'group', 'message', 'store', 'event'], 'Choose what to report'),
  targetId: idSchema,
  reason: createTextSchema({ min: 1, max: MAX_REPORT_REASON_LENGTH, requiredMessage: 'Say what is wrong' }),
  shouldBlock: z.boolean().default(false),
});
