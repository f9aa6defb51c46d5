import { ValidationError } from '../errors.js';

/** Returns the keyset values of `cursor`, validated by the zod tuple `schema`, or null for the first page. */
export function decodeCursor(cursor, schema) {
  if (!cursor) {
    return null;
  }
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url')));
  } catch {
    throw new ValidationError({ cursor: 'Reload the list' });
  }
}

/** Builds `{items, nextCursor}` from up to `limit + 1` rows; the extra row shows that another page exists. */
export function buildPage(rows, { limit, getCursorValues }) {
  const items = rows.slice(0, limit);
  const nextCursor =
    rows.length > limit ? Buffer.from(JSON.stringify(getCursorValues(items.at(-1)))).toString('base64url') : null;
  return { items, nextCursor };
}
