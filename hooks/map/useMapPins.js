import { useQuery, useQueryClient } from '@tanstack/react-query';
import { searchMap } from '../../services/api/map';
import { NetworkError } from '../../services/errors';

function findLatestResult(queryClient) {
  const states = queryClient
    .getQueryCache()
    .findAll({ queryKey: ['map'] })
    .map((query) => query.state);
  return states.sort((first, second) => second.dataUpdatedAt - first.dataUpdatedAt)[0]?.data;
}

/** Until the result for `params` arrives, and when it cannot, `data` is the latest cached one and `isCurrent` is false. */
export default function useMapPins(params) {
  const queryClient = useQueryClient();
  const query = useQuery({ queryKey: ['map', params], queryFn: () => searchMap(params), meta: { isPersisted: true } });
  const isUnreachable = query.error instanceof NetworkError;
  const canUseCache = !query.isError || isUnreachable;

  return {
    ...query,
    data: query.data ?? (canUseCache ? findLatestResult(queryClient) : undefined),
    isCurrent: query.data !== undefined,
    isUnreachable,
  };
}
