import { useQuery } from '@tanstack/react-query';
import { getEvent } from '../../services/api/events';

export const getEventKey = (eventId) => ['event', eventId];

export default function useEvent(eventId) {
  return useQuery({ queryKey: getEventKey(eventId), queryFn: () => getEvent(eventId), meta: { isPersisted: true } });
}
