import { idSchema, instantSchema } from '@tablemoot/schemas/common';
import { z } from 'zod';

/** The keyset of a list ordered by an instant, then by id. */
export const timeCursorSchema = z.tuple([instantSchema, idSchema]);
