import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { emitSocketEvent, subscribeToSocketEvent } from '../../services/socket';
import { getEventKey } from '../events/useEvent';
import { CURRENT_MATCHES_KEY, getCompetitionKey } from './competitionQueries';

/** Keeps the competition's queries live while the caller is mounted. */
export default function useCompetitionUpdates(eventId) {
  const queryClient = useQueryClient();

  useEffect(() => {
    function refreshQueries() {
      queryClient.invalidateQueries({ queryKey: getCompetitionKey(eventId) });
      queryClient.invalidateQueries({ queryKey: CURRENT_MATCHES_KEY });
      queryClient.invalidateQueries({ queryKey: getEventKey(eventId) });
    }

    // The refresh covers changes from before the subscription. After a failure, the next 'connect' tries again.
    const watchCompetition = () => emitSocketEvent('competition:watch', { eventId }).then(refreshQueries, () => {});

    watchCompetition();
    const unsubscribeFunctions = [
      subscribeToSocketEvent('connect', watchCompetition),
      subscribeToSocketEvent('competition:changed', (change) => change.eventId === eventId && refreshQueries()),
    ];
    return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  }, [eventId, queryClient]);
}
