import { z } from 'zod';
import {
  addressSchema,
  createTextSchema,
  descriptionSchema,
  gameNameSchema,
  gameTypeSchema,
  idSchema,
  latitudeSchema,
  localTimeSchema,
  longitudeSchema,
} from './common.js';

export const MAX_ENTRY_CAP = 10_000;

const CAP_MESSAGE = 'Choose 1 to 10,000 entries, or no limit';
const ORGANISER_MESSAGE = 'Choose who is posting the event';

const eventFieldsSchema = z.object({
  title: createTextSchema({ min: 1, max: 100, requiredMessage: 'Give the event a title' }),
  kind: z.enum(['event', 'competition'], 'Choose event or competition'),
  startLocal: localTimeSchema,
  endLocal: localTimeSchema,
  address: addressSchema,
  lat: latitudeSchema,
  lng: longitudeSchema,
  entryCap: z.int(CAP_MESSAGE).min(1, CAP_MESSAGE).max(MAX_ENTRY_CAP, CAP_MESSAGE).nullish(),
  description: descriptionSchema.optional(),
  gameName: gameNameSchema.nullish(),
  gameType: gameTypeSchema.nullish(),
});

export const createEventSchema = eventFieldsSchema.extend({
  organiserKind: z.enum(['store', 'group'], ORGANISER_MESSAGE),
  organiserId: z.string(ORGANISER_MESSAGE).pipe(idSchema),
  clientId: idSchema.optional(),
});

export const updateEventSchema = eventFieldsSchema.partial();
