import { useQuery } from '@tanstack/react-query';
import { getHeadToHead, getStats, listStatsHistory } from '../../services/api/stats';
import usePagedQuery from '../usePagedQuery';

// `filters` is `{from?, to?, gameName?}`. Only all-time queries are persisted, because other ranges change daily.

export function useStats(filters) {
  return useQuery({
    queryKey: ['stats', filters],
    queryFn: () => getStats(filters),
    meta: { isPersisted: !filters.from },
  });
}

export function useStatsHistory(filters) {
  return usePagedQuery({
    queryKey: ['statsHistory', filters],
    fetchPage: (cursor) => listStatsHistory({ ...filters, cursor }),
    meta: { isPersisted: !filters.from },
  });
}

export function useHeadToHead(userId, filters) {
  return useQuery({ queryKey: ['headToHead', userId, filters], queryFn: () => getHeadToHead(userId, filters) });
}
