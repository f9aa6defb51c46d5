import { useQuery } from '@tanstack/react-query';
import {
  getCompetition,
  getCompetitionStats,
  getCurrentMatches,
  getRoster,
  getRounds,
  getStandings,
} from '../../services/api/competitions';
import usePagedQuery from '../usePagedQuery';

const START_POLL_INTERVAL_MS = 20_000;
const PERSISTED = { isPersisted: true };

export const CURRENT_MATCHES_KEY = ['currentMatches'];
export const getCompetitionKey = (eventId) => ['competition', eventId];

function buildQueryOptions(eventId, resourceName, fetchResource) {
  const queryKey = [...getCompetitionKey(eventId), resourceName];
  return { queryKey, queryFn: () => fetchResource(eventId), meta: PERSISTED };
}

export function useCompetition(eventId) {
  return useQuery({
    ...buildQueryOptions(eventId, 'overview', getCompetition),
    // The start time unlocks pairing, and no socket event marks it.
    refetchInterval: ({ state }) => (state.data?.canManage && !state.data.hasStarted ? START_POLL_INTERVAL_MS : false),
  });
}

export const useRoster = (eventId) => useQuery(buildQueryOptions(eventId, 'roster', getRoster));
export const useRounds = (eventId) => useQuery(buildQueryOptions(eventId, 'rounds', getRounds));
export const useStandings = (eventId) => useQuery(buildQueryOptions(eventId, 'standings', getStandings));

export function useCurrentMatches() {
  return useQuery({ queryKey: CURRENT_MATCHES_KEY, queryFn: getCurrentMatches, meta: PERSISTED });
}

export function useCompetitionStats(filters) {
  return usePagedQuery({
    queryKey: ['competitionStats', filters],
    fetchPage: (cursor) => getCompetitionStats({ ...filters, cursor, limit: 10 }),
    meta: PERSISTED,
  });
}
