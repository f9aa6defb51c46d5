import { z } from 'zod';
import { searchTextSchema } from './common.js';
import { latitudeQuerySchema, longitudeQuerySchema } from './map.js';

export const placeQuerySchema = z
  .object({ q: searchTextSchema.optional(), lat: latitudeQuerySchema.optional(), lng: longitudeQuerySchema.optional() })
  .refine(({ q, lat, lng }) => q !== undefined || (lat !== undefined && lng !== undefined), {
    path: ['q'],
    error: 'Type a town or an address',
  });
