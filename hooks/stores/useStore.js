import { useQuery } from '@tanstack/react-query';
import { getStore } from '../../services/api/stores';

export const getStoreKey = (storeId) => ['store', storeId];

export default function useStore(storeId) {
  return useQuery({ queryKey: getStoreKey(storeId), queryFn: () => getStore(storeId), meta: { isPersisted: true } });
}
