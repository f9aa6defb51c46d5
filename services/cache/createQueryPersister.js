import { hydrate } from '@tanstack/react-query';
import { deleteRow, readRows, writeRow } from './cacheRows';
import { CACHE_LIMITS, selectEvictions } from './selectEvictions';

// A refetch requests every loaded page in turn, so a long list would be slow to refresh after a restart.
const MAX_PAGE_COUNT = 3;

function countBytes(text) {
  return new TextEncoder().encode(text).length;
}

/** `meta.persistedItemCount` keeps only the last items of an array. */
function limitData(data, { persistedItemCount }) {
  if (persistedItemCount) {
    return data.slice(-persistedItemCount);
  }
  if (!data?.pageParams) {
    return data;
  }
  return { pages: data.pages.slice(0, MAX_PAGE_COUNT), pageParams: data.pageParams.slice(0, MAX_PAGE_COUNT) };
}

/** The format that `hydrate` reads. A restored query is invalidated, so it refetches when a screen shows it. */
function serialiseQuery({ queryKey, queryHash, queryType, meta, state }) {
  const restoredState = { ...state, data: limitData(state.data, meta), status: 'success', isInvalidated: true };
  const noFailure = { error: null, fetchFailureCount: 0, fetchFailureReason: null, fetchMeta: null };
  return JSON.stringify({ queryKey, queryHash, queryType, meta, state: { ...restoredState, ...noFailure } });
}

/**
 * Mirrors the queries that have `meta.isPersisted` to one storage row each, until `stop` is called.
 * A stored query is exempt from garbage collection, so that it stays readable offline; eviction bounds both copies.
 */
export function createQueryPersister(queryClient, accountId) {
  const queryCache = queryClient.getQueryCache();
  // `{query, data, byteCount}` by query hash, least recently used first.
  const entries = new Map();
  let isStopped = false;

  function markRecentlyUsed(entry) {
    entries.delete(entry.query.queryHash);
    entries.set(entry.query.queryHash, entry);
  }

  function deleteQuery({ queryHash }) {
    if (entries.delete(queryHash)) {
      deleteRow(accountId, queryHash);
    }
  }

  function enforceLimits() {
    for (const { query } of selectEvictions([...entries.values()])) {
      deleteQuery(query);
      if (query.getObserversCount() === 0) {
        queryCache.remove(query);
      }
    }
  }

  function saveQuery(query) {
    const text = serialiseQuery(query);
    const byteCount = countBytes(text);
    if (byteCount > CACHE_LIMITS.rowByteCount) {
      deleteQuery(query);
      return;
    }
    query.setOptions({ ...query.options, gcTime: Infinity });
    markRecentlyUsed({ query, data: query.state.data, byteCount });
    writeRow(accountId, query.queryHash, text);
    enforceLimits();
  }

  function handleCacheEvent({ type, query, action }) {
    // A request of the previous account can still settle after its query was removed.
    const isCurrentQuery = (queryCache.get(query.queryHash) ?? entries.get(query.queryHash)?.query) === query;
    if (!query.meta?.isPersisted || !isCurrentQuery) {
      return;
    }
    const { data, error } = query.state;
    const entry = entries.get(query.queryHash);

    if (type === 'removed' || data === undefined) {
      deleteQuery(query);
    } else if (error?.status === 404) {
      deleteQuery(query);
      // The query still holds `data`, which would show again once a network failure replaces the 404.
      if (query.getObserversCount() === 0) {
        queryCache.remove(query);
      }
    } else if (action?.type === 'success' || type === 'observerAdded') {
      // Data from `setQueryData` can precede the observer that brings `meta`.
      if (entry?.data === data) {
        markRecentlyUsed(entry);
      } else {
        saveQuery(query);
      }
    }
  }

  const unsubscribe = queryCache.subscribe(handleCacheEvent);

  return {
    async restore() {
      const records = await readRows(accountId);
      if (isStopped) {
        return;
      }
      records.sort((first, second) => first.row.state.dataUpdatedAt - second.row.state.dataUpdatedAt);
      for (const { row, text } of records) {
        hydrate(queryClient, { queries: [row] }, { defaultOptions: { queries: { gcTime: Infinity } } });
        const query = queryCache.get(row.queryHash);
        markRecentlyUsed({ query, data: query.state.data, byteCount: countBytes(text) });
      }
    },

    stop() {
      isStopped = true;
      unsubscribe();
    },
  };
}
