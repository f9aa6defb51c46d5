import { z } from 'zod';

export const GAME_TYPES = ['board', 'card', 'miniature', 'roleplaying', 'other'];
export const MAX_GAME_NAME_LENGTH = 80;
export const MAX_DESCRIPTION_LENGTH = 2000;
export const MAX_ADDRESS_LENGTH = 200;
export const MAX_IMAGE_BYTES = 5 * 1024 * 1024;

// PostgreSQL rejects NUL in text and unpaired surrogates in JSON.
const UNSTORABLE_CHARACTER_PATTERN = /[\0\uD800-\uDFFF]/u;

/** Trimmed free text. `requiredMessage` is the error for text shorter than `min`. */
export function createTextSchema({ min = 0, max, requiredMessage = 'Fill this in' }) {
  return z
    .string(requiredMessage)
    .trim()
    .min(min, requiredMessage)
    .max(max, `Use at most ${max} characters`)
    .refine((text) => !UNSTORABLE_CHARACTER_PATTERN.test(text), 'Remove the unsupported characters');
}

/** Wraps a number schema for a query string, where `z.coerce` would read an empty value as 0. */
export function createQueryNumberSchema(numberSchema) {
  return z.string().trim().min(1).transform(Number).pipe(numberSchema);
}

/** A comma-separated query parameter. */
export function createQueryListSchema(values) {
  return z
    .string()
    .transform((text) => text.split(',').filter(Boolean))
    .pipe(z.array(z.enum(values)));
}

// PostgreSQL raises an underflow error when it multiplies a number this close to zero.
const snapToZero = (degrees) => (Math.abs(degrees) < 1e-9 ? 0 : degrees);

export const idSchema = z.uuid().toLowerCase();
export const latitudeSchema = z.number('Choose a place').min(-90).max(90).overwrite(snapToZero);
export const longitudeSchema = z.number('Choose a place').min(-180).max(180).overwrite(snapToZero);
export const pointSchema = z.object({ lat: latitudeSchema, lng: longitudeSchema });
export const gameTypeSchema = z.enum(GAME_TYPES, 'Choose a game type');
export const gameNameSchema = createTextSchema({ min: 1, max: MAX_GAME_NAME_LENGTH, requiredMessage: 'Name the game' });
export const descriptionSchema = createTextSchema({ max: MAX_DESCRIPTION_LENGTH });
export const addressSchema = createTextSchema({ min: 1, max: MAX_ADDRESS_LENGTH, requiredMessage: 'Choose a place' });
export const searchTextSchema = createTextSchema({ max: MAX_ADDRESS_LENGTH });

/** The `url` that `POST /media` returns. */
export const mediaUrlSchema = z.templateLiteral(['/media/', z.uuid()], 'Choose the photo again');

const SUPPORTED_YEAR_PATTERN = /^(19|2\d)\d\d-/;

/** A wall-clock time without a zone, such as `2027-06-10T18:00`. */
export const localTimeSchema = z.iso
  .datetime({ local: true, precision: -1, error: 'Choose a date and time' })
  .length(16, 'Choose a date and time')
  .regex(SUPPORTED_YEAR_PATTERN, 'Choose a date and time');

/** An ISO 8601 instant, or a date that means midnight UTC, parsed to a `Date`. */
export const instantSchema = z
  .union([z.iso.datetime({ offset: true }), z.iso.date()], 'Choose a date')
  .refine((text) => SUPPORTED_YEAR_PATTERN.test(text), 'Choose a date')
  .transform((text) => new Date(text));

export const pageQuerySchema = z.object({
  cursor: z.string().max(1000).optional(),
  limit: createQueryNumberSchema(z.int().min(1).max(100, 'Ask for at most 100 items')).default(30),
});
