import { z } from 'zod';
import { pageQuerySchema, searchTextSchema } from './common.js';
import { GROUP_KINDS } from './groups.js';
import { latitudeQuerySchema, longitudeQuerySchema, radiusQuerySchema } from './map.js';

export const discoverQuerySchema = pageQuerySchema
  .extend({
    kind: z.enum(['player', ...GROUP_KINDS]).default('player'),
    q: searchTextSchema.default(''),
    lat: latitudeQuerySchema.optional(),
    lng: longitudeQuerySchema.optional(),
    radiusKm: radiusQuerySchema.unwrap().optional(),
  })
  .refine(({ lat, lng }) => (lat === undefined) === (lng === undefined), {
    path: ['lat'],
    error: 'Choose an area to search',
  });
