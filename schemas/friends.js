import { pageQuerySchema, searchTextSchema } from './common.js';

export const friendsQuerySchema = pageQuerySchema.extend({ q: searchTextSchema.default('') });
