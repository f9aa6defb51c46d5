import { z } from 'zod';
import {
  createTextSchema,
  descriptionSchema,
  gameNameSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  pageQuerySchema,
  searchTextSchema,
} from './common.js';
import { gameTypesSchema } from './gameTypes.js';

export const GROUP_KINDS = ['group', 'club'];
export const MAX_GROUP_NAME_LENGTH = 80;
export const MAX_GROUP_GAME_COUNT = 20;

const groupFieldsSchema = z.object({
  name: createTextSchema({ min: 1, max: MAX_GROUP_NAME_LENGTH, requiredMessage: 'Name your group' }),
  kind: z.enum(GROUP_KINDS, 'Choose group or club'),
  description: descriptionSchema.optional(),
  lat: latitudeSchema,
  lng: longitudeSchema,
  joinPolicy: z.enum(['open', 'approval'], 'Choose who can join'),
  gameTypes: gameTypesSchema.optional(),
  gameNames: z.array(gameNameSchema).max(MAX_GROUP_GAME_COUNT, `List at most ${MAX_GROUP_GAME_COUNT} games`).optional(),
});

export const createGroupSchema = groupFieldsSchema.extend({ clientId: idSchema.optional() });
export const updateGroupSchema = groupFieldsSchema.partial();

export const memberQuerySchema = pageQuerySchema.extend({
  state: z.enum(['requested', 'active']).optional(),
  q: searchTextSchema.optional(),
});
