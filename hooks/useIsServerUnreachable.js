import { notifyManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { NetworkError } from '../services/errors';
import { queryClient } from '../services/queryClient';

function hasUnreachableSource(query) {
  const { data, error, fetchFailureReason } = query.state;
  return data !== undefined && (error ?? fetchFailureReason) instanceof NetworkError && query.isActive();
}

// The cache emits events during rendering, so `batchCalls` defers them.
const subscribe = (listener) => queryClient.getQueryCache().subscribe(notifyManager.batchCalls(listener));
const getSnapshot = () => queryClient.getQueryCache().getAll().some(hasUnreachableSource);

/** Whether a mounted screen shows cached data because its refetch got no response. */
export default function useIsServerUnreachable() {
  return useSyncExternalStore(subscribe, getSnapshot);
}
