import { MutationCache, QueryClient } from '@tanstack/react-query';
import { showToast } from '../state/toastStore';
import { NetworkError, RefusalError } from './errors';

const STALE_TIME_MS = 15_000;
const MAX_RETRY_COUNT = 2;
const UNREACHABLE_REFETCH_INTERVAL_MS = 15_000;

/** Marks every query stale, so the mounted ones refetch. A query opts out with `meta: {isIndependent: true}`. */
export function refreshScreens() {
  return queryClient.invalidateQueries({ predicate: (query) => !query.meta?.isIndependent });
}

const mutationCache = new MutationCache({
  // Any change can affect any list. A mutation opts out with `meta: {skipsInvalidation: true}`.
  onSuccess(result, variables, mutationContext, mutation) {
    if (!mutation.meta?.skipsInvalidation) {
      refreshScreens();
    }
  },

  // `meta: {showsOwnError: true}` suppresses the toast.
  onError(error, variables, mutationContext, mutation) {
    if (!mutation.meta?.showsOwnError) {
      showToast(error.message, { tone: 'error' });
    }
    // A conflict or a missing entity means that the screen shows outdated data.
    if (error.status === 404 || error.status === 409) {
      refreshScreens();
    }
  },
});

export const queryClient = new QueryClient({
  mutationCache,
  defaultOptions: {
    queries: {
      staleTime: STALE_TIME_MS,
      retry: (failureCount, error) => !(error instanceof RefusalError) && failureCount < MAX_RETRY_COUNT,
      // A poor connection recovers without an online event.
      refetchInterval: (query) => query.state.error instanceof NetworkError && UNREACHABLE_REFETCH_INTERVAL_MS,
    },
    // Offline, a mutation fails at once instead of waiting unseen.
    mutations: { networkMode: 'always' },
  },
});
