import { useQuery } from '@tanstack/react-query';
import { getPendingResults } from '../../services/api/results';

export default function usePendingResults() {
  return useQuery({ queryKey: ['pendingResults'], queryFn: getPendingResults, meta: { isPersisted: true } });
}
