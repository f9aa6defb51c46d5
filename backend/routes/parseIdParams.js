import { idSchema } from '@tablemoot/schemas/common';
import { requireAvailable } from '../errors.js';

/** Returns the path parameters whose names end in `Id`. A malformed id names no entity, so it gives 404. */
export function parseIdParams(request) {
  const idEntries = Object.entries(request.params).filter(([name]) => name.endsWith('Id'));
  return Object.fromEntries(idEntries.map(([name, value]) => [name, requireAvailable(idSchema.safeParse(value).data)]));
}
