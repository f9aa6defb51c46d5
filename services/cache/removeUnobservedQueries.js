import { queryClient } from '../queryClient';

// A block changes none of these resources.
const RETAINED_RESOURCES = ['about', 'collection', 'stats', 'statsHistory'];

/**
 * Removes the queries that no mounted screen refetches, from memory and disk. After a block, any of them can hold the
 * blocked user's pins, sessions or messages.
 */
export function removeUnobservedQueries() {
  queryClient.removeQueries({
    predicate: (query) => query.getObserversCount() === 0 && !RETAINED_RESOURCES.includes(query.queryKey[0]),
  });
}
