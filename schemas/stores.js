import { z } from 'zod';
import { addressSchema, createTextSchema, latitudeSchema, longitudeSchema } from './common.js';
import { gameTypesSchema } from './gameTypes.js';

export const WEEKDAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'];
export const MAX_PERIODS_PER_DAY = 4;

const TIME_MESSAGE = 'Enter a time, like 18:00';
const openingTimeSchema = z.iso.time({ precision: -1, error: TIME_MESSAGE });
const closingTimeSchema = z.union([openingTimeSchema, z.literal('24:00')], TIME_MESSAGE);

const dayHoursSchema = z
  .array(z.tuple([openingTimeSchema, closingTimeSchema], 'Enter an opening and a closing time'))
  .max(MAX_PERIODS_PER_DAY, `Use at most ${MAX_PERIODS_PER_DAY} opening times a day`)
  .default([]);

export const createStoreSchema = z.object({
  name: createTextSchema({ min: 1, max: 80, requiredMessage: 'Name your store' }),
  address: addressSchema,
  lat: latitudeSchema,
  lng: longitudeSchema,
  hours: z.strictObject(Object.fromEntries(WEEKDAYS.map((day) => [day, dayHoursSchema])), 'Set your opening hours'),
  gameTypes: gameTypesSchema,
  privatePhone: createTextSchema({ max: 30 })
    .regex(/^[\d+()./ -]*$/, 'Enter a phone number, like +44 20 7946 0000')
    .nullish(),
});

export const updateStoreSchema = createStoreSchema.partial();
