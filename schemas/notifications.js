import { z } from 'zod';
import { idSchema } from './common.js';

export const readNotificationsSchema = z.object({ ids: z.array(idSchema).max(100).optional() }).default({});
export const syncQuerySchema = z.object({ cursor: z.string().max(8000).optional() });
