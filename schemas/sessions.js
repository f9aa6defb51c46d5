import { z } from 'zod';
import {
  addressSchema,
  descriptionSchema,
  gameNameSchema,
  gameTypeSchema,
  idSchema,
  latitudeSchema,
  localTimeSchema,
  longitudeSchema,
} from './common.js';

export const MIN_SEATS = 2;
export const MAX_SEATS = 100;
export const MAX_INTERVAL_WEEKS = 4;
export const MIN_OCCURRENCE_COUNT = 2;
export const MAX_OCCURRENCE_COUNT = 26;

const INTERVAL_MESSAGE = `Repeat every 1 to ${MAX_INTERVAL_WEEKS} weeks`;
const OCCURRENCE_MESSAGE = `Choose ${MIN_OCCURRENCE_COUNT} to ${MAX_OCCURRENCE_COUNT} dates`;
const SEATS_MESSAGE = `Choose ${MIN_SEATS} to ${MAX_SEATS} seats`;

const sessionFieldsSchema = z.object({
  gameName: gameNameSchema,
  gameType: gameTypeSchema,
  startLocal: localTimeSchema,
  endLocal: localTimeSchema,
  placeKind: z.enum(['store', 'address', 'private'], 'Choose where you are playing'),
  storeId: idSchema.nullish(),
  address: addressSchema.nullish(),
  lat: latitudeSchema.nullish(),
  lng: longitudeSchema.nullish(),
  visibility: z.enum(['private', 'friends', 'public'], 'Choose who can see the session'),
  maxSeats: z.int(SEATS_MESSAGE).min(MIN_SEATS, SEATS_MESSAGE).max(MAX_SEATS, SEATS_MESSAGE),
  groupId: idSchema.nullish(),
  description: descriptionSchema.optional(),
  experienceLevel: z.enum(['any', 'beginners', 'experienced']).optional(),
  requiresApproval: z.boolean().optional(),
});

const recurrenceSchema = z.object({
  intervalWeeks: z.int(INTERVAL_MESSAGE).min(1, INTERVAL_MESSAGE).max(MAX_INTERVAL_WEEKS, INTERVAL_MESSAGE),
  occurrenceCount: z
    .int(OCCURRENCE_MESSAGE)
    .min(MIN_OCCURRENCE_COUNT, OCCURRENCE_MESSAGE)
    .max(MAX_OCCURRENCE_COUNT, OCCURRENCE_MESSAGE),
});

export const createSessionSchema = sessionFieldsSchema
  .extend({ clientId: idSchema.optional(), recurrence: recurrenceSchema.nullish() })
  .refine((session) => session.placeKind !== 'store' || session.storeId, {
    path: ['storeId'],
    error: 'Choose a store',
  })
  .refine(
    (session) => session.placeKind === 'store' || (session.address && session.lat != null && session.lng != null),
    {
      path: ['address'],
      error: 'Choose a place',
    },
  );

export const changeScopeSchema = z.object({ scope: z.enum(['single', 'following']).optional() });

export const updateSessionSchema = sessionFieldsSchema.partial().extend(changeScopeSchema.shape);

export const invitationSchema = z
  .object({
    userIds: z
      .array(idSchema)
      .min(1, 'Choose someone to invite')
      .max(MAX_SEATS, `Invite at most ${MAX_SEATS} at a time`)
      .optional(),
    groupId: idSchema.optional(),
    scope: z.enum(['single', 'series']).optional(),
  })
  .refine(({ userIds, groupId }) => Boolean(userIds) !== Boolean(groupId), {
    path: ['userIds'],
    error: 'Choose players or a group to invite',
  });

/** The default of `requiresApproval`: strangers must not get a home address without the host's consent. */
export function isApprovalRecommended({ visibility, placeKind }) {
  return visibility === 'public' && placeKind === 'private';
}
