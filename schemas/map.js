import { z } from 'zod';
import {
  createQueryListSchema,
  createQueryNumberSchema,
  GAME_TYPES,
  instantSchema,
  latitudeSchema,
  longitudeSchema,
} from './common.js';

export const MIN_RADIUS_KM = 1;
export const MAX_RADIUS_KM = 200;
export const DEFAULT_RADIUS_KM = 25;
export const PIN_KINDS = ['session', 'event', 'store', 'group', 'player'];

const RADIUS_MESSAGE = `Choose a radius from ${MIN_RADIUS_KM} to ${MAX_RADIUS_KM} km`;

export const latitudeQuerySchema = createQueryNumberSchema(latitudeSchema);
export const longitudeQuerySchema = createQueryNumberSchema(longitudeSchema);
export const radiusQuerySchema = createQueryNumberSchema(
  z.number(RADIUS_MESSAGE).min(MIN_RADIUS_KM, RADIUS_MESSAGE).max(MAX_RADIUS_KM, RADIUS_MESSAGE),
).default(DEFAULT_RADIUS_KM);

function hasSearchArea({ lat, lng, west, south, east, north }) {
  const hasCentre = lat !== undefined && lng !== undefined;
  const hasBox = west !== undefined && east !== undefined && south <= north;
  return west === undefined ? hasCentre : hasBox;
}

export const mapQuerySchema = z
  .object({
    lat: latitudeQuerySchema.optional(),
    lng: longitudeQuerySchema.optional(),
    radiusKm: radiusQuerySchema,
    west: longitudeQuerySchema.optional(),
    south: latitudeQuerySchema.optional(),
    east: longitudeQuerySchema.optional(),
    north: latitudeQuerySchema.optional(),
    kinds: createQueryListSchema(PIN_KINDS).default([]),
    gameTypes: createQueryListSchema(GAME_TYPES).default([]),
    from: instantSchema.optional(),
    to: instantSchema.optional(),
  })
  .refine(hasSearchArea, { path: ['lat'], error: 'Choose an area to search' });
