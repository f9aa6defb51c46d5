// AsyncStorage on Android holds 6 MB in all, the outbox included, and reads at most 2 MB from one row.
export const CACHE_LIMITS = { rowCount: 200, rowCountPerResource: 30, byteCount: 3_000_000, rowByteCount: 1_000_000 };

/**
 * Returns the entries that exceed `CACHE_LIMITS`. `entries` holds `{query, byteCount}`, least recently used first.
 * Queries on screen are kept first. The limit per resource (the first element of a query key) stops many map areas or
 * details from displacing the lists.
 */
export function selectEvictions(entries) {
  const isOnScreen = ({ query }) => query.getObserversCount() > 0;
  const entriesByPriority = [...entries.filter((entry) => !isOnScreen(entry)), ...entries.filter(isOnScreen)].reverse();
  const rowCountsByResource = new Map();
  const evictions = [];
  let rowCount = 0;
  let byteCount = 0;

  for (const entry of entriesByPriority) {
    const [resource] = entry.query.queryKey;
    const resourceRowCount = rowCountsByResource.get(resource) ?? 0;
    const isWithinLimits =
      rowCount < CACHE_LIMITS.rowCount &&
      resourceRowCount < CACHE_LIMITS.rowCountPerResource &&
      byteCount + entry.byteCount <= CACHE_LIMITS.byteCount;

    if (isWithinLimits) {
      rowCountsByResource.set(resource, resourceRowCount + 1);
      rowCount += 1;
      byteCount += entry.byteCount;
    } else {
      evictions.push(entry);
    }
  }
  return evictions;
}
