import { z } from 'zod';
import { createTextSchema, latitudeSchema, longitudeSchema, mediaUrlSchema } from './common.js';

export const MAX_BIO_LENGTH = 300;
export const MAX_HANDLE_LENGTH = 20;

const HANDLE_MESSAGE = 'Use 3 to 20 letters, numbers or underscores';

export const handleSchema = z
  .string(HANDLE_MESSAGE)
  .trim()
  .toLowerCase()
  .max(MAX_HANDLE_LENGTH, HANDLE_MESSAGE)
  .regex(/^[a-z0-9_]{3,}$/, HANDLE_MESSAGE);

export const handleQuerySchema = z.object({ handle: handleSchema });

const notificationSettingsSchema = z
  .object({
    messages: z.boolean(),
    invites: z.boolean(),
    reminders: z.boolean(),
    results: z.boolean(),
    friends: z.boolean(),
    updates: z.boolean(),
  })
  .partial();

export const createProfileSchema = z.object({
  displayName: createTextSchema({ min: 2, max: 30, requiredMessage: 'Use 2 to 30 characters' }),
  handle: handleSchema,
  accountType: z.enum(['player', 'store']),
  homeLat: latitudeSchema,
  homeLng: longitudeSchema,
  avatarUrl: mediaUrlSchema.nullish(),
  bio: createTextSchema({ max: MAX_BIO_LENGTH }).optional(),
  locationSharing: z.enum(['off', 'approximate', 'exact']).optional(),
});

export const updateProfileSchema = createProfileSchema
  .extend({ notificationSettings: notificationSettingsSchema })
  .partial();
